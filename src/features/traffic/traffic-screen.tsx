import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  SegmentedControl,
  TitleHeader,
  useHasTwoColumns,
  useLayoutClass,
} from '../../ui';
import { HistoryList, openHistorySettings } from '../history/history-list';
import { SightingList } from '../sightings/sighting-list';
import { openSightingForm } from '../sightings/sighting-routes';
import type { KindFilter } from './target-list/group-targets';
import { KindFilterControl } from './target-list/kind-filter-control';
import { TargetList } from './target-list/target-list';

type Segment = 'live' | 'history' | 'sightings';

const SEGMENT_OPTIONS: readonly { value: Segment; label: string }[] = [
  { value: 'live', label: 'Live' },
  { value: 'history', label: 'History' },
  { value: 'sightings', label: 'Sightings' },
];

export function TrafficTabScreen() {
  return <TrafficScreen isWide={useHasTwoColumns()} />;
}

/** Fills the Traffic tab, and the side panel of the Map on a tablet. */
export function TrafficScreen({ isWide = false }: { isWide?: boolean }) {
  const [segment, setSegment] = useState<Segment>('live');
  // Null closes the filter control, so that a filter is never applied out of sight.
  const [filter, setFilter] = useState<KindFilter | null>(null);
  const isHeaderInline = useLayoutClass() === 'landscape' || isWide;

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
  const filterControl = segment === 'live' && filter && (
    <KindFilterControl filter={filter} onChange={setFilter} />
  );
  const actionButton = <IconButton {...headerActions[segment]} style={styles.actionButton} />;
  const inlineControls = (
    <View style={styles.inlineControls}>
      <View style={styles.inlineSegments}>{segmentControl}</View>
      {filterControl}
      {actionButton}
    </View>
  );
  const header = isHeaderInline ? (
    <TitleHeader title="Traffic" trailing={inlineControls} />
  ) : (
    <>
      <TitleHeader title="Traffic" trailing={actionButton} />
      <View style={styles.stackedSegments}>{segmentControl}</View>
      {filterControl}
    </>
  );
  return (
    <Screen header={header} maxContentWidth={MAX_TWO_COLUMN_WIDTH}>
      {segment === 'live' && (
        <TargetList
          filter={filter ?? 'all'}
          isWide={isWide}
          onRemoveFilter={() => setFilter(null)}
        />
      )}
      {segment === 'history' && <HistoryList isWide={isWide} />}
      {segment === 'sightings' && <SightingList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actionButton: { marginRight: -10 },
  inlineControls: { width: '100%', flexShrink: 1, flexDirection: 'row', gap: 8, paddingLeft: 16 },
  inlineSegments: { width: 300, flexShrink: 1, marginRight: 'auto' },
  stackedSegments: { paddingBottom: 8 },
});
