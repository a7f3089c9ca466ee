import { readFile } from 'node:fs/promises';
import { getErrorMessage } from '../errorMessage';
import { isBundledCapcode } from './bundledCapcodes';
import { parseCapcodeList } from './capcodeList';
import { toImportedUnit } from './importedUnit';
import type { ImportedUnit } from './unitQueries';

export interface UnitImport {
  units: ImportedUnit[];
  /** The rows that are left out, by reason. */
  skippedCounts: { bundled: number; repeated: number; unnamed: number };
}

/** Where a capcode is repeated, its first row with a description is used. */
export function parseUnitFile(text: string): UnitImport {
  const entries = parseCapcodeList(text);
  if (entries.length === 0) {
    throw new Error('the file has no rows below its header');
  }
  // In a list without a header, this is the only sign of a missing column.
  const namedCount = entries.filter(({ description }) => description).length;
  if (namedCount < entries.length / 2) {
    throw new Error(
      `the description column is filled in only ${namedCount} of ${entries.length} rows`,
    );
  }
  const unitsByCapcode = new Map<string, ImportedUnit>();
  const skippedCounts = { bundled: 0, repeated: 0, unnamed: 0 };
  for (const entry of entries) {
    if (isBundledCapcode(entry.capcode)) {
      skippedCounts.bundled += 1;
    } else if (unitsByCapcode.has(entry.capcode)) {
      skippedCounts.repeated += 1;
    } else if (entry.description === '') {
      skippedCounts.unnamed += 1;
    } else {
      unitsByCapcode.set(entry.capcode, toImportedUnit(entry));
    }
  }
  return { units: [...unitsByCapcode.values()], skippedCounts };
}

export async function readUnitFile(filePath: string): Promise<UnitImport> {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return parseUnitFile(decoder.decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(
      `Cannot read ${filePath} as a UTF-8 CSV capcode list, so nothing was imported: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}
