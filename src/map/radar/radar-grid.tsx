import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { MapCamera } from '../../core/geo/coordinate';
import { useTheme } from '../../ui';
import { projectToOffset } from './camera-transform';
import { useRadar } from './radar-context';
import { computeClipSide } from './render-cameras';

/** In points, at a whole zoom level. */
const GRID_SPACING = 64;

function buildGridPathData(camera: MapCamera, clipSide: number): string {
  const spacing = GRID_SPACING * 2 ** (camera.zoom - Math.round(camera.zoom));
  const origin = projectToOffset(camera, { lat: 0, lon: 0 });
  const extent = Math.ceil(clipSide / 2 / spacing) * spacing;
  let pathData = '';
  for (let offset = -extent; offset <= extent; offset += spacing) {
    pathData += `M${(origin.x % spacing) + offset} ${-extent}V${extent}`;
    pathData += `M${-extent} ${(origin.y % spacing) + offset}H${extent}`;
  }
  return pathData;
}

/** Lines fixed to the ground, which show movement and north where nothing else is drawn. */
export function RadarGrid() {
  const { state } = useRadar().camera;
  const camera = useStore(state, ({ pathCamera }) => pathCamera);
  const clipSide = useStore(state, computeClipSide);
  return (
    <Path
      d={buildGridPathData(camera, clipSide)}
      fill="none"
      stroke={useTheme().colors.textSecondary}
      strokeOpacity={0.07}
    />
  );
}
