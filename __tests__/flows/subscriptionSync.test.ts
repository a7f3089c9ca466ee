import { DAY_MS, SECOND_MS } from '@torenwacht/common/time';
import { FAKE_PUSH_TOKEN } from '../../dev/FakePushGateway';
import {
  advanceTime,
  advanceToNextPoll,
  changeAppState,
  getSyncedSubscription,
  launchApp,
  relaunchApp,
  runAction,
} from '../support/appLifecycle';
import { countRequests, fakes } from '../support/fakes';
import { getStatus } from '../support/screenQueries';
import { deviceStorage } from '../support/storage';
import {
  launchOnTab,
  pressLabel,
  pressText,
  toggleCheckbox,
} from '../support/userActions';

const PUT_ROUTE = 'PUT /subscription';

describe('registration', () => {
  it('sends the defaults and no other field', async () => {
    await launchApp();

    expect(fakes.server.listRequests(PUT_ROUTE)[0].body).toEqual({
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      pushToken: FAKE_PUSH_TOKEN,
      platform: 'android',
      services: ['fire', 'ambulance', 'police'],
      places: null,
      tone: 'station',
      updatedAt: '2027-01-07T14:00:00.000Z',
      stationNames: [],
      priorityThreshold: null,
      quietHours: null,
      excludedIncidentTypes: [],
      majorIncidentOverrideEnabled: false,
      followUpSoundEnabled: true,
    });
  });

  it.each(['undetermined', 'denied'] as const)(
    'asks for no token while permission is %s',
    async permission => {
      fakes.pushGateway.permission = permission;
      const register = jest.spyOn(fakes.pushGateway, 'register');

      await launchApp();

      expect(register).not.toHaveBeenCalled();
    },
  );

  it('waits for the onboarding where the system needs no permission', async () => {
    await deviceStorage.clear();

    await launchApp();

    expect(await getSyncedSubscription()).toBeNull();
  });

  it('sends a changed token under the same install id', async () => {
    await launchApp();
    const { installId } = fakes.server.subscription;

    await runAction(() => fakes.pushGateway.emitTokenChange('new-token'));

    expect(fakes.server.subscription).toMatchObject({
      installId,
      pushToken: 'new-token',
    });
  });

  it('sends a token that changed while the app was closed', async () => {
    await launchApp();
    fakes.pushGateway.pushToken = 'new-token';

    await relaunchApp();

    expect(fakes.server.subscription.pushToken).toBe('new-token');
  });

  it.each([
    ['does not renew', 6, 1],
    ['renews', 7, 2],
  ])(
    '%s the record at a launch after %i days',
    async (_verb, dayCount, putCount) => {
      await launchApp();

      await relaunchApp(dayCount * DAY_MS);

      expect(countRequests(PUT_ROUTE)).toBe(putCount);
    },
  );

  it('sends nothing for a change of the list filter', async () => {
    await launchApp();

    await toggleCheckbox('Politie');
    await advanceToNextPoll();

    expect(countRequests(PUT_ROUTE)).toBe(1);
  });
});

describe('a changed setting', () => {
  beforeEach(() => launchOnTab('Instellingen'));

  it('is sent 2 s after the last change, in one request', async () => {
    await pressLabel('Politie');
    await advanceTime(1999);
    await pressLabel('Ambulance');
    await advanceTime(1999);
    expect(countRequests(PUT_ROUTE)).toBe(1);

    await advanceTime(1);

    expect(countRequests(PUT_ROUTE)).toBe(2);
    expect(fakes.server.subscription.services).toEqual(['fire']);
  });

  it.each(['inactive', 'background'] as const)(
    'is sent at once when the app state becomes %s',
    async appState => {
      await pressText('Pieper');

      await changeAppState(appState);

      expect(fakes.server.subscription.tone).toBe('pager');
    },
  );

  it('is sent at the next launch when the app is killed first', async () => {
    await pressText('Pieper');

    await relaunchApp();

    expect(fakes.server.subscription.tone).toBe('pager');
  });

  it('is sent after a slow request with an earlier change', async () => {
    fakes.server.delayMs = 8 * SECOND_MS;
    await pressText('Pieper');
    await advanceTime(2 * SECOND_MS);

    await pressText('Kazernealarm');
    await advanceTime(10 * SECOND_MS);

    expect(fakes.server.subscription.tone).toBe('station');
  });

  it('is accepted after the clock was set back', async () => {
    jest.setSystemTime(Date.now() - DAY_MS);

    await pressText('Pieper');

    expect(await getSyncedSubscription()).toMatchObject({ tone: 'pager' });
  });
});

describe('deletion', () => {
  beforeEach(() => launchOnTab('Instellingen'));

  it('follows the master switch', async () => {
    await pressLabel('Pushmeldingen');

    expect(await getSyncedSubscription()).toBeNull();
    expect(getStatus('Pushregistratie')).toBe('Niet actief');
  });

  it('follows a permission that is revoked in the system settings', async () => {
    await changeAppState('background');
    fakes.pushGateway.permission = 'denied';

    await changeAppState('active');

    expect(fakes.server.subscription).toBeNull();
  });

  it('is not repeated at the next launch', async () => {
    await pressLabel('Pushmeldingen');
    await advanceTime(2 * SECOND_MS);

    await relaunchApp();

    expect(countRequests('DELETE /subscription')).toBe(1);
  });

  it('is undone by switching notifications on again', async () => {
    await pressLabel('Pushmeldingen');
    await advanceTime(2 * SECOND_MS);

    await pressLabel('Pushmeldingen');

    expect(await getSyncedSubscription()).not.toBeNull();
  });
});
