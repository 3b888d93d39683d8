import { StyleSheet, View } from 'react-native';

import type { MarkerProps } from '../services/map';
import { applyOpacity, Text, useTheme, type ColorName } from '../ui';
import { estimateLabelSize, LABEL_METRICS, type LabelContent } from './label-content';
import { useMapComponents } from './map-context';
import { TrendIcon } from './trend-icon';
import { MARKER_Z_INDEX } from './z-index';

const LABEL_BACKGROUND_OPACITY = 0.86;

type MapLabelProps = LabelContent &
  Pick<MarkerProps, 'coordinate' | 'offsetX' | 'offsetY' | 'zIndex' | 'onPress'>;

/** Returns the marker props that draw `content`. */
export function useLabelMarkerProps(content: LabelContent) {
  const { name, value, trend, color } = content;
  return {
    ...estimateLabelSize(content),
    contentKey: [useTheme().name, name, value, trend, color].join(),
    children: <LabelView {...content} />,
  };
}

export function MapLabel({ name, value, trend, color, ...markerProps }: MapLabelProps) {
  const { Marker } = useMapComponents();
  const contentProps = useLabelMarkerProps({ name, value, trend, color });
  return <Marker zIndex={MARKER_Z_INDEX.label} {...contentProps} {...markerProps} />;
}

function LabelView({ name, value, trend, color }: LabelContent) {
  const backgroundColor = applyOpacity(useTheme().colors.background, LABEL_BACKGROUND_OPACITY);
  return (
    <View style={styles.container}>
      <View style={[styles.label, { backgroundColor }]}>
        {name !== null && <LabelText text={name} color={color === 'stale' ? 'stale' : 'text'} />}
        {value !== null && (
          <View style={styles.value}>
            <LabelText text={value} color={color} />
            {trend && <TrendIcon trend={trend} color={color} size={LABEL_METRICS.trendIconSize} />}
          </View>
        )}
      </View>
    </View>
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
