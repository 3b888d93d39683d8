import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../store';

/** Runs code outside the engine, whose failure must not stop the alerts. Returns false if it throws. */
export function runIsolated(description: string, action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    console.error(`${description} failed`, error);
    return false;
  }
}

export interface IsolatedStore<State> extends ReadonlyStore<State> {
  replaceState: (state: State) => void;
}

/** A subscriber that throws affects neither the publisher nor the other subscribers. */
export function createIsolatedStore<State>(initialState: State): IsolatedStore<State> {
  const store = createStore<State>(() => initialState);
  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    replaceState: (state) => store.setState(state, true),
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        runIsolated('Traffic store subscriber', () => listener(state, previousState));
      }),
  };
}
