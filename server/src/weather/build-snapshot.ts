import {
  isWeatherAlertUnexpired,
  HOURLY_FORECAST_COUNT,
  WEATHER_ALERT_SEVERITIES,
  type Metar,
  type WeatherAlert,
  type WeatherConditions,
  type WeatherPosition,
  type WeatherSnapshot,
} from '@drone-airspace/contract';

import { selectNearestMetar, type MetarReport } from './metar';
import type { Forecast } from './open-meteo';
import type { Nowcast } from './pirate-weather';
import { resamplePrecip } from './precip-series';

/** The reply of each upstream. Null means that it failed or is not configured. */
export interface WeatherParts {
  forecast: Forecast | null;
  nwsAlerts: WeatherAlert[] | 'notCovered' | null;
  metars: MetarReport[] | null;
  nowcast: Nowcast | null;
}

const MS_PER_HOUR = 3_600_000;

function selectConditions(
  forecast: Forecast | null,
  metar: Metar | null,
): WeatherConditions & Pick<WeatherSnapshot, 'conditionsSource'> {
  if (forecast?.current) return { conditionsSource: 'forecast', ...forecast.current };
  return {
    conditionsSource: metar === null ? null : 'metar',
    tempC: metar?.tempC ?? null,
    windKt: metar?.windKt ?? null,
    gustKt: metar?.gustKt ?? null,
    windDirDeg: metar?.windDirDeg ?? null,
    wind80mKt: null,
    wind120mKt: null,
    visibilityM: metar?.visibilityM ?? null,
    cloudCoverPercent: null,
  };
}

function listUnexpiredAlerts(alerts: readonly WeatherAlert[], nowEpochMs: number): WeatherAlert[] {
  const getRank = ({ severity }: WeatherAlert) => WEATHER_ALERT_SEVERITIES.indexOf(severity);
  return alerts
    .filter((alert) => isWeatherAlertUnexpired(alert, nowEpochMs))
    .sort((first, second) => getRank(first) - getRank(second));
}

function selectAlerts(
  { nwsAlerts, nowcast }: WeatherParts,
  nowEpochMs: number,
): Pick<WeatherSnapshot, 'alertsStatus' | 'alerts'> {
  if (Array.isArray(nwsAlerts)) {
    return { alertsStatus: 'ok', alerts: listUnexpiredAlerts(nwsAlerts, nowEpochMs) };
  }
  const alerts = listUnexpiredAlerts(nowcast?.alerts ?? [], nowEpochMs);
  if (nwsAlerts === null) return { alertsStatus: 'unavailable', alerts };
  // Pirate Weather does not say which countries it covers, so its empty list proves nothing.
  return { alertsStatus: alerts.length > 0 ? 'ok' : 'notCovered', alerts };
}

function getMetarStatus(parts: WeatherParts, metar: Metar | null): WeatherSnapshot['metarStatus'] {
  if (parts.metars === null) return 'unavailable';
  return metar === null ? 'notCovered' : 'ok';
}

function listAttributions(parts: WeatherParts, metar: Metar | null) {
  const attributions: WeatherSnapshot['attributions'] = [];
  if (parts.forecast !== null) {
    attributions.push({ name: 'Open-Meteo.com', url: 'https://open-meteo.com/' });
  }
  if (parts.nowcast !== null) {
    attributions.push({ name: 'Pirate Weather', url: 'https://pirateweather.net/' });
  }
  if (Array.isArray(parts.nwsAlerts)) {
    attributions.push({ name: 'National Weather Service', url: 'https://www.weather.gov/' });
  }
  if (metar !== null) {
    attributions.push({ name: 'Aviation Weather Center', url: 'https://aviationweather.gov/' });
  }
  return attributions;
}

/** Returns null when no part has data, so that the app keeps its previous snapshot. */
export function buildSnapshot(
  parts: WeatherParts,
  position: WeatherPosition,
  nowEpochMs: number,
): WeatherSnapshot | null {
  const { forecast, nowcast } = parts;
  const metar = selectNearestMetar(parts.metars ?? [], position, nowEpochMs);
  const { alertsStatus, alerts } = selectAlerts(parts, nowEpochMs);
  const precipSeriesList = [nowcast, forecast].flatMap((part) => part?.precip ?? []);
  if (precipSeriesList.length === 0 && metar === null && alerts.length === 0) return null;

  const { points, mainSeries } = resamplePrecip(precipSeriesList, nowEpochMs);
  return {
    fetchedAt: new Date(nowEpochMs).toISOString(),
    ...position,
    elevationM: forecast?.elevationM ?? null,
    ...selectConditions(forecast, metar),
    hourly: (forecast?.hourly ?? [])
      .filter(({ time }) => Date.parse(time) + MS_PER_HOUR > nowEpochMs)
      .slice(0, HOURLY_FORECAST_COUNT),
    minutePrecip: points,
    precipResolutionMin: mainSeries?.resolutionMin ?? null,
    alertsStatus,
    alerts,
    metarStatus: getMetarStatus(parts, metar),
    metar,
    attributions: listAttributions(parts, metar),
  };
}
