/**
 * Keeps the last failed save of each file until it succeeds, also after its player has closed.
 *
 * @param {(hasFailedSaves: boolean) => void} onChange
 */
export function createFailedSaves(onChange) {
  const retryByFileId = new Map();

  async function retryAll() {
    const retryFunctions = [...retryByFileId.values()];
    retryByFileId.clear();
    onChange(false);
    await Promise.all(retryFunctions.map((retry) => retry()));
  }

  /** A save that succeeds shows that storage works again, so the other files are retried. */
  function recordResult({ fileId, isSaved }, retry) {
    if (isSaved) {
      retryByFileId.delete(fileId);
      retryAll();
    } else {
      retryByFileId.set(fileId, retry);
      onChange(true);
    }
  }

  return { recordResult, retryAll };
}
