import type { Unsubscribe } from '../dependencies/system';

export interface EventEmitter<Event> {
  addListener(listener: (event: Event) => void): Unsubscribe;
  emitEvent(event: Event): void;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: event => listeners.forEach(listener => listener(event)),
  };
}
