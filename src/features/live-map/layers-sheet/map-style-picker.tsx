import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAP_STYLE_OPTIONS } from '../../../map/map-style-options';
import { useRuntime } from '../../../providers/app-context';
import { useSettings } from '../../../providers/use-runtime-state';
import { Icon, RADIUS, Text, Touchable, useTheme } from '../../../ui';

/** Fits the longest label at the default text size. */
const MIN_OPTION_WIDTH = 56;
const MAX_TEXT_SCALE = 1.25;

export function MapStylePicker() {
  const { colors } = useTheme();
  const { updateSettings } = useRuntime().settings;
  const selectedStyle = useSettings((settings) => settings.mapStyle);
  const minWidth = MIN_OPTION_WIDTH * Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale);

  return (
    <View role="radiogroup" aria-label="Map style" style={styles.options}>
      {MAP_STYLE_OPTIONS.map(({ value, label, icon }) => {
        const isSelected = value === selectedStyle;
        const backgroundColor = isSelected ? colors.accent : colors.surfaceRaised;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => void updateSettings({ mapStyle: value })}
            style={[styles.option, { minWidth }]}
          >
            <View style={[styles.tile, { backgroundColor }]}>
              <Icon icon={icon} color={isSelected ? 'onAccent' : 'textSecondary'} size={22} />
            </View>
            <Text
              variant="caption"
              weight="medium"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, marginHorizontal: -4 },
  option: { flex: 1, gap: 4 },
  tile: {
    alignItems: 'center',
    marginHorizontal: 4,
    paddingVertical: 13,
    borderRadius: RADIUS.button,
  },
  label: { fontSize: 12 },
});
