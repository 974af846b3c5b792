import * as BackgroundTask from 'expo-background-task';
import { DownloadTask } from 'expo-file-system';
import * as ExpoNotifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createDownloader } from './createDownloader';
import { createNotifications } from './createNotifications';

jest.mock('expo-file-system', () => ({ DownloadTask: jest.fn(), File: jest.fn((uri) => ({ uri })) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('createDownloader', () => {
  function startDownload(downloadAsync, signal = new AbortController().signal) {
    DownloadTask.mockImplementation(() => ({ downloadAsync }));
    const downloader = createDownloader({ fileSystem: { getUri: (path) => `file:///app/${path}` } });
    return downloader.downloadFile({
      url: 'http://nas/a.mkv',
      headers: { Range: 'bytes=0-9' },
      path: 'segment',
      signal,
    });
  }

  it('sends the headers in a background session', async () => {
    await startDownload(async () => {});

    expect(DownloadTask).toHaveBeenCalledWith(
      'http://nas/a.mkv',
      { uri: 'file:///app/segment' },
      expect.objectContaining({ headers: { Range: 'bytes=0-9' }, sessionType: 'background' }),
    );
  });

  it('rejects on abort although the native task never settles', async () => {
    const controller = new AbortController();
    const download = startDownload(() => new Promise(() => {}), controller.signal);

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
  });
});

describe('createBackgroundScheduler', () => {
  it('registers the task that it defined', async () => {
    const scheduler = createBackgroundScheduler();

    scheduler.defineTask(async () => {});
    await scheduler.scheduleTask();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(TaskManager.defineTask.mock.calls[0][0], {
      minimumInterval: 120,
    });
  });

  it('aborts the task before the system ends it', async () => {
    jest.useFakeTimers();
    createBackgroundScheduler().defineTask(
      (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve)),
    );
    const result = TaskManager.defineTask.mock.calls[0][1]();

    if (Platform.OS === 'ios') BackgroundTask.addExpirationListener.mock.calls[0][0]();
    else jest.advanceTimersByTime(9 * 60_000);

    expect(await result).toBe(BackgroundTask.BackgroundTaskResult.Success);
    jest.useRealTimers();
  });
});

describe('createNotifications', () => {
  it('creates the channel before it asks for permission', async () => {
    ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: ExpoNotifications.setNotificationChannelAsync.mock.calls.length === 1,
    }));

    expect(await createNotifications().requestPermission()).toBe(true);
  });
});
