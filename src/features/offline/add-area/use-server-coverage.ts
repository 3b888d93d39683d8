import { getTilePackageId } from '@drone-airspace/contract';
import { useEffect, useState } from 'react';

import type { AirspaceCatalog } from '../../../core/airspace/coverage';
import { getProbePackage } from '../../../core/offline/area-coverage';
import type { AreaExtent } from '../../../core/offline/offline-area';
import { useRuntime, useServices } from '../../../providers/app-context';
import { useDeviceState } from '../../../providers/use-runtime-state';
import { classifyFailure, type AirspaceFailure } from '../../../runtime/airspace/airspace-failure';

/** No package is requested while the map only passes over it. */
const PROBE_DELAY_MS = 400;

interface CatalogResult {
  catalog: AirspaceCatalog | null;
  failure: AirspaceFailure | null;
}

/** Fetches the server's catalog, and again when the connection changes. */
export function useCatalog(): CatalogResult {
  const { fetchCatalog } = useRuntime().airspace;
  const isOnline = useDeviceState((state) => state.isInternetReachable);
  const [result, setResult] = useState<CatalogResult>({ catalog: null, failure: null });
  useEffect(() => {
    let isCurrent = true;
    fetchCatalog().then(
      (catalog) => setResult({ catalog, failure: null }),
      (error: unknown) => {
        if (isCurrent) setResult({ catalog: null, failure: classifyFailure(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchCatalog, isOnline]);
  return result;
}

/** Returns true once the server has reported that it has no tile at the center of `extent`. */
export function useIsTopoMissing(extent: AreaExtent): boolean {
  const { tileSource, clock } = useServices();
  const isOnline = useDeviceState((state) => state.isInternetReachable);
  const { zoom, column, row } = getProbePackage(extent);
  const packageId = getTilePackageId({ zoom, column, row });
  const [resultsById, setResultsById] = useState<Record<string, boolean>>({});

  useEffect(() => {
    if (!isOnline) return;
    return clock.startTimeout(() => {
      tileSource.hasPackage({ zoom, column, row }).then(
        (hasTiles) => setResultsById((results) => ({ ...results, [packageId]: hasTiles })),
        // The result of `useCatalog` tells the user about a server that cannot be reached.
        () => undefined,
      );
    }, PROBE_DELAY_MS);
  }, [tileSource, clock, isOnline, packageId, zoom, column, row]);

  return resultsById[packageId] === false;
}
