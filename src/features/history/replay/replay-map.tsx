import { format } from 'date-fns/format';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { MapCamera } from '../../../core/geo/coordinate';
import { formatDay } from '../../../core/history/describe-entry';
import { listDrawnSegments } from '../../../core/history/track';
import { fitTrackCamera } from '../../../core/history/track-camera';
import { createTrackObservation, getKeyElapsedMs } from '../../../core/sightings/sighting';
import { BaseMap } from '../../../map/base-map';
import { useMapControl } from '../../../map/map-context';
import { useEpochMs } from '../../../providers/use-epoch-ms';
import { BackButton, Badge, FloatingCard, Text } from '../../../ui';
import { ReplayAirspace } from './replay-airspace';
import { ReplayLayers } from './replay-layers';
import type { ReplayProps } from './use-playback';

const TIME_BAR_HEIGHT = 46;
const TIME_BAR_MARGIN = 8;
/** How far the target's label extends from its position. */
const TRACK_MARGIN = { x: 60, y: 44 };

interface ReplayMapProps extends ReplayProps {
  /** How far a side panel extends from the left edge of the window. */
  left: number;
  /** How far the sheet or the safe area extends from the bottom edge. */
  bottom: number;
}

function TimeBar({ track, playback, hasBackButton }: ReplayProps & { hasBackButton: boolean }) {
  const marginTop = useSafeAreaInsets().top + TIME_BAR_MARGIN;
  const nowEpochMs = useEpochMs();
  const epochMs = useStore(
    playback.state,
    ({ elapsedMs }) => Math.floor((track.entry.startedAtEpochMs + elapsedMs) / 1000) * 1000,
  );
  return (
    <FloatingCard style={[styles.timeBar, !hasBackButton && styles.compactTimeBar, { marginTop }]}>
      {hasBackButton && <BackButton />}
      <Badge label="REPLAY" color="accent" />
      <View style={[styles.times, hasBackButton && styles.wrappingTimes]}>
        <Text weight="semibold" isNumeric maxFontSizeMultiplier={1.2}>
          {format(epochMs, 'h:mm:ss a')}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {formatDay(epochMs, nowEpochMs)}
        </Text>
      </View>
    </FloatingCard>
  );
}

function CameraController({ camera }: { camera: MapCamera }) {
  const { moveCamera } = useMapControl();
  useEffect(() => moveCamera(camera, 0), [moveCamera, camera]);
  return null;
}

/** Fills the window to the right of a side panel, and keeps the track in view until the user pans. */
export function ReplayMap({ left, bottom, ...replayProps }: ReplayMapProps) {
  const { track } = replayProps;
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const [hasPanned, setHasPanned] = useState(false);
  const camera = useMemo(() => {
    const size = { width: width - left, height };
    const area = {
      left: TRACK_MARGIN.x,
      top: top + TIME_BAR_MARGIN + TIME_BAR_HEIGHT + TRACK_MARGIN.y,
      right: size.width - right - TRACK_MARGIN.x,
      bottom: height - bottom - TRACK_MARGIN.y,
    };
    const observation = createTrackObservation(track, getKeyElapsedMs(track));
    const points = listDrawnSegments(track.points).flat();
    return fitTrackCamera(points, observation, { size, area, maxZoom: 19 });
  }, [track, width, height, left, top, right, bottom]);
  if (camera === null) return null;

  return (
    <BaseMap
      initialCamera={camera}
      attributionInset={bottom}
      onPan={() => setHasPanned(true)}
      overlay={<TimeBar {...replayProps} hasBackButton={left === 0} />}
    >
      {!hasPanned && <CameraController camera={camera} />}
      <ReplayAirspace />
      <ReplayLayers {...replayProps} />
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  timeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TIME_BAR_HEIGHT,
    marginHorizontal: 12,
    paddingLeft: 10,
    paddingRight: 16,
    borderRadius: TIME_BAR_HEIGHT / 2,
  },
  compactTimeBar: { alignSelf: 'flex-start', paddingLeft: 14 },
  times: {
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: 8,
    marginLeft: 10,
    paddingVertical: 2,
  },
  wrappingTimes: { flex: 1, flexWrap: 'wrap' },
});
