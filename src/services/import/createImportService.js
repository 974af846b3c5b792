import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { planImport } from '../../domain/library/planImport';
import { runInBackground } from '../backgroundTasks';
import { isDiskFullError } from '../storage/freeSpace';

/**
 * @typedef {object} ImportResult
 * @property {{ path: string, type: string, fileId: ?string, titleId: ?string, titleName: ?string, isNew?: boolean }[]} imported
 *   `type` is `video`, `subtitle`, `nfo` or `image`. `isNew` is false for a video that the library already had.
 * @property {{ path: string, code: string, details: object }[]} failed `code` is `unsupportedType`,
 *   `unsupportedContainer`, `damagedMedia`, `insufficientSpace` (`sizeBytes`, `freeBytes`), `fileTooLarge`
 *   (`maxBytes`), `invalidNfo`, `damagedImage`, `permissionDenied`, `systemFile`, `sample` or `copyFailed`.
 * @property {boolean} isCancelled
 * @property {string | null} errorCode Set if the picker failed: `permissionDenied` or `pickerFailed`.
 */

/**
 * @typedef {object} ImportState
 * @property {{ path: string, fileIndex: number, fileCount: number, fraction: number } | null} progress Null when idle.
 * @property {ImportResult | null} result The last result, until it is dismissed.
 */

function describeFailure(path, error) {
  if (error instanceof AppError) return { path, code: error.code, details: error.details };
  return {
    path,
    code: isDiskFullError(error) ? 'insufficientSpace' : 'copyFailed',
    details: {},
  };
}

/** The one import path for picked, shared and uploaded files. `store` holds the `ImportState`. */
export function createImportService({ fileImporter, importReconciler, importStore, filePicker, keepAwake }) {
  const store = createStore(() => ({ progress: null, result: null }));
  const enqueue = pLimit(1);
  let abortController = null;

  /**
   * Imports the files one by one. A file that fails does not stop the others.
   *
   * @param {import('../adapters').IncomingFile[]} files
   * @param {{ signal?: AbortSignal, onProgress?: (progress: ImportState['progress']) => void }} [options]
   * @returns {Promise<ImportResult>}
   */
  async function importFiles(files, { signal, onProgress } = {}) {
    const result = { imported: [], failed: [], isCancelled: false, errorCode: null };
    const steps = planImport(files);
    for (const [fileIndex, { originalPath: path, file, rejectionCode }] of steps.entries()) {
      const reportProgress = (copiedBytes, sizeBytes) =>
        onProgress?.({
          path,
          fileIndex,
          fileCount: steps.length,
          fraction: (fileIndex + copiedBytes / (sizeBytes || 1)) / steps.length,
        });
      try {
        if (signal?.aborted) throw new AppError('cancelled', `The import was cancelled: path=${path}`);
        if (rejectionCode) throw new AppError(rejectionCode, `Not a library file: path=${path}`);
        reportProgress(0, 1);
        result.imported.push({
          path,
          ...(await enqueue(() => fileImporter.importFile(file, { signal, onProgress: reportProgress }))),
        });
      } catch (error) {
        await importStore.discardTemporaryCopy(file);
        if (signal?.aborted) result.isCancelled = true;
        else result.failed.push(describeFailure(path, error));
      }
    }
    return result;
  }

  const enqueueVisibleImport = pLimit(1);

  /** Imports with the progress and the result in `store`, so that the viewer sees and can cancel it. */
  function importWithProgress(files) {
    return enqueueVisibleImport(async () => {
      abortController = new AbortController();
      store.setState({ result: null });
      await keepAwake.activate('import');
      try {
        const onProgress = (progress) => store.setState({ progress });
        const result = await importFiles(files, { signal: abortController.signal, onProgress });
        store.setState({ progress: null, result });
        return result;
      } finally {
        store.setState({ progress: null });
        await keepAwake.deactivate('import');
      }
    });
  }

  return {
    store,
    importFiles,
    importWithProgress,

    /** @param {'files' | 'photos'} origin */
    async pickAndImport(origin) {
      let files;
      try {
        files = await (origin === 'photos' ? filePicker.pickVideosFromPhotos() : filePicker.pickFiles());
      } catch (error) {
        const errorCode = error.code === 'permissionDenied' ? error.code : 'pickerFailed';
        store.setState({ result: { imported: [], failed: [], isCancelled: false, errorCode } });
        return;
      }
      if (files.length > 0) await importWithProgress(files);
    },

    cancel: () => abortController?.abort(),
    dismissResult: () => store.setState({ result: null }),

    /** Removes what an interrupted import left, and adopts whole copies that the database lacks. */
    reconcile: () => enqueue(importReconciler.reconcile),

    start() {
      runInBackground(enqueue(importReconciler.reconcile));
    },

    /** Resolves once no import or reconciliation is writing. */
    stop() {
      abortController?.abort();
      return enqueue(() => {});
    },
  };
}
