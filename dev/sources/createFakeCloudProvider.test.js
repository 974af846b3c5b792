import { describeSourceProvider } from '../../test/contracts/describeSourceProvider';
import { createTestCloud } from '../../test/sources/createTestCloud';

describeSourceProvider(
  'fake cloud',
  async (files) => {
    const provider = createTestCloud(files);
    return {
      provider,
      connection: await provider.authorizeSource(),
      goOffline: () => (provider.isUnreachable = true),
      expireAuthorization: provider.revokeTokens,
    };
  },
  { canGoOffline: true, canExpire: true },
);
