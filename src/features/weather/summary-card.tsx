import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconTile, Text, type ColorName } from '../../ui';

interface SummaryCardProps {
  icon: LucideIcon;
  badge: { label: string; color: ColorName };
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** The first card of a weather alert's or a preflight finding's details. */
export function SummaryCard({ icon, badge, title, subtitle, children }: SummaryCardProps) {
  return (
    <Card>
      <View style={styles.symbols}>
        <IconTile icon={icon} color={badge.color} size={44} />
        <Badge {...badge} />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  symbols: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { gap: 4 },
});
