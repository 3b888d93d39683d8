import { roundWeatherPosition } from '@drone-airspace/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState } from 'react';

import { computeRadiusBounds } from '../../core/airspace/feature-geometry';
import type { Coordinate } from '../../core/geo/coordinate';
import { createFlightPlan, type FlightOptions, type Site } from '../../core/preflight/flight-plan';
import { runPreflight, type PreflightResult } from '../../core/preflight/run-preflight';
import { createSiteReport, SEARCH_RADIUS_NM } from '../../core/preflight/site-report';
import { createSiteSelector } from '../../core/preflight/site-selector';
import { useRuntime } from '../../providers/app-context';
import { useLiveStore } from '../../providers/screen-visibility';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { useTraffic } from '../../providers/use-runtime-state';
import { useRegionData } from '../airspace/use-airspace-data';
import { usePointWeather } from './use-point-weather';

/** A site is within 1 NM of its rounded position. */
const REGION_RADIUS_NM = SEARCH_RADIUS_NM + 1;

export interface PreflightCheck {
  /** Null while the user's position is needed and unknown. */
  site: Site | null;
  /** Null until the stored airspace has been read. */
  result: PreflightResult | null;
  /** True while a download can still change the verdict. */
  isPending: boolean;
  refreshData: () => Promise<void>;
}

function useSite(point: Coordinate | null): Site | null {
  const [selectSite] = useState(createSiteSelector);
  const pointSite = useMemo(
    () => point && { position: point, measuredGroundMslFt: null, isPositionUncertain: false },
    [point],
  );
  return useTraffic((snapshot) => pointSite ?? selectSite(snapshot));
}

/** Loads around the rounded position, so that a walk of a few steps loads nothing. */
function useSiteData(site: Site | null, nowEpochMs: number) {
  const { lat, lon } = site ? roundWeatherPosition(site.position) : { lat: null, lon: null };
  const center = useMemo(() => (lat === null ? null : { lat, lon }), [lat, lon]);
  const bounds = useMemo(() => center && computeRadiusBounds(center, REGION_RADIUS_NM), [center]);
  const region = useRegionData(bounds);
  return {
    airspaceData: region?.bounds === bounds ? region.data : null,
    pointWeather: usePointWeather(center, nowEpochMs),
  };
}

/** A retry after a failure does not count, so that the verdict stays steady. */
function useIsDownloading(result: PreflightResult | null): boolean {
  const { sync, tfrs } = useRuntime().airspace;
  const needsCells = result?.input.site.coverage.status !== 'current';
  const isLoadingCells = useLiveStore(
    sync,
    ({ isSyncing, failure }) => needsCells && isSyncing && failure === null,
  );
  const isLoadingTfrs = useLiveStore(
    tfrs,
    ({ status, isRefreshing, failure }) => status !== 'current' && isRefreshing && failure === null,
  );
  return isLoadingCells || isLoadingTfrs;
}

/** Checks a flight at `point`, or at the user's position when it is null. */
export function usePreflightCheck(
  point: Coordinate | null,
  options: FlightOptions,
): PreflightCheck {
  const { airspace, settings } = useRuntime();
  const nowEpochMs = useEpochMs(millisecondsInMinute);
  const units = useLiveStore(settings.state, (state) => state.units);
  const windLimitKt = useLiveStore(settings.state, (state) => state.windLimitKt);
  const tfrDocument = useLiveStore(airspace.tfrs, (state) => state.document);
  const site = useSite(point);
  const { airspaceData, pointWeather } = useSiteData(site, nowEpochMs);
  const weather = pointWeather.snapshot;

  const siteReport = useMemo(
    () => site && airspaceData && createSiteReport(site, airspaceData, tfrDocument),
    [site, airspaceData, tfrDocument],
  );
  const result = useMemo(() => {
    if (siteReport === null) return null;
    const plan = createFlightPlan(options, nowEpochMs);
    return runPreflight({
      plan,
      site: siteReport,
      tfrDocument,
      weather,
      windLimitKt,
      units,
      nowEpochMs,
    });
  }, [options, siteReport, tfrDocument, weather, windLimitKt, units, nowEpochMs]);

  const isDownloading = useIsDownloading(result);
  const hasWeatherGap = result?.findings.some(({ topic }) => topic === 'weather') ?? false;
  const isAwaitingData = isDownloading || (pointWeather.isLoading && hasWeatherGap);
  return {
    site,
    result,
    isPending: isAwaitingData && result?.verdict.status !== 'restricted',
    refreshData() {
      pointWeather.retryRequest();
      return airspace.refreshData();
    },
  };
}
