import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, SectionHeader } from './card';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

/** The header above the `CardSegment` rows of a virtualized list. */
export function CardSegmentHeader({ title }: { title: string }) {
  return (
    <View style={styles.header}>
      <SectionHeader title={title} />
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of its section's card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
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
  header: { paddingBottom: 12 },
  segment: { paddingHorizontal: 12 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: 3 },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: 3,
    marginBottom: 12,
  },
});
