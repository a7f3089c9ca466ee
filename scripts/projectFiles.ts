import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Resolves path segments that are relative to the repository root. */
export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}

export function readProjectText(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}
