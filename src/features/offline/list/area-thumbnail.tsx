import MapIcon from 'lucide-react-native/icons/map';
import { Image, StyleSheet, View } from 'react-native';

import type { OfflineArea } from '../../../core/offline/offline-area';
import { listThumbnailTiles } from '../../../core/offline/thumbnail';
import { useRuntime, useServices } from '../../../providers/app-context';
import { getTilePath } from '../../../runtime/offline/tile-files';
import {
  applyOpacity,
  Icon,
  RADIUS,
  useColumnWidth,
  useIsNarrowWindow,
  useTheme,
} from '../../../ui';

const DIMMING_OPACITIES = { dark: 0.2, light: 0 };
const MIN_LARGE_CARD_WIDTH = 440;

function useThumbnailSize(): number {
  const isNarrow = useIsNarrowWindow();
  if (useColumnWidth() >= MIN_LARGE_CARD_WIDTH) return 96;
  return isNarrow ? 44 : 60;
}

/** The area's own tiles, or an icon until they have arrived. */
export function AreaThumbnail({ area }: { area: OfflineArea }) {
  const size = useThumbnailSize();
  const { files } = useServices();
  const { hasTile } = useRuntime().offlineAreas;
  const { name: themeName, colors } = useTheme();
  const allTiles = listThumbnailTiles(area);
  const isComplete = area.contents !== null || allTiles.every(hasTile);
  const tiles = isComplete ? allTiles.filter(hasTile) : [];
  const cover = {
    backgroundColor: applyOpacity(colors.background, DIMMING_OPACITIES[themeName]),
    borderColor: colors.border,
  };
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.surfaceRaised }]}
    >
      {tiles.map((tile) => (
        <Image
          key={getTilePath(tile)}
          source={{ uri: files.getUri(getTilePath(tile)) }}
          style={{
            position: 'absolute',
            left: tile.left * size,
            top: tile.top * size,
            width: Math.ceil(tile.size * size),
            height: Math.ceil(tile.size * size),
          }}
        />
      ))}
      {tiles.length === 0 ? (
        <Icon icon={MapIcon} color="stale" size={24} />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.cover, cover]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
  },
  cover: { borderRadius: RADIUS.field, borderWidth: 1 },
});
