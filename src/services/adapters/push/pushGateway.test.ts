import { buildIncident } from '../../../../dev/fixtures/buildIncident';
import { buildPushData } from '../../../../dev/phone/buildPushData';
import { AUTHORIZATION_STATUS } from '../../../../dev/phone/FakeNotifeeModule';
import { installFakePhone } from '../../../../dev/phone/installFakePhone';

function setUpGateway(systemName, systemStatus = 'authorized') {
  const phone = installFakePhone(systemName);
  phone.notifee.authorizationStatus = AUTHORIZATION_STATUS[systemStatus];
  const openQueue = require('./pushOpenQueue').createPushOpenQueue();
  const gateway = require('./pushGateway').createPushGateway(openQueue);
  return { ...phone, gateway };
}

afterEach(() => jest.useRealTimers());

it.each([
  ['iOS', 'ios'],
  ['Android 13', 'android'],
])('names the platform of %s "%s"', (systemName, expected) => {
  expect(setUpGateway(systemName).gateway.platform).toBe(expected);
});

describe('permission', () => {
  it.each([
    ['iOS', 'notDetermined', 'undetermined'],
    ['iOS', 'denied', 'denied'],
    ['iOS', 'authorized', 'granted'],
    ['Android 13', 'denied', 'undetermined'],
    ['Android 13', 'authorized', 'granted'],
    ['Android 12', 'denied', 'denied'],
  ])(
    'before any request, %s status %s is %s',
    async (systemName, systemStatus, expected) => {
      const { gateway } = setUpGateway(systemName, systemStatus);

      expect(await gateway.getPermission()).toBe(expected);
    },
  );

  it('is granted when the user allows the prompt', async () => {
    const { gateway } = setUpGateway('iOS', 'notDetermined');

    expect(await gateway.requestPermission()).toBe('granted');
  });

  it('stays denied after the user refuses the Android prompt', async () => {
    const { gateway, notifee } = setUpGateway('Android 13', 'denied');
    notifee.promptResult = AUTHORIZATION_STATUS.denied;

    await gateway.requestPermission();

    expect(await gateway.getPermission()).toBe('denied');
  });
});

describe('register', () => {
  it('resolves with the push token', async () => {
    expect(await setUpGateway('iOS').gateway.register()).toBe('push-token');
  });

  it.each(['notDetermined', 'denied'])(
    'does not contact the push service while the status is %s',
    async systemStatus => {
      const { gateway, platformModule } = setUpGateway('iOS', systemStatus);

      expect(await gateway.register()).toBeNull();
      expect(platformModule.registrationCount).toBe(0);
    },
  );

  it('creates a channel for each tone and a silent one', async () => {
    const { gateway, notifee } = setUpGateway('Android 13');

    await gateway.register();

    expect([...notifee.channels.keys()]).toEqual([
      'alarm_station_v1',
      'alarm_fire_v1',
      'alarm_general_v1',
      'alarm_pager_v1',
      'alarm_silent_v1',
    ]);
  });

  it('resolves with null in a build without a push channel', async () => {
    const { gateway, platformModule } = setUpGateway('Android 13');
    platformModule.registrationResult = Promise.resolve(null);

    expect(await gateway.register()).toBeNull();
  });

  it('rejects when the push service fails', async () => {
    const { gateway, platformModule } = setUpGateway('Android 13');
    platformModule.registrationResult = Promise.reject(new Error('offline'));

    await expect(gateway.register()).rejects.toThrow('offline');
  });

  it('rejects when the push service does not answer', async () => {
    jest.useFakeTimers();
    const { gateway, platformModule } = setUpGateway('iOS');
    platformModule.registrationResult = new Promise(() => {});

    const errorMessage = gateway.register().catch(error => error.message);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await errorMessage).toBe('No push token within 15000 ms');
  });
});

describe('events', () => {
  it('reports a token only when it differs from the previous one', () => {
    const { gateway, platformModule } = setUpGateway('iOS');
    const listener = jest.fn();
    gateway.onTokenChange(listener);

    ['first', 'first', 'second'].forEach(token =>
      platformModule.emitToken(token),
    );

    expect(listener.mock.calls).toEqual([['first'], ['second']]);
  });

  it('reports a received push with its incident parsed', () => {
    const { gateway, platformModule } = setUpGateway('iOS');
    const incident = buildIncident();
    const data = buildPushData({ incident: JSON.stringify(incident) });
    const listener = jest.fn();
    gateway.onMessage(listener);

    platformModule.emitPush({ aps: {}, ...data });

    expect(listener.mock.calls).toEqual([[{ ...data, incident }]]);
  });

  it('reports nothing to a removed listener', () => {
    const { gateway, platformModule } = setUpGateway('iOS');
    const listener = jest.fn();
    const unsubscribe = gateway.onMessage(listener);

    unsubscribe();
    platformModule.emitPush(buildPushData());

    expect(listener).not.toHaveBeenCalled();
  });
});
