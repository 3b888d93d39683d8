import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { FloatingCard, Icon, MIN_TOUCH_SIZE, Text, Touchable, type ColorName } from '../ui';
import { MAX_OVERLAY_TEXT_SCALE } from './overlay-text-scale';

interface MapChipProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  /** Contains `label`, by which voice control finds the chip. */
  accessibilityLabel?: string;
  trailingIcon?: LucideIcon;
  /** Without it, the chip is not a button. */
  onPress?: () => void;
}

/** A one-line state over the map, which takes less room than a `MapNotice`. */
export function MapChip({
  icon,
  color,
  label,
  accessibilityLabel,
  trailingIcon,
  onPress,
}: MapChipProps) {
  const chip = (
    <FloatingCard style={styles.chip}>
      <Icon icon={icon} color={color} size={14} />
      <Text
        variant="caption"
        weight="medium"
        isNumeric
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color="textSecondary" size={14} />}
    </FloatingCard>
  );
  if (!onPress) return <View style={styles.container}>{chip}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.container}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
});
