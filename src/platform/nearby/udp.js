import dgram from 'react-native-udp';

function sendDatagram(socket, text, port, address) {
  return new Promise((resolve, reject) => {
    // The library requires the offset and length arguments, even when they are undefined.
    socket.send(text, undefined, undefined, port, address, (error) => (error ? reject(error) : resolve()));
  });
}

/**
 * Replies to an SSDP search are unicast, so the socket joins no multicast group.
 *
 * @type {import('../../services/nearby/nearbyAdapters').Udp}
 */
export const udp = {
  openSocket(onMessage) {
    return new Promise((resolve, reject) => {
      const socket = dgram.createSocket({ type: 'udp4' });
      socket.on('error', reject);
      socket.on('message', (bytes, { address }) => onMessage(bytes.toString(), address));
      socket.once('listening', () =>
        resolve({
          send: (text, port, address) => sendDatagram(socket, text, port, address),
          close: () => socket.close(),
        }),
      );
      socket.bind(0);
    });
  },
};
