import type { StoreApi } from 'zustand/vanilla';

/** An observable value that only its owner can change. Screens read it with `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
