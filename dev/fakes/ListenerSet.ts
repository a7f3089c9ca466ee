import type { Unsubscribe } from '../../src/types/unsubscribe';

export class ListenerSet<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    this.listeners.forEach(listener => listener(event));
  }
}
