import { buildIncident } from '../../dev/fixtures/buildIncident';
import { isEscalation, listEscalationLabels } from './escalation';

it.each([
  [{}, [], false],
  [{ escalationLevel: 'medium' }, [{}], true],
  [{ escalationLevel: 'veryLarge' }, [{ escalationLevel: 'large' }], true],
  [{ escalationLevel: 'medium' }, [{ escalationLevel: 'large' }, {}], false],
  [{ gripLevel: 1 }, [{ escalationLevel: 'veryLarge' }], true],
  [{ gripLevel: 1 }, [{ gripLevel: 1 }], false],
])('isEscalation of %j after %j is %s', (fields, earlierFields, expected) => {
  const earlierIncidents = earlierFields.map(other => buildIncident(other));

  expect(isEscalation(buildIncident(fields), earlierIncidents)).toBe(expected);
});

it.each([
  [{}, []],
  [{ escalationLevel: 'medium' }, ['middelbrand']],
  [{ escalationLevel: 'large', gripLevel: 2 }, ['grote brand', 'GRIP 2']],
  [{ escalationLevel: 'large', incidentType: 'gasLeak' }, ['grote inzet']],
])('labels %j as %j', (fields, expectedLabels) => {
  expect(listEscalationLabels(buildIncident(fields))).toEqual(expectedLabels);
});
