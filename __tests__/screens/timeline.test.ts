import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@torenwacht/common/time';
import {
  advanceToNextPoll,
  launchApp,
  setAirplaneMode,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { tapPush } from '../support/pushes';
import {
  expectNoText,
  expectText,
  getText,
  isFullScreenAdVisible,
  listHeadlines,
} from '../support/screenQueries';
import {
  SMOKE_DETECTOR_AD,
  buildHeadlines,
  getPastTimestamp,
  storeIncidents,
} from '../support/serverData';
import { seedStorage } from '../support/storage';
import { pressText } from '../support/userActions';

function storeEventMessage(ageMinutes: number, fields = {}) {
  const dispatchedAt = getPastTimestamp(ageMinutes * MINUTE_MS);
  return storeIncidents(1, { eventId: 'event', dispatchedAt, ...fields })[0];
}

function listTimelineRows() {
  return screen.queryAllByRole('button', { name: /^\d\d:\d\d/ }).map(getText);
}

it('is absent for an event with one message', async () => {
  storeIncidents(2);
  await launchApp();

  await pressText('Melding 1');

  expectNoText('Verloop');
});

it('lists first alarm, added units, escalation and cancellation', async () => {
  storeEventMessage(30);
  storeEventMessage(25, { vehicleNumbers: ['01-1631'] });
  storeEventMessage(20, { escalationLevel: 'medium' });
  storeEventMessage(5, { messageType: 'cancellation' });
  await launchApp();

  await pressText('Melding 2');

  expect(listTimelineRows()).toEqual([
    expect.stringMatching(/^14:55.*Alarm ingetrokken/),
    expect.stringMatching(/^14:40.*Opgeschaald naar middelbrand/),
    expect.stringMatching(/^14:35.*Extra eenheden.*Tankautospuit Bedum/),
    expect.stringMatching(/^14:30.*Eerste alarm.*Tankautospuit Winsum/),
  ]);
});

it('leaves Live with one card for each message', async () => {
  storeEventMessage(30);
  storeEventMessage(20);

  await launchApp();

  expect(listHeadlines()).toEqual(buildHeadlines(2));
});

it('shows the message of a tapped row', async () => {
  storeEventMessage(30);
  storeEventMessage(20);
  await launchApp();
  await pressText('Melding 2');

  await pressText('Eerste alarm');

  expect(screen.getByRole('heading', { name: 'Melding 1' })).toBeOnTheScreen();
});

it('does not count a tapped row as an open', async () => {
  await seedStorage('counters', { openedCount: 1, openSinceInterstitial: 1 });
  fakes.server.ads = [SMOKE_DETECTOR_AD];
  storeEventMessage(30);
  storeEventMessage(20);
  await launchApp();
  await pressText('Melding 2');

  await pressText('Eerste alarm');

  expect(isFullScreenAdVisible()).toBe(false);
});

it('grows while Detail is open', async () => {
  storeEventMessage(30);
  await launchApp();
  await pressText('Melding 1');
  storeEventMessage(0, { escalationLevel: 'large' });

  await advanceToNextPoll();

  expectText('Opgeschaald naar grote brand');
});

it('includes the messages that only the server has', async () => {
  await launchApp();
  storeEventMessage(1);

  await tapPush(storeEventMessage(0));

  expect(listTimelineRows()).toHaveLength(2);
});

it('comes from the cache while offline', async () => {
  storeEventMessage(30);
  storeEventMessage(20);
  await launchApp();
  await setAirplaneMode(true);

  await pressText('Melding 1');

  expect(listTimelineRows()).toHaveLength(2);
});
