import * as v from 'valibot';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { incidentSchema } from './incident';

it('reads an incident type of a newer server as "other"', () => {
  const input = { ...buildIncident(), incidentType: 'earthquake' };

  expect(v.parse(incidentSchema, input).incidentType).toBe('other');
});

it('ignores a field of a newer server', () => {
  const incident = buildIncident();

  expect(v.parse(incidentSchema, { ...incident, magnitude: 3 })).toEqual(
    incident,
  );
});
