import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT, resolveProjectPath } from '../projectFiles';

/** Runs a script below node_modules and returns its standard output. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [resolveProjectPath('node_modules', scriptPath), ...args],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
}
