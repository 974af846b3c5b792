import { describeSocketAdapter } from '../../../test/contracts/describeSocketAdapter';
import { createNodeSockets } from '../../../test/localServer/createLocalServerTestAdapters';

describeSocketAdapter('node:net', createNodeSockets);
