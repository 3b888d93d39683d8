import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTint } from './theme';
import { MAX_COMPACT_TEXT_SCALE, type ColorName } from './tokens';

export function Badge({ label, color }: { label: string; color: ColorName }) {
  return (
    <View style={[styles.badge, { backgroundColor: useTint(color) }]}>
      <Text
        variant="overline"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 8, paddingHorizontal: 8, paddingVertical: 3 },
  label: { textTransform: 'none', letterSpacing: 0 },
});
