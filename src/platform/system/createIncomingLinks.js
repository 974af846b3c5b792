import * as AppIntents from 'expo-app-intents';
import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { formatLink } from '../../domain/system/links';
import { runInBackground } from '../../services/backgroundTasks';
import { isReplayedUrl } from './getSystemModule';

/** Leaves out the URLs of files, and the links that Expo's own libraries open with the app's scheme. */
const ACTION_LINK_PATTERN = /^kinora:(?!\/\/expo-)/i;

/** expo-linking keeps the latest URL until it is cleared, so none is lost while nobody listens. */
function subscribeToUrls(listener) {
  function deliverUrl(url) {
    if (!ACTION_LINK_PATTERN.test(url)) return;
    Linking.clearInitialURL();
    listener(url);
  }
  const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  const pendingUrl = Linking.getLinkingURL();
  if (pendingUrl && !isReplayedUrl(pendingUrl)) deliverUrl(pendingUrl);
  return subscription;
}

/** Each intent in app-intents/ is dispatched under the name and with the parameters of its action. */
function subscribeToAppIntents(listener) {
  async function deliverInvocation({ name, params }) {
    listener(formatLink(name, params));
    await AppIntents.clearPendingInvocationsAsync();
  }
  async function deliverLatestPendingInvocation() {
    const invocation = (await AppIntents.getPendingInvocationsAsync()).at(-1);
    if (invocation) await deliverInvocation(invocation);
  }
  const subscription = AppIntents.addAppIntentListener((invocation) =>
    runInBackground(deliverInvocation(invocation)),
  );
  runInBackground(deliverLatestPendingInvocation());
  return subscription;
}

/** @returns {import('../../services/system/systemAdapters').IncomingLinks} */
export function createIncomingLinks() {
  let isLaunchActionDelivered = false;

  /** The id of a quick action is its link. */
  function subscribeToQuickActions(listener) {
    if (QuickActions.initial && !isLaunchActionDelivered) listener(QuickActions.initial.id);
    isLaunchActionDelivered = true;
    return QuickActions.addListener(({ id }) => listener(id));
  }

  return {
    subscribe(listener) {
      const subscriptions = [
        subscribeToQuickActions(listener),
        subscribeToUrls(listener),
        subscribeToAppIntents(listener),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
