import type { PushMessage } from '@torenwacht/common/pushData';
import type { PushGateway, PushPermission } from '../src/services/pushGateway';
import type { Unsubscribe } from '../src/types/unsubscribe';
import { ListenerSet } from './fakes/ListenerSet';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** An in-memory PushGateway whose events and permission the caller controls. */
export class FakePushGateway implements PushGateway {
  readonly platform = 'android';
  permission: PushPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: PushPermission = 'granted';
  pushToken: string | null = FAKE_PUSH_TOKEN;

  private readonly tokenListeners = new ListenerSet<string>();
  private readonly messageListeners = new ListenerSet<PushMessage>();
  private readonly openListeners = new ListenerSet<PushMessage>();
  private readonly pendingOpens: PushMessage[] = [];

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async register(): Promise<string | null> {
    return this.pushToken;
  }

  onTokenChange(listener: (pushToken: string) => void): Unsubscribe {
    return this.tokenListeners.addListener(listener);
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messageListeners.addListener(listener);
  }

  onOpen(listener: (message: PushMessage) => void): Unsubscribe {
    this.pendingOpens.splice(0).forEach(message => listener(message));
    return this.openListeners.addListener(listener);
  }

  emitTokenChange(pushToken: string): void {
    this.pushToken = pushToken;
    this.tokenListeners.emitEvent(pushToken);
  }

  emitMessage(message: PushMessage): void {
    this.messageListeners.emitEvent(message);
  }

  /** A tap before the app listens is held, as on a cold start. */
  emitOpen(message: PushMessage): void {
    if (this.openListeners.isEmpty) {
      this.pendingOpens.push(message);
    }
    this.openListeners.emitEvent(message);
  }
}
