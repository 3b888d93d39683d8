import { StyleSheet, View } from 'react-native';

import { formatDayAndTime } from '../../core/history/describe-entry';
import { getObservationTitle, type Observation } from '../../core/sightings/sighting';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { MAX_COMPACT_TEXT_SCALE, Text } from '../../ui';
import { RecordTile, useHasRowTiles } from '../records/record-tile';

export function ObservationHeading({ observation }: { observation: Observation }) {
  const nowEpochMs = useEpochMs();
  return (
    <View style={styles.heading}>
      {useHasRowTiles() && <RecordTile identity={observation.identity} />}
      <View style={styles.titles}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}>
          {getObservationTitle(observation)}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {formatDayAndTime(observation.observedAtEpochMs, nowEpochMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
