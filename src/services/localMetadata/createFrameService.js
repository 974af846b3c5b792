import { createSingleFlight, runInBackground } from '../backgroundTasks';
import {
  detachFramesOfAbsentFiles,
  insertFrameFailure,
  listFilesNeedingFrame,
} from '../database/repositories/frameRepository';
import { findMediaFile } from '../database/repositories/mediaFileRepository';
import { createArtworkStore } from './createArtworkStore';

const BATCH_SIZE = 20;
/** Past logos and opening titles, and early enough to give nothing away. */
const FRAME_POSITION = 0.15;
const UNKNOWN_DURATION_FRAME_SEC = 5;

/** Gives videos without artwork a frame of their own, one at a time and only while no scan runs. */
export function createFrameService(context) {
  const {
    database,
    fileSystem,
    frameExtractor,
    mediaAccess,
    catalog,
    metadata,
    scanner,
    connectivity,
    changes,
  } = context;
  const artworkStore = createArtworkStore(context);
  let unsubscribers = [];
  let isStopped = false;
  let isPaused = false;

  const canContinue = () =>
    !isStopped && !isPaused && Object.keys(scanner.store.getState().progressBySourceId).length === 0;

  async function storeFrame({ fileId, durationSec }) {
    // A file that is out of reach is tried again in a later pass.
    const stream = await mediaAccess.resolveStream(fileId).catch(() => null);
    if (!stream) return;
    const timeSec = durationSec ? durationSec * FRAME_POSITION : UNKNOWN_DURATION_FRAME_SEC;
    // The system's decoders make several requests, and a Digest header is good for one.
    const uri =
      !stream.requiresDigest &&
      (await frameExtractor.extractFrame({ uri: stream.uri, headers: stream.headers, timeSec }));
    const framePath = uri && (await artworkStore.storeFrame(fileId, uri));
    if (!framePath) {
      if (!stream.isRemote || connectivity.store.getState().isWifi)
        await insertFrameFailure(database, fileId);
    } else if (await findMediaFile(database, fileId)) {
      await catalog.updateFile(fileId, { framePath });
    } else {
      await fileSystem.remove(framePath);
    }
  }

  const extractMissingFrames = createSingleFlight(async () => {
    await metadata.processLookups();
    for (const path of await database.transaction(detachFramesOfAbsentFiles)) await fileSystem.remove(path);
    let afterRowId = 0;
    while (canContinue()) {
      const includesRemote = connectivity.store.getState().isWifi;
      const files = await listFilesNeedingFrame(database, { afterRowId, includesRemote, limit: BATCH_SIZE });
      if (files.length === 0) return;
      for (const file of files) if (canContinue()) await storeFrame(file);
      afterRowId = files.at(-1).rowId;
    }
  });

  function requestFrames() {
    if (canContinue()) runInBackground(extractMissingFrames());
  }

  return {
    /** Resolves once the queued lookups have run and every file that needs a frame has been tried. */
    extractMissingFrames,

    /** Extraction competes with a playing video for decoders and bandwidth. */
    setPaused(shouldPause) {
      isPaused = shouldPause;
      if (unsubscribers.length > 0) requestFrames();
    },

    load: artworkStore.removePartialFiles,

    start() {
      isStopped = false;
      unsubscribers = [
        changes.subscribe((topic) => topic === 'lookups' && requestFrames()),
        connectivity.store.subscribe(requestFrames),
      ];
      requestFrames();
    },

    stop() {
      isStopped = true;
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
    },
  };
}
