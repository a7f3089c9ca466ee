import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  relaunchApp,
  startApp,
  terminateApp,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { expectActiveTab, expectText } from '../support/screenQueries';
import { deviceStorage } from '../support/storage';
import { advanceOnboarding, pressText } from '../support/userActions';

beforeEach(async () => {
  await deviceStorage.clear();
  fakes.pushGateway.permission = 'undetermined';
});

async function finishOnboarding() {
  await advanceOnboarding('Volgende');
  await advanceOnboarding('Later');
  await advanceOnboarding('Later');
  await pressText('Begrepen');
}

it('shows the radar for at most 1.5 s', async () => {
  await startApp();
  expect(screen.getByTestId('splash')).toBeOnTheScreen();

  await advanceTime(1500);

  expect(screen.queryByTestId('splash')).not.toBeOnTheScreen();
});

it('shows four onboarding pages, then Live', async () => {
  await launchApp();
  expect(screen.getByLabelText('Pagina 1 van 4')).toBeOnTheScreen();
  expectText('Live meldingen');

  await advanceOnboarding('Volgende');
  expectText('Pushmeldingen');

  await advanceOnboarding('Later');
  expectText('Favorieten en kaart');

  await advanceOnboarding('Later');
  expectText(/niet voor operationeel gebruik/);

  await pressText('Begrepen');
  expectActiveTab('Live');
});

it('goes from the radar straight to Live after the onboarding', async () => {
  await launchApp();
  await finishOnboarding();
  await terminateApp();

  await startApp();
  expect(screen.getByTestId('splash')).toBeOnTheScreen();
  await advanceTime(1500);

  expectActiveTab('Live');
});

it('repeats an onboarding that was not finished', async () => {
  await launchApp();
  await advanceOnboarding('Volgende');

  await relaunchApp();

  expectText('Live meldingen');
});
