import type { Services } from '../services/services';
import { createAppDatabase, type AppDatabase } from '../storage/app-database';
import type { AirspaceMonitor } from './airspace/airspace-monitor';
import { startAirspaceMonitor } from './airspace/start-airspace-monitor';
import { createAlertDeviceStore, type AlertDeviceStore } from './alert-device-store';
import { startBackgroundOperation } from './background-operation';
import { startDeviceMonitor, type DeviceMonitor } from './device-monitor';
import { startHistory, type History } from './history/start-history';
import type { OfflineAreas } from './offline/offline-areas';
import { startOfflineAreas } from './offline/start-offline-areas';
import { loadSettingsStore, type SettingsStore } from './settings-store';
import { startTrafficMonitor } from './traffic/start-traffic-monitor';
import type { TrafficMonitor } from './traffic/traffic-monitor';
import { startWeatherMonitor } from './weather/start-weather-monitor';
import type { WeatherMonitor } from './weather/weather-monitor';

/** The long-lived part of the app. It runs whether or not a screen is mounted. */
export interface Runtime {
  settings: SettingsStore;
  device: DeviceMonitor;
  traffic: TrafficMonitor;
  alertDevice: AlertDeviceStore;
  database: AppDatabase;
  airspace: AirspaceMonitor;
  offlineAreas: OfflineAreas;
  weather: WeatherMonitor;
  history: History;
  stop: () => void;
}

/** Waits only for what alerts need: the settings and the permission statuses. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const [settings, device] = await Promise.all([
    loadSettingsStore(services),
    startDeviceMonitor(services),
  ]);
  const traffic = startTrafficMonitor({ services, settings, device });
  const stopBackgroundOperation = startBackgroundOperation({ services, settings, device });
  const database = createAppDatabase(services);
  const airspace = startAirspaceMonitor({
    services,
    database,
    deviceState: device.state,
    trafficSnapshot: traffic.snapshot,
  });
  const offlineAreas = startOfflineAreas({
    services,
    database,
    airspace,
    deviceState: device.state,
  });
  const weather = startWeatherMonitor({ services, deviceState: device.state, traffic });
  const history = startHistory({
    services,
    database,
    airspace,
    settings,
    deviceState: device.state,
    trafficSnapshot: traffic.snapshot,
  });

  return {
    settings,
    device,
    traffic,
    alertDevice: createAlertDeviceStore(services),
    database,
    airspace,
    offlineAreas,
    weather,
    history,
    stop() {
      history.stop();
      weather.stop();
      offlineAreas.stop();
      airspace.stop();
      stopBackgroundOperation();
      traffic.stop();
      device.stop();
    },
  };
}
