import { roundWeatherPosition, type Metar, type WeatherSnapshot } from '@drone-airspace/contract';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Coordinate } from '../../core/geo/coordinate';
import { computeDistanceNm } from '../../core/geo/geodesy';
import type { Services } from '../../services/services';
import { readWeatherSnapshot, writeWeatherSnapshot } from '../../storage/weather-storage';
import type { DeviceState } from '../device-monitor';
import type { ReadonlyStore } from '../store';
import type { AltimeterSetting, TrafficMonitor } from '../traffic/traffic-monitor';
import { fetchWeather, REFRESH_INTERVAL_MS } from './fetch-weather';
import { createPointWeatherGetter } from './point-weather';
import type { WeatherMonitor, WeatherState } from './weather-monitor';

/** Longer than a cell's diagonal, so that GPS noise at the edge of a cell causes no request. */
const REFRESH_DISTANCE_NM = 2;
/** 27.00 to 32.00 inHg. A mistyped setting would shift every altitude comparison. */
const MIN_ALTIMETER_HPA = 914;
const MAX_ALTIMETER_HPA = 1084;

interface WeatherMonitorOptions {
  services: Pick<Services, 'clock' | 'keyValueStore' | 'weatherSource'>;
  deviceState: ReadonlyStore<DeviceState>;
  traffic: Pick<TrafficMonitor, 'snapshot' | 'setAltimeterSetting'>;
}

function getAltimeterSetting({
  altimeterHpa,
  lat,
  lon,
  observedAt,
}: Metar): AltimeterSetting | null {
  if (altimeterHpa === null) return null;
  if (altimeterHpa < MIN_ALTIMETER_HPA || altimeterHpa > MAX_ALTIMETER_HPA) return null;
  return {
    pressureHpa: altimeterHpa,
    stationPosition: { lat, lon },
    observedAtEpochMs: Date.parse(observedAt),
  };
}

export function startWeatherMonitor({
  services,
  deviceState,
  traffic,
}: WeatherMonitorOptions): WeatherMonitor {
  const { clock, keyValueStore, weatherSource } = services;
  const state = createStore<WeatherState>(() => ({
    position: null,
    snapshot: null,
    failure: null,
    isRefreshing: false,
    hasStorageFailed: false,
  }));
  let lastRequest: { position: Coordinate; startedAtMs: number } | null = null;
  let refreshPromise = Promise.resolve();
  let isStopped = false;

  function publishSnapshot(snapshot: WeatherSnapshot): void {
    if (isStopped) return;
    state.setState({ snapshot });
    const altimeterSetting = snapshot.metar && getAltimeterSetting(snapshot.metar);
    if (altimeterSetting !== null) traffic.setAltimeterSetting(altimeterSetting);
  }

  async function runRefresh(position: Coordinate): Promise<void> {
    lastRequest = { position, startedAtMs: clock.getMonotonicMs() };
    state.setState({ isRefreshing: true });
    const { snapshot, failure } = await fetchWeather(weatherSource, position);
    if (snapshot !== null) publishSnapshot(snapshot);
    state.setState({ failure, isRefreshing: false });
    if (snapshot === null) return;
    try {
      await writeWeatherSnapshot(keyValueStore, 'local', snapshot);
      state.setState({ hasStorageFailed: false });
    } catch {
      state.setState({ hasStorageFailed: true });
    }
  }

  function refreshWeather(): Promise<void> {
    const { position, isRefreshing } = state.getState();
    if (position !== null && !isRefreshing) refreshPromise = runRefresh(position);
    return refreshPromise;
  }

  /** Runs on each traffic snapshot, because Android pauses timers in the background. */
  function refreshIfDue(): void {
    const { alertCenter, ownship } = traffic.snapshot.getState();
    const exactPosition = alertCenter ?? ownship?.position;
    const position = exactPosition ? roundWeatherPosition(exactPosition) : null;
    if (!shallow(position, state.getState().position)) state.setState({ position });
    if (position === null || !deviceState.getState().isInternetReachable) return;

    const isDue =
      lastRequest === null ||
      clock.getMonotonicMs() - lastRequest.startedAtMs >= REFRESH_INTERVAL_MS ||
      computeDistanceNm(lastRequest.position, position) >= REFRESH_DISTANCE_NM;
    if (isDue) void refreshWeather();
  }

  const loadPromise = readWeatherSnapshot(keyValueStore, 'local').then((storedSnapshot) => {
    if (storedSnapshot && state.getState().snapshot === null) publishSnapshot(storedSnapshot);
  });
  const subscriptions = [
    traffic.snapshot.subscribe(refreshIfDue),
    deviceState.subscribe((current, previous) => {
      if (!current.isInternetReachable || previous.isInternetReachable) return;
      lastRequest = null;
      refreshIfDue();
    }),
  ];
  refreshIfDue();

  return {
    state,
    refreshWeather,
    getWeatherAt: createPointWeatherGetter(services, deviceState, () =>
      loadPromise.then(() => state.getState().snapshot),
    ),
    stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
