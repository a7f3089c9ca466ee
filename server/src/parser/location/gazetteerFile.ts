import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

const DATA_DIRECTORY = path.join(__dirname, '../../../data');

/** Reads one of the CSV files in server/data, which have a header row. */
export function readGazetteerFile<Column extends string>(
  fileName: string,
): Record<Column, string>[] {
  return parse(readFileSync(path.join(DATA_DIRECTORY, fileName)), {
    columns: true,
  });
}
