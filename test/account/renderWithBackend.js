import { renderApp } from '../renderApp';
import { createSessionReply, createStubBackend } from './createStubBackend';

/** Renders the app at the route `name` on a stub backend, which takes `entitlement` and `handlers`. */
export async function renderWithBackend(
  name,
  { params, isSignedIn = true, adapters, ...backendOptions } = {},
) {
  const backend = createStubBackend(backendOptions);
  const app = await renderApp({
    adapters: { ...backend.adapters, ...adapters },
    route: { name, params },
    async prepare({ session, entitlement }) {
      if (isSignedIn) await session.beginSession(createSessionReply(backend.entitlement));
      await entitlement.load();
    },
  });
  return { ...app, backend };
}
