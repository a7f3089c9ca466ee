import * as v from 'valibot';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { buildUnit } from '../../dev/fixtures/buildUnit';
import {
  createAlertContext,
  createAlertFilter,
  decideAlert,
} from './eligibility';
import type { Incident } from './incident';
import { alertOptionsSchema, type AlertPreferences } from './subscription';
import { createUnitIndex } from './units';

const NIGHT_HOURS = { start: '23:00', end: '07:00' };
const NIGHT_TIME = '2027-01-07T03:10+01:00';

function getDecision(
  preferences: Partial<AlertPreferences>,
  fields: Partial<Incident> = {},
  { time = '2027-01-07T15:00+01:00', earlierMessages = [] } = {},
) {
  const filter = createAlertFilter({
    services: ['fire', 'ambulance', 'police'],
    places: null,
    stationNames: [],
    ...v.parse(alertOptionsSchema, {}),
    ...preferences,
  });
  const context = createAlertContext({
    incident: buildIncident(fields),
    earlierIncidents: earlierMessages.map(message => buildIncident(message)),
    unitIndex: createUnitIndex([buildUnit()]),
    deliveryTimeMs: Date.parse(time),
  });
  return decideAlert(filter, context);
}

describe('default options', () => {
  it('sound for a follow-up without priority at night', () => {
    const context = { time: NIGHT_TIME, earlierMessages: [{}] };

    expect(getDecision({}, { priority: null }, context)).toBe('audible');
  });

  it.each(['cancellation', 'exercise', 'test', 'notice'])(
    'deliver message type %s silently',
    messageType => {
      expect(getDecision({}, { messageType })).toBe('silent');
    },
  );
});

it.each([
  [['fire'], 'fire', 'audible'],
  [['fire', 'ambulance'], 'police', 'none'],
  [[], 'fire', 'none'],
  [['fire', 'ambulance', 'police'], 'unknown', 'audible'],
  [['fire', 'ambulance'], 'unknown', 'none'],
  [['fire', 'fire', 'fire'], 'unknown', 'none'],
])('with services %j, service %s is %s', (services, service, expected) => {
  expect(getDecision({ services }, { service })).toBe(expected);
});

it.each([
  [['Winsum'], { place: 'Winsum' }, 'audible'],
  [['WÍNSUM'], { place: 'Winsum' }, 'audible'],
  [['Winsum'], { place: 'Delfzijl' }, 'none'],
  [['Winsum'], { place: null }, 'none'],
  [['Winsum'], { place: 'Winsum', isOutsideProvince: true }, 'none'],
  [['Ter Apel'], { place: 'Ter Apelkanaal' }, 'none'],
  [['Niekerk (Westerkwartier)'], { place: 'Niekerk' }, 'audible'],
  [['Niekerk (Westerkwartier)'], { place: 'Niekerk (Het Hogeland)' }, 'none'],
  [[], { place: 'Winsum' }, 'none'],
  [null, { place: null }, 'audible'],
])('with places %j, %j is %s', (places, fields, expected) => {
  expect(getDecision({ places }, fields)).toBe(expected);
});

it.each([
  [{ place: 'Baflo', vehicleNumbers: ['01-1532'] }, 'audible'],
  [{ place: 'Baflo', vehicleNumbers: [], capcodes: ['0401691'] }, 'audible'],
  [{ place: 'Assen', isOutsideProvince: true }, 'audible'],
  [{ place: 'Winsum', vehicleNumbers: ['01-1631'] }, 'none'],
])('with station Winsum, %j is %s', (fields, expected) => {
  const preferences = { places: [], stationNames: ['Winsum'] };

  expect(getDecision(preferences, fields)).toBe(expected);
});

it.each([
  [1, 1, 'audible'],
  [1, 2, 'none'],
  [2, 2, 'audible'],
  [2, 3, 'none'],
  [2, null, 'none'],
])('with threshold %i, priority %s is %s', (threshold, priority, expected) => {
  const preferences = { priorityThreshold: threshold };

  expect(getDecision(preferences, { priority })).toBe(expected);
});

