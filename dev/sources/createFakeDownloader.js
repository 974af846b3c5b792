const STEP_COUNT = 5;
const HELD_STEP_INDEX = 2;
const STEP_DURATION_MS = 60;

/**
 * Creates a Downloader that serves the fake clouds' files in visible steps, and passes any other
 * URL to `fallback`. It sends whole files, as a server that ignores Range does.
 *
 * @param {object} options
 * @param {import('./createFakeCloudProvider').FakeCloudFile[]} options.files
 * @param {(signal: AbortSignal) => Promise<void>} options.waitWhileHeld Awaited part of the way through.
 * @returns {import('../../src/services/sources/sourcesAdapters').Downloader}
 */
export function createFakeDownloader({ files, fileSystem, fallback, waitWhileHeld }) {
  async function downloadFile(request) {
    const { url, path, onProgress, signal } = request;
    const file = files.find((candidate) => candidate.url === url);
    if (!file) return fallback.downloadFile(request);

    const bytes = await file.loadBytes();
    for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex += 1) {
      onProgress(Math.round((bytes.length * stepIndex) / STEP_COUNT));
      if (stepIndex === HELD_STEP_INDEX) await waitWhileHeld(signal);
      await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
      if (signal.aborted) throw new Error(`Download was aborted: path=${path}`);
    }
    await fileSystem.writeFile(path, bytes);
  }

  return { downloadFile };
}
