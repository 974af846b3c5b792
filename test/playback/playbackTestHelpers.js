import { findPlaybackState } from '../../src/services/database/repositories/viewingRepository';
import { createTestServices } from '../createTestServices';
import { addSource, addVideo } from '../factories/library';

/** Returns the player that the session created last. */
export function getPlayer(services) {
  return services.adapters.fakePlayers.at(-1);
}

/** Returns the fake engine called `name`. */
export function getEngine(services, name) {
  return services.adapters.playerEngines.find((engine) => engine.name === name);
}

/** Resolves to the stored progress of a file, or null. */
export function getSavedState(services, fileId) {
  return findPlaybackState(services.database, fileId);
}

/** Resolves once the next change to the library has been committed. */
export function waitForSave({ changes }) {
  return new Promise((resolve) => {
    const unsubscribe = changes.subscribe((topic) => {
      if (topic !== 'library') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves to the playback state once `isExpected(state)` holds. */
export function waitForPlayback({ playback }, isExpected) {
  return new Promise((resolve) => {
    const checkState = () => {
      if (!isExpected(playback.store.getState())) return;
      unsubscribe();
      resolve(playback.store.getState());
    };
    const unsubscribe = playback.store.subscribe(checkState);
    checkState();
  });
}

/** Resolves to the playback state once it has `status`. */
export function waitForStatus(services, status) {
  return waitForPlayback(services, (state) => state.status === status);
}

/** Opens a file and resolves to its player once that has loaded. */
export async function playFile(services, fileId, options) {
  await services.playback.openFile(fileId, options);
  await waitForStatus(services, 'ready');
  return getPlayer(services);
}

/** Returns new services that are playing one local video. `media` overrides its probe result. */
export async function startPlayback(media, adapters) {
  const services = await createTestServices(adapters);
  services.playback.start();
  const { fileId, titleId } = await addVideo(services, 'Low Tide (2021).mp4', media);
  return { services, playback: services.playback, fileId, titleId, player: await playFile(services, fileId) };
}

/** Returns new services with a source whose streams are described by `streamUrl`. */
export async function createServicesWithSource({
  streamUrl = {},
  readBytes = async () => new Uint8Array(1),
} = {}) {
  const provider = {
    type: 'webdav',
    category: 'server',
    getStreamUrl: async () => ({ url: 'https://nas.example/video', ...streamUrl }),
    readBytes,
  };
  const services = await createTestServices({ sourceProviders: [provider] });
  return { services, sourceId: await addSource(services) };
}
