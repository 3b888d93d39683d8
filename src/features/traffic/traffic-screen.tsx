import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, SegmentedControl, TitleHeader, useLayoutClass } from '../../ui';
import { HistoryList, openHistorySettings } from '../history/history-list';
import { SightingList } from '../sightings/sighting-list';
import { openSightingForm } from '../sightings/sighting-routes';
import type { KindFilter } from './target-list/group-targets';
import { TargetList } from './target-list/target-list';

type Segment = 'live' | 'history' | 'sightings';

const SEGMENT_OPTIONS: readonly { value: Segment; label: string }[] = [
  { value: 'live', label: 'Live' },
  { value: 'history', label: 'History' },
  { value: 'sightings', label: 'Sightings' },
];

const FILTER_OPTIONS: readonly { value: KindFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'aircraft', label: 'Aircraft' },
  { value: 'drone', label: 'Drones' },
];

export function TrafficScreen() {
  const [segment, setSegment] = useState<Segment>('live');
  // Null closes the filter control, so that a filter is never applied out of sight.
  const [filter, setFilter] = useState<KindFilter | null>(null);
  const isLandscape = useLayoutClass() === 'landscape';

  const headerActions = {
    live: {
      icon: filter ? X : ListFilter,
      accessibilityLabel: filter ? 'Remove filter' : 'Filter traffic',
      onPress: () => setFilter(filter ? null : 'all'),
    },
    history: {
      icon: Settings2,
      accessibilityLabel: 'History settings',
      onPress: openHistorySettings,
    },
    sightings: {
      icon: Plus,
      accessibilityLabel: 'New sighting',
      onPress: () => openSightingForm(null),
    },
  };
  const segmentControl = (
    <SegmentedControl
      accessibilityLabel="Traffic view"
      options={SEGMENT_OPTIONS}
      selectedValue={segment}
      onChange={setSegment}
    />
  );
  const trailing = (
    <>
      {isLandscape && <View style={styles.inlineSegments}>{segmentControl}</View>}
      <IconButton {...headerActions[segment]} style={styles.headerButton} />
    </>
  );
  const header = (
    <>
      <TitleHeader title="Traffic" trailing={trailing} />
      {!isLandscape && <View style={styles.control}>{segmentControl}</View>}
      {segment === 'live' && filter && (
        <View style={styles.control}>
          <SegmentedControl
            accessibilityLabel="Traffic type"
            options={FILTER_OPTIONS}
            selectedValue={filter}
            onChange={setFilter}
          />
        </View>
      )}
    </>
  );
  return (
    <Screen header={header}>
      {segment === 'live' && (
        <TargetList filter={filter ?? 'all'} onRemoveFilter={() => setFilter(null)} />
      )}
      {segment === 'history' && <HistoryList />}
      {segment === 'sightings' && <SightingList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { marginRight: -10 },
  inlineSegments: { width: '55%' },
  control: { paddingBottom: 8 },
});
