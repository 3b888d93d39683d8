import { router } from 'expo-router';

import type { Coordinate } from '../../../core/geo/coordinate';
import { PositionPickerScreen } from '../../../map/position-route';
import { AirspaceShapes } from '../../airspace/map-layers/airspace-layers';
import { useMapScene, useSceneViewport } from '../../airspace/map-layers/use-map-scene';

export function openSitePicker(initialPosition: Coordinate | null): void {
  router.navigate({ pathname: '/flight-site', params: { ...initialPosition } });
}

/** Omits the airport and obstruction markers, whose presses would leave the picker. */
function PickerAirspace() {
  const scene = useMapScene(useSceneViewport());
  return scene && <AirspaceShapes scene={scene} selectedVolumeId={null} />;
}

export function SitePickerScreen() {
  return (
    <PositionPickerScreen title="Where will you fly?" formPath="/preflight">
      <PickerAirspace />
    </PositionPickerScreen>
  );
}
