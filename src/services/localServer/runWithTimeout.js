/**
 * Runs `task`, and closes `connection` if it takes longer than `timeoutMs`. Closing rejects the task's
 * pending read or write.
 * @template T
 * @param {import('./types').Connection} connection
 * @param {number} timeoutMs
 * @param {() => Promise<T>} task
 * @returns {Promise<T>}
 */
export async function runWithTimeout(connection, timeoutMs, task) {
  const timer = setTimeout(connection.close, timeoutMs);
  try {
    return await task();
  } finally {
    clearTimeout(timer);
  }
}
