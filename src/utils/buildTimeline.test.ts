import { createUnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { buildTimeline } from './buildTimeline';

const unitIndex = createUnitIndex(BUNDLED_UNITS);

function buildLatestEntry(fields, earlierFields = {}) {
  const incidents = [buildIncident(fields), buildIncident(earlierFields)];
  return buildTimeline(incidents, unitIndex)[0];
}

it.each([
  [{}, 'Opnieuw gealarmeerd'],
  [{ vehicleNumbers: ['01-1532', '01-1631'] }, 'Extra eenheden'],
  [{ vehicleNumbers: [], capcodes: ['0400248'] }, 'Extra eenheden'],
  [
    { escalationLevel: 'large', gripLevel: 1 },
    'Opgeschaald naar grote brand, GRIP 1',
  ],
  [{ service: 'ambulance' }, 'Ambulance gealarmeerd'],
  [{ service: 'ambulance', capcodes: ['0120901'] }, 'Helikopter opgeroepen'],
  [{ messageType: 'cancellation', gripLevel: 1 }, 'Alarm ingetrokken'],
])('titles the follow-up %j "%s"', (fields, expectedTitle) => {
  expect(buildLatestEntry(fields).title).toBe(expectedTitle);
});

it('titles the first dispatch after a notice as the first alarm', () => {
  const entry = buildLatestEntry({}, { messageType: 'notice' });

  expect(entry.title).toBe('Eerste alarm');
});

it.each([
  [['01-1631', '01-9999'], 'Tankautospuit Bedum, 01-9999'],
  [['13-991'], 'Traumahelikopter Lifeliner 1'],
  [[], 'Buitenbrand'],
])('describes vehicles %j as "%s"', (vehicleNumbers, expectedText) => {
  expect(buildLatestEntry({ vehicleNumbers }).description).toBe(expectedText);
});

it('names only the level that rose', () => {
  const entry = buildLatestEntry(
    { escalationLevel: 'large', gripLevel: 1 },
    { escalationLevel: 'large' },
  );

  expect(entry.title).toBe('Opgeschaald naar GRIP 1');
});

it('counts the vehicles after the third', () => {
  const vehicleNumbers = [
    '09-0001',
    '09-0002',
    '09-0003',
    '09-0004',
    '09-0005',
  ];

  expect(buildLatestEntry({ vehicleNumbers }).description).toBe(
    '09-0001, 09-0002, 09-0003 en nog 2',
  );
});
