import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { expectText, isFullScreenAdVisible } from '../support/screenQueries';
import { SMOKE_DETECTOR_AD, storeIncidents } from '../support/serverData';
import {
  goBack,
  pressLabel,
  pressText,
  visitDetail,
} from '../support/userActions';

beforeEach(async () => {
  storeIncidents(1);
  fakes.server.ads = [SMOKE_DETECTOR_AD];
  await launchApp();
});

it('shows an interstitial on every third open', async () => {
  const openNumbersWithAd = [];

  for (let openNumber = 1; openNumber <= 7; openNumber++) {
    await pressText('Melding 1');
    if (isFullScreenAdVisible()) {
      openNumbersWithAd.push(openNumber);
      await pressText('Doorgaan');
    }
    await goBack();
  }

  expect(openNumbersWithAd).toEqual([3, 6]);
});

it('closes at once on a tap and leaves Detail open', async () => {
  await visitDetail('Melding 1');
  await visitDetail('Melding 1');
  await pressText('Melding 1');

  await pressLabel('Sluiten');

  expect(isFullScreenAdVisible()).toBe(false);
  expectText('Origineel bericht');
});

it('counts opens across a relaunch', async () => {
  await visitDetail('Melding 1');
  await visitDetail('Melding 1');

  await relaunchApp();
  await pressText('Melding 1');

  expect(isFullScreenAdVisible()).toBe(true);
});

it("closes on Android's back button", async () => {
  await visitDetail('Melding 1');
  await visitDetail('Melding 1');
  await pressText('Melding 1');

  fireEvent(screen.getByTestId('full-screen-ad'), 'requestClose');

  expect(isFullScreenAdVisible()).toBe(false);
});
