import type { BoundingBox } from '@drone-airspace/contract';
import { useEffect, useMemo, useState } from 'react';

import type { AirspaceData } from '../../core/airspace/airspace-queries';
import { getPointBounds } from '../../core/airspace/feature-geometry';
import { computeRegionCoverage, type RegionCoverage } from '../../core/airspace/region-coverage';
import type { Coordinate } from '../../core/geo/coordinate';
import { useRuntime } from '../../providers/app-context';
import { useLiveStore } from '../../providers/screen-visibility';

interface RegionResult {
  bounds: BoundingBox;
  data: AirspaceData;
}

/**
 * Keeps the cells of `bounds` downloaded, and returns their data. `bounds` must keep its identity
 * between renders. After it changes, the result is that of the previous bounds until the new one is
 * read. Null `bounds` load nothing.
 */
export function useRegionData(bounds: BoundingBox | null): RegionResult | null {
  const { airspace } = useRuntime();
  const revision = useLiveStore(airspace.revision, (value) => value);
  const [result, setResult] = useState<RegionResult | null>(null);

  useEffect(() => (bounds ? airspace.watchRegion(bounds) : undefined), [airspace, bounds]);

  useEffect(() => {
    if (bounds === null) return;
    let isLatestQuery = true;
    void airspace.queryRegion(bounds).then((data) => {
      if (isLatestQuery) setResult({ bounds, data });
    });
    return () => {
      isLatestQuery = false;
    };
  }, [airspace, bounds, revision]);

  return result;
}

/** Returns the data of the cell that contains a position, or null while it is being read. */
export function usePointData({ lat, lon }: Coordinate): AirspaceData | null {
  const bounds = useMemo(() => getPointBounds({ lat, lon }), [lat, lon]);
  const result = useRegionData(bounds);
  return result?.bounds === bounds ? result.data : null;
}

export function useRegionCoverage(bounds: BoundingBox): RegionCoverage | null {
  const result = useRegionData(bounds);
  return useMemo(() => result && computeRegionCoverage(result.data, result.bounds), [result]);
}
