import { useMemo } from 'react';
import { SectionList } from 'react-native';

import { useTraffic } from '../../../providers/use-runtime-state';
import { CardSegment, CardSegmentHeader, useScreenContentStyle } from '../../../ui';
import { ColumnHeader } from '../target-columns';
import { TargetRow } from '../target-row';
import { groupTargets, type KindFilter } from './group-targets';
import { NoTraffic } from './no-traffic';

interface TargetListProps {
  filter: KindFilter;
  isWide: boolean;
  onRemoveFilter: () => void;
}

export function TargetList({ filter, isWide, onRemoveFilter }: TargetListProps) {
  const contentStyle = useScreenContentStyle();
  const targets = useTraffic((snapshot) => snapshot.targets);
  const sections = useMemo(() => groupTargets(targets, filter), [targets, filter]);

  if (sections.length === 0) {
    const missingKind = targets.length === 0 ? 'all' : filter;
    return <NoTraffic missingKind={missingKind} isWide={isWide} onRemoveFilter={onRemoveFilter} />;
  }
  const Header = isWide ? ColumnHeader : CardSegmentHeader;
  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <Header title={`${section.key} · ${section.data.length}`} />
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <TargetRow target={item} isWide={isWide} />
        </CardSegment>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      // Every mounted row renders when its target moves, so few are mounted off screen.
      windowSize={3}
      contentContainerStyle={contentStyle}
    />
  );
}
