import { memo, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Coordinate } from '../../../core/geo/coordinate';
import type { Target } from '../../../core/traffic/target';
import type { LabelContent } from '../../../map/label-content';
import { useIsLayerVisible } from '../../../map/layer-visibility';
import { useFixedLabelStore, useViewport } from '../../../map/map-context';
import { MapLabel } from '../../../map/map-label';
import { MARKER_Z_INDEX } from '../../../map/z-index';
import { useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { openTarget } from '../../traffic/open-target';
import { TRAFFIC_LAYERS } from '../layers/layer-definitions';
import {
  sortByTargetKey,
  type BearinglessMarker,
  type TargetMarker,
} from '../layers/select-markers';
import { useAlertRingLabels } from '../layers/use-rings';
import { useVisibleArea } from '../live-map-context';
import { useReferencePositions } from '../use-reference-positions';
import type { LabelCandidate } from './label-candidates';
import { layOutLabels } from './lay-out-labels';
import { getTargetLabelContent } from './target-label-content';

interface LabelLayerProps {
  markers: readonly TargetMarker[];
  bearinglessMarkers: readonly BearinglessMarker[];
}

/** Draws the labels of targets and rings, and hides each `FixedLabel` that has no room. */
export function LabelLayer({ markers, bearinglessMarkers }: LabelLayerProps) {
  const snapshot = useTraffic((current) => current);
  const { entries, setHiddenIds } = useFixedLabelStore();
  const { targetLabels, ringLabels, hiddenFixedLabelIds } = layOutLabels({
    viewport: useViewport(),
    visibleArea: useVisibleArea(),
    referencePositions: useReferencePositions(),
    targets: snapshot.targets,
    markers,
    bearinglessMarkers,
    hasTargetLabels: useIsLayerVisible(TRAFFIC_LAYERS.labels),
    ringLabels: useAlertRingLabels(),
    fixedLabels: useStore(entries),
    nowMs: snapshot.nowMs,
    units: useUnits(),
  });

  useLayoutEffect(() => setHiddenIds(hiddenFixedLabelIds), [setHiddenIds, hiddenFixedLabelIds]);

  return (
    <>
      {ringLabels.map(({ radiusNm, content, coordinate }) => (
        <RingLabel key={radiusNm} {...content} {...coordinate} />
      ))}
      {sortByTargetKey(targetLabels).map(({ target, isShort, coordinate, offsetX, offsetY }) => (
        <TargetLabel
          key={target.key}
          target={target}
          isShort={isShort}
          coordinate={coordinate}
          offsetX={offsetX}
          offsetY={offsetY}
        />
      ))}
    </>
  );
}

const RingLabel = memo(function RingLabel({ lat, lon, ...content }: LabelContent & Coordinate) {
  return <MapLabel {...content} coordinate={{ lat, lon }} zIndex={MARKER_Z_INDEX.ringLabel} />;
});

interface TargetLabelProps extends Omit<LabelCandidate, 'rect'> {
  target: Target;
  isShort: boolean;
}

const TargetLabel = memo(function TargetLabel({ target, isShort, ...position }: TargetLabelProps) {
  const units = useUnits();
  const content = useTraffic(
    useShallow(({ nowMs }) => getTargetLabelContent(target, { nowMs, units, isShort })),
  );
  return <MapLabel {...content} {...position} onPress={() => openTarget(target.key)} />;
});
