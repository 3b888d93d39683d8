import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconTile, Text, useLayoutClass, type ColorName } from '../../ui';

interface SummaryCardProps {
  icon: LucideIcon;
  badge: { label: string; color: ColorName };
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** The first card of a weather alert's or a preflight finding's details. */
export function SummaryCard({ icon, badge, title, subtitle, children }: SummaryCardProps) {
  const isWide = useLayoutClass() !== 'portrait';
  const titles = (
    <View style={[styles.titles, isWide && styles.inlineTitles]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} color={badge.color} size={44} />
        {isWide && titles}
        <Badge {...badge} />
      </View>
      {!isWide && titles}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  titles: { gap: 4 },
  inlineTitles: { flex: 1, gap: 0 },
});
