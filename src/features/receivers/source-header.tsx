import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Badge, IconTile, Text, type ColorName } from '../../ui';

export interface SourceStatus {
  label: string;
  color: ColorName;
}

interface SourceHeaderProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  status: SourceStatus;
}

/** The first row of a device's card. The status wraps below the name when both do not fit. */
export function SourceHeader({ icon, title, subtitle, status }: SourceHeaderProps) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} color={status.color} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Badge {...status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
