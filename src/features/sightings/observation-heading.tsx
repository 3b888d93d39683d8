import { StyleSheet, View } from 'react-native';

import { formatDayAndTime } from '../../core/history/describe-entry';
import { getObservationTitle, type Observation } from '../../core/sightings/sighting';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { Text } from '../../ui';
import { RecordTile } from '../records/record-row';

export function ObservationHeading({ observation }: { observation: Observation }) {
  const nowEpochMs = useEpochMs();
  return (
    <View style={styles.heading}>
      <RecordTile identity={observation.identity} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {getObservationTitle(observation)}
        </Text>
        <Text variant="caption" color="textSecondary">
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
