import { SECOND_MS } from '@torenwacht/common/time';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { coalesceCalls } from '../../coalesceCalls';

/** Finds the jobs that no notification announces: delayed and timed-out ones. */
const POLL_INTERVAL_MS = SECOND_MS;

interface QueueWorkerOptions<JobData> {
  jobStore: PgBoss;
  queueName: string;
  concurrency: number;
  handleJob: (data: JobData) => Promise<void>;
  logger: Logger;
}

export interface QueueWorker {
  start(): void;
  /** Starts as many due jobs as `concurrency` allows. */
  fetchJobs(): void;
  /** Resolves after the active jobs; the others stay in the queue. */
  stop(): Promise<void>;
}

/**
 * Runs the jobs of one queue. pg-boss's `work` is not used: it sleeps between
 * jobs, and leaves a rejection unhandled when it cannot record a job's result.
 */
export function createQueueWorker<JobData>({
  jobStore,
  queueName,
  concurrency,
  handleJob,
  logger,
}: QueueWorkerOptions<JobData>): QueueWorker {
  const activeRuns = new Set<Promise<void>>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let isRunning = false;

  function logFailure(error: unknown): void {
    logger.warn({ err: error, queueName }, 'A job failed and will run again');
  }

  async function runJob({ id, data }: PgBoss.Job<JobData>): Promise<void> {
    try {
      await handleJob(data);
      await jobStore.deleteJob(queueName, id);
    } catch (error) {
      logFailure(error);
      await jobStore.fail(queueName, id).catch(logFailure);
    }
  }

  const fetchJobs = coalesceCalls(async (): Promise<void> => {
    const batchSize = concurrency - activeRuns.size;
    if (!isRunning || batchSize === 0) {
      return;
    }
    // During a database outage `fetch` resolves with no jobs.
    for (const job of await jobStore.fetch<JobData>(queueName, { batchSize })) {
      const run = runJob(job).then(() => {
        activeRuns.delete(run);
        fetchJobs();
      });
      activeRuns.add(run);
    }
  });

  return {
    start() {
      isRunning = true;
      pollTimer = setInterval(fetchJobs, POLL_INTERVAL_MS);
      fetchJobs();
    },
    fetchJobs,
    async stop() {
      isRunning = false;
      clearInterval(pollTimer);
      // Fetches nothing, but resolves after the fetch in progress.
      await fetchJobs();
      await Promise.all(activeRuns);
    },
  };
}
