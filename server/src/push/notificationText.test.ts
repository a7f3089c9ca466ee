import type { Incident } from '@torenwacht/common/incident';
import { buildIncident } from '../../../dev/fixtures/buildIncident';
import {
  formatNotificationBody,
  formatNotificationTitle,
} from './notificationText';

const houseFire = buildIncident({
  priority: 1,
  incidentType: 'buildingFire',
  readableText: 'Woningbrand',
  street: 'Hoofdweg',
  place: 'Harkstede',
  municipality: 'Midden-Groningen',
});

it.each<[Partial<Incident>, string]>([
  [{}, 'Prio 1 · Woningbrand'],
  [{ priority: null }, 'Woningbrand'],
  [{ escalationLevel: 'medium' }, 'Prio 1 · Woningbrand · middelbrand'],
  [
    { escalationLevel: 'large', gripLevel: 1 },
    'Prio 1 · Woningbrand · grote brand · GRIP 1',
  ],
  [{ messageType: 'cancellation' }, 'Ingetrokken · Woningbrand'],
  [{ messageType: 'exercise' }, 'Oefening · Woningbrand'],
  [{ messageType: 'exercise', readableText: 'Oefening' }, 'Oefening'],
  [{ messageType: 'test' }, 'Test · Woningbrand'],
])('formats the title for %j as "%s"', (overrides, expected) => {
  expect(formatNotificationTitle({ ...houseFire, ...overrides })).toBe(
    expected,
  );
});

it.each<[Partial<Incident>, string]>([
  [{}, 'Hoofdweg, Harkstede'],
  [{ siteName: 'De Borg' }, 'De Borg, Hoofdweg, Harkstede'],
  [{ street: null }, 'Harkstede'],
  [{ place: null }, 'Hoofdweg, Midden-Groningen'],
  [{ street: null, place: null, municipality: null }, 'Locatie onbekend'],
])('formats the body for %j as "%s"', (overrides, expected) => {
  expect(formatNotificationBody({ ...houseFire, ...overrides })).toBe(expected);
});
