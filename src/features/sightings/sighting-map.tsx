import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createViewRect, expandRect } from '../../core/geo/screen-geometry';
import { listDrawnSegments } from '../../core/history/track';
import { fitTrackCamera } from '../../core/history/track-camera';
import type { ReportContent } from '../../core/sightings/export-content';
import { BaseMap } from '../../map/base-map';
import { RADIUS, useLayoutClass, useTheme } from '../../ui';
import { RecordedTarget, TrackLines } from '../records/track-layers';

const MAP_HEIGHT = 180;
const TABLET_MAP_HEIGHT = 280;
const MAP_PADDING = 28;

/** A fixed view of the sighting on its track. */
export function SightingMap({ observation, track }: Pick<ReportContent, 'observation' | 'track'>) {
  const borderColor = useTheme().colors.border;
  const [width, setWidth] = useState(0);
  const height = useLayoutClass() === 'tablet' ? TABLET_MAP_HEIGHT : MAP_HEIGHT;
  const segments = useMemo(() => listDrawnSegments(track?.points ?? []), [track]);
  const { position, identity } = observation;
  if (position === null) return null;

  const size = { width, height };
  const area = expandRect(createViewRect(size), -MAP_PADDING);
  const view = { size, area, maxZoom: identity ? 17 : 13 };
  const camera = fitTrackCamera([observation, ...segments.flat()], observation, view);
  const color = identity?.kind ?? 'drone';
  return (
    <View
      aria-hidden
      style={[styles.map, { height, borderColor }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && camera && (
        <BaseMap key={[width, position.lat, position.lon].join()} initialCamera={camera}>
          <TrackLines segments={segments} color={color} opacity={0.5} />
          <RecordedTarget {...observation} position={position} color={color} alertLevel="none" />
        </BaseMap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
