import Slider from '@react-native-community/slider';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { formatQuantity, type Quantity } from '../core/units/format-quantity';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';
import { useIsLargeText } from './use-layout';

interface SliderRowProps {
  title: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** `value` as the user reads it. */
  quantity: Quantity;
  /** Describes the value that `quantity` will replace, while a change is not yet applied. */
  previousValueText?: string;
  isDisabled?: boolean;
  onChange: (value: number) => void;
  /** Runs when the user releases the thumb. */
  onChangeEnd?: (value: number) => void;
}

export function SliderRow({
  title,
  value,
  min,
  max,
  step,
  quantity,
  previousValueText,
  isDisabled = false,
  onChange,
  onChangeEnd,
}: SliderRowProps) {
  const { name: themeName, colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isChanged = previousValueText !== undefined;
  const trackColor = isDisabled ? colors.stale : colors.accent;
  return (
    <View>
      <View style={styles.labels}>
        <Text weight="medium" style={[styles.title, isLargeText && styles.fullWidthTitle]}>
          {title}
        </Text>
        <View style={styles.values}>
          {isChanged && (
            <View style={styles.previousValue}>
              <Text variant="caption" color="textSecondary" isNumeric maxFontSizeMultiplier={1.3}>
                {previousValueText}
              </Text>
              <Icon icon={ArrowRight} color="textSecondary" size={14} />
            </View>
          )}
          <Text variant="rowTitle" color={isChanged ? 'accent' : 'text'} isNumeric>
            {quantity.value}
            {quantity.unit !== '' && (
              <Text variant="caption" color="textSecondary">{` ${quantity.unit}`}</Text>
            )}
          </Text>
        </View>
      </View>
      <Slider
        accessibilityLabel={title}
        accessibilityValue={{ text: formatQuantity(quantity) }}
        aria-valuenow={value}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        tapToSeek
        minimumTrackTintColor={trackColor}
        maximumTrackTintColor={colors.border}
        // Android's thumb has no shadow, so a white one disappears on a light card.
        thumbTintColor={themeName === 'dark' && !isDisabled ? colors.controlThumb : trackColor}
        thumbSize={26}
        onValueChange={onChange}
        onSlidingComplete={onChangeEnd}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1 },
  // A value that wrapped only at some lengths would move the slider during a drag.
  fullWidthTitle: { width: '100%' },
  values: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  previousValue: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  slider: { height: MIN_TOUCH_SIZE },
});
