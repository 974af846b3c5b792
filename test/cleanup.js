const cleanupTasks = [];

/** Registers `task` to run after the current test. Tasks run in reverse order of registration. */
export function addCleanup(task) {
  cleanupTasks.push(task);
}

/** Runs and removes all registered tasks. Jest calls it after each test; a benchmark calls it itself. */
export async function runCleanup() {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
}
