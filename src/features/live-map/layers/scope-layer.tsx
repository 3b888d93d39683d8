import { computeDestination } from '../../../core/geo/geodesy';
import { computePointsPerNm } from '../../../core/geo/projection';
import { createViewRect } from '../../../core/geo/screen-geometry';
import { useViewport } from '../../../map/map-context';
import { MapLabel } from '../../../map/map-label';
import { BearingScale } from '../../../map/radar/bearing-scale';
import { selectScopeRange } from '../../../map/radar/scope-range';
import { MARKER_Z_INDEX } from '../../../map/z-index';
import { useUnits } from '../../../providers/use-runtime-state';
import { useLiveMapState } from '../live-map-context';
import { useRings } from './ring-layer';

/** In points, however small the free area is. */
const MIN_FREE_RADIUS = 80;

/** The Radar's bearing scale around the alert center, at a range that fits the free area. */
export function ScopeLayer() {
  const rings = useRings();
  const viewport = useViewport();
  const units = useUnits();
  const area = useLiveMapState((state) => state.freeArea) ?? createViewRect(viewport);
  const center = rings[0]?.center;
  if (center === undefined) return null;

  const pointsPerNm = computePointsPerNm(center.lat, viewport.camera.zoom);
  const freeRadius = Math.min(area.right - area.left, area.bottom - area.top) / 2;
  const { radiusNm, label } = selectScopeRange(
    rings.map((ring) => ring.radiusNm),
    Math.max(MIN_FREE_RADIUS, freeRadius) / pointsPerNm,
    units,
  );
  return (
    <>
      <BearingScale center={center} radiusNm={radiusNm} pointsPerNm={pointsPerNm} />
      {label !== null && (
        <MapLabel
          coordinate={computeDestination(center, radiusNm, viewport.camera.headingDeg)}
          name={null}
          value={label}
          trend={null}
          color="textSecondary"
          zIndex={MARKER_Z_INDEX.ringLabel}
        />
      )}
    </>
  );
}
