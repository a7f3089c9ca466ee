import { screen } from '@testing-library/react-native';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { advanceToNextPoll, launchApp } from '../support/appLifecycle';
import { countRequests, fakes } from '../support/fakes';
import { tapPush } from '../support/pushes';
import { expectNoText, isFullScreenAdVisible } from '../support/screenQueries';
import { SMOKE_DETECTOR_AD, storeIncidents } from '../support/serverData';
import { seedStorage } from '../support/storage';
import { openTab, pressText, pullToRefresh } from '../support/userActions';

/** Android unmounts the app but keeps the process, and with it the stores. */
function destroyActivity() {
  screen.unmount();
}

beforeEach(async () => {
  fakes.server.ads = [SMOKE_DETECTOR_AD];
  storeIncidents(3);
  await seedStorage('counters', { openSinceInterstitial: 2 });
  await launchApp();
});

it('does not poll without an activity', async () => {
  destroyActivity();

  await advanceToNextPoll();

  expect(countRequests('GET /incidents')).toBe(1);
});

it('does not sync without an activity', async () => {
  await openTab('Instellingen');
  await pressText('Pieper');
  destroyActivity();

  await advanceToNextPoll();

  expect(countRequests('PUT /subscription')).toBe(1);
});

it('opens Detail for the tap that starts the next activity', async () => {
  destroyActivity();
  await tapPush(buildIncident({ readableText: 'Woningbrand' }));

  await launchApp();

  expect(
    screen.getByRole('heading', { name: 'Woningbrand' }),
  ).toBeOnTheScreen();
});

it.each([
  ['a deferred interstitial', () => tapPush(buildIncident())],
  ['an opened ad', () => pressText(SMOKE_DETECTOR_AD.title)],
])('does not show %s in the next activity', async (_name, triggerAd) => {
  await triggerAd();
  destroyActivity();

  await launchApp();

  expect(isFullScreenAdVisible()).toBe(false);
});

it('does not show an earlier toast in the next activity', async () => {
  fakes.server.isReachable = false;
  await pullToRefresh();
  destroyActivity();
  fakes.server.isReachable = true;

  await launchApp();

  expectNoText('Verbinding mislukt');
});
