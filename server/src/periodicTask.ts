import type { Logger } from 'pino';

interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  runTask: () => Promise<unknown>;
  logger: Logger;
}

export interface PeriodicTask {
  /** Resolves after the first run. */
  start(): Promise<void>;
  /** Resolves after the run in progress. */
  stop(): Promise<void>;
}

/** Repeats `runTask`, `intervalMs` after each run ends. Failures are logged. */
export function createPeriodicTask({
  name,
  intervalMs,
  runTask,
  logger,
}: PeriodicTaskOptions): PeriodicTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun = Promise.resolve();

  async function runAndReschedule(): Promise<void> {
    try {
      await runTask();
    } catch (error) {
      logger.warn({ err: error }, `${name} failed`);
    }
    timer = setTimeout(startTask, intervalMs);
  }

  function startTask(): Promise<void> {
    currentRun = runAndReschedule();
    return currentRun;
  }

  async function stopTask(): Promise<void> {
    await currentRun;
    clearTimeout(timer);
  }

  return { start: startTask, stop: stopTask };
}
