import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_INGEST_TOKEN } from '../../../dev/credentials';
import type { Environment } from '../../src/environment';
import { registerCleanup } from '../cleanup';
import { REPOSITORY_ROOT } from '../serverProcess';

export async function listSpooledLines(directory: string): Promise<string[]> {
  const fileNames = (await readdir(directory)).sort();
  const contents = await Promise.all(
    fileNames
      .filter(name => name.endsWith('.lines'))
      // A running forwarder can delete a file that was just listed.
      .map(name =>
        readFile(path.join(directory, name), 'utf8').catch(() => ''),
      ),
  );
  return contents.flatMap(content => content.split('\n')).filter(Boolean);
}

/** Runs forward:messages until its input ends or the current test does. */
export function spawnForwarder(environment: Environment) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli/forwardMessages.ts'],
    {
      cwd: REPOSITORY_ROOT,
      env: { INGEST_TOKEN: DEV_INGEST_TOKEN, ...environment },
    },
  );
  let output = '';
  child.stderr.on('data', chunk => (output += chunk));
  const exitCode = once(child, 'close').then(() => child.exitCode);

  function killProcess() {
    child.kill('SIGKILL');
    return exitCode;
  }

  registerCleanup(killProcess);
  return {
    killProcess,
    getOutput: () => output,
    writeLines: (lines: string[]) => child.stdin.write(`${lines.join('\n')}\n`),
    /** Resolves with the exit code. */
    endInput() {
      child.stdin.end();
      return exitCode;
    },
  };
}
