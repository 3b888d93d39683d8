import type { Unsubscribe } from '../../../src/services/system';

interface Emitter<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
  getListenerCount: () => number;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    getListenerCount: () => listeners.size,
  };
}

/** An emitter that also calls each new listener with the latest value. */
export function createStateEmitter<Value>(
  initialValue: Value,
): Emitter<Value> & { getValue: () => Value } {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listener(currentValue);
      return unsubscribe;
    },
    emit(value) {
      currentValue = value;
      emitter.emit(value);
    },
    getListenerCount: emitter.getListenerCount,
    getValue: () => currentValue,
  };
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
