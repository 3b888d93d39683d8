import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RecordedTrack } from '../../../core/history/track';
import type { Sighting } from '../../../core/sightings/sighting';
import { useRuntime } from '../../../providers/app-context';
import {
  BackHeader,
  Card,
  InlineMessage,
  Screen,
  ScreenScrollView,
  SheetFrame,
  useIsLargeText,
  useSheetCoverage,
} from '../../../ui';
import { UnloadedScreen } from '../../records/query-states';
import { useRecordQuery } from '../../records/use-record-query';
import { EntryDetails } from './entry-details';
import { EntryHeading, EntryMetrics } from './entry-summary';
import { PlaybackControls } from './playback-controls';
import { ReplayMap } from './replay-map';
import { Scrubber } from './scrubber';
import { usePlayback } from './use-playback';

/** Used until the first layout. */
const ESTIMATED_PLAYER_HEIGHT = 278;
/** The sheet's handle, and the gap below the player. */
const PLAYER_MARGIN = 31;
const ACTION_ROW_HEIGHT = 60;

export function ReplayScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { history } = useRuntime();
  const query = useRecordQuery(
    useCallback(async () => {
      const track = await history.getTrack(id);
      return track && { track, sightings: await history.sightings.getRelatedSightings(id, null) };
    }, [history, id]),
  );
  if (query.value === null)
    return <UnloadedScreen title="Replay" subject="this flight" query={query} />;
  return <Replay {...query.value} />;
}

function Replay({ track, sightings }: { track: RecordedTrack; sightings: Sighting[] }) {
  const playback = usePlayback(track);
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { left, bottom: maxSheetHeight } = useSheetCoverage();
  const [playerHeight, setPlayerHeight] = useState(ESTIMATED_PLAYER_HEIGHT);
  const insets = useSafeAreaInsets();
  const minSheetHeight = playerHeight + PLAYER_MARGIN + insets.bottom;
  // The collapsed sheet includes the row of actions only where all of it fits.
  const bottom =
    [minSheetHeight + ACTION_ROW_HEIGHT, minSheetHeight].find(
      (height) => height <= maxSheetHeight,
    ) ?? maxSheetHeight;

  if (track.points.length === 0) {
    return (
      <Screen hasBottomInset header={<BackHeader title="Flight" />}>
        <ScreenScrollView>
          <Card>
            <EntryHeading track={track} />
            <EntryMetrics entry={track.entry} />
            <InlineMessage message="It broadcast no position, so there is no track to replay." />
            <EntryDetails track={track} playback={playback} sightings={sightings} />
          </Card>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <View style={[styles.screen, { paddingLeft: left }]}>
      {/* The key fits the track again after a rotation. */}
      <ReplayMap key={width} track={track} playback={playback} coverage={{ left, bottom }} />
      <SheetFrame initialHeight={bottom}>
        <View
          style={styles.player}
          onLayout={(event) => setPlayerHeight(Math.round(event.nativeEvent.layout.height))}
        >
          <EntryHeading track={track} />
          {!isLargeText && <EntryMetrics entry={track.entry} />}
          <Scrubber track={track} playback={playback} />
          <PlaybackControls playback={playback} />
        </View>
        {isLargeText && <EntryMetrics entry={track.entry} />}
        <EntryDetails
          track={track}
          playback={playback}
          sightings={sightings}
          actionsMargin={insets.bottom}
        />
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  player: { gap: 12 },
});
