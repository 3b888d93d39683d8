import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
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

/** From the sheet's top edge to the end of its row of actions, at the default text size. */
const CONTROLS_HEIGHT = 372;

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
  const { left, bottom: maxSheetHeight } = useSheetCoverage();
  const bottom = Math.min(maxSheetHeight, CONTROLS_HEIGHT + useSafeAreaInsets().bottom);
  const details = <EntryDetails track={track} playback={playback} sightings={sightings} />;

  if (track.points.length === 0) {
    return (
      <Screen hasBottomInset header={<BackHeader title="Flight" />}>
        <ScreenScrollView>
          <Card>
            <EntryHeading track={track} />
            <EntryMetrics entry={track.entry} />
            <InlineMessage message="It broadcast no position, so there is no track to replay." />
          </Card>
          {details}
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <View style={[styles.screen, { paddingLeft: left }]}>
      {/* The key fits the track again after a rotation. */}
      <ReplayMap key={width} track={track} playback={playback} coverage={{ left, bottom }} />
      <SheetFrame initialHeight={bottom}>
        <EntryHeading track={track} />
        <EntryMetrics entry={track.entry} />
        <Scrubber track={track} playback={playback} />
        <PlaybackControls playback={playback} />
        {details}
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
