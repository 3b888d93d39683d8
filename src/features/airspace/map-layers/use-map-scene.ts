import { useEffect, useMemo, useState } from 'react';

import { buildMapScene, type MapScene } from '../../../core/airspace/scene/map-scene';
import { useMapControl, type MapViewport } from '../../../map/map-context';
import { isCameraNear, type CameraTolerance } from '../../../map/map-store';
import { useRuntime } from '../../../providers/app-context';
import { useSettings } from '../../../providers/use-runtime-state';
import { useAirspaceSelection } from '../selection-store';
import { useRegionData } from '../use-airspace-data';

/** The scene's margins cover a smaller movement. */
const SCENE_TOLERANCE: CameraTolerance = { distance: 48, zoom: 0.15, headingDeg: 15 };

/** Returns the viewport without its small changes, such as those from following the ownship. */
export function useSceneViewport(): MapViewport {
  const { state } = useMapControl();
  const [sceneViewport, setSceneViewport] = useState(state.getState().viewport);

  useEffect(() => {
    function updateViewport(): void {
      const { viewport } = state.getState();
      const isResized =
        viewport.width !== sceneViewport.width || viewport.height !== sceneViewport.height;
      if (isResized || !isCameraNear(sceneViewport, viewport.camera, SCENE_TOLERANCE)) {
        setSceneViewport(viewport);
      }
    }
    updateViewport();
    return state.subscribe(updateViewport);
  }, [state, sceneViewport]);

  return sceneViewport;
}

export function useMapScene(viewport: MapViewport): MapScene | null {
  const data = useRegionData(viewport.bounds)?.data;
  const layerVisibility = useSettings((settings) => settings.mapLayerVisibility);
  const { position, featureId: selectedVolumeId } = useAirspaceSelection();
  const { snapshot } = useRuntime().traffic;
  return useMemo(() => {
    if (data === undefined) return null;
    // The ownship is read without a subscription, so that traffic never renders airspace.
    const ownshipPosition = snapshot.getState().ownship?.position ?? null;
    const clearPositions = [ownshipPosition, position].filter((item) => item !== null);
    return buildMapScene(data, { viewport, layerVisibility, selectedVolumeId, clearPositions });
  }, [data, viewport, layerVisibility, selectedVolumeId, position, snapshot]);
}
