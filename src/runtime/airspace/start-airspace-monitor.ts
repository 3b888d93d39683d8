import { getAiracCycle, type BoundingBox } from '@drone-airspace/contract';
import { createStore } from 'zustand/vanilla';

import type { AirspaceData } from '../../core/airspace/airspace-queries';
import type { AirspaceCell } from '../../core/airspace/coverage';
import { computeRadiusBounds } from '../../core/airspace/feature-geometry';
import { listRegionCellIds } from '../../core/airspace/region-cells';
import type { TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import type { Services } from '../../services/services';
import type { AppDatabase } from '../../storage/app-database';
import type { DeviceState } from '../device-monitor';
import type { ReadonlyStore } from '../store';
import type { AirspaceMonitor } from './airspace-monitor';
import { createCellStore } from './cell-store';
import { createCellSync } from './cell-sync';
import { createStarterCells } from './starter-cells';
import { createTfrFeed } from './tfr-feed';

/** The longest delay before a TFR that has started or ended changes on the Map. */
const UPDATE_INTERVAL_MS = 5000;
const PREFETCH_RADIUS_NM = 20;

interface AirspaceMonitorOptions {
  services: Pick<Services, 'airspaceSource' | 'files' | 'clock'>;
  database: AppDatabase;
  deviceState: ReadonlyStore<Pick<DeviceState, 'isInternetReachable'>>;
  trafficSnapshot: ReadonlyStore<Pick<TrafficSnapshot, 'alertCenter' | 'ownship'>>;
}

export function startAirspaceMonitor(options: AirspaceMonitorOptions): AirspaceMonitor {
  const { services, database, deviceState, trafficSnapshot } = options;
  const { clock } = services;
  const revision = createStore(() => 0);
  const watchedRegions = new Set<string[]>();
  const starterCells = createStarterCells();
  const tfrFeed = createTfrFeed(services, database);
  const cellStore = createCellStore({
    services,
    database,
    isCellInUse: (cellId) => listRequiredCellIds().includes(cellId),
  });
  const cellSync = createCellSync({ services, cellStore, listRequiredCellIds });
  let prefetchCellIds: string[] = [];
  let cycleId = getAiracCycle(clock.getEpochMs()).id;

  function listRequiredCellIds(): string[] {
    return [...watchedRegions, prefetchCellIds].flat();
  }

  function incrementRevision(): void {
    revision.setState((value) => value + 1);
  }

  function listPrefetchCellIds(): string[] {
    const { ownship, alertCenter } = trafficSnapshot.getState();
    return [ownship?.position, alertCenter].flatMap((center) =>
      center ? listRegionCellIds(computeRadiusBounds(center, PREFETCH_RADIUS_NM)) : [],
    );
  }

  async function fetchDueData(): Promise<void> {
    await Promise.all([tfrFeed.refreshIfDue(), cellSync.syncIfDue()]);
  }

  function resetSchedules(): void {
    tfrFeed.resetSchedule();
    cellSync.resetSchedule();
  }

  function runUpdate(): void {
    const previousCycleId = cycleId;
    cycleId = getAiracCycle(clock.getEpochMs()).id;
    if (cycleId !== previousCycleId) incrementRevision();
    tfrFeed.evaluateSchedules();
    prefetchCellIds = listPrefetchCellIds();
    if (deviceState.getState().isInternetReachable) void fetchDueData();
  }

  // The database tells the user about a failed read, and the starter set works without it.
  async function readCell(cellId: string): Promise<AirspaceCell | null> {
    await cellStore.loadCells().catch(() => undefined);
    const starterCell = starterCells.findCell(cellId, cellStore.state.getState());
    return starterCell ?? cellStore.readCell(cellId).catch(() => null);
  }

  async function queryRegion(bounds: BoundingBox): Promise<AirspaceData> {
    const cells = new Map<string, AirspaceCell>();
    for (const cellId of listRegionCellIds(bounds)) {
      const cell = await readCell(cellId);
      if (cell !== null) cells.set(cellId, cell);
    }
    return { cells, tfrIndex: await tfrFeed.getIndex(), epochMs: clock.getEpochMs() };
  }

  const subscriptions = [
    clock.startInterval(runUpdate, UPDATE_INTERVAL_MS),
    cellStore.state.subscribe(incrementRevision),
    tfrFeed.state.subscribe(({ document, activeTfrIds }, previous) => {
      const hasChanged = document !== previous.document || activeTfrIds !== previous.activeTfrIds;
      if (hasChanged) incrementRevision();
    }),
    deviceState.subscribe(({ isInternetReachable }, previous) => {
      if (isInternetReachable && !previous.isInternetReachable) resetSchedules();
      runUpdate();
    }),
    trafficSnapshot.subscribe(({ alertCenter }, previous) => {
      if (alertCenter !== null && previous.alertCenter === null) runUpdate();
    }),
  ];
  runUpdate();

  return {
    revision,
    tfrs: tfrFeed.state,
    sync: cellSync.state,
    storedCells: cellStore.state,
    queryRegion,
    watchRegion(bounds) {
      const cellIds = listRegionCellIds(bounds);
      watchedRegions.add(cellIds);
      runUpdate();
      return () => watchedRegions.delete(cellIds);
    },
    refreshData() {
      resetSchedules();
      return fetchDueData();
    },
    fetchCatalog: cellSync.fetchCatalog,
    downloadCell: cellSync.downloadCell,
    holdCells: cellStore.holdCells,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      watchedRegions.clear();
      prefetchCellIds = [];
    },
  };
}
