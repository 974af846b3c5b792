import { describeSourceProvider } from '../../../../test/contracts/describeSourceProvider';
import { connectWebDav } from '../../../../test/sources/connectWebDav';
import { startWebDavServer } from '../../../../test/sources/startWebDavServer';

describeSourceProvider(
  'WebDAV',
  async (files) => {
    const server = await startWebDavServer({ files });
    return {
      ...(await connectWebDav(server)),
      goOffline: () => (server.interceptRequest = (request) => request.socket.destroy()),
      expireAuthorization: () => (server.password = 'changed'),
    };
  },
  { canGoOffline: true, canExpire: true },
);
