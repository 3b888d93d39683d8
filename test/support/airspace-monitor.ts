import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStore } from 'zustand/vanilla';

import { createPointReport } from '../../src/core/airspace/airspace-queries';
import { getPointBounds } from '../../src/core/airspace/feature-geometry';
import type { Coordinate } from '../../src/core/geo/coordinate';
import { createSqliteDriver } from '../../src/platform/database-driver';
import type { AirspaceMonitor } from '../../src/runtime/airspace/airspace-monitor';
import { startAirspaceMonitor } from '../../src/runtime/airspace/start-airspace-monitor';
import { createAppDatabase } from '../../src/storage/app-database';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';

const directory = mkdtempSync(path.join(tmpdir(), 'airspace-monitor-'));
let databaseCount = 0;

afterAll(() => rmSync(directory, { recursive: true }));

/** Returns fakes with a new SQLite file, which a second monitor reopens as after a restart. */
export function createSqliteServices(): FakeServices {
  const database = createSqliteDriver(path.join(directory, `${databaseCount++}.db`));
  return { ...createFakeServices(), database };
}

/** Reads what the airspace sheet shows for `position`. */
export async function queryPoint({ queryRegion }: AirspaceMonitor, position: Coordinate) {
  return createPointReport(await queryRegion(getPointBounds(position)), position);
}

interface MonitorOptions {
  isOnline?: boolean;
  alertCenter?: Coordinate | null;
}

/** Each function resolves once the work that it causes has finished. */
export async function startTestMonitor(
  services: FakeServices,
  { isOnline = true, alertCenter = null }: MonitorOptions = {},
) {
  const database = createAppDatabase(services);
  const deviceState = createStore(() => ({ isInternetReachable: isOnline }));
  const trafficSnapshot = createStore(() => ({ alertCenter, ownship: null }));
  const monitor = startAirspaceMonitor({ services, database, deviceState, trafficSnapshot });
  await flushPromises();
  return {
    monitor,
    database,
    countDocuments: () =>
      database.read((connection) => connection.get('airspace_documents').query().fetchCount()),
    advanceTime: (durationMs: number) => {
      services.clock.advanceTime(durationMs);
      return flushPromises();
    },
    setOnline: (isInternetReachable: boolean) => {
      deviceState.setState({ isInternetReachable });
      return flushPromises();
    },
  };
}
