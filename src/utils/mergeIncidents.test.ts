import { DAY_MS } from '@torenwacht/common/time';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { mergeIncidents, pruneIncidents } from './mergeIncidents';

const EARLY = '2027-01-07T10:00:00.000Z';
const LATE = '2027-01-07T11:00:00.000Z';

describe('mergeIncidents', () => {
  it.each([
    ['api', EARLY, LATE, 'incoming'],
    ['api', LATE, LATE, 'incoming'],
    ['api', LATE, EARLY, 'existing'],
    ['push', EARLY, LATE, 'incoming'],
    ['push', LATE, LATE, 'existing'],
    ['push', LATE, EARLY, 'existing'],
  ])(
    'from %s, with existing %s and incoming %s, keeps the %s record',
    (source, existingAt, incomingAt, rawText) => {
      const existing = buildIncident({
        rawText: 'existing',
        receivedAt: existingAt,
      });
      const incoming = buildIncident({
        rawText: 'incoming',
        receivedAt: incomingAt,
      });

      expect(mergeIncidents([existing], [incoming], source)).toMatchObject([
        { rawText },
      ]);
    },
  );

  it('sorts by dispatch time, then by time of receipt', () => {
    const first = buildIncident({ id: 'a', dispatchedAt: EARLY });
    const second = { ...first, id: 'b', receivedAt: LATE };
    const third = buildIncident({ id: 'c', dispatchedAt: LATE });

    expect(mergeIncidents([first], [second, third], 'api')).toEqual([
      third,
      second,
      first,
    ]);
  });

  it('compares times, not their notation', () => {
    const older = buildIncident({
      id: 'a',
      dispatchedAt: '2027-01-07T11:30:00+01:00',
    });
    const newer = buildIncident({ id: 'b', dispatchedAt: LATE });

    expect(mergeIncidents([older], [newer], 'api')).toEqual([newer, older]);
  });
});

describe('pruneIncidents', () => {
  it.each([
    [7 * DAY_MS, 1],
    [7 * DAY_MS + 1, 0],
  ])('at an age of %i ms keeps %i', (ageMs, expectedCount) => {
    const incidents = [
      buildIncident({ dispatchedAt: EARLY, receivedAt: LATE }),
    ];

    expect(pruneIncidents(incidents, Date.parse(EARLY) + ageMs)).toHaveLength(
      expectedCount,
    );
  });
});
