import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { expandRect } from '../../../core/geo/screen-geometry';
import { formatDay } from '../../../core/history/describe-entry';
import { listDrawnSegments } from '../../../core/history/track';
import { fitTrackCamera } from '../../../core/history/track-camera';
import { createTrackObservation, getKeyElapsedMs } from '../../../core/sightings/sighting';
import { BaseMap } from '../../../map/base-map';
import { useEpochMs } from '../../../providers/use-epoch-ms';
import { BackButton, Badge, FloatingCard, Text } from '../../../ui';
import { AirspaceLayers } from '../../airspace/map-layers/airspace-layers';
import { ReplayLayers } from './replay-layers';
import type { ReplayProps } from './use-playback';

const TIME_BAR_HEIGHT = 46;
const TIME_BAR_MARGIN = 8;
/** Leaves room for the target's symbol and label. */
const TRACK_MARGIN = 48;

interface ReplayMapProps extends ReplayProps {
  /** How far the sheet extends from the left and bottom edges of the window. */
  coverage: { left: number; bottom: number };
}

function TimeBar({ track, playback }: ReplayProps) {
  const insets = useSafeAreaInsets();
  const nowEpochMs = useEpochMs();
  const epochMs = useStore(
    playback.state,
    ({ elapsedMs }) => Math.floor((track.entry.startedAtEpochMs + elapsedMs) / 1000) * 1000,
  );
  const margins = { marginTop: insets.top + TIME_BAR_MARGIN, marginRight: insets.right + 12 };
  return (
    <FloatingCard style={[styles.timeBar, margins]}>
      <BackButton />
      <Badge label="REPLAY" color="accent" />
      <Text weight="semibold" isNumeric maxFontSizeMultiplier={1.2} style={styles.time}>
        {`${formatDay(epochMs, nowEpochMs)}, ${format(epochMs, 'h:mm:ss\u00A0a')}`}
      </Text>
    </FloatingCard>
  );
}

/** Fills the window to the right of the sheet, and starts with the track in view. */
export function ReplayMap({ coverage, ...replayProps }: ReplayMapProps) {
  const { track } = replayProps;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [initialCamera] = useState(() => {
    const size = { width: width - coverage.left, height };
    const top = insets.top + TIME_BAR_HEIGHT;
    const freeArea = {
      left: 0,
      top,
      right: size.width - insets.right,
      bottom: height - coverage.bottom,
    };
    const view = { size, area: expandRect(freeArea, -TRACK_MARGIN), maxZoom: 19 };
    const observation = createTrackObservation(track, getKeyElapsedMs(track));
    return fitTrackCamera(listDrawnSegments(track.points).flat(), observation, view);
  });
  if (initialCamera === null) return null;

  return (
    <BaseMap
      initialCamera={initialCamera}
      attributionInset={coverage.bottom}
      overlay={<TimeBar {...replayProps} />}
    >
      <AirspaceLayers />
      <ReplayLayers {...replayProps} />
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  timeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 420,
    minHeight: TIME_BAR_HEIGHT,
    marginLeft: 12,
    paddingLeft: 10,
    paddingRight: 16,
    borderRadius: TIME_BAR_HEIGHT / 2,
  },
  time: { flexShrink: 1, marginLeft: 8 },
});
