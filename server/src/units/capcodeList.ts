import { parseCsvRows, type CsvRow } from './csvRows';

/** The columns of a list without a header. */
const DEFAULT_COLUMNS = [
  'capcode',
  'discipline',
  'region',
  'station',
  'description',
  'abbreviation',
];
const REQUIRED_COLUMNS = ['capcode', 'discipline', 'station', 'description'];

/** Spreadsheets drop leading zeros, and receivers print extra ones. */
const CAPCODE_PATTERN = /^0{0,3}\d{5,7}$/;
const CAPCODE_LENGTH = 7;
const MAX_CELL_LENGTH = 200;

export interface CapcodeEntry {
  capcode: string;
  discipline: string;
  region: string;
  station: string;
  description: string;
}

function isHeader({ cells }: CsvRow): boolean {
  return cells.some(cell => cell.toLowerCase() === 'capcode');
}

/** A title above the table fills fewer cells than a header or a data row. */
function isTitle({ cells }: CsvRow): boolean {
  return (
    cells.filter(Boolean).length < 3 && !CAPCODE_PATTERN.test(cells[0] ?? '')
  );
}

function parseHeader({ lineNumber, cells }: CsvRow): string[] {
  const columns = cells.map(cell => cell.toLowerCase());
  for (const name of REQUIRED_COLUMNS) {
    const columnCount = columns.filter(column => column === name).length;
    if (columnCount !== 1) {
      throw new Error(
        `line ${lineNumber}: the header must have one column "${name}", found ${columnCount}`,
      );
    }
  }
  return columns;
}

function parseEntry(
  { lineNumber, cells }: CsvRow,
  columns: string[],
): CapcodeEntry {
  const getCell = (name: string): string => cells[columns.indexOf(name)] ?? '';
  const createError = (problem: string): Error =>
    new Error(`line ${lineNumber}: ${problem}`);

  if (cells.some(cell => cell.length > MAX_CELL_LENGTH)) {
    throw createError(`a cell has more than ${MAX_CELL_LENGTH} characters`);
  }
  const capcode = getCell('capcode');
  if (!CAPCODE_PATTERN.test(capcode)) {
    throw createError(`capcode must be seven digits, received "${capcode}"`);
  }
  const hasMissingCell = REQUIRED_COLUMNS.some(
    name => columns.indexOf(name) >= cells.length,
  );
  if (hasMissingCell || cells.slice(columns.length).some(Boolean)) {
    throw createError(
      `expected the columns ${columns.join(', ')}, received ${cells.length} cells`,
    );
  }
  return {
    capcode: capcode.padStart(CAPCODE_LENGTH, '0').slice(-CAPCODE_LENGTH),
    discipline: getCell('discipline'),
    region: getCell('region'),
    station: getCell('station'),
    description: getCell('description'),
  };
}

/**
 * Parses a CSV capcode list, with or without a header. Throws an error with the
 * line number for the first invalid row.
 */
export function parseCapcodeList(text: string): CapcodeEntry[] {
  const rows = parseCsvRows(text);
  const startIndex = rows.findIndex(row => isHeader(row) || !isTitle(row));
  const firstRow = rows[startIndex];
  if (!firstRow) {
    throw new Error(
      `no row has the columns ${DEFAULT_COLUMNS.slice(0, -1).join(', ')}`,
    );
  }
  const columns = isHeader(firstRow) ? parseHeader(firstRow) : DEFAULT_COLUMNS;
  return rows
    .slice(startIndex)
    .filter(row => !isHeader(row))
    .map(row => parseEntry(row, columns));
}
