import type { NetworkMonitor } from '../../src/services/deviceCapabilities';
import type { Unsubscribe } from '../../src/types/unsubscribe';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new ListenerSet<boolean>();

  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  emitConnectionChange(isConnected: boolean): void {
    this.listeners.emitEvent(isConnected);
  }
}
