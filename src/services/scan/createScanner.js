import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { hasRouteToSource } from '../../domain/availability';
import { listRejectedSidecars } from '../database/repositories/localMetadataRepository';
import { findScanReport, saveScanReport } from '../database/repositories/scanRepository';
import { findSource, listSources, updateSource } from '../database/repositories/sourceRepository';
import { createScanTally, INITIAL_PROGRESS } from './createScanTally';
import { createSourceReader } from './createSourceReader';
import { scanDirectoryTree } from './scanDirectoryTree';

const MAX_LISTED_SKIP_COUNT = 500;

/**
 * @typedef {object} ScanReport
 * @property {'completed' | 'cancelled' | 'interrupted' | 'emptyRoot' | 'failed'} outcome An interrupted scan resumes
 *   by itself. After `emptyRoot` nothing is removed until `confirmEmptyRoot`.
 * @property {string | null} errorCode Of a failed scan.
 * @property {string | null} errorReason The `details.reason` of that error.
 * @property {number} fileCount The videos that were listed.
 * @property {number} addedCount
 * @property {number} removedCount
 * @property {number} skippedCount
 * @property {{ path: string, reason: string }[]} skipped The first 500, by path.
 */

function getStatusAfter({ outcome, errorCode }, currentStatus) {
  if (outcome === 'failed') return errorCode === 'authExpired' ? 'authExpired' : 'unreachable';
  if (outcome === 'emptyRoot') return 'unreachable';
  return outcome === 'completed' || currentStatus === 'scanning' ? 'ok' : currentStatus;
}

/** Scans sources, each at most once at a time. `store` holds a `ScanProgress` for each running scan. */
export function createScanner(context) {
  const { database, sourceAccess, connectivity, crypto, clock, changes } = context;
  const store = createStore(() => ({ progressBySourceId: {} }));
  const runsBySourceId = new Map();
  let stopCount = 0;

  function setProgress(sourceId, progress) {
    const progressBySourceId = { ...store.getState().progressBySourceId, [sourceId]: progress };
    if (!progress) delete progressBySourceId[sourceId];
    store.setState({ progressBySourceId });
  }

  /** @returns {Promise<ScanReport | null>} Null before the first scan. */
  async function getReport(sourceId) {
    const report = await findScanReport(database, sourceId);
    if (!report) return null;
    const skipped = [...report.skipped, ...(await listRejectedSidecars(database, sourceId))]
      .map(({ path, reason }) => ({ path, reason }))
      .sort((left, right) => (left.path < right.path ? -1 : 1));
    return { ...report, skippedCount: skipped.length, skipped: skipped.slice(0, MAX_LISTED_SKIP_COUNT) };
  }

  function saveReport(sourceId, report) {
    return database.transaction(async (transaction) => {
      const source = await findSource(transaction, sourceId);
      if (!source) return;
      await saveScanReport(transaction, sourceId, report);
      const lastScanAt = report.outcome === 'completed' ? clock.now() : source.lastScanAt;
      await updateSource(transaction, sourceId, {
        status: getStatusAfter(report, source.status),
        lastScanAt,
      });
    });
  }

  async function runScan(sourceId, run, { allowsEmptyRoot = false }) {
    const { controller } = run;
    const access = await sourceAccess.openSource(sourceId);
    const tally = createScanTally({
      previousSkipped: (await findScanReport(database, sourceId))?.skipped ?? [],
      onProgress: (progress) => setProgress(sourceId, progress),
    });
    let result = null;
    try {
      result = await scanDirectoryTree(context, {
        source: access.source,
        reader: createSourceReader(access, { crypto, signal: controller.signal }),
        tally,
        controller,
        allowsEmptyRoot,
        // Not sooner: the items of a source that is still out would look playable.
        onRootListed: () => sourceAccess.setStatus(sourceId, 'scanning'),
      });
    } catch (error) {
      // Any other error is the app's own, such as a full disk. It leaves the scan interrupted.
      if (!(error instanceof AppError)) throw error;
      result = { outcome: 'failed', errorCode: error.code, errorReason: error.details?.reason };
    } finally {
      await saveReport(sourceId, tally.createReport(result ?? { outcome: run.abortOutcome }));
    }
    return getReport(sourceId);
  }

  function startScan(sourceId, options = {}) {
    if (!runsBySourceId.has(sourceId)) {
      const run = { controller: new AbortController(), abortOutcome: 'interrupted' };
      runsBySourceId.set(sourceId, run);
      run.promise = runScan(sourceId, run, options).finally(() => {
        runsBySourceId.delete(sourceId);
        setProgress(sourceId, null);
        for (const topic of ['sources', 'library', 'lookups']) changes.emit(topic);
      });
      setProgress(sourceId, INITIAL_PROGRESS);
    }
    return runsBySourceId.get(sourceId).promise;
  }

  async function abortScan(sourceId, abortOutcome) {
    const run = runsBySourceId.get(sourceId);
    if (!run) return;
    run.abortOutcome = abortOutcome;
    run.controller.abort();
    // The caller of the scan receives its error.
    await run.promise.catch(() => {});
  }

  return {
    store,
    getReport,

    /**
     * Starts a scan or joins the running one. An outage resolves, with the outcome `failed`. Rejects with `notFound`
     * or `sourcePaused` for a source that cannot be opened.
     *
     * @returns {Promise<ScanReport>}
     */
    scanSource: (sourceId) => startScan(sourceId),

    /** Resolves once the scan has stopped. What it stored so far stays. */
    cancelScan: (sourceId) => abortScan(sourceId, 'cancelled'),

    /** Scans again, and this time accepts that the source has no videos. */
    async confirmEmptyRoot(sourceId) {
      await abortScan(sourceId, 'cancelled');
      return startScan(sourceId, { allowsEmptyRoot: true });
    },

    /**
     * Scans the sources that are active and within reach one by one, the least recently scanned first.
     *
     * @param {{ signal?: AbortSignal, isDue?: (source: object) => boolean }} [options] `signal` interrupts.
     */
    async scanAllSources({ signal, isDue = () => true } = {}) {
      const initialStopCount = stopCount;
      const sources = (await listSources(database)).sort((left, right) => left.lastScanAt - right.lastScanAt);
      for (const { id } of sources) {
        if (signal?.aborted || stopCount !== initialStopCount) return;
        // A source can be removed or paused while those before it are scanned.
        const source = await findSource(database, id);
        if (
          !source ||
          source.isPaused ||
          !isDue(source) ||
          !hasRouteToSource(source, connectivity.store.getState())
        )
          continue;
        const interruptScan = () => abortScan(id, 'interrupted');
        signal?.addEventListener('abort', interruptScan);
        await startScan(id).finally(() => signal?.removeEventListener('abort', interruptScan));
      }
    },

    async stop() {
      stopCount += 1;
      await Promise.all([...runsBySourceId.keys()].map((sourceId) => abortScan(sourceId, 'interrupted')));
    },
  };
}
