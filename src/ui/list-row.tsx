import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from './icon';
import { Text } from './text';
import { MAX_COMPACT_TEXT_SCALE, MAX_TEXT_SCALE, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-layout';

/** Matches a word, such as a drone ID, that is wider than a phone at `MAX_TEXT_SCALE`. */
const LONG_WORD_PATTERN = /\S{15}/;

function getMaxTextScale(text: string): number {
  return LONG_WORD_PATTERN.test(text) ? MAX_COMPACT_TEXT_SCALE : MAX_TEXT_SCALE;
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates a longer subtitle. */
  subtitleLineCount?: number;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** A symbol for a row without `icon`. */
  leading?: ReactNode;
  /** The current value of the setting that the row opens. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** At large text sizes, `subtitle` and `value` move below the title and take the full width. */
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
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle !== undefined && (
    <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
      {subtitle}
    </Text>
  );
  const valueText = value !== undefined && (
    <Text color="textSecondary" style={!isLargeText && styles.trailingValue}>
      {value}
    </Text>
  );
  const content = (
    <View style={styles.content}>
      <View style={styles.row}>
        <View style={[styles.row, styles.fill]}>
          {leading}
          {icon && (
            <View style={styles.icon}>
              <IconTile icon={icon} color={iconColor} />
            </View>
          )}
          <View style={styles.fill}>
            <Text
              weight={icon ? 'semibold' : 'medium'}
              maxFontSizeMultiplier={getMaxTextScale(title)}
            >
              {title}
            </Text>
            {!isLargeText && subtitleText}
          </View>
        </View>
        {!isLargeText && valueText}
        {trailing ?? (onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />)}
      </View>
      {isLargeText && subtitleText}
      {isLargeText && valueText}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A read-only label and its value, which moves below the label when both do not fit. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  const isRightAligned = !useIsLargeText() && value.includes('\n');
  return (
    <View style={styles.detailRow}>
      <Text color="textSecondary">{label}</Text>
      <Text
        selectable
        weight="medium"
        maxFontSizeMultiplier={getMaxTextScale(value)}
        style={[styles.detailValue, isRightAligned && styles.rightAlignedValue]}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 2, minHeight: 52, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  icon: { alignSelf: 'flex-start' },
  trailingValue: { maxWidth: '50%', textAlign: 'right' },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingVertical: 10,
  },
  detailValue: { maxWidth: '100%' },
  rightAlignedValue: { flexGrow: 1, textAlign: 'right' },
});
