import { parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'] as const;

export interface CsvRow {
  lineNumber: number;
  cells: string[];
}

/** In a table of five or more columns, the delimiter is the most frequent. */
function findDelimiter(text: string): string {
  return DELIMITERS.reduce((best, delimiter) =>
    text.split(delimiter).length > text.split(best).length ? delimiter : best,
  );
}

/** csv-parse keeps the outer quotes of a cell with unescaped inner ones. */
function normalizeCell(cell: string): string {
  return cell
    .replace(/^"(.*)"\s*$/, '$1')
    .replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ')
    .trim()
    .normalize('NFKC');
}

/** Parses `text` into its non-empty rows. */
export function parseCsvRows(text: string): CsvRow[] {
  const rows: CsvRow[] = [];
  parse(text, {
    delimiter: findDelimiter(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // Published lists do not escape the quotes around a lifeboat's name.
    relax_quotes: true,
    ltrim: true,
    on_record: (cells, { lines }) => {
      rows.push({ lineNumber: lines, cells: cells.map(normalizeCell) });
      return null;
    },
  });
  return rows.filter(({ cells }) => cells.some(Boolean));
}
