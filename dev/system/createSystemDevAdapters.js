import { createMemorySystemAdapters } from './createMemorySystemAdapters';

/** A browser cannot open `kinora://` links, so there the dev menu sends them. */
export function createSystemDevAdapters({ controls, isBrowser }) {
  if (!isBrowser) return {};
  const adapters = createMemorySystemAdapters();
  const addLinkAction = (id, label, url) =>
    controls.addAction({ id, label, run: () => adapters.incomingLinks.send(url) });
  addLinkAction('openResumeLink', 'Open the resume link', 'kinora://resume');
  addLinkAction('openStaleLink', 'Open a stale link', 'kinora://play?id=deleted&name=Night%20Desk');
  return adapters;
}
