import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Resolves path segments that are relative to the repository root. */
export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}

export function readProjectText(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Lists the files below `directory` that end in `suffix`, relative to the repository root. */
export function listProjectFiles(directory: string, suffix: string): string[] {
  return readdirSync(resolveProjectPath(directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(fileName => fileName.endsWith(suffix))
    .map(fileName => path.join(directory, fileName));
}
