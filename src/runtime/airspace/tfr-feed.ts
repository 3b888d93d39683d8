import { isTfrDocumentStale, type TfrDocument } from '@drone-airspace/contract';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { createTfrIndex, filterActiveTfrs } from '../../core/airspace/volume';
import type { Services } from '../../services/services';
import { createTfrRepository } from '../../storage/airspace/tfr-repository';
import type { AppDatabase } from '../../storage/app-database';
import { classifyFailure, type AirspaceFailure } from './airspace-failure';

const REFRESH_INTERVAL_MS = 5 * 60_000;
const RETRY_DELAY_MS = 60_000;

export interface TfrState {
  /** An absence of TFRs means "none" only when `current`. */
  status: 'unavailable' | 'stale' | 'current';
  /** Also has upcoming notices and those without a shape. `fetchedAt` gives its age. */
  document: TfrDocument | null;
  activeTfrIds: readonly string[];
  isRefreshing: boolean;
  /** The result of the latest request. */
  failure: AirspaceFailure | null;
}

export function createTfrFeed(
  { airspaceSource, clock }: Pick<Services, 'airspaceSource' | 'clock'>,
  database: AppDatabase,
) {
  const repository = createTfrRepository(database);
  const state = createStore<TfrState>(() => ({
    status: 'unavailable',
    document: null,
    activeTfrIds: [],
    isRefreshing: false,
    failure: null,
  }));
  let index = createTfrIndex(null);
  let refreshAtMs = -Infinity;

  /** Publishes `document` with the parts of the state that depend on the time. */
  function publishDocument(document: TfrDocument | null): void {
    if (document === null) return;
    const current = state.getState();
    if (document !== current.document) index = createTfrIndex(document);
    const status = isTfrDocumentStale(document, clock.getEpochMs()) ? 'stale' : 'current';
    const activeIds = filterActiveTfrs(document.features, clock.getEpochMs()).map(({ id }) => id);
    const activeTfrIds = shallow(activeIds, current.activeTfrIds)
      ? current.activeTfrIds
      : activeIds;
    const next: TfrState = { ...current, document, status, activeTfrIds };
    if (!shallow(next, current)) state.setState(next);
  }

  // The database tells the user about a failed read or write, and the feed works without it.
  const loadPromise = repository.getTfrs().then(
    (storedDocument) => publishDocument(state.getState().document ?? storedDocument),
    () => undefined,
  );

  return {
    state,
    getIndex: () => loadPromise.then(() => index),
    evaluateSchedules: () => publishDocument(state.getState().document),

    async refreshIfDue(): Promise<void> {
      const startedAtMs = clock.getMonotonicMs();
      if (state.getState().isRefreshing || startedAtMs < refreshAtMs) return;
      state.setState({ isRefreshing: true });
      try {
        const document = await airspaceSource.getTfrs();
        refreshAtMs = startedAtMs + REFRESH_INTERVAL_MS;
        publishDocument(document);
        await repository.saveTfrs(document).catch(() => undefined);
        state.setState({ isRefreshing: false, failure: null });
      } catch (error) {
        refreshAtMs = startedAtMs + RETRY_DELAY_MS;
        state.setState({ isRefreshing: false, failure: classifyFailure(error) });
      }
    },

    /** Makes the next `refreshIfDue` call fetch the TFRs. */
    resetSchedule(): void {
      refreshAtMs = -Infinity;
    },
  };
}
