import { useMemo } from 'react';

import type { Coordinate } from '../../../core/geo/coordinate';
import { computePointsPerNm } from '../../../core/geo/projection';
import { getShorterSide } from '../../../core/geo/screen-geometry';
import { useIsLayerVisible } from '../../../map/layer-visibility';
import { useMapState } from '../../../map/map-context';
import { useIsOnRadar } from '../../../map/radar/radar-context';
import { selectScopeRange } from '../../../map/radar/scope-range';
import { useSettings, useTraffic, useUnits } from '../../../providers/use-runtime-state';
import type { RingLabel } from '../labels/lay-out-labels';
import { useVisibleArea } from '../live-map-context';
import { TRAFFIC_LAYERS } from './layer-definitions';
import { listRings, type Ring } from './rings';

/** Rings move in steps of about 5 m, because iOS redraws an overlay on every change. */
const CENTER_STEPS_PER_DEGREE = 20_000;
/** In points, however small the visible area is. */
const MIN_SCOPE_RADIUS = 80;

interface RingSet {
  center: Coordinate;
  pointsPerNm: number;
  rings: Ring[];
  /** The rim of the bearing scale, which only the Radar has. */
  scopeRim: Ring | null;
}

function useRingCenterAxis(axis: keyof Coordinate): number | null {
  return useTraffic(
    ({ alertCenter }) =>
      alertCenter &&
      Math.round(alertCenter[axis] * CENTER_STEPS_PER_DEGREE) / CENTER_STEPS_PER_DEGREE,
  );
}

/** Returns the visible circles around the alert center, or null while there is no alert center. */
export function useRings(): RingSet | null {
  const lat = useRingCenterAxis('lat');
  const lon = useRingCenterAxis('lon');
  const center = useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
  const zoom = useMapState((state) => state.viewport.camera.zoom);
  const alertSettings = useSettings((settings) => settings.alerts);
  const units = useUnits();
  const hasRangeRings = useIsLayerVisible(TRAFFIC_LAYERS.rangeRings);
  const isOnRadar = useIsOnRadar();
  const maxScopeRadius = Math.max(MIN_SCOPE_RADIUS, getShorterSide(useVisibleArea().bounds) / 2);
  if (center === null) return null;

  const pointsPerNm = computePointsPerNm(center.lat, zoom);
  const rings = listRings(alertSettings, pointsPerNm, units).filter(
    ({ kind }) => hasRangeRings || kind !== 'range',
  );
  const radiiNm = rings.map(({ radiusNm }) => radiusNm);
  const scopeRim: Ring | null = isOnRadar
    ? { kind: 'range', ...selectScopeRange(radiiNm, maxScopeRadius / pointsPerNm, units) }
    : null;
  return { center, pointsPerNm, rings, scopeRim };
}

export function useAlertRingLabels(): RingLabel[] {
  const ringSet = useRings();
  if (ringSet === null) return [];
  return ringSet.rings.flatMap(({ kind, radiusNm, label }) => {
    if (kind === 'range' || label === null) return [];
    const content = { name: null, value: label, trend: null, color: kind };
    return { center: ringSet.center, radiusNm, content };
  });
}
