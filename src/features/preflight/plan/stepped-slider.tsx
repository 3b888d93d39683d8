import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  RADIUS,
  SliderRow,
  useIsLargeText,
  useIsNarrowWindow,
  useTheme,
} from '../../../ui';

/** A slider for coarse changes, with buttons that move to the next multiple of `step`. */
export function SteppedSlider(props: ComponentProps<typeof SliderRow>) {
  const { title, value, min, max, step, onChange } = props;
  const isLargeText = useIsLargeText();
  const buttonStyle = [
    styles.button,
    isLargeText && styles.wideButton,
    { backgroundColor: useTheme().colors.surfaceRaised },
  ];
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.row, isLargeText ? styles.wrappedRow : isNarrow && styles.narrowRow]}>
      <View style={isLargeText ? styles.fullWidthSlider : styles.slider}>
        <SliderRow {...props} />
      </View>
      <IconButton
        icon={Minus}
        accessibilityLabel={`Decrease ${title.toLowerCase()}`}
        isDisabled={value <= min}
        onPress={() => onChange((Math.ceil(value / step) - 1) * step)}
        style={buttonStyle}
      />
      <IconButton
        icon={Plus}
        accessibilityLabel={`Increase ${title.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => onChange((Math.floor(value / step) + 1) * step)}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // Keeps the longest value on the title's line, so that the slider does not move during a drag.
  narrowRow: { gap: 4, marginRight: -8 },
  slider: { flex: 1, marginRight: 4 },
  // Large text needs the card's whole width, so the buttons move below the slider.
  wrappedRow: { flexWrap: 'wrap', rowGap: 0 },
  fullWidthSlider: { width: '100%' },
  wideButton: { flexGrow: 1 },
  button: { borderRadius: RADIUS.field, marginBottom: 8 },
});
