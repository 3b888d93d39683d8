import { useEffect, useMemo, useState } from 'react';

import { buildMapScene, type MapScene } from '../../../core/airspace/scene/map-scene';
import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDistanceNm } from '../../../core/geo/geodesy';
import { computePointsPerNm } from '../../../core/geo/projection';
import type { Rect } from '../../../core/geo/screen-geometry';
import { useMapControl, type MapViewport } from '../../../map/map-context';
import { isCameraNear, type CameraTolerance } from '../../../map/map-store';
import { useSettings, useTraffic } from '../../../providers/use-runtime-state';
import { useAirspaceSelection } from '../selection-store';
import { useRegionData } from '../use-airspace-data';

/** The scene's margins cover a smaller movement. */
const SCENE_TOLERANCE: CameraTolerance = { distance: 48, zoom: 0.15, headingDeg: 15 };
/** In points. A smaller movement of the ownship stays inside the area that labels keep clear. */
const OWNSHIP_TOLERANCE = 40;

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

/** Returns the ownship's position without its small changes, which must not render airspace. */
function useSceneOwnshipPosition({ camera }: MapViewport): Coordinate | null {
  const toleranceNm = OWNSHIP_TOLERANCE / computePointsPerNm(camera.center.lat, camera.zoom);
  const [previousPosition, setPreviousPosition] = useState<Coordinate | null>(null);
  const position = useTraffic(({ ownship }) => {
    if (ownship === null) return null;
    const isNear =
      previousPosition && computeDistanceNm(previousPosition, ownship.position) < toleranceNm;
    return isNear ? previousPosition : ownship.position;
  });
  if (position !== previousPosition) setPreviousPosition(position);
  return position;
}

export function useMapScene(viewport: MapViewport, freeArea?: Rect | null): MapScene | null {
  const data = useRegionData(viewport.bounds)?.data;
  const layerVisibility = useSettings((settings) => settings.mapLayerVisibility);
  const { position, featureId: selectedVolumeId } = useAirspaceSelection();
  const ownshipPosition = useSceneOwnshipPosition(viewport);

  return useMemo(() => {
    if (data === undefined) return null;
    const clearPositions = [ownshipPosition, position].filter((item) => item !== null);
    return buildMapScene(data, {
      viewport,
      freeArea,
      layerVisibility,
      selectedVolumeId,
      clearPositions,
    });
  }, [data, viewport, freeArea, layerVisibility, selectedVolumeId, position, ownshipPosition]);
}
