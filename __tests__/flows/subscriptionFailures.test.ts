import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@torenwacht/common/time';
import {
  advanceTime,
  advanceToNextPoll,
  getSyncedSubscription,
  launchApp,
  relaunchApp,
  setAirplaneMode,
} from '../support/appLifecycle';
import { countRequests, fakes } from '../support/fakes';
import { expectText, getStatus } from '../support/screenQueries';
import { launchOnTab, pressLabel, pressText } from '../support/userActions';

const PUT_ROUTE = 'PUT /subscription';
const TEST_ALARM_ROUTE = 'POST /subscription/test';

describe('a change that cannot be sent', () => {
  beforeEach(async () => {
    await launchOnTab('Instellingen');
    await setAirplaneMode(true);
    await pressText('Pieper');
    await advanceTime(2 * SECOND_MS);
  });

  it('shows in the status', () => {
    expect(getStatus('Pushregistratie')).toBe('Niet bijgewerkt');
  });

  it('is sent on reconnecting', async () => {
    await setAirplaneMode(false);

    expect(fakes.server.subscription.tone).toBe('pager');
    expect(getStatus('Pushregistratie')).toBe('Actief');
  });

  it('is sent at the next launch', async () => {
    fakes.server.isReachable = true;

    await relaunchApp();

    expect(fakes.server.subscription.tone).toBe('pager');
  });
});

it('retries a refused registration after the next poll', async () => {
  fakes.server.responseOverrides.set(PUT_ROUTE, { status: 503 });
  await launchApp();
  fakes.server.responseOverrides.clear();

  await advanceToNextPoll();

  expect(fakes.server.subscription).not.toBeNull();
});

it('retries after the phone fails to give a token', async () => {
  jest
    .spyOn(fakes.pushGateway, 'register')
    .mockRejectedValueOnce(new Error('Service not available'));
  await launchOnTab('Instellingen');

  await advanceToNextPoll();

  expect(getStatus('Pushregistratie')).toBe('Actief');
});

it('retries a failed deletion at the next launch', async () => {
  await launchOnTab('Instellingen');
  fakes.server.isReachable = false;
  await pressLabel('Pushmeldingen');
  expect(await getSyncedSubscription()).not.toBeNull();
  fakes.server.isReachable = true;

  await relaunchApp();

  expect(fakes.server.subscription).toBeNull();
});

it('deletes a record whose confirmation never arrived', async () => {
  fakes.server.delayMs = Infinity;
  await launchOnTab('Instellingen');
  await pressLabel('Pushmeldingen');
  expect(fakes.server.subscription).not.toBeNull();

  await advanceTime(10 * SECOND_MS);

  expect(fakes.server.subscription).toBeNull();
});

it('reverts a change whose confirmation never arrived', async () => {
  await launchOnTab('Instellingen');
  fakes.server.delayMs = Infinity;
  await pressText('Pieper');
  await advanceTime(12 * SECOND_MS);

  await pressText('Kazernealarm');

  expect(await getSyncedSubscription()).toMatchObject({ tone: 'station' });
});

describe('the registration status', () => {
  it('is pending until the server confirms', async () => {
    fakes.server.delayMs = 5 * SECOND_MS;
    await launchOnTab('Instellingen');
    expect(getStatus('Pushregistratie')).toBe('Bezig');

    await advanceTime(5 * SECOND_MS);

    expect(getStatus('Pushregistratie')).toBe('Actief');
  });

  it('is unavailable on a phone without a push channel', async () => {
    fakes.pushGateway.pushToken = null;

    await launchOnTab('Instellingen');

    expect(getStatus('Pushregistratie')).toBe('Niet beschikbaar');
  });

  it.each([
    ['Niet beschikbaar', { pushPlatforms: ['ios'] }],
    ['Storing', { failingPushPlatforms: ['android'] }],
    ['Actief', { failingPushPlatforms: ['ios'] }],
  ])('reads "%s" on Android with health %j', async (expectedStatus, health) => {
    Object.assign(fakes.server.health, health);

    await launchOnTab('Instellingen');

    expect(getStatus('Pushregistratie')).toBe(expectedStatus);
  });
});

describe('the test alarm', () => {
  beforeEach(() => launchOnTab('Instellingen'));

  it('is requested for this install only', async () => {
    await pressText('Stuur een proefalarm');

    const { installId } = fakes.server.subscription;
    const [request] = fakes.server.listRequests(TEST_ALARM_ROUTE);
    expect(request.body).toEqual({ installId });
    expectText('Het proefalarm is onderweg');
  });

  it('uses a tone that was chosen just before', async () => {
    await pressText('Pieper');

    await pressText('Stuur een proefalarm');

    expect(fakes.server.subscription.tone).toBe('pager');
  });

  it('restores a record that the server has dropped', async () => {
    fakes.server.subscription = null;

    await pressText('Stuur een proefalarm');

    expect(fakes.server.subscription).not.toBeNull();
  });

  it.each([
    [429, 'Wacht even voor je nog een proefalarm stuurt'],
    [503, 'Het proefalarm kon niet worden verstuurd'],
  ])('explains status %i', async (status, expectedText) => {
    fakes.server.responseOverrides.set(TEST_ALARM_ROUTE, { status });

    await pressText('Stuur een proefalarm');

    expectText(expectedText);
  });

  it('reports a failure while offline', async () => {
    await setAirplaneMode(true);

    await pressText('Stuur een proefalarm');

    expectText('Het proefalarm kon niet worden verstuurd');
  });

  it('is sent once for a double tap', async () => {
    fakes.server.delayMs = SECOND_MS;

    await pressText('Stuur een proefalarm');
    await pressText('Stuur een proefalarm');
    await advanceTime(5 * SECOND_MS);

    expect(countRequests(TEST_ALARM_ROUTE)).toBe(1);
  });

  it('is disabled while notifications are off', async () => {
    await pressLabel('Pushmeldingen');

    expect(screen.getByText('Stuur een proefalarm')).toBeDisabled();
  });
});
