import type { Target } from '../../../core/traffic/target';
import { computeCircle, computeDestination } from '../../../core/geo/geodesy';
import { useMapComponents, useMapState } from '../../../map/map-context';
import { getTargetColor } from '../../../map/target-appearance';
import { LINE_Z_INDEX } from '../../../map/z-index';
import { useTraffic } from '../../../providers/use-runtime-state';
import { useTheme } from '../../../ui';
import { TargetLabel } from './target-graphics';

const DASH_PATTERN = [10, 8] as const;

/** A target with a range but no bearing, which can be anywhere on a circle around the receiver. */
export function BearinglessRing({ target }: { target: Target }) {
  const { Polyline } = useMapComponents();
  const color = useTheme().colors[getTargetColor(target)];
  const center = useTraffic((snapshot) => snapshot.ownship?.position);
  const headingDeg = useMapState((state) => state.viewport.camera.headingDeg);
  if (!center || target.separation === null) return null;
  const radiusNm = target.separation.distanceNm;
  return (
    <>
      <Polyline
        coordinates={computeCircle(center, radiusNm)}
        color={color}
        width={3}
        dashPattern={DASH_PATTERN}
        zIndex={LINE_Z_INDEX.vector}
      />
      <TargetLabel
        target={target}
        coordinate={computeDestination(center, radiusNm, headingDeg + 180)}
      />
    </>
  );
}
