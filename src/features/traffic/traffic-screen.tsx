import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, SegmentedControl, TitleHeader } from '../../ui';
import type { KindFilter } from './target-list/group-targets';
import { TargetList } from './target-list/target-list';

const FILTER_OPTIONS: readonly { value: KindFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'aircraft', label: 'Aircraft' },
  { value: 'drone', label: 'Drones' },
];

export function TrafficScreen() {
  // Null closes the filter control, so that a filter is never applied out of sight.
  const [filter, setFilter] = useState<KindFilter | null>(null);

  const filterButton = (
    <IconButton
      icon={filter ? X : ListFilter}
      accessibilityLabel={filter ? 'Remove filter' : 'Filter traffic'}
      onPress={() => setFilter(filter ? null : 'all')}
      style={styles.filterButton}
    />
  );
  const header = (
    <>
      <TitleHeader title="Traffic" trailing={filterButton} />
      {filter && (
        <View style={styles.filterControl}>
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
      <TargetList filter={filter ?? 'all'} onRemoveFilter={() => setFilter(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterButton: { marginRight: -10 },
  filterControl: { paddingBottom: 8 },
});
