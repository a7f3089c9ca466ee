import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { registerCleanup } from './cleanup';

/** Returns the path of a directory that is deleted after the current test. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'torenwacht-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the path of a file that is deleted after the current test. */
export async function writeTemporaryFile(
  content: string | Buffer,
): Promise<string> {
  const filePath = path.join(await createTemporaryDirectory(), 'input');
  await writeFile(filePath, content);
  return filePath;
}
