import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from '../../scripts/projectFiles';
import { registerCleanup } from '../../server/test/cleanup';
import { waitUntil } from '../../server/test/waitUntil';

const STARTUP_TIMEOUT_MS = 120_000;
const PREVIEW_URL_PATTERN = /(?<=runs at )\S+/;

/** Runs "npm run dev" until it prints its address or exits. */
export async function startDevCommand(
  environment: Record<string, string>,
  commandArguments: string[] = [],
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', ...commandArguments],
    {
      cwd: PROJECT_ROOT,
      env: {
        PATH: process.env.PATH,
        TMPDIR: process.env.TMPDIR,
        PORT: '0',
        PREVIEW_PORT: '0',
        ...environment,
      },
    },
  );
  let stdout = '';
  let stderr = '';
  child.stdout.on('data', chunk => (stdout += chunk));
  child.stderr.on('data', chunk => (stderr += chunk));
  const closeEvent = once(child, 'close');

  /** Sends the signal of Ctrl-C and waits for the exit. */
  async function interruptCommand() {
    child.kill('SIGINT');
    const [exitCode] = await closeEvent;
    return { exitCode, stderr };
  }

  registerCleanup(interruptCommand);
  await waitUntil(
    () => PREVIEW_URL_PATTERN.test(stdout) || child.exitCode !== null,
    STARTUP_TIMEOUT_MS,
  );
  return {
    previewUrl: stdout.match(PREVIEW_URL_PATTERN)?.[0],
    interrupt: interruptCommand,
  };
}
