import { launchApp, relaunchApp } from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { listToasts } from '../support/screenQueries';
import { SMOKE_DETECTOR_AD, storeIncidents } from '../support/serverData';
import { seedStorage } from '../support/storage';
import { pressText, visitDetail } from '../support/userActions';

beforeEach(() => {
  storeIncidents(1);
});

async function launchAfter14Opens() {
  await seedStorage('counters', { openedCount: 14, openSinceInterstitial: 2 });
  await launchApp();
}

it('asks for a review on the 15th open and not before', async () => {
  await launchApp();
  for (let openNumber = 1; openNumber <= 14; openNumber++) {
    await visitDetail('Melding 1');
  }
  expect(fakes.reviewPrompt.requestReview).not.toHaveBeenCalled();

  await pressText('Melding 1');

  expect(fakes.reviewPrompt.requestReview).toHaveBeenCalledTimes(1);
});

it('does not ask again on the 16th open', async () => {
  await launchAfter14Opens();
  await visitDetail('Melding 1');

  await visitDetail('Melding 1');

  expect(fakes.reviewPrompt.requestReview).toHaveBeenCalledTimes(1);
});

it('does not ask again after a relaunch', async () => {
  await launchAfter14Opens();
  await visitDetail('Melding 1');

  await relaunchApp();
  await visitDetail('Melding 1');

  expect(fakes.reviewPrompt.requestReview).toHaveBeenCalledTimes(1);
});

it('asks only after the interstitial of the 15th open', async () => {
  fakes.server.ads = [SMOKE_DETECTOR_AD];
  await launchAfter14Opens();
  await pressText('Melding 1');
  expect(fakes.reviewPrompt.requestReview).not.toHaveBeenCalled();

  await pressText('Doorgaan');

  expect(fakes.reviewPrompt.requestReview).toHaveBeenCalledTimes(1);
});

it('shows no error when the system refuses the prompt', async () => {
  fakes.reviewPrompt.requestReview.mockRejectedValue(new Error('No store'));
  await launchAfter14Opens();

  await pressText('Melding 1');

  expect(listToasts()).toEqual([]);
});
