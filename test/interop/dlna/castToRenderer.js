/**
 * Casts from the real services to gmediarender, and prints what it observed as JSON. It sends multicast, so
 * dlna.test.js runs it in a network namespace of its own, and it refuses to run anywhere else.
 */
import { execFileSync, spawn } from 'node:child_process';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { createSocketAdapter } from '../../../src/platform/localServer/createSocketAdapter';
import { ONLINE } from '../../adapters/createCoreTestAdapters';
import { addCleanup, runCleanup } from '../../cleanup';
import { createTemporaryDirectory } from '../../createTemporaryDirectory';
import { importVideo } from '../../factories/library';
import { findDevice, isPlaying, pollCastUntil, readProgress, startApp } from '../../nearby/nearbyHarness';

const HOST = '10.99.0.1';
const SEEK_SETTLING_MS = 5000;

const udp = {
  async openSocket(onMessage) {
    const socket = dgram.createSocket('udp4');
    socket.on('message', (bytes, { address }) => onMessage(bytes.toString(), address));
    await once(socket.bind(0), 'listening');
    return {
      send: async (text, port, address) => socket.send(text, port, address),
      close: () => socket.close(),
    };
  },
};

function assertIsolated() {
  const addresses = Object.values(networkInterfaces()).flat();
  const otherAddress = addresses.find(
    ({ internal, family, address }) => !internal && family === 'IPv4' && address !== HOST,
  );
  if (otherAddress) throw new Error(`Not in the test's network namespace: address=${otherAddress.address}`);
}

function createTenMinuteVideo() {
  const path = join(createTemporaryDirectory(), 'video.mkv');
  const inputs = '-f lavfi -i testsrc=size=64x36:rate=2 -f lavfi -i anullsrc=r=8000:cl=mono';
  execFileSync('ffmpeg', [
    ...`-v error ${inputs} -t 600 -c:v libx264 -pix_fmt yuv420p -g 2 -c:a flac`.split(' '),
    path,
  ]);
  return readFileSync(path);
}

function startRenderer() {
  const sinks = ['--gstout-audiopipe=fakesink sync=true', '--gstout-videopipe=fakesink sync=true'];
  const renderer = spawn(
    'gmediarender',
    ['--interface-name=lan', '--friendly-name=Living room TV', ...sinks],
    { stdio: 'ignore' },
  );
  addCleanup(() => renderer.kill('SIGKILL'));
  return renderer;
}

async function observeCasts() {
  assertIsolated();
  const renderer = startRenderer();
  const network = { getState: async () => ONLINE, getIpAddress: async () => HOST, subscribe: () => () => {} };
  const phone = await startApp('Phone', {
    udp,
    network,
    lanFetch: fetch,
    sockets: createSocketAdapter(net, 0),
  });
  const { casting, viewing } = phone;
  const { fileId } = await importVideo(phone, 'Été & 雨 (2020).mkv', createTenMinuteVideo());
  const device = await findDevice(phone, ({ protocol }) => protocol === 'dlna');

  /** The cast shows a command's effect at once, so this waits until the renderer itself reports `expected`. */
  async function readStatusAfter(command, expected) {
    await casting.sendCommand(command);
    phone.clock.advance(SEEK_SETTLING_MS);
    await casting.refreshStatus();
    const isExpected = ({ status }) => Object.keys(expected).every((key) => status[key] === expected[key]);
    return (await pollCastUntil(phone, isExpected)).status;
  }

  await viewing.saveProgress({ fileId, positionSec: 120, durationSec: 600 });
  await casting.castFile(device.id, fileId);
  const { capabilities, status: started } = await pollCastUntil(phone, isPlaying);
  await readStatusAfter({ type: 'pause' }, { state: 'paused' });
  const afterSeek = await readStatusAfter({ type: 'seek', positionSec: 300 }, { positionSec: 300 });
  const afterVolume = await readStatusAfter({ type: 'setVolume', volume: 0.3 }, { volume: 0.3 });

  await casting.sendCommand({ type: 'seek', positionSec: 598 });
  await casting.sendCommand({ type: 'play' });
  await pollCastUntil(phone, (cast) => cast === null);
  const progressAfterEnd = await readProgress(phone, fileId);

  await casting.castFile(device.id, fileId);
  await pollCastUntil(phone, isPlaying);
  await readStatusAfter({ type: 'pause' }, { state: 'paused' });
  await readStatusAfter({ type: 'seek', positionSec: 200 }, { positionSec: 200 });
  renderer.kill('SIGKILL');
  await pollCastUntil(phone, (cast) => !cast.isConnected);
  await casting.refreshStatus();
  const progressAfterExit = await readProgress(phone, fileId);

  return { device, capabilities, started, afterSeek, afterVolume, progressAfterEnd, progressAfterExit };
}

observeCasts()
  .then((observed) => process.stdout.write(JSON.stringify(observed)))
  .finally(runCleanup);
