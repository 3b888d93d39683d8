import { StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, Text, useTheme, type ColorName } from '../../../ui';

const BORDER_WIDTH = 1.25;
const BLOCK_GAP = 3;

interface StackBlockProps {
  color: ColorName;
  width: number;
  letter?: string;
  isSelected?: boolean;
  /** A block that spans several bands is drawn as one open-ended piece in each. */
  continuesAbove: boolean;
  continuesBelow: boolean;
}

export function StackBlock({
  color,
  width,
  letter,
  isSelected = false,
  continuesAbove,
  continuesBelow,
}: StackBlockProps) {
  const { colors, tintOpacity } = useTheme();
  const radius = Math.min(8, width / 2);
  const topEdge: ViewStyle = {
    marginTop: BLOCK_GAP / 2,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  };
  const bottomEdge: ViewStyle = {
    marginBottom: BLOCK_GAP / 2,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
  };
  const backgroundColor = applyOpacity(colors[color], isSelected ? 0.36 : tintOpacity * 0.75);
  return (
    <View
      style={[
        styles.block,
        { width, backgroundColor, borderColor: colors[color] },
        !continuesAbove && topEdge,
        !continuesBelow && bottomEdge,
      ]}
    >
      {letter !== undefined && (
        <Text
          variant="rowTitle"
          weight="bold"
          color={isSelected ? 'text' : color}
          maxFontSizeMultiplier={1.3}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
  },
});
