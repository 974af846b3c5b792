import { Buffer } from 'buffer';

import { AppError } from '../../domain/AppError';

/**
 * Adapts a module with the interface of `node:net`, which react-native-tcp-socket also has.
 * @param {{ createServer: Function }} net
 * @param {number} preferredPort
 * @returns {import('../../services/localServer/types').SocketAdapter}
 */
export function createSocketAdapter(net, preferredPort) {
  function listen({ host, port, onConnection, onError }) {
    return new Promise((resolve, reject) => {
      // With `allowHalfOpen` the library leaves closing to `wrapSocket`.
      const server = net.createServer({ allowHalfOpen: true, noDelay: true }, (socket) =>
        onConnection(wrapSocket(socket)),
      );
      let isListening = false;

      function close() {
        if (isListening) server.close();
        isListening = false;
      }

      server.on('error', (error) => {
        reject(error);
        if (!isListening) return;
        // react-native-tcp-socket has closed the server, and closing it twice throws on Android.
        isListening = server.listening;
        onError(error);
      });
      server.listen({ host, port }, () => {
        isListening = true;
        resolve({ port: server.address().port, close });
      });
    });
  }

  return { preferredPort, listen };
}

/**
 * Android's native module throws on a write, pause or resume of a closed socket, which ends the app, and
 * iOS's never confirms a write that was pending at the close. The wrapper prevents both.
 * @returns {import('../../services/localServer/types').Connection}
 */
function wrapSocket(socket) {
  const pendingWrites = new Set();
  let listeners = null;
  let isClosed = false;
  let isPaused = false;

  const createClosedError = () => new AppError('connectionClosed', 'Connection closed during a write');

  function handleClose() {
    if (isClosed) return;
    isClosed = true;
    pendingWrites.forEach((reject) => reject(createClosedError()));
    listeners?.onClose();
  }

  function close() {
    if (isClosed) return;
    handleClose();
    // Android's reader thread stays blocked if its socket is destroyed while paused.
    if (isPaused) socket.resume();
    socket.destroy();
  }

  function write(bytes) {
    if (isClosed) return Promise.reject(createClosedError());
    return new Promise((resolve, reject) => {
      pendingWrites.add(reject);
      socket.write(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), undefined, (error) => {
        pendingWrites.delete(reject);
        if (error) reject(createClosedError());
        else resolve();
      });
    });
  }

  function setPaused(shouldPause) {
    if (isClosed || isPaused === shouldPause) return;
    isPaused = shouldPause;
    if (shouldPause) socket.pause();
    else socket.resume();
  }

  socket.on('data', (bytes) => isClosed || listeners?.onData(bytes));
  // As in `node:http`, a client that ends its side has abandoned its request.
  socket.on('end', close);
  socket.on('error', handleClose);
  socket.on('close', handleClose);

  return {
    remoteAddress: socket.remoteAddress,
    subscribe(nextListeners) {
      listeners = nextListeners;
    },
    write,
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    close,
  };
}
