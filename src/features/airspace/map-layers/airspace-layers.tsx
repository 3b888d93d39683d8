import { memo } from 'react';

import type { MapScene } from '../../../core/airspace/scene/map-scene';
import { getVolumeId } from '../../../core/airspace/volume';
import type { Rect } from '../../../core/geo/screen-geometry';
import { useAirspaceSelection } from '../selection-store';
import { FacilityPatchShape } from './facility-patch-shape';
import { AirportMarker, ObstructionMarker, SelectionMarker } from './point-markers';
import { useMapScene, useSceneViewport } from './use-map-scene';
import { VolumeLabelMarker } from './volume-label-marker';
import { VolumeShape } from './volume-shape';

const OBSTRUCTION_CAPTION_MIN_ZOOM = 12.5;

interface AirspaceShapesProps {
  scene: MapScene;
  selectedVolumeId: string | null;
}

/** The parts of a scene that take no presses. */
export function AirspaceShapes({ scene, selectedVolumeId }: AirspaceShapesProps) {
  return (
    <>
      {scene.facilityPatches.map((patch) => (
        <FacilityPatchShape key={patch.id} patch={patch} />
      ))}
      {scene.volumes.map((volume) => (
        <VolumeShape
          key={volume.id}
          volume={volume}
          isSelected={getVolumeId(volume) === selectedVolumeId}
        />
      ))}
      {scene.labels.map((label) => (
        <VolumeLabelMarker key={label.volume.id} volume={label.volume} {...label.position} />
      ))}
    </>
  );
}

interface AirspaceLayersProps {
  /** The part of the map that no card or sheet covers. Altitude labels stay inside it. */
  freeArea: Rect | null;
  isFacilityMapHidden: boolean;
}

/** Airspace, TFRs, the facility map, airports and obstructions, as children of a `BaseMap`. */
export const AirspaceLayers = memo(function AirspaceLayers({
  freeArea,
  isFacilityMapHidden,
}: AirspaceLayersProps) {
  const viewport = useSceneViewport();
  const scene = useMapScene(viewport, freeArea);
  const { position, featureId } = useAirspaceSelection();
  if (scene === null) return null;

  const hasCaptions = viewport.camera.zoom >= OBSTRUCTION_CAPTION_MIN_ZOOM;
  const isSymbolSelected = [...scene.airports, ...scene.obstructions].some(
    ({ id }) => id === featureId,
  );
  return (
    <>
      <AirspaceShapes
        scene={isFacilityMapHidden ? { ...scene, facilityPatches: [] } : scene}
        selectedVolumeId={featureId}
      />
      {scene.airports.map((airport) => (
        <AirportMarker key={airport.id} airport={airport} />
      ))}
      {scene.obstructions.map((obstruction) => (
        <ObstructionMarker
          key={obstruction.id}
          obstruction={obstruction}
          hasCaption={hasCaptions}
        />
      ))}
      {position && <SelectionMarker position={position} hasDot={!isSymbolSelected} />}
    </>
  );
});
