import { createUnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { listIncidentBadges } from './listIncidentBadges';

const unitIndex = createUnitIndex(BUNDLED_UNITS);

it.each([
  [{}, []],
  [{ messageType: 'cancellation' }, ['Alarm ingetrokken']],
  [{ messageType: 'exercise', gripLevel: 2 }, ['Oefening', 'GRIP 2']],
  [{ escalationLevel: 'veryLarge' }, ['zeer grote brand']],
  [{ incidentType: 'helicopter' }, ['Helikopter']],
  [{ vehicleNumbers: ['13-991'] }, ['Helikopter']],
  [{ incidentType: 'bridgeWarning', priority: null }, ['Spoedrit']],
  [{ isOutsideProvince: true }, ['Buiten de provincie']],
])('gives %j the badges %j', (fields, expectedLabels) => {
  const badges = listIncidentBadges(buildIncident(fields), unitIndex);

  expect(badges.map(({ label }) => label)).toEqual(expectedLabels);
});
