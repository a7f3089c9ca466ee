import { pushDataSchema } from '@torenwacht/common/pushData';
import * as v from 'valibot';
import { buildIncident } from '../../../dev/fixtures/buildIncident';
import { buildApnsPayload } from './apns/apnsPayload';
import { buildIncidentNotification } from './notification';

it('carries the whole incident', () => {
  const incident = buildIncident({ id: 'second', eventId: 'first' });

  const { data } = buildIncidentNotification(incident, 'pager');

  expect(v.parse(pushDataSchema, data)).toEqual({
    notificationId: 'second',
    threadId: 'first',
    title: 'Prio 2 · Buitenbrand',
    body: 'Tammingasingel, Winsum',
    tone: 'pager',
    incident,
  });
});

it('expires 15 minutes after the dispatch', () => {
  const incident = buildIncident({ dispatchedAt: '2027-01-01T00:00:00Z' });

  expect(buildIncidentNotification(incident, 'pager').expiresAt).toEqual(
    new Date('2027-01-01T00:15:00Z'),
  );
});

it('truncates only the field that is too long', () => {
  const incident = buildIncident({ rawText: '€'.repeat(2000) });

  const { data } = buildIncidentNotification(incident, 'pager');

  expect(v.parse(pushDataSchema, data).incident).toEqual({
    ...incident,
    rawText: expect.stringMatching(/^€{500,}…$/),
  });
});

it.each(['a', '"', '\\', '€', '🚒', '\u0001', '\ud800'])(
  'fits 4,096 bytes when every text repeats %j',
  character => {
    const text = character.repeat(2000);
    const incident = buildIncident({
      rawText: text,
      readableText: text,
      place: text,
      street: text,
      siteName: text,
      capcodes: Array(1000).fill('0400001'),
      vehicleNumbers: Array(1000).fill('01-1831'),
    });

    const { data } = buildIncidentNotification(incident, 'station');

    const payload = JSON.stringify(buildApnsPayload(data));
    expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(4096);
    expect(v.parse(pushDataSchema, data).incident?.id).toBe(incident.id);
  },
);
