import { EventEmitter } from 'node:events';
import net from 'node:net';

/** The size of the read buffer in the library's Android module. */
const EVENT_BYTES = 16 * 1024;

/**
 * Replaces the native side of react-native-tcp-socket with loopback sockets. Like the Android module, it
 * passes data as base64 in 16 KiB events, still delivers events that were queued before a pause, and throws
 * on a call for a socket that it has closed.
 * @returns {object} The exports of `react-native` that the library imports.
 */
export function createTcpSocketsModule() {
  const events = new EventEmitter().setMaxListeners(0);
  const handles = new Map();
  let lastClientId = 0;

  function getHandle(id) {
    if (!handles.has(id)) throw new Error(`No socket with id ${id}`);
    return handles.get(id);
  }

  function acceptClient(serverId, socket) {
    const id = --lastClientId;
    handles.set(id, socket);
    socket.on('data', (bytes) => {
      for (let offset = 0; offset < bytes.length; offset += EVENT_BYTES) {
        events.emit('data', { id, data: bytes.toString('base64', offset, offset + EVENT_BYTES) });
      }
    });
    socket.on('end', () => events.emit('end', { id }));
    socket.on('error', (error) => handles.has(id) && events.emit('error', { id, error: error.message }));
    events.emit('connection', {
      id: serverId,
      info: { id, connection: { remoteAddress: socket.remoteAddress } },
    });
  }

  function destroyClient(id) {
    const socket = handles.get(id);
    if (!handles.delete(id)) return;
    socket.destroy();
    setImmediate(() => events.emit('close', { id, hadError: false }));
  }

  const TcpSockets = {
    listen(id, { port }) {
      const server = net.createServer({ allowHalfOpen: true }, (socket) => acceptClient(id, socket));
      server.on('error', (error) => events.emit('error', { id, error: error.message }));
      server.listen(port, '127.0.0.1', () => {
        handles.set(id, server);
        events.emit('listening', {
          id,
          connection: { localAddress: '127.0.0.1', localPort: server.address().port },
        });
      });
    },
    close(id) {
      getHandle(id).close();
      handles.delete(id);
    },
    write(id, base64, msgId) {
      getHandle(id).write(base64, 'base64', (error) =>
        events.emit('written', { id, msgId, err: error?.message }),
      );
    },
    setNoDelay: (id, noDelay) => getHandle(id).setNoDelay(noDelay),
    pause: (id) => getHandle(id).pause(),
    resume: (id) => getHandle(id).resume(),
    end: destroyClient,
    destroy: destroyClient,
  };

  class NativeEventEmitter {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    }
  }

  const QuickBase64 = {
    base64FromArrayBuffer: (arrayBuffer) => Buffer.from(arrayBuffer).toString('base64'),
    base64ToArrayBuffer(base64) {
      const bytes = Buffer.allocUnsafeSlow(Buffer.byteLength(base64, 'base64'));
      bytes.write(base64, 'base64');
      return bytes.buffer;
    },
  };

  return {
    NativeModules: { TcpSockets },
    NativeEventEmitter,
    TurboModuleRegistry: { getEnforcing: () => QuickBase64 },
  };
}
