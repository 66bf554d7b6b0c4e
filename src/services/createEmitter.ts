import type { Unsubscribe } from './Unsubscribe';

export type Emitter<Arguments extends unknown[]> = {
  subscribe: (listener: (...args: Arguments) => void) => Unsubscribe;
  emit: (...args: Arguments) => void;
};

/** The listener list behind one `onX` method of a service. */
export function createEmitter<
  Arguments extends unknown[] = [],
>(): Emitter<Arguments> {
  const listeners = new Set<(...args: Arguments) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => listeners.forEach(listener => listener(...args)),
  };
}
