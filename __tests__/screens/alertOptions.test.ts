import { screen } from '@testing-library/react-native';
import { getSyncedSubscription } from '../support/appLifecycle';
import { expectText, getText } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { seedSettings } from '../support/storage';
import {
  goBack,
  launchOnTab,
  pressLabel,
  pressText,
} from '../support/userActions';

async function openAlertOptions() {
  await launchOnTab('Instellingen');
  await pressText('Nachtrust en drempel');
}

describe('the subscription', () => {
  beforeEach(openAlertOptions);

  it.each([
    ['Stille uren', { quietHours: { start: '23:00', end: '07:00' } }],
    ['Prio 1', { priorityThreshold: 1 }],
    ['Prio 1 en 2', { priorityThreshold: 2 }],
    ['Automatische alarmen', { excludedIncidentTypes: ['automaticAlarm'] }],
    ['Liftopsluitingen', { excludedIncidentTypes: ['lift'] }],
    ['Dieren', { excludedIncidentTypes: ['animal'] }],
    ['Ambulance passeert brug', { excludedIncidentTypes: ['bridgeWarning'] }],
    ['Eén alarm per incident', { followUpSoundEnabled: false }],
    ['Grote incidenten altijd', { majorIncidentOverrideEnabled: true }],
  ])('follows "%s"', async (label, expectedFields) => {
    await pressText(label);

    expect(await getSyncedSubscription()).toMatchObject(expectedFields);
  });

  it('follows the bounds of the quiet hours', async () => {
    await pressText('Stille uren');

    await pressLabel('Van: half uur eerder');
    await pressLabel('Tot: half uur later');

    expect(await getSyncedSubscription()).toMatchObject({
      quietHours: { start: '22:30', end: '07:30' },
    });
  });
});

it('switches the filters off again', async () => {
  await seedSettings({
    quietHours: { start: '22:00', end: '06:00' },
    priorityThreshold: 1,
    excludedIncidentTypes: ['animal'],
  });
  await openAlertOptions();

  await pressText('Stille uren');
  await pressText('Alles');
  await pressText('Dieren');

  expect(await getSyncedSubscription()).toMatchObject({
    quietHours: null,
    priorityThreshold: null,
    excludedIncidentTypes: [],
  });
});

it('is summarized in the settings', async () => {
  await openAlertOptions();
  await pressText('Stille uren');
  await pressText('Prio 1');
  await pressText('Dieren');

  await goBack();

  expectText('Stil van 23:00 tot 07:00 · 2 filters aan');
});

describe("last week's estimate", () => {
  function getEstimate() {
    return screen
      .getAllByText(/^\d+ (met alarm|stil|niet gemeld)$/)
      .map(getText)
      .join(', ');
  }

  beforeEach(async () => {
    storeIncidents(1, {
      dispatchedAt: '2027-01-05T02:10:00Z',
      incidentType: 'automaticAlarm',
    });
    storeIncidents(1, { priority: 3 });
    storeIncidents(3, { priority: 1, eventId: 'house-fire' });
    await openAlertOptions();
  });

  it('counts every message as an alarm by default', () => {
    expect(getEstimate()).toBe('5 met alarm, 0 stil, 0 niet gemeld');
  });

  it.each([
    ['Stille uren', '4 met alarm, 1 stil, 0 niet gemeld'],
    ['Prio 1', '3 met alarm, 0 stil, 2 niet gemeld'],
    ['Automatische alarmen', '4 met alarm, 0 stil, 1 niet gemeld'],
    ['Eén alarm per incident', '3 met alarm, 2 stil, 0 niet gemeld'],
  ])('follows "%s" at once', async (label, expectedEstimate) => {
    await pressText(label);

    expect(getEstimate()).toBe(expectedEstimate);
  });
});
