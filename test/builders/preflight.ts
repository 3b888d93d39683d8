import type {
  AirspaceProperties,
  CellFeatures,
  FacilityMapFeature,
  FacilityMapProperties,
  TfrFeature,
  WeatherSnapshot,
} from '@drone-airspace/contract';
import { addMinutes } from 'date-fns/addMinutes';

import {
  buildAirport,
  buildAirspace,
  buildCircle,
} from '../../dev/fakes/airspace/feature-builders';
import { buildWeatherSnapshot } from '../../dev/fakes/weather/snapshot-builders';
import { WEATHER_VARIANTS } from '../../dev/fakes/weather/weather-variants';
import { DEFAULT_CENTER, offsetFromCenter } from '../../dev/simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../dev/simulator/simulated-clock';
import type { AirspaceCatalog } from '../../src/core/airspace/coverage';
import type { Finding, FindingTopic } from '../../src/core/preflight/finding';
import {
  createFlightPlan,
  DEFAULT_FLIGHT_OPTIONS,
  type FlightOptions,
  type Site,
} from '../../src/core/preflight/flight-plan';
import { runPreflight, type PreflightResult } from '../../src/core/preflight/run-preflight';
import { createSiteReport } from '../../src/core/preflight/site-report';
import { DEFAULT_SETTINGS } from '../../src/core/settings/settings';
import type { Units } from '../../src/core/units/units';
import { buildAirspaceData } from './airspace';

/** Puts the site's cell on the device without causing a finding. */
const DISTANT_AIRPORT = buildAirport('FAR', offsetFromCenter(15, 180));

interface CheckOptions extends Partial<CellFeatures> {
  flight?: Partial<FlightOptions>;
  site?: Partial<Site>;
  catalog?: AirspaceCatalog;
  /** Null means that no document has been received. */
  tfrs?: TfrFeature[] | null;
  tfrAgeMin?: number;
  weather?: Partial<WeatherSnapshot> | null;
  windLimitKt?: number;
  units?: Units;
  nowEpochMs?: number;
}

export function getOffsetEpochMs(offsetMin: number): number {
  return addMinutes(DEFAULT_EPOCH_MS, offsetMin).getTime();
}

export function formatOffsetTime(offsetMin: number): string {
  return addMinutes(DEFAULT_EPOCH_MS, offsetMin).toISOString();
}

export function buildOverheadAirspace(overrides?: Partial<AirspaceProperties>) {
  return buildAirspace(buildCircle(DEFAULT_CENTER, 2), overrides);
}

/** Returns a circle whose nearest edge is `distanceNm` east of the site. */
export function buildAdjacentCircle(distanceNm: number) {
  return buildCircle(offsetFromCenter(distanceNm + 1, 90), 1);
}

export function buildFacilityCell(overrides?: Partial<FacilityMapProperties>): FacilityMapFeature {
  return {
    type: 'Feature',
    id: 'facility-cell',
    geometry: { type: 'MultiPoint', coordinates: [[DEFAULT_CENTER.lon, DEFAULT_CENTER.lat]] },
    properties: {
      ceilingAglFt: 200,
      isLaancEnabled: true,
      airports: [{ id: 'KPAO', name: null }],
      airspaceClasses: ['D'],
      ...overrides,
    },
  };
}

/** Without options, checks 30 minutes at 200 ft on a calm morning, and finds no restrictions. */
export function runTestPreflight({
  flight,
  site,
  tfrs = [],
  tfrAgeMin = 0,
  weather = {},
  windLimitKt = DEFAULT_SETTINGS.windLimitKt,
  units = DEFAULT_SETTINGS.units,
  nowEpochMs = DEFAULT_EPOCH_MS,
  ...dataOptions
}: CheckOptions = {}): PreflightResult {
  const data = buildAirspaceData({
    airports: [DISTANT_AIRPORT],
    epochMs: nowEpochMs,
    ...dataOptions,
  });
  const fetchedAt = addMinutes(nowEpochMs, -tfrAgeMin).toISOString();
  const tfrDocument = tfrs && { type: 'FeatureCollection' as const, fetchedAt, features: tfrs };
  const defaultSite = {
    position: DEFAULT_CENTER,
    measuredGroundMslFt: null,
    isPositionUncertain: false,
  };
  const calmWeather = WEATHER_VARIANTS.calmWeather(nowEpochMs);
  return runPreflight({
    plan: createFlightPlan({ ...DEFAULT_FLIGHT_OPTIONS, ...flight }, nowEpochMs),
    site: createSiteReport({ ...defaultSite, ...site }, data, tfrDocument),
    tfrDocument,
    weather: weather && buildWeatherSnapshot(nowEpochMs, { ...calmWeather, ...weather }),
    windLimitKt,
    units,
    nowEpochMs,
  });
}

export function listFindings(topic: FindingTopic, options?: CheckOptions): Finding[] {
  return runTestPreflight(options).findings.filter((finding) => finding.topic === topic);
}
