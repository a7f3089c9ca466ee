import { buildIncident } from '../../dev/fixtures/buildIncident';
import {
  formatAddress,
  formatShareText,
  preventRoadMarkerWrap,
} from './describeIncident';

it.each([
  [{ siteName: 'De Hoeve' }, 'Tammingasingel, Winsum'],
  [{ street: null, siteName: 'De Hoeve' }, 'De Hoeve, Winsum'],
  [{ street: null }, 'Winsum'],
  [{ street: null, place: null }, ''],
])('formats the address of %j as "%s"', (fields, expectedAddress) => {
  expect(formatAddress(buildIncident(fields))).toBe(expectedAddress);
});

it('joins a road marker with a no-break space', () => {
  expect(preventRoadMarkerWrap('A7 rechts, km 239,8')).toBe(
    'A7 rechts, km\u00A0239,8',
  );
});

it('marks an exercise in the shared text', () => {
  const incident = buildIncident({ messageType: 'exercise', gripLevel: 1 });

  expect(formatShareText(incident)).toContain('Prio 2 · GRIP 1 · Oefening');
});

it('leaves a missing address and priority out of the shared text', () => {
  const incident = buildIncident({
    dispatchedAt: '2027-07-31T22:30:00Z',
    priority: null,
    street: null,
    place: null,
  });

  expect(formatShareText(incident)).toBe(
    'Buitenbrand\nBrandweer\nzondag 1 augustus om 00:30\nVia Torenwacht',
  );
});
