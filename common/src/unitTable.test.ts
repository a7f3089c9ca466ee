import { MUNICIPALITIES, PLACES } from './places';
import { createUnitIndex } from './units';
import { BRIDGES, BUNDLED_UNITS, FIRE_STATIONS } from './unitTable';

const unitIndex = createUnitIndex(BUNDLED_UNITS);
const stationNames = FIRE_STATIONS.map(({ name }) => name);

describe('BUNDLED_UNITS', () => {
  it.each([
    ['01-1532', 'Tankautospuit', 'Winsum', 'Blusvoertuig'],
    ['0401691', 'Tankautospuit', 'Winsum', 'Blusvoertuig'],
    ['0400392', 'Kazernealarm', 'Groningen Vinkhuizen', null],
    [
      '01-3593',
      'Officier van dienst Midden',
      'Regio Groningen',
      'Dienstvoertuig',
    ],
    ['0120901', 'Traumahelikopter Lifeliner 1', 'Amsterdam', 'Helikopter'],
    ['1735402', 'Reddingboot KNRM', 'Lauwersoog', 'Vaartuig'],
    ['0421148', 'Brugwachter', 'Eelwerderbrug, Appingedam', null],
  ])('decodes %s as %s', (code, unitName, station, vehicleType) => {
    expect(unitIndex.get(code)).toMatchObject({
      unitName,
      station,
      vehicleType,
    });
  });

  it('decodes a vehicle without a capcode', () => {
    expect(unitIndex.get('01-1432')).toMatchObject({
      capcode: null,
      station: 'Wehe-den Hoorn',
    });
  });

  it('lists each code once', () => {
    const codes = BUNDLED_UNITS.flatMap(unit => [
      unit.capcode,
      unit.vehicleNumber,
    ]);
    const duplicates = codes.filter(
      (code, index) => code !== null && codes.indexOf(code) !== index,
    );

    expect(duplicates).toEqual([]);
  });

  it('gives every unit a capcode or a vehicle number', () => {
    expect(
      BUNDLED_UNITS.filter(unit => !unit.capcode && !unit.vehicleNumber),
    ).toEqual([]);
  });

  it.each([
    ['a duty officer', '01-3493'],
    ['a spare engine', '01-0133'],
    ['the monitor code', '0401998'],
    ['the salvage code', '0400032'],
  ])('assigns %s to no fire station', (_description, code) => {
    expect(stationNames).not.toContain(unitIndex.get(code)!.station);
  });
});

describe('FIRE_STATIONS', () => {
  it('has an extinguishing vehicle at every station', () => {
    const engineStations = BUNDLED_UNITS.filter(
      unit => unit.vehicleType === 'Blusvoertuig',
    ).map(unit => unit.station);

    expect(engineStations).toEqual(expect.arrayContaining(stationNames));
  });

  it('names every station after a place in its municipality', () => {
    const misplacedStations = FIRE_STATIONS.filter(
      ({ name, municipality }) =>
        !PLACES.some(
          place =>
            name.startsWith(place.name) && place.municipality === municipality,
        ),
    );

    expect(misplacedStations).toEqual([]);
  });

  it('covers every municipality', () => {
    expect(new Set(FIRE_STATIONS.map(station => station.municipality))).toEqual(
      new Set(MUNICIPALITIES.map(({ name }) => name)),
    );
  });
});

describe('BRIDGES', () => {
  it('assigns every bridge to a place in the province', () => {
    expect(PLACES.map(({ name }) => name)).toEqual(
      expect.arrayContaining(BRIDGES.map(({ place }) => place)),
    );
  });
});
