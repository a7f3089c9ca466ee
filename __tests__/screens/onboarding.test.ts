import { screen } from '@testing-library/react-native';
import { getSyncedSubscription, launchApp } from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { expectActiveTab, getText } from '../support/screenQueries';
import { deviceStorage } from '../support/storage';
import {
  advanceOnboarding,
  pressLabel,
  pressText,
  swipePage,
  toggleCheckbox,
  typeText,
} from '../support/userActions';

beforeEach(async () => {
  await deviceStorage.clear();
  fakes.pushGateway.permission = 'undetermined';
  await launchApp();
  await advanceOnboarding('Volgende');
});

async function finishFromNotificationPage(buttonLabel: string) {
  await advanceOnboarding(buttonLabel);
  await advanceOnboarding('Later');
  await pressText('Begrepen');
}

it.each([
  [-600, 'Pagina 3 van 4'],
  [600, 'Pagina 1 van 4'],
])('follows a swipe of %i points to "%s"', async (distance, expectedLabel) => {
  await swipePage(distance);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('the notification page', () => {
  it('asks for permission only on a tap on its button', async () => {
    expect(fakes.pushGateway.permission).toBe('undetermined');

    await pressText('Meldingen toestaan');

    expect(fakes.pushGateway.permission).toBe('granted');
  });

  it('leads to a subscription when permission is granted', async () => {
    await pressText('Meldingen toestaan');

    await finishFromNotificationPage('Volgende');

    expect(await getSyncedSubscription()).toMatchObject({ places: null });
  });

  it('continues without a subscription when permission is denied', async () => {
    fakes.pushGateway.promptResult = 'denied';
    await pressText('Meldingen toestaan');

    await finishFromNotificationPage('Volgende');

    expectActiveTab('Live');
    expect(await getSyncedSubscription()).toBeNull();
  });

  it('can be skipped without a prompt', async () => {
    await finishFromNotificationPage('Later');

    expect(fakes.pushGateway.permission).toBe('undetermined');
  });

  it('keeps its button when the system prompt fails', async () => {
    jest
      .spyOn(fakes.pushGateway, 'requestPermission')
      .mockRejectedValueOnce(new Error('No activity'));
    await pressText('Meldingen toestaan');

    await pressText('Meldingen toestaan');

    expect(fakes.pushGateway.permission).toBe('granted');
  });

  it('leads to the Do Not Disturb switch after permission', async () => {
    const { getAlarmAudibility, openToneSettings } = fakes.notificationSettings;
    getAlarmAudibility.mockResolvedValue('blockedByDoNotDisturb');
    await pressText('Meldingen toestaan');

    await pressText('Voorrang instellen');

    expect(openToneSettings).toHaveBeenCalledWith('station');
  });
});

describe('the favourites page', () => {
  beforeEach(async () => {
    await pressText('Meldingen toestaan');
    await advanceOnboarding('Volgende');
    await pressText('Kies je plaats');
    await typeText('Zoek een dorp of stad', 'bedum');
    await toggleCheckbox('Bedum');
  });

  it('offers favourites-only, switched off, after a village is picked', () => {
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('limits the subscription to the village', async () => {
    await pressLabel('Alleen favorieten meldingen');
    await advanceOnboarding('Volgende');
    await pressText('Begrepen');

    expect(await getSyncedSubscription()).toMatchObject({ places: ['Bedum'] });
  });
});

it('marks a picked station on the map instead of the examples', async () => {
  await advanceOnboarding('Later');
  await pressText('Kies je plaats');
  await pressText('Kazerne');

  await toggleCheckbox('Bedum');

  const labels = screen.getAllByText(/^(Bedum|Veendam)$/, {
    includeHiddenElements: true,
  });
  expect(labels.map(getText)).toEqual(['Bedum']);
});
