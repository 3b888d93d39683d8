import { memo } from 'react';

import type { Rect } from '../../../core/geo/screen-geometry';
import { AirspaceShapes } from '../../airspace/map-layers/airspace-layers';
import { AirportMarker } from '../../airspace/map-layers/point-markers';
import { useMapScene, useSceneViewport } from '../../airspace/map-layers/use-map-scene';

/** Omits the facility map and obstructions, whose numbers would read as heights of the track. */
export const ReplayAirspace = memo(function ReplayAirspace({ freeArea }: { freeArea: Rect }) {
  const scene = useMapScene(useSceneViewport(), freeArea);
  if (scene === null) return null;
  return (
    <>
      <AirspaceShapes scene={{ ...scene, facilityPatches: [] }} selectedVolumeId={null} />
      {scene.airports.map((airport) => (
        <AirportMarker key={airport.id} airport={airport} />
      ))}
    </>
  );
});
