import { memo } from 'react';

import { AirspaceShapes } from '../../airspace/map-layers/airspace-layers';
import { AirportMarker } from '../../airspace/map-layers/point-markers';
import { useMapScene, useSceneViewport } from '../../airspace/map-layers/use-map-scene';

/** Omits altitude labels, the facility map and obstructions, which would read as track heights. */
export const ReplayAirspace = memo(function ReplayAirspace() {
  const scene = useMapScene(useSceneViewport());
  if (scene === null) return null;
  return (
    <>
      <AirspaceShapes
        scene={{ ...scene, labels: [], facilityPatches: [] }}
        selectedVolumeId={null}
      />
      {scene.airports.map((airport) => (
        <AirportMarker key={airport.id} airport={airport} />
      ))}
    </>
  );
});
