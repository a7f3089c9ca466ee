import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { DEV_INGEST_TOKEN } from '../../dev/credentials';
import type { Environment } from '../src/environment';
import { waitUntil } from './waitUntil';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const STARTUP_TIMEOUT_MS = 50_000;
const STARTED_LINE_PATTERN = /^\{.*"msg":"Started"\}$/m;

export interface ServerProcess {
  url: string;
  metricsUrl: string;
  pid: number;
  /** Returns stdout and stderr so far. */
  getOutput(): string;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs the production entry point on ephemeral ports, with no variables but
 * `environment`. Rejects with the output if the process exits instead.
 */
export async function spawnServerProcess(
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ['--max-old-space-size=1536', '--import', 'tsx', 'server/src/main.ts'],
    {
      cwd: REPOSITORY_ROOT,
      env: {
        PATH: process.env.PATH,
        INGEST_TOKEN: DEV_INGEST_TOKEN,
        PORT: '0',
        METRICS_PORT: '0',
        ...environment,
        // The line that reports the ports has this level.
        LOG_LEVEL: 'info',
      },
    },
  );
  let output = '';
  let isClosed = false;
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const closed = once(child, 'close').then(() => (isClosed = true));

  async function stopProcess(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  await waitUntil(
    () => isClosed || STARTED_LINE_PATTERN.test(output),
    STARTUP_TIMEOUT_MS,
  ).catch(() => stopProcess('SIGKILL'));
  const startedLine = STARTED_LINE_PATTERN.exec(output);
  if (!startedLine) {
    throw new Error(`Server exited with code ${child.exitCode}: ${output}`);
  }
  const { url, metricsUrl, pid } = JSON.parse(startedLine[0]);
  return { url, metricsUrl, pid, getOutput: () => output, stop: stopProcess };
}
