import { describeSocketAdapter } from '../../../test/contracts/describeSocketAdapter';
import { createPhoneSockets } from './createPhoneSockets';

jest.mock('react-native', () =>
  jest.requireActual('../../../test/localServer/createTcpSocketsModule').createTcpSocketsModule(),
);
// The trailing slash selects the npm package that the phone runs, instead of Node's module.
jest.mock('buffer', () => jest.requireActual('buffer/'));

describeSocketAdapter('react-native-tcp-socket', () => ({ ...createPhoneSockets(), preferredPort: 0 }));
