const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryingTask {
  /** Runs now, or again after the run in progress. Resolves when it ends, even in failure. */
  run(): Promise<void>;
  /** Cancels retries, and resolves when the run in progress ends. */
  stop(): Promise<void>;
}

export function calculateRetryDelayMs(failureCount: number): number {
  const limit = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return limit * (0.5 + Math.random() / 2);
}

/** Runs `task` one at a time. `handleError` returns whether to retry, which has no attempt limit. */
export function createRetryingTask(
  task: () => Promise<void>,
  handleError: (error: unknown) => boolean,
): RetryingTask {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    while (isRequested && !isStopped) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        if (!isStopped && handleError(error)) {
          retryTimer = setTimeout(run, calculateRetryDelayMs(++failureCount));
        }
      }
    }
    currentRun = null;
  }

  function run(): Promise<void> {
    isRequested = true;
    return (currentRun ??= Promise.resolve().then(runWhileRequested));
  }

  return {
    run,
    async stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      await currentRun;
    },
  };
}
