import { useEffect } from 'react';

import { useIsLayerVisible } from '../../../map/layer-visibility';
import { useViewport } from '../../../map/map-context';
import { useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { BearinglessRing } from './bearingless-ring';
import { TRAFFIC_LAYERS } from './layer-definitions';
import { useRings } from './ring-layer';
import { selectMarkers } from './select-markers';
import { TargetGraphics } from './target-graphics';
import { layOutTargetLabels } from './target-labels';

export function TrafficLayer() {
  const { targets, ownship, nowMs } = useTraffic((snapshot) => snapshot);
  const viewport = useViewport();
  const units = useUnits();
  const liveMap = useLiveMap();
  const selectedKey = useLiveMapState((state) => state.selectedKey);
  const followedKey = useLiveMapState((state) => state.followedKey);
  const freeArea = useLiveMapState((state) => state.freeArea);
  const controlsArea = useLiveMapState((state) => state.controlsArea);
  const chartLabelPositions = useLiveMapState((state) => state.chartLabelPositions);
  const ringLabels = useRings().flatMap(({ label }) => label ?? []);
  const hasLabels = useIsLayerVisible(TRAFFIC_LAYERS.labels);
  const hasVectors = useIsLayerVisible(TRAFFIC_LAYERS.vectors);
  const hasTrails = useIsLayerVisible(TRAFFIC_LAYERS.trails);
  const hasOperators = useIsLayerVisible(TRAFFIC_LAYERS.operators);

  const { markers, hiddenCount } = selectMarkers(targets, viewport, [selectedKey, followedKey]);
  const labelOffsets = layOutTargetLabels(hasLabels ? markers : [], {
    viewport,
    freeArea,
    controlsArea,
    ownshipPosition: ownship?.position ?? null,
    ringLabels,
    chartLabelPositions,
    nowMs,
    units,
  });

  useEffect(() => {
    liveMap.state.setState({ hiddenTargetCount: hiddenCount });
  }, [liveMap, hiddenCount]);

  // Native markers flicker when their order changes, so they are mounted in the order of their keys.
  const orderedMarkers = [...markers].sort((first, second) =>
    first.target.key < second.target.key ? -1 : 1,
  );
  const bearinglessTargets = targets.filter(
    ({ position, separation }) => position === null && separation !== null,
  );

  return (
    <>
      {orderedMarkers.map(({ target, position, isReduced }) => (
        <TargetGraphics
          key={target.key}
          target={target}
          position={position}
          isSelected={target.key === selectedKey}
          isReduced={isReduced}
          hasVector={hasVectors}
          hasTrail={hasTrails && !isReduced}
          hasOperator={(hasOperators && !isReduced) || target.key === selectedKey}
          labelOffsetX={labelOffsets.get(target.key)?.x}
          labelOffsetY={labelOffsets.get(target.key)?.y}
        />
      ))}
      {bearinglessTargets.map((target) => (
        <BearinglessRing key={target.key} target={target} />
      ))}
    </>
  );
}
