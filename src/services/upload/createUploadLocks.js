import pLimit from 'p-limit';

/**
 * Gives one task at a time an upload's files. After a dropped connection the old request can linger until
 * its timeout, so a new task closes that request instead of waiting for it.
 */
export function createUploadLocks() {
  const locksById = new Map();

  return {
    /**
     * @template T
     * @param {string} uploadId
     * @param {() => Promise<T>} task
     * @param {import('../localServer/types').HttpRequest} [request] The request whose body `task` reads.
     * @returns {Promise<T>}
     */
    async runExclusively(uploadId, task, request) {
      const lock = locksById.get(uploadId) ?? { enqueue: pLimit(1), request: null, taskCount: 0 };
      locksById.set(uploadId, lock);
      lock.request?.abort();
      lock.request = request;
      lock.taskCount += 1;
      try {
        return await lock.enqueue(task);
      } finally {
        if (lock.request === request) lock.request = null;
        lock.taskCount -= 1;
        if (lock.taskCount === 0) locksById.delete(uploadId);
      }
    },
  };
}
