import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK_NAME = 'library-refresh';
const MINIMUM_INTERVAL_MIN = 120;
/** Android stops a worker after 10 minutes and sends no event first. */
const MAX_RUN_TIME_MS = 8 * 60 * 1000;

async function runWithDeadline(runTask) {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  const timer = setTimeout(abortTask, MAX_RUN_TIME_MS);
  const subscription = Platform.OS === 'ios' ? BackgroundTask.addExpirationListener(abortTask) : null;
  try {
    await runTask(controller.signal);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    console.error(error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  } finally {
    clearTimeout(timer);
    subscription?.remove();
  }
}

/** @returns {import('../../services/sources/sourcesAdapters').BackgroundScheduler} */
export function createBackgroundScheduler() {
  return {
    defineTask: (runTask) => TaskManager.defineTask(TASK_NAME, () => runWithDeadline(runTask)),
    scheduleTask: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  };
}
