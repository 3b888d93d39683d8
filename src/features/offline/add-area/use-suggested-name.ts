import type { BoundingBox } from '@drone-airspace/contract';
import { useEffect, useMemo, useState } from 'react';

import { computeRadiusBounds, getBoundsCenter } from '../../../core/airspace/feature-geometry';
import {
  findLocalityName,
  LOCALITY_RADIUS_NM,
  suggestAreaName,
} from '../../../core/offline/area-name';
import { useRuntime, useServices } from '../../../providers/app-context';
import { useRegionData } from '../../airspace/use-airspace-data';

/** No airspace cell is requested while the map only passes over it. */
const LOOKUP_DELAY_MS = 400;

/** Returns an unused name for the center of `bbox`, which changes once the map has stopped. */
export function useSuggestedName(bbox: BoundingBox): string {
  const { clock } = useServices();
  const { list } = useRuntime().offlineAreas;
  const { lat, lon } = getBoundsCenter(bbox);
  // Read once, because saving the area adds its own name to the list.
  const [usedNames] = useState(() => list.getState().areas.map(({ name }) => name));
  const [bounds, setBounds] = useState(() => computeRadiusBounds({ lat, lon }, LOCALITY_RADIUS_NM));

  useEffect(() => {
    const updateBounds = () => setBounds(computeRadiusBounds({ lat, lon }, LOCALITY_RADIUS_NM));
    return clock.startTimeout(updateBounds, LOOKUP_DELAY_MS);
  }, [clock, lat, lon]);

  const region = useRegionData(bounds);
  return useMemo(() => {
    const localityName = region && findLocalityName(region.data, getBoundsCenter(region.bounds));
    return suggestAreaName(localityName, usedNames);
  }, [region, usedNames]);
}
