import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import receiverPage from '../../../../web/generated/receiver.json';
import { castStatusSchema } from '../../../domain/nearby/castMessages';
import { deviceNameSchema } from '../../../domain/nearby/pairingLink';
import { createCodeGuard } from '../../localServer/createCodeGuard';
import { createPageRoutes } from '../../localServer/createPageRoutes';
import { createToken } from '../../localServer/createToken';
import { HttpError } from '../../localServer/HttpError';
import { assertLocalNetworkAccess } from '../assertLocalNetworkAccess';
import { createReceiverConnection } from './createReceiverConnection';

/** Short, because it is typed by hand. */
const RECEIVER_PAGE_PATH = '/tv';

const registrationSchema = z.object({
  name: deviceNameSchema,
  mimeTypes: z.array(z.string().max(100)).max(50),
  canSetVolume: z.boolean(),
});
const reportSchema = z.object({ appliedSequence: z.number().int(), status: castStatusSchema });

/** Serves the receiver page, and keeps the browsers that have entered its code. */
export function createBrowserReceivers({ localServer, localNetworkPermission, crypto }) {
  const store = createStore(() => ({ isEnabled: false, devices: [] }));
  const guard = createCodeGuard({ crypto });
  const enqueue = pLimit(1);
  const receiversById = new Map();
  let mount = null;

  function publishDevices() {
    const devices = [...receiversById.values()]
      .filter(({ connection }) => connection.isConnected())
      .map(({ id, name }) => ({
        id,
        name,
        protocol: 'browser',
        formFactor: 'computer',
        roles: ['castTarget'],
        needsPairing: false,
        videoCount: null,
      }));
    store.setState({ devices });
  }

  async function registerReceiver(request) {
    const registration = await request.readJson(registrationSchema);
    const id = `browser-${createToken(crypto)}`;
    const connection = createReceiverConnection({ onConnectedChange: publishDevices });
    receiversById.set(id, { ...registration, id, connection, subtitles: [] });
    return { json: { receiverId: id } };
  }

  function createReceiverRoute(method, subpath, handle) {
    return {
      method,
      path: `/cast/receivers/:receiverId${subpath}`,
      handle(request) {
        const receiver = receiversById.get(request.params.receiverId);
        if (!receiver) throw new HttpError(404, 'notFound', 'No such receiver');
        return handle(receiver, request);
      },
    };
  }

  const receiverRoutes = [
    { method: 'POST', path: '/cast/receivers', handle: registerReceiver },
    createReceiverRoute('GET', '/messages', async ({ connection }, { query, signal }) => ({
      json: { messages: await connection.pollMessages(Number(query.after), signal) },
    })),
    createReceiverRoute('POST', '/status', async ({ connection, onActivity }, request) => {
      const { appliedSequence, status } = await request.readJson(reportSchema);
      connection.reportStatus(appliedSequence, status);
      onActivity?.();
      return { json: {} };
    }),
    createReceiverRoute('GET', '/subtitles/:subtitleId', async ({ subtitles }, { params }) => {
      const subtitle = subtitles.find(({ id }) => id === params.subtitleId);
      if (!subtitle)
        throw new HttpError(404, 'notFound', `No such subtitle: subtitleId=${params.subtitleId}`);
      return { json: { cues: await subtitle.readCues() } };
    }),
    createReceiverRoute('POST', '/leave', async ({ id, connection }) => {
      connection.disconnect();
      receiversById.delete(id);
      return { json: {} };
    }),
  ];

  async function enable() {
    if (mount) return;
    await assertLocalNetworkAccess({ localNetworkPermission });
    guard.reset();
    mount = await localServer.mount([
      ...createPageRoutes({ indexPath: RECEIVER_PAGE_PATH, assetPath: '/receiver', files: receiverPage }),
      guard.createSessionRoute('/cast/session'),
      ...guard.protect(receiverRoutes),
    ]);
    store.setState({ isEnabled: true });
  }

  async function disable() {
    if (!mount) return;
    guard.reset();
    receiversById.forEach(({ connection }) => connection.disconnect());
    receiversById.clear();
    await mount.unmount();
    mount = null;
    store.setState({ isEnabled: false });
  }

  return {
    store,
    pagePath: RECEIVER_PAGE_PATH,
    codeStore: guard.store,
    renewCode: guard.renewCode,
    getReceiver: (receiverId) => receiversById.get(receiverId),
    enable: () => enqueue(enable),
    disable: () => enqueue(disable),
    /** Stops serving the page unless a browser has it open. */
    disableIfUnused: () => enqueue(() => receiversById.size === 0 && disable()),
  };
}
