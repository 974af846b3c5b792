import { isDirectorySidecar } from '../../domain/metadata/sidecarNames';
import { classifyEntries, isUnchanged } from '../../domain/scan/classifyEntries';
import { listExclusions } from '../database/repositories/exclusionRepository';
import { listTitleIdsNearDirectory } from '../database/repositories/locationRepository';
import { queueLookups } from '../database/repositories/metadataRepository';
import {
  listLocationStamps,
  listSidecarDirectoryPaths,
  listVideoDirectoryPaths,
} from '../database/repositories/scanRepository';
import { createRemovalPlan } from './createRemovalPlan';
import { createVideoIndexer } from './createVideoIndexer';
import { createWorkQueue } from './createWorkQueue';
import { createYielder } from './createYielder';

const MAX_DEPTH = 32;
const DIRECTORY_CONCURRENCY = 4;

/**
 * Brings the library in line with one source. Directories are listed while the videos found so far are being read.
 * Resolves to `{ outcome, removedCount }`, or to null if `controller` was aborted; rejects if the source is out.
 */
export async function scanDirectoryTree(
  { database, catalog },
  { source, reader, tally, controller, allowsEmptyRoot, onRootListed },
) {
  const sourceId = source.id;
  const excludedPaths = new Set((await listExclusions(database, sourceId)).map(({ path }) => path));
  const videoDirectoryPaths = new Set(await listVideoDirectoryPaths(database, sourceId));
  const sidecarDirectoryPaths = await listSidecarDirectoryPaths(database, sourceId);
  const removalPlan = createRemovalPlan({
    database,
    catalog,
    sourceId,
    videoDirectoryPaths,
    sidecarDirectoryPaths,
  });
  const yieldIfDue = createYielder();
  const indexer = createVideoIndexer({ sourceId, reader, catalog, tally, controller, yieldIfDue });
  const directoryQueue = createWorkQueue({
    concurrency: DIRECTORY_CONCURRENCY,
    controller,
    processItem: visitDirectory,
  });
  // `poster.jpg` applies only while its directory holds one title, which is known once all its videos are stored.
  const directoryPathsToRecheck = [];

  function skipDirectory(path, reason) {
    tally.skip({ path }, reason);
    removalPlan.markUnlisted(path);
    return null;
  }

  async function listEntries({ path, depth }) {
    if (depth > MAX_DEPTH) return skipDirectory(path, 'tooDeep');
    try {
      return await reader.listEntries(path);
    } catch (error) {
      if (depth === 0) throw error;
      return skipDirectory(path, await reader.getSkipReason(error));
    }
  }

  /** Returns the videos whose bytes have to be read, and the stored paths that `videos` lacks. */
  async function compareVideos(directoryPath, videos) {
    const locations = videoDirectoryPaths.has(directoryPath)
      ? await listLocationStamps(database, sourceId, directoryPath)
      : [];
    const locationsByPath = new Map(locations.map((location) => [location.path, location]));
    const changedVideos = [];
    for (const video of videos) {
      const skipReason = excludedPaths.has(video.path) ? 'excluded' : tally.findLastingReason(video);
      if (skipReason) tally.skip(video, skipReason);
      else if (!isUnchanged(video, locationsByPath.get(video.path))) changedVideos.push(video);
      locationsByPath.delete(video.path);
    }
    return { changedVideos, absentPaths: [...locationsByPath.keys()] };
  }

  async function visitDirectory({ path, depth }) {
    await yieldIfDue();
    const entries = await listEntries({ path, depth });
    if (!entries) return;
    const { directoryPaths, videos, sidecars, skipped } = classifyEntries(path, entries);
    if (depth === 0 && directoryPaths.length + videos.length > 0) await onRootListed();
    for (const directoryPath of directoryPaths)
      directoryQueue.push({ path: directoryPath, depth: depth + 1 });
    for (const entry of skipped) tally.skip(entry, entry.reason);

    // Sidecars go first, so that the lookup that a new video triggers already finds them.
    if (sidecars.length > 0) await catalog.replaceSidecars(sourceId, path, sidecars);
    const { changedVideos, absentPaths } = await compareVideos(path, videos);
    removalPlan.markListed(path, { absentPaths, hasSidecars: sidecars.length > 0 });
    tally.countFound({ foundCount: videos.length, doneCount: videos.length - changedVideos.length });
    changedVideos.forEach(indexer.push);
    if (
      changedVideos.length > 0 &&
      videos.length > 1 &&
      sidecars.some(({ name }) => isDirectorySidecar(name))
    ) {
      directoryPathsToRecheck.push(path);
    }
  }

  directoryQueue.push({ path: source.rootDirectory, depth: 0 });
  const listingError = await directoryQueue.drain();
  tally.endListing();
  const indexingError = await indexer.drain();
  if (listingError ?? indexingError) throw listingError ?? indexingError;
  if (controller.signal.aborted) return null;

  // A share whose disk is not mounted lists no video, though it may still list empty directories.
  if (tally.getFoundFileCount() === 0 && videoDirectoryPaths.size > 0 && !allowsEmptyRoot)
    return { outcome: 'emptyRoot' };
  const removedCount = await removalPlan.apply();
  await database.transaction(async (transaction) => {
    for (const path of directoryPathsToRecheck) {
      await queueLookups(transaction, await listTitleIdsNearDirectory(transaction, sourceId, path), 'local');
    }
  });
  return { outcome: 'completed', removedCount };
}
