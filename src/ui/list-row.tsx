import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from './icon';
import { Text } from './text';
import type { ColorName } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-layout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates a longer subtitle. */
  subtitleLineCount?: number;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** A symbol for a row without `icon`. */
  leading?: ReactNode;
  /** The current value of the setting that the row opens. Large text moves it below the title. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps) {
  const isValueBelow = useIsLargeText();
  const content = (
    <View style={styles.row}>
      {leading}
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.titles}>
        <Text weight={icon ? 'semibold' : 'medium'}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {value !== undefined && isValueBelow && <Text color="textSecondary">{value}</Text>}
      </View>
      {value !== undefined && !isValueBelow && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />)}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A read-only label and its value. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.detailRow}>
      <Text color="textSecondary">{label}</Text>
      <Text selectable weight="medium" align="right" style={styles.detailValue}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10 },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
  detailRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, paddingVertical: 10 },
  detailValue: { flexGrow: 1, maxWidth: '100%' },
});
