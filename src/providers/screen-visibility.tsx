import { useIsFocused } from 'expo-router';
import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ReadonlyStore } from '../runtime/store';
import { useRuntime } from './app-context';

const ScreenVisibilityContext = createContext(true);

function ScreenVisibilityProvider({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isForeground = useStore(useRuntime().device.state, (state) => state.isForeground);
  return (
    <ScreenVisibilityContext value={isFocused && isForeground}>{children}</ScreenVisibilityContext>
  );
}

/** A navigator's `screenLayout`, which tells each screen whether the user can see it. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>;
}

export function useIsScreenVisible(): boolean {
  return use(ScreenVisibilityContext);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Like `useStore`, for a store that changes often: it does not render a hidden screen. */
export function useLiveStore<State, Value>(
  store: ReadonlyStore<State>,
  selector: (state: State) => Value,
): Value {
  const subscribe = useIsScreenVisible() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
