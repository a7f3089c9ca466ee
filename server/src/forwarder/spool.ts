import * as fs from 'node:fs/promises';
import path from 'node:path';
import type { Logger } from 'pino';

const ENTRY_FILE_NAME = /^(\d{15})-\d+\.lines$/;

/** Lines that arrived together, and the file that holds them. */
export interface SpoolEntry {
  filePath: string;
  lines: string[];
}

export interface Spool {
  /** The entries that an earlier run left behind, oldest first. */
  recoveredEntries: SpoolEntry[];
  writeEntry(lines: string[]): Promise<SpoolEntry>;
  deleteEntries(entries: SpoolEntry[]): Promise<void>;
}

async function listEntryFiles(directory: string): Promise<string[]> {
  try {
    // Receiver lines are not masked yet, so only the owner may read them.
    await fs.mkdir(directory, { recursive: true, mode: 0o700 });
    await fs.access(directory, fs.constants.W_OK);
    const fileNames = await fs.readdir(directory);
    return fileNames.filter(name => ENTRY_FILE_NAME.test(name)).sort();
  } catch (error) {
    throw new Error(
      `SPOOL_DIRECTORY must be a writable directory, received ${directory}`,
      { cause: error },
    );
  }
}

/** Opens the directory that holds unsent lines, one file per entry. */
export async function openSpool(
  directory: string,
  logger: Logger,
): Promise<Spool> {
  const fileNames = await listEntryFiles(directory);
  const recoveredEntries: SpoolEntry[] = [];
  for (const fileName of fileNames) {
    const filePath = path.join(directory, fileName);
    const content = await fs.readFile(filePath, 'utf8');
    recoveredEntries.push({ filePath, lines: content.split('\n') });
  }
  let sequenceNumber = parseInt(fileNames.at(-1) ?? '0', 10);

  async function writeEntry(lines: string[]): Promise<SpoolEntry> {
    sequenceNumber += 1;
    const sortKey = String(sequenceNumber).padStart(15, '0');
    const filePath = path.join(directory, `${sortKey}-${process.pid}.lines`);
    try {
      // The rename is atomic, so SIGKILL cannot leave half a line behind.
      await fs.writeFile(`${filePath}.tmp`, lines.join('\n'), { mode: 0o600 });
      await fs.rename(`${filePath}.tmp`, filePath);
    } catch (error) {
      logger.error(
        { err: error },
        'Cannot write to SPOOL_DIRECTORY; the lines are kept in memory only',
      );
    }
    return { filePath, lines };
  }

  async function deleteEntries(entries: SpoolEntry[]): Promise<void> {
    try {
      await Promise.all(
        entries.map(({ filePath }) => fs.rm(filePath, { force: true })),
      );
    } catch (error) {
      logger.error(
        { err: error },
        'Cannot delete from SPOOL_DIRECTORY; the next run repeats these lines',
      );
    }
  }

  return { recoveredEntries, writeEntry, deleteEntries };
}
