import type { BoundingBox } from '@drone-airspace/contract';
import { memo } from 'react';

import { getBoundsRing } from '../../../core/airspace/feature-geometry';
import { useMapComponents } from '../../../map/map-context';
import { useRuntime } from '../../../providers/app-context';
import { useLiveStore } from '../../../providers/screen-visibility';
import { applyOpacity, useTheme } from '../../../ui';

const AreaOutline = memo(function AreaOutline({ bbox }: { bbox: BoundingBox }) {
  const { Polygon, Polyline } = useMapComponents();
  const color = useTheme().colors.success;
  const coordinates = getBoundsRing(bbox);
  return (
    <>
      <Polygon coordinates={coordinates} fillColor={applyOpacity(color, 0.12)} />
      <Polyline coordinates={coordinates} color={color} width={1.5} />
    </>
  );
});

/** Marks the ground that is on the device already. */
export function DownloadedAreasLayer() {
  const areas = useLiveStore(useRuntime().offlineAreas.list, (list) => list.areas);
  return areas
    .filter(({ contents }) => contents !== null)
    .map(({ id, bbox }) => <AreaOutline key={id} bbox={bbox} />);
}
