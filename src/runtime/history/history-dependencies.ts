import type { TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import type { Services } from '../../services/services';
import type { AppDatabase } from '../../storage/app-database';
import type { AirspaceMonitor } from '../airspace/airspace-monitor';
import type { DeviceState } from '../device-monitor';
import type { SettingsStore } from '../settings-store';
import type { ReadonlyStore } from '../store';

export interface HistoryDependencies {
  services: Pick<Services, 'clock' | 'keyValueStore' | 'sharing'>;
  database: AppDatabase;
  airspace: Pick<AirspaceMonitor, 'queryRegion' | 'tfrs'>;
  settings: Pick<SettingsStore, 'state' | 'loadFailure'>;
  deviceState: ReadonlyStore<Pick<DeviceState, 'isForeground'>>;
  trafficSnapshot: ReadonlyStore<TrafficSnapshot>;
  maxSizeBytes?: number;
}
