import { formatDay } from '../../../core/history/describe-entry';
import { getKeyElapsedMs } from '../../../core/sightings/sighting';
import { useEpochMs } from '../../../providers/use-epoch-ms';
import {
  BackHeader,
  Card,
  InlineMessage,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
  ScreenScrollView,
} from '../../../ui';
import { PrimaryActions, type EntryProps } from './entry-actions';
import { FlightSections, TargetSections } from './entry-details';
import { EntryHeading, EntryMetrics } from './entry-summary';

/** Replaces the replay of an entry that has no points. */
export function NoTrackScreen(props: EntryProps) {
  const { track } = props;
  const header = <BackHeader title={formatDay(track.entry.startedAtEpochMs, useEpochMs())} />;
  const overview = (
    <>
      <Card>
        <EntryHeading track={track} />
        <EntryMetrics entry={track.entry} />
        <InlineMessage message="No replay: it broadcast no position." />
      </Card>
      <PrimaryActions {...props} getElapsedMs={() => getKeyElapsedMs(track)} />
      <TargetSections {...props} isOnSheet={false} />
    </>
  );
  return (
    <Screen hasBottomInset header={header} maxContentWidth={MAX_TWO_COLUMN_WIDTH}>
      <ScreenScrollView>
        <ScreenColumns first={overview} second={<FlightSections {...props} isOnSheet={false} />} />
      </ScreenScrollView>
    </Screen>
  );
}