it.each([
  ['lift', 'none'],
  ['animal', 'audible'],
])('with lifts excluded, type %s is %s', (incidentType, expected) => {
  const preferences = { excludedIncidentTypes: ['lift'] };

  expect(getDecision(preferences, { incidentType })).toBe(expected);
});

describe('quiet hours', () => {
  it.each([
    ['2027-01-07T22:59+01:00', 'audible'],
    ['2027-01-07T23:00+01:00', 'silent'],
    ['2027-01-08T00:00+01:00', 'silent'],
    ['2027-01-08T06:59+01:00', 'silent'],
    ['2027-01-08T07:00+01:00', 'audible'],
    // The mornings after the clock changes.
    ['2027-03-28T06:59+02:00', 'silent'],
    ['2027-03-28T07:00+02:00', 'audible'],
    ['2027-10-31T06:59+01:00', 'silent'],
    ['2027-10-31T07:00+01:00', 'audible'],
  ])('from 23:00 to 07:00 make %s %s', (time, expected) => {
    const preferences = { quietHours: NIGHT_HOURS };

    expect(getDecision(preferences, {}, { time })).toBe(expected);
  });

  it.each([
    ['2027-10-31T01:59+02:00', 'audible'],
    ['2027-10-31T02:30+02:00', 'silent'],
    ['2027-10-31T02:30+01:00', 'silent'],
    ['2027-10-31T03:00+01:00', 'audible'],
  ])('from 02:00 to 03:00 make %s %s', (time, expected) => {
    const quietHours = { start: '02:00', end: '03:00' };

    expect(getDecision({ quietHours }, {}, { time })).toBe(expected);
  });
});

describe('the major incident override', () => {
  const strictPreferences = {
    places: ['Leek'],
    priorityThreshold: 1,
    quietHours: NIGHT_HOURS,
    majorIncidentOverrideEnabled: true,
  };

  it.each([
    [{ escalationLevel: 'large' }, 'audible'],
    [{ escalationLevel: 'veryLarge' }, 'audible'],
    [{ gripLevel: 1 }, 'audible'],
    [{ escalationLevel: 'medium' }, 'none'],
    [{ escalationLevel: 'large', isOutsideProvince: true }, 'none'],
    [{ escalationLevel: 'large', messageType: 'exercise' }, 'silent'],
  ])('makes %j %s despite place, threshold and night', (fields, expected) => {
    const context = { time: NIGHT_TIME };

    expect(getDecision(strictPreferences, fields, context)).toBe(expected);
  });

  it.each([
    { majorIncidentOverrideEnabled: false },
    { services: ['police'] },
    { excludedIncidentTypes: ['outdoorFire'] },
  ])('does not apply with %j', changes => {
    const preferences = { ...strictPreferences, ...changes };

    expect(getDecision(preferences, { gripLevel: 1 })).toBe('none');
  });
});

describe('without sound for follow-ups', () => {
  it.each([
    [{}, [], 'audible'],
    [{}, [{}], 'silent'],
    [{}, [{ messageType: 'notice' }], 'audible'],
    [{ escalationLevel: 'medium' }, [{}], 'audible'],
    [{ escalationLevel: 'medium' }, [{ escalationLevel: 'medium' }], 'silent'],
    [{ gripLevel: 2 }, [{ gripLevel: 1 }], 'audible'],
  ])('%j after %j is %s', (fields, earlierMessages, expected) => {
    const preferences = { followUpSoundEnabled: false };

    expect(getDecision(preferences, fields, { earlierMessages })).toBe(
      expected,
    );
  });

  it('sounds for the first message that the subscriber is eligible for', () => {
    const preferences = { followUpSoundEnabled: false, priorityThreshold: 1 };
    const context = { earlierMessages: [{ priority: 2 }] };

    expect(getDecision(preferences, { priority: 1 }, context)).toBe('audible');
  });
});
