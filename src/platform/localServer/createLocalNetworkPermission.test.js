import { NativeModules } from 'react-native';

import { createLocalNetworkPermission } from './createLocalNetworkPermission';

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  NativeModules: { RNZeroconf: { checkLocalNetworkAccess: jest.fn() } },
  DeviceEventEmitter: { addListener: () => ({ remove() {} }) },
}));

it.each(['granted', 'denied'])('reports the native status %s', async (status) => {
  NativeModules.RNZeroconf.checkLocalNetworkAccess.mockResolvedValue(status);
  expect(await createLocalNetworkPermission().check()).toBe(status);
});
