import type {Unsubscribe} from '../../src/services/Unsubscribe';

interface Emitter<Arguments extends unknown[]> {
  addListener(listener: (...args: Arguments) => void): Unsubscribe;
  emitEvent(...args: Arguments): void;
}

export function createEmitter<
  Arguments extends unknown[] = [],
>(): Emitter<Arguments> {
  const listeners = new Set<(...args: Arguments) => void>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(...args) {
      listeners.forEach(listener => listener(...args));
    },
  };
}
