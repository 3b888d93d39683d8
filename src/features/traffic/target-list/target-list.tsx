import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, type ReactNode } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItemInfo } from 'react-native';

import { formatTargetCounts } from '../../../core/descriptions/target-identity';
import type { Target } from '../../../core/traffic/target';
import { useTraffic } from '../../../providers/use-runtime-state';
import {
  Divider,
  EmptyState,
  IconTile,
  RADIUS,
  SCREEN_CONTENT_STYLE,
  SectionHeader,
  useTheme,
} from '../../../ui';
import { TargetRow } from '../target-row';
import { groupTargets, type KindFilter, type TargetSection } from './group-targets';
import { NoTraffic } from './no-traffic';

interface TargetListProps {
  filter: KindFilter;
  onRemoveFilter: () => void;
}

export function TargetList({ filter, onRemoveFilter }: TargetListProps) {
  const targets = useTraffic((snapshot) => snapshot.targets);
  const sections = useMemo(() => groupTargets(targets, filter), [targets, filter]);

  if (targets.length === 0) return <NoTraffic />;
  return (
    <SectionList
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      // Every mounted row renders when its target moves, so few are kept off screen.
      windowSize={3}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListEmptyComponent={
        <EmptyState
          illustration={<IconTile icon={ListFilter} size={56} />}
          title={filter === 'drone' ? 'No drones detected' : 'No aircraft detected'}
          message={formatTargetCounts(targets)}
          action={{ label: 'Show all traffic', onPress: onRemoveFilter }}
        />
      }
    />
  );
}

function renderSectionHeader({ section }: { section: TargetSection }) {
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={`${section.key} · ${section.data.length}`} />
    </View>
  );
}

function renderRow({ item, index, section }: SectionListRenderItemInfo<Target, TargetSection>) {
  return (
    <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
      <TargetRow target={item} />
    </CardSegment>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of its section's card. */
function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View
      style={[styles.segment, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: 12 },
  segment: { paddingHorizontal: 12 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: 3 },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: 3,
    marginBottom: 12,
  },
});
