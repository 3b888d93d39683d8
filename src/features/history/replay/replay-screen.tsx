import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../../providers/app-context';
import {
  BackButton,
  SCREEN_MARGIN,
  SheetFrame,
  useIsLargeText,
  useSheetCoverage,
} from '../../../ui';
import { UnloadedScreen } from '../../records/query-states';
import { useRecordQuery } from '../../records/use-record-query';
import { PrimaryActions, type EntryProps } from './entry-actions';
import { FlightSections, TargetSections } from './entry-details';
import { EntryHeading, EntryMetrics } from './entry-summary';
import { NoTrackScreen } from './no-track-screen';
import { PlaybackControls } from './playback-controls';
import { ReplayMap } from './replay-map';
import { Scrubber } from './scrubber';
import { usePlayback } from './use-playback';

/** Used until the first layout. */
const ESTIMATED_PLAYER_HEIGHT = 338;
/** The sheet's handle, and the gap below the player. */
const PLAYER_MARGIN = 31;
/** In a shorter window, the metrics would leave too little of the map above the sheet. */
const MIN_WINDOW_HEIGHT_FOR_METRICS = 700;
/** In a shorter side panel, they would push the actions out of view. */
const MIN_PANEL_HEIGHT_FOR_METRICS = 360;

export function ReplayScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { history } = useRuntime();
  const query = useRecordQuery(
    useCallback(async () => {
      const track = await history.getTrack(id);
      return track && { track, sightings: await history.sightings.getRelatedSightings(id, null) };
    }, [history, id]),
  );
  if (query.value === null) {
    return <UnloadedScreen title="Replay" subject="this flight" query={query} />;
  }
  const hasPoints = query.value.track.points.length > 0;
  return hasPoints ? <Replay {...query.value} /> : <NoTrackScreen {...query.value} />;
}

function PanelHeader({ track }: Pick<EntryProps, 'track'>) {
  return (
    <View style={styles.panelHeader}>
      <BackButton />
      <View style={styles.panelHeading}>
        <EntryHeading track={track} />
      </View>
    </View>
  );
}

function Replay(props: EntryProps) {
  const { track } = props;
  const playback = usePlayback(track);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { left } = useSheetCoverage();
  const [playerHeight, setPlayerHeight] = useState(ESTIMATED_PLAYER_HEIGHT);
  const isSidePanel = left > 0;
  const hasRoomForMetrics = isSidePanel
    ? height - insets.top >= MIN_PANEL_HEIGHT_FOR_METRICS
    : height >= MIN_WINDOW_HEIGHT_FOR_METRICS;
  const hasMetricsInPlayer = !useIsLargeText() && hasRoomForMetrics;
  // The collapsed sheet shows exactly the player.
  const bottom = insets.bottom + (isSidePanel ? 0 : playerHeight + PLAYER_MARGIN);

  return (
    <View style={[styles.screen, { paddingLeft: left }]}>
      <ReplayMap track={track} playback={playback} left={left} bottom={bottom} />
      <SheetFrame initialHeight={bottom} header={isSidePanel && <PanelHeader track={track} />}>
        <View
          style={[
            styles.player,
            !hasRoomForMetrics && styles.compactPlayer,
            !isSidePanel && { marginBottom: insets.bottom },
          ]}
          onLayout={(event) => setPlayerHeight(Math.round(event.nativeEvent.layout.height))}
        >
          {!isSidePanel && <EntryHeading track={track} />}
          {hasMetricsInPlayer && <EntryMetrics entry={track.entry} />}
          <Scrubber track={track} playback={playback} />
          <PlaybackControls playback={playback} isCompact={!hasRoomForMetrics} />
          <PrimaryActions {...props} getElapsedMs={() => playback.state.getState().elapsedMs} />
        </View>
        {!hasMetricsInPlayer && <EntryMetrics entry={track.entry} />}
        <TargetSections {...props} isOnSheet />
        <FlightSections {...props} isOnSheet />
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  player: { gap: 12 },
  compactPlayer: { gap: 8 },
  panelHeader: {
    flexDirection: 'row',
    paddingLeft: 8,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  panelHeading: { flex: 1, marginLeft: -8, pointerEvents: 'none' },
});
