import { randomUUID } from 'node:crypto';
import { addVideo } from '../factories/library';
import { createDevice, createEmail, signIn } from './devices';
import { startBackend } from './startBackend';

export const FILE_ID = randomUUID();
const MOVIE_PATH = 'Low Tide (2021).mkv';

let backend;

/** Runs a backend for the tests of the calling file, for the devices below to use. */
export function runBackendForTests() {
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());
}

export const createEmptyDevice = (overrides) => createDevice(backend.url, overrides);

export async function createDeviceWithMovie(overrides) {
  const device = await createEmptyDevice(overrides);
  await addVideo(device, MOVIE_PATH, { fileId: FILE_ID });
  return device;
}

export async function createSignedInDevice(email = createEmail(), options = {}) {
  const device = await createDeviceWithMovie(options.adapters);
  await signIn(device, email, options);
  return device;
}

export async function createPair(optionsOfA = {}) {
  const email = createEmail();
  return [
    await createSignedInDevice(email, { deviceName: 'iPad', ...optionsOfA }),
    await createSignedInDevice(email),
  ];
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

export const getMovie = async (device) => (await device.library.listTitles({ kind: 'movie' }))[0];
export const getStartSec = async (device) => (await device.library.getPlayable(FILE_ID)).startSec;
export const watchTo = (device, positionSec) =>
  device.viewing.saveProgress({ fileId: FILE_ID, positionSec, durationSec: 6000 });
export const setWatchlisted = async (device, isListed) =>
  device.viewing.setListed([(await getMovie(device)).id], 'watchlist', isListed);
export const listPushes = (device) =>
  device.adapters.apiTransport.requests.filter(({ method, url }) => method === 'PUT' && url === '/sync');

/** Saves as if it had happened `ageMs` ago, which separates two saves by more than any error in the clock offset. */
export async function watchEarlier(device, positionSec, ageMs = 60_000) {
  device.clock.advance(-ageMs);
  await watchTo(device, positionSec);
  device.clock.advance(ageMs);
}
