import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { StatusBarStyle } from '../../../src/services/status-bar';

/** The style of each mounted `StatusBar`, in mount order. */
const stylesById = new Map<string, StatusBarStyle>();
const activeStyle = createStore<StatusBarStyle | null>(() => null);

function publishActiveStyle(): void {
  activeStyle.setState([...stylesById.values()].at(-1) ?? null);
}

export function StatusBar({ style }: { style: StatusBarStyle }) {
  const id = useId();
  useEffect(() => {
    stylesById.set(id, style);
    publishActiveStyle();
  }, [id, style]);
  useEffect(
    () => () => {
      stylesById.delete(id);
      publishActiveStyle();
    },
    [id],
  );
  return null;
}

/** Returns null while no `StatusBar` is mounted. */
export function useStatusBarStyle(): StatusBarStyle | null {
  return useStore(activeStyle);
}
