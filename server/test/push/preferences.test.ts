import { MINUTE_MS } from '@torenwacht/common/time';
import type { SubscriptionBody } from './buildSubscription';
import {
  createPushTestServer,
  DELFZIJL_FIRE,
  WINSUM_FIRE,
} from './pushTestServer';

const POLICE_ACCIDENT = 'Ongeval/Wegvervoer/Letsel prio 1 Veendam Kerkstraat';
const AUTOMATIC_ALARM = 'P 1 BNN-01 OMS brandmelding Herestraat Groningen';
const MEDIUM_FIRE = 'P 1 BNN-03 (Middel BR) BR woning Landstraat Delfzijl';
const LARGE_FIRE = 'P 2 BNN-03 (Grote BR) BR woning Landstraat Delfzijl';
const GRIP_FIRE = 'P 2 BNN-03 (GRIP 1) BR woning Landstraat Delfzijl';
const DELFZIJL_FIRE_WITH_WINSUM_ENGINE = `${DELFZIJL_FIRE} 011532`;
const NIGHT = { start: '23:00', end: '07:00' };

/** Returns the tone of the push for each text, or 'none' without a push. */
async function listTonesForTexts(
  preferences: Partial<SubscriptionBody>,
  texts: string[],
  startTime = '2025-06-01T12:00:00Z',
) {
  const api = await createPushTestServer();
  api.clock.setTime(startTime);
  await api.putSubscription(preferences);
  const tones = [];
  for (const text of texts) {
    await api.deliverMessage(text);
    const newPushes = api.pushes.splice(0);
    tones.push(newPushes.map(push => push.data.tone).join() || 'none');
    api.clock.advanceTime(MINUTE_MS);
  }
  return tones;
}

describe('a subscription with only the required fields', () => {
  it('sounds for every dispatch, also for a follow-up at night', async () => {
    const texts = [
      AUTOMATIC_ALARM,
      POLICE_ACCIDENT,
      DELFZIJL_FIRE,
      DELFZIJL_FIRE_WITH_WINSUM_ENGINE,
    ];

    expect(await listTonesForTexts({}, texts, '2025-06-01T01:10:00Z')).toEqual(
      texts.map(() => 'station'),
    );
  });

  it('gets only its favourite place, with the selected tone', async () => {
    expect(
      await listTonesForTexts({ places: ['Winsum'], tone: 'pager' }, [
        WINSUM_FIRE,
        DELFZIJL_FIRE,
      ]),
    ).toEqual(['pager', 'none']);
  });

  it('ignores case and diacritics in a favourite', async () => {
    expect(
      await listTonesForTexts({ places: ['WÍNSUM'] }, [WINSUM_FIRE]),
    ).toEqual(['station']);
  });

  it('gets nothing with an empty list of places', async () => {
    expect(await listTonesForTexts({ places: [] }, [LARGE_FIRE])).toEqual([
      'none',
    ]);
  });

  it('gets nothing for a service that is off', async () => {
    expect(
      await listTonesForTexts({ services: ['fire', 'ambulance'] }, [
        POLICE_ACCIDENT,
        WINSUM_FIRE,
      ]),
    ).toEqual(['none', 'station']);
  });

  it('gets cancellations and exercises silently', async () => {
    expect(
      await listTonesForTexts({}, [
        'P 1 (Intrekken Alarm Brw) BR woning Landstraat Delfzijl',
        'P 3 OEFENING BNN-02 BR buiten Tammingasingel Winsum Gn 011532',
      ]),
    ).toEqual(['silent', 'silent']);
  });
});

it('pushes a followed station wherever it is called', async () => {
  expect(
    await listTonesForTexts({ places: [], stationNames: ['Winsum'] }, [
      DELFZIJL_FIRE,
      DELFZIJL_FIRE_WITH_WINSUM_ENGINE,
    ]),
  ).toEqual(['none', 'station']);
});

it('pushes nothing below the priority threshold', async () => {
  expect(
    await listTonesForTexts({ priorityThreshold: 1 }, [
      WINSUM_FIRE,
      DELFZIJL_FIRE,
    ]),
  ).toEqual(['none', 'station']);
});

it('pushes no excluded incident type', async () => {
  expect(
    await listTonesForTexts({ excludedIncidentTypes: ['automaticAlarm'] }, [
      AUTOMATIC_ALARM,
      WINSUM_FIRE,
    ]),
  ).toEqual(['none', 'station']);
});

it.each([
  ['start at 23:00', '2025-01-10T21:59:00Z', ['station', 'silent']],
  ['continue past midnight', '2025-01-10T22:59:00Z', ['silent', 'silent']],
  [
    'end at 07:00 when summer time starts',
    '2025-03-30T04:59:00Z',
    ['silent', 'station'],
  ],
  [
    'end at 07:00 when summer time ends',
    '2025-10-26T05:59:00Z',
    ['silent', 'station'],
  ],
])('lets quiet hours %s', async (_, startTime, expected) => {
  expect(
    await listTonesForTexts(
      { quietHours: NIGHT },
      [WINSUM_FIRE, DELFZIJL_FIRE],
      startTime,
    ),
  ).toEqual(expected);
});

describe('without the follow-up sound', () => {
  it('sounds for the first message of an event and for an escalation', async () => {
    expect(
      await listTonesForTexts({ followUpSoundEnabled: false }, [
        DELFZIJL_FIRE,
        DELFZIJL_FIRE_WITH_WINSUM_ENGINE,
        MEDIUM_FIRE,
        `${MEDIUM_FIRE} 011831`,
        WINSUM_FIRE,
      ]),
    ).toEqual(['station', 'silent', 'station', 'silent', 'station']);
  });

  it('sounds for the first message that this subscriber gets', async () => {
    expect(
      await listTonesForTexts(
        { followUpSoundEnabled: false, places: [], stationNames: ['Winsum'] },
        [DELFZIJL_FIRE, DELFZIJL_FIRE_WITH_WINSUM_ENGINE],
      ),
    ).toEqual(['none', 'station']);
  });
});

it('lets major incidents pass the place, threshold and quiet hours', async () => {
  expect(
    await listTonesForTexts(
      {
        majorIncidentOverrideEnabled: true,
        places: ['Winsum'],
        priorityThreshold: 1,
        quietHours: NIGHT,
      },
      [MEDIUM_FIRE, LARGE_FIRE, GRIP_FIRE],
      '2025-06-01T01:10:00Z',
    ),
  ).toEqual(['none', 'station', 'station']);
});
