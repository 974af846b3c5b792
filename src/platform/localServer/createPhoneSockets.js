import TcpSocket from 'react-native-tcp-socket';

import { createSocketAdapter } from './createSocketAdapter';

const PREFERRED_PORT = 8080;

/** @returns {import('../../services/localServer/types').SocketAdapter} */
export function createPhoneSockets() {
  return createSocketAdapter(TcpSocket, PREFERRED_PORT);
}
