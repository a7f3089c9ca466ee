import * as v from 'valibot';
import { PLACES } from './places';
import { subscriptionSchema } from './subscription';

const requiredFields = {
  installId: '3b1f6c52-8d0e-4a7b-9c35-2e64f1a9d780',
  pushToken: 'token:with_all-separators',
  platform: 'ios',
  services: ['fire'],
  places: null,
  tone: 'station',
  updatedAt: '2027-01-07T14:00:00.000Z',
};

it('leaves every optional filter off', () => {
  expect(v.parse(subscriptionSchema, requiredFields)).toEqual({
    ...requiredFields,
    stationNames: [],
    priorityThreshold: null,
    quietHours: null,
    excludedIncidentTypes: [],
    majorIncidentOverrideEnabled: false,
    followUpSoundEnabled: true,
  });
});

it('drops an unknown field', () => {
  const input = { ...requiredFields, deviceName: 'Telefoon van Anna' };

  expect(v.parse(subscriptionSchema, input)).not.toHaveProperty('deviceName');
});

it('accepts every place of the province at once', () => {
  const places = PLACES.map(({ name }) => name);

  expect(v.is(subscriptionSchema, { ...requiredFields, places })).toBe(true);
});

it.each([
  { installId: 'phone-1' },
  { pushToken: 'a/b' },
  { services: ['unknown'] },
  { places: [''] },
  { places: ['Win\0sum'] },
  { priorityThreshold: 3 },
  { quietHours: { start: '24:00', end: '07:00' } },
])('rejects %j', fields => {
  expect(v.is(subscriptionSchema, { ...requiredFields, ...fields })).toBe(
    false,
  );
});
