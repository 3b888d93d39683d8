import { computeCircle } from '../../../core/geo/geodesy';
import { useMapComponents } from '../../../map/map-context';
import { getTargetColor } from '../../../map/target-appearance';
import { LINE_Z_INDEX } from '../../../map/z-index';
import { useTheme } from '../../../ui';
import type { BearinglessMarker } from './select-markers';

const DASH_PATTERN = [10, 8] as const;

export function BearinglessRing({ target, center, radiusNm }: BearinglessMarker) {
  const { Polyline } = useMapComponents();
  return (
    <Polyline
      coordinates={computeCircle(center, radiusNm)}
      color={useTheme().colors[getTargetColor(target)]}
      width={3}
      dashPattern={DASH_PATTERN}
      zIndex={LINE_Z_INDEX.vector}
    />
  );
}
