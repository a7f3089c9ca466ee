import { writeTemporaryFile } from '../../test/temporaryFile';
import { parseUnitFile, readUnitFile } from './unitFile';

const HEADER = 'capcode,discipline,region,station,description';
const ROW = '0501001,BRW,Drenthe,Tweede Exloërmond,TS 03-8531';
const EXPECTED_UNIT = {
  capcode: '0501001',
  vehicleNumber: '03-8531',
  unitName: 'TS 03-8531',
  station: 'Tweede Exloërmond',
  service: 'fire',
};

it.each([
  ['a header and commas', `${HEADER}\n${ROW}\n`],
  [
    'semicolons, quotes and no header',
    '"0501001";"Brandweer";"Drenthe";"Tweede Exloërmond";"TS 03-8531";""',
  ],
  ['tabs', ROW.replaceAll(',', '\t')],
  ['a lost leading zero', ROW.slice(1)],
  ["a receiver's nine digits", `00${ROW}`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['an upper-case header', `${HEADER.toUpperCase()}\n${ROW}`],
  ['a title above the header', `Capcodes 2026,,,,\n\n${HEADER}\n${ROW}`],
  ['a title and no header', `Capcodes 2026\n${ROW}`],
  ['empty rows', `\n${HEADER}\n,,,,\n\n${ROW}\n , \n`],
  ['spaces around cells', ROW.replaceAll(',', ' , ')],
  [
    'reordered and extra columns',
    'description,note,station,capcode,discipline\nTS 03-8531,new,Tweede Exloërmond,0501001,BRW',
  ],
])('reads a file with %s', async (_, text) => {
  const { units } = await readUnitFile(await writeTemporaryFile(text));

  expect(units).toEqual([EXPECTED_UNIT]);
});

it.each([
  [
    `${HEADER}\n${ROW}\n5.01E+05,BRW,Drenthe,Assen,TS`,
    'line 3: capcode must be seven digits, received "5.01E+05"',
  ],
  [`${ROW}\n0501002,BRW`, 'line 2: expected the columns'],
  [`${HEADER}\n${ROW}, reserve`, 'line 2: expected the columns'],
  [`${ROW}${'x'.repeat(200)}`, 'line 1: a cell has more than 200 characters'],
  [`${ROW}\n0501002,BRW,Drenthe,"Assen,TS`, 'Quote Not Closed'],
  ['capcode,discipline,station\n', 'must have one column "description"'],
  ['0501001;BRW;Drenthe;TS;', 'description column is filled in only 0 of 1'],
  [HEADER, 'no rows below its header'],
  ['', 'no row has the columns'],
])('refuses %j with "%s"', (text, expectedMessage) => {
  expect(() => parseUnitFile(text)).toThrow(expectedMessage);
});

it('refuses a file that is not UTF-8', async () => {
  const filePath = await writeTemporaryFile(Buffer.from(ROW, 'latin1'));

  await expect(readUnitFile(filePath)).rejects.toThrow('encoding utf-8');
});

it('reads a cell whose inner quotes are not escaped', () => {
  const { units } = parseUnitFile('"1500001";"KNRM";"";"";"Boot "Anna"";""');

  expect(units[0].unitName).toBe('Boot "Anna"');
});

it.each([
  ['Brandweer', 'fire'],
  ['AMBULANCE', 'ambulance'],
  ['BRUG', 'ambulance'],
  ['POL', 'police'],
  ['KNRM', 'unknown'],
])('maps the discipline %s to the service %s', (discipline, service) => {
  const { units } = parseUnitFile(ROW.replace('BRW', discipline));

  expect(units[0].service).toBe(service);
});

it.each([
  ['0409001,BRW,Groningen,Groningen-Sontweg,TS', 'Groningen Sontweg'],
  ['0309001,BRW,Friesland,Winsum,TS', 'Winsum (Friesland)'],
  ['0309001,BRW,Friesland,,TS', 'Friesland'],
])('gives the row %s the station "%s"', (row, expectedStation) => {
  expect(parseUnitFile(row).units[0].station).toBe(expectedStation);
});

it('counts the rows that it leaves out', () => {
  const result = parseUnitFile(
    [
      ROW,
      '0501001,BRW,Drenthe,Assen,Repeated',
      '0501002,BRW,Drenthe,Assen,',
      '0401998,BRW,Groningen,,Bundled',
    ].join('\n'),
  );

  expect(result).toEqual({
    units: [EXPECTED_UNIT],
    skippedCounts: { bundled: 1, repeated: 1, unnamed: 1 },
  });
});
