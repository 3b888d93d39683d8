import { StyleSheet, View } from 'react-native';

import type { MarkerProps } from '../services/map';
import { applyOpacity, Text, useTheme, type ColorName } from '../ui';
import { estimateLabelSize, LABEL_METRICS, type LabelContent } from './label-content';
import { useMapComponents } from './map-context';
import { TrendIcon } from './trend-icon';
import { MARKER_Z_INDEX } from './z-index';

type MapLabelProps = LabelContent &
  Pick<MarkerProps, 'coordinate' | 'offsetX' | 'offsetY' | 'zIndex' | 'onPress'>;

export function MapLabel({ name, value, trend, color, ...markerProps }: MapLabelProps) {
  const { Marker } = useMapComponents();
  const theme = useTheme();
  const backgroundColor = applyOpacity(theme.colors.background, 0.86);
  return (
    <Marker
      {...estimateLabelSize({ name, value, trend, color })}
      contentKey={[theme.name, name, value, trend, color].join()}
      zIndex={MARKER_Z_INDEX.label}
      {...markerProps}
    >
      <View style={styles.container}>
        <View style={[styles.label, { backgroundColor }]}>
          {name !== null && <LabelText text={name} color={color === 'stale' ? 'stale' : 'text'} />}
          {value !== null && (
            <View style={styles.value}>
              <LabelText text={value} color={color} />
              {trend && (
                <TrendIcon trend={trend} color={color} size={LABEL_METRICS.trendIconSize} />
              )}
            </View>
          )}
        </View>
      </View>
    </Marker>
  );
}

function LabelText({ text, color }: { text: string; color: ColorName }) {
  return (
    <Text
      weight="semibold"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.text}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignItems: 'center' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LABEL_METRICS.gap,
    height: LABEL_METRICS.height,
    paddingHorizontal: LABEL_METRICS.padding,
    borderRadius: 6,
  },
  value: { flexDirection: 'row', alignItems: 'center' },
  text: { fontSize: 12, lineHeight: 16 },
});
