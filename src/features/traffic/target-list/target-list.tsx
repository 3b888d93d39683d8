import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo } from 'react';
import { SectionList, type SectionListRenderItemInfo } from 'react-native';

import { formatTargetCounts } from '../../../core/descriptions/target-identity';
import type { Target } from '../../../core/traffic/target';
import { useTraffic } from '../../../providers/use-runtime-state';
import {
  CardSegment,
  CardSegmentHeader,
  EmptyState,
  IconTile,
  SCREEN_CONTENT_STYLE,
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
      // Every mounted row renders when its target moves, so few are mounted off screen.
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
  return <CardSegmentHeader title={`${section.key} · ${section.data.length}`} />;
}

function renderRow({ item, index, section }: SectionListRenderItemInfo<Target, TargetSection>) {
  return (
    <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
      <TargetRow target={item} />
    </CardSegment>
  );
}
