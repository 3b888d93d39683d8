import { useEffect } from 'react';

import { useIsLayerVisible } from '../../../map/layer-visibility';
import { useViewport } from '../../../map/map-context';
import { useTraffic } from '../../../providers/use-runtime-state';
import { LabelLayer } from '../labels/label-layer';
import { useLiveMap, useLiveMapState } from '../live-map-context';
import { BearinglessRing } from './bearingless-ring';
import { TRAFFIC_LAYERS } from './layer-definitions';
import { selectBearinglessMarkers, selectMarkers, sortByTargetKey } from './select-markers';
import { TargetGraphics } from './target-graphics';

export function TrafficLayer() {
  const { targets, ownship } = useTraffic((snapshot) => snapshot);
  const viewport = useViewport();
  const liveMap = useLiveMap();
  const selectedKey = useLiveMapState((state) => state.selectedKey);
  const followedKey = useLiveMapState((state) => state.followedKey);
  const hasVectors = useIsLayerVisible(TRAFFIC_LAYERS.vectors);
  const hasTrails = useIsLayerVisible(TRAFFIC_LAYERS.trails);
  const hasOperators = useIsLayerVisible(TRAFFIC_LAYERS.operators);

  const { markers, hiddenCount } = selectMarkers(targets, viewport, [selectedKey, followedKey]);
  const bearinglessMarkers = ownship ? selectBearinglessMarkers(targets, ownship.position) : [];

  useEffect(() => {
    liveMap.state.setState({ hiddenTargetCount: hiddenCount });
  }, [liveMap, hiddenCount]);

  return (
    <>
      {sortByTargetKey(markers).map(({ target, position, isReduced }) => (
        <TargetGraphics
          key={target.key}
          target={target}
          position={position}
          isSelected={target.key === selectedKey}
          isReduced={isReduced}
          hasVector={hasVectors}
          hasTrail={hasTrails && !isReduced}
          hasOperator={(hasOperators && !isReduced) || target.key === selectedKey}
        />
      ))}
      {bearinglessMarkers.map((marker) => (
        <BearinglessRing key={marker.target.key} {...marker} />
      ))}
      <LabelLayer markers={markers} bearinglessMarkers={bearinglessMarkers} />
    </>
  );
}
