import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme, type ColorName } from '../../ui';

const HEIGHT = 44;
const BAR_COUNT = 60;
const BAR_WIDTH_RATIO = 0.6;
/** Keeps a heartbeat alone, at 1 message a second, from filling the chart. */
const MIN_FULL_SCALE_COUNT = 10;

interface MessageRateChartProps {
  /** One count for each second, oldest first. */
  messageCounts: readonly number[];
  color: ColorName;
}

export function MessageRateChart({ messageCounts, color }: MessageRateChartProps) {
  const stopColor = useTheme().colors[color];
  const [width, setWidth] = useState(0);
  const peakCount = Math.max(0, ...messageCounts);
  const barSpacing = width / BAR_COUNT;
  const barWidth = barSpacing * BAR_WIDTH_RATIO;
  const pointsPerMessage = (HEIGHT - barWidth) / Math.max(peakCount, MIN_FULL_SCALE_COUNT);
  const bars = Array.from({ length: BAR_COUNT }, (_, index) => {
    const messageCount = messageCounts.at(index - BAR_COUNT) ?? 0;
    // A second without messages keeps a sliver, which the round caps turn into a dot.
    const barHeight = Math.max(0.1, messageCount * pointsPerMessage);
    return `M${(index + 0.5) * barSpacing} ${HEIGHT - barWidth / 2} v${-barHeight}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`Messages in the last minute, at most ${peakCount} a second`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id="messageAge" gradientUnits="userSpaceOnUse" x1={0} x2={width}>
            <Stop offset={0} stopColor={stopColor} stopOpacity={0.25} />
            <Stop offset={1} stopColor={stopColor} />
          </LinearGradient>
        </Defs>
        <Path
          d={bars.join(' ')}
          stroke="url(#messageAge)"
          strokeWidth={barWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
