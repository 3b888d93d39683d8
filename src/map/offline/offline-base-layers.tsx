import { memo } from 'react';
import { useStore } from 'zustand';

import { useRuntime, useServices } from '../../providers/app-context';
import { TILE_DIRECTORY } from '../../runtime/offline/tile-files';
import type { PatternOverlayProps } from '../../services/map';
import { useTheme } from '../../ui';
import { useMapComponents } from '../map-context';
import { usePatternUri, type PatternName } from './use-pattern-uri';

function Pattern({ name, layer }: { name: PatternName; layer: PatternOverlayProps['layer'] }) {
  const { PatternOverlay } = useMapComponents();
  const imageUri = usePatternUri(name);
  return imageUri === null ? null : <PatternOverlay imageUri={imageUri} layer={layer} />;
}

function StoredTiles() {
  const { TileOverlay } = useMapComponents();
  const directoryUri = useServices().files.getUri(TILE_DIRECTORY);
  const { zooms, contentKey } = useStore(useRuntime().offlineAreas.tileOverlays);
  // A mounted overlay caches its tiles and its misses, so new content needs a new overlay.
  return zooms.map((zoom) => (
    <TileOverlay key={`${contentKey}/${zoom}`} directoryUri={directoryUri} maxZoom={zoom} />
  ));
}

/** Replaces the native base map: the downloaded topo tiles, over a grid. */
export const OfflineBaseLayers = memo(function OfflineBaseLayers() {
  const themeName = useTheme().name;
  return (
    <>
      <Pattern name={`${themeName}Grid`} layer="belowTiles" />
      <StoredTiles />
      {themeName === 'dark' && <Pattern name="dimming" layer="aboveTiles" />}
    </>
  );
});
