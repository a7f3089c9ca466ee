import { buildUnit } from '../../dev/fixtures/buildUnit';
import { createUnitIndex, decodeUnits, getStationKeys } from './units';

const engine = buildUnit({ capcode: '0401691', vehicleNumber: '01-1532' });
const van = buildUnit({ capcode: null, vehicleNumber: '01-1502' });
const ambulance = buildUnit({
  capcode: '0420101',
  vehicleNumber: null,
  station: 'Leek',
  service: 'ambulance',
});
const unitIndex = createUnitIndex([engine, van, ambulance]);

it('indexes the first of two rows with one capcode', () => {
  const duplicate = { ...engine, unitName: 'Reserve' };

  expect(createUnitIndex([engine, duplicate]).get('0401691')).toBe(engine);
});

describe('decodeUnits', () => {
  it.each([
    ['a capcode', ['0401691'], [], [engine]],
    ['a vehicle without a capcode', [], ['01-1502'], [van]],
    ['a vehicle and its capcode once', ['0401691'], ['01-1532'], [engine]],
    ['vehicles before capcodes', ['0420101'], ['01-1502'], [van, ambulance]],
    ['no group capcode', ['2029568', '2029583'], [], []],
  ])('decodes %s', (_name, capcodes, vehicleNumbers, expectedUnits) => {
    const decodedUnits = decodeUnits({ capcodes, vehicleNumbers }, unitIndex);

    expect(decodedUnits.map(({ unit }) => unit)).toEqual(expectedUnits);
  });

  it('keeps the codes that the table lacks', () => {
    const codes = { capcodes: ['0409999'], vehicleNumbers: ['01-9999'] };

    expect(decodeUnits(codes, unitIndex)).toEqual([
      { code: '01-9999', codeType: 'vehicleNumber', unit: null },
      { code: '0409999', codeType: 'capcode', unit: null },
    ]);
  });
});

describe('getStationKeys', () => {
  it('names each fire station once', () => {
    const codes = { capcodes: ['0401691'], vehicleNumbers: ['01-1502'] };

    expect(getStationKeys(codes, unitIndex)).toEqual(['winsum']);
  });

  it('ignores ambulance posts and unknown codes', () => {
    const codes = { capcodes: ['0420101'], vehicleNumbers: ['01-9999'] };

    expect(getStationKeys(codes, unitIndex)).toEqual([]);
  });
});
