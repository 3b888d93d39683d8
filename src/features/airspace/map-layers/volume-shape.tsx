import type { Position } from 'geojson';
import { memo } from 'react';

import { listPolygons, toCoordinate } from '../../../core/airspace/feature-geometry';
import { isTfr, type Volume } from '../../../core/airspace/volume';
import { useMapComponents } from '../../../map/map-context';
import { AIRSPACE_Z_INDEX } from '../../../map/z-index';
import { applyOpacity, useTheme } from '../../../ui';
import { getVolumeStyle, type VolumeStyle } from '../volume-style';

const SELECTED_FILL_OPACITY = 0.2;

function applySelection(style: VolumeStyle): VolumeStyle {
  // A faint shape, which can cover the whole view, gets a faint fill.
  const fillOpacity = Math.min(SELECTED_FILL_OPACITY, style.strokeOpacity) + style.fillOpacity / 4;
  return {
    ...style,
    strokeWidth: Math.min(2, style.strokeWidth + 0.25),
    strokeOpacity: 1,
    fillOpacity,
  };
}

/** The edges along which a volume was clipped to its cell are not boundaries. */
function listBoundaries(volume: Volume): Position[][] {
  const outline = isTfr(volume) ? null : volume.properties.outline;
  return outline?.coordinates ?? listPolygons(volume.geometry).flat();
}

interface VolumeShapeProps {
  volume: Volume;
  isSelected: boolean;
}

export const VolumeShape = memo(function VolumeShape({ volume, isSelected }: VolumeShapeProps) {
  const { Polygon, Polyline } = useMapComponents();
  const style = isSelected ? applySelection(getVolumeStyle(volume)) : getVolumeStyle(volume);
  const color = useTheme().colors[style.color];
  const filledPolygons = style.fillOpacity > 0 ? listPolygons(volume.geometry) : [];
  return (
    <>
      {filledPolygons.map(([outerRing = [], ...holes], index) => (
        <Polygon
          key={index}
          coordinates={outerRing.map(toCoordinate)}
          holes={holes.map((hole) => hole.map(toCoordinate))}
          fillColor={applyOpacity(color, style.fillOpacity)}
        />
      ))}
      {listBoundaries(volume).map((boundary, index) => (
        <Polyline
          key={index}
          coordinates={boundary.map(toCoordinate)}
          color={applyOpacity(color, style.strokeOpacity)}
          width={style.strokeWidth}
          dashPattern={style.dashPattern}
          zIndex={AIRSPACE_Z_INDEX.boundary}
        />
      ))}
    </>
  );
});
