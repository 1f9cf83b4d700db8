/**
 * Returns a function that runs `task`, never concurrently. Calls during a run cause one more run,
 * and resolve after it.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      activeRun = null;
    }
  }

  return () => {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  };
}
