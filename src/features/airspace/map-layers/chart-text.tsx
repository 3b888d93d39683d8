import { StyleSheet } from 'react-native';

import { Text, useTheme, type ColorName } from '../../../ui';

/** Text on the map. It has a fixed size, and a halo that keeps it legible over imagery. */
export function ChartText({ text, color }: { text: string; color: ColorName }) {
  return (
    <Text
      weight="semibold"
      color={color}
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, { textShadowColor: useTheme().colors.surface }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // iOS draws no shadow without an offset.
  text: {
    fontSize: 12,
    lineHeight: 15,
    textShadowRadius: 3,
    textShadowOffset: { width: 0, height: 0.5 },
  },
});
