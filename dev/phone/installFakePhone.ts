import { jest } from '@jest/globals';
import type { Event } from '@notifee/react-native';
import { FakeNotifeeModule } from './FakeNotifeeModule';
import { FakePlatformModule } from './FakePlatformModule';

const PLATFORMS = {
  iOS: { OS: 'ios', Version: '18.0' },
  'Android 7': { OS: 'android', Version: 24 },
  'Android 12': { OS: 'android', Version: 31 },
  'Android 13': { OS: 'android', Version: 33 },
};

const NOTIFEE_EVENT_NAME = 'app.notifee.notification-event';

export interface FakePhone {
  notifee: FakeNotifeeModule;
  platformModule: FakePlatformModule;
  runHeadlessTask(taskName: string, data: object): Promise<void>;
  emitForegroundEvent(event: Event): void;
  emitBackgroundEvent(event: Event): Promise<void>;
}

/**
 * Resets Jest's module registry and installs fake native modules. Require the
 * code under test afterwards: Notifee reads the platform when it is imported.
 */
export function installFakePhone(
  systemName: keyof typeof PLATFORMS,
): FakePhone {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    require('react-native') as typeof import('react-native');

  const { OS, Version } = PLATFORMS[systemName];
  Object.defineProperties(Platform, {
    OS: { value: OS },
    Version: { value: Version },
  });

  const notifee = new FakeNotifeeModule();
  notifee.ANDROID_API_LEVEL = Number(Version);
  const platformModule = new FakePlatformModule();
  NativeModules.NotifeeApiModule = notifee;
  NativeModules.TorenwachtPlatform = platformModule;

  const taskRegistrations = jest.spyOn(AppRegistry, 'registerHeadlessTask').mock
    .calls;

  async function runHeadlessTask(
    taskName: string,
    data: object,
  ): Promise<void> {
    const getTask = new Map(taskRegistrations).get(taskName);
    if (!getTask) {
      throw new Error(`No headless task is registered as "${taskName}"`);
    }
    await getTask()(data);
  }

  return {
    notifee,
    platformModule,
    runHeadlessTask,
    emitForegroundEvent: event =>
      DeviceEventEmitter.emit(NOTIFEE_EVENT_NAME, event),
    emitBackgroundEvent: event => runHeadlessTask(NOTIFEE_EVENT_NAME, event),
  };
}
