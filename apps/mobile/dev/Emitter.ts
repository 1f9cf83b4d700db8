import type { Unsubscribe } from '../src/services/device';

export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly addListener = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emitEvent(event: Event): void {
    for (const listener of this.listeners) listener(event);
  }
}
