import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import { getBoundsRing } from '../../../core/airspace/feature-geometry';
import { formatChartHeight } from '../../../core/airspace/format-limits';
import type { FacilityPatch } from '../../../core/airspace/scene/facility-grid';
import { FixedLabel } from '../../../map/fixed-label';
import { useMapComponents } from '../../../map/map-context';
import { AIRSPACE_Z_INDEX } from '../../../map/z-index';
import { useUnits } from '../../../providers/use-runtime-state';
import { applyOpacity, useTheme } from '../../../ui';
import { ChartText } from './chart-text';

export const FacilityPatchShape = memo(
  function FacilityPatchShape({ patch }: { patch: FacilityPatch }) {
    const { Polygon, Polyline } = useMapComponents();
    const { name: themeName, colors } = useTheme();
    const ceiling = formatChartHeight(patch.ceilingAglFt, useUnits());
    const color = patch.ceilingAglFt === 0 ? 'restriction' : 'airspaceBlue';
    const ring = getBoundsRing(patch.bounds);
    return (
      <>
        {patch.ceilingAglFt === 0 && (
          <Polygon coordinates={ring} fillColor={applyOpacity(colors.restriction, 0.06)} />
        )}
        <Polyline
          coordinates={ring}
          color={applyOpacity(colors[color], 0.16)}
          width={1}
          zIndex={AIRSPACE_Z_INDEX.grid}
        />
        <FixedLabel
          isMinor
          coordinate={patch.labelPosition}
          width={40}
          height={16}
          contentKey={[themeName, ceiling].join()}
          zIndex={AIRSPACE_Z_INDEX.grid}
        >
          <ChartText text={ceiling} color={color} />
        </FixedLabel>
      </>
    );
  },
  ({ patch: previous }, { patch: next }) =>
    previous.id === next.id && shallow(previous.labelPosition, next.labelPosition),
);
