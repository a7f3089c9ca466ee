import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

interface Subscription {
  remove(): void;
}

/** The app's TurboModule (src/specs/NativeTorenwachtPlatform.ts), in memory. */
export class FakePlatformModule {
  mapboxToken = '';
  hasTimeSensitiveAlerts = true;
  registrationResult = Promise.resolve<string | null>('push-token');
  registrationCount = 0;
  private openedPushData: object | null = null;
  private readonly emitter = new EventEmitter();

  getApiUrl(): string {
    return 'http://127.0.0.1:3000';
  }

  getMapboxToken(): string {
    return this.mapboxToken;
  }

  createUuid(): string {
    return randomUUID();
  }

  registerForPush(): Promise<string | null> {
    this.registrationCount += 1;
    return this.registrationResult;
  }

  async isTimeSensitiveEnabled(): Promise<boolean> {
    return this.hasTimeSensitiveAlerts;
  }

  async takeOpenedPush(): Promise<object | null> {
    const data = this.openedPushData;
    this.openedPushData = null;
    return data;
  }

  onPushToken(listener: (pushToken: string) => void): Subscription {
    return this.addListener('token', listener);
  }

  onPushReceived(listener: (data: object) => void): Subscription {
    return this.addListener('received', listener);
  }

  onPushOpened(listener: () => void): Subscription {
    return this.addListener('opened', listener);
  }

  emitToken(pushToken: string): void {
    this.emitter.emit('token', pushToken);
  }

  emitPush(data: object): void {
    this.emitter.emit('received', data);
  }

  emitTap(data: object): void {
    this.openedPushData = data;
    this.emitter.emit('opened');
  }

  private addListener<Payload>(
    eventName: string,
    listener: (payload: Payload) => void,
  ): Subscription {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }
}
