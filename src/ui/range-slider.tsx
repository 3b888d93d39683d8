import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createAdjustableProps } from './adjustable-props';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';

const THUMB_SIZE = 26;

type Range = readonly [low: number, high: number];

interface RangeSliderProps {
  range: Range;
  min: number;
  max: number;
  lowLabel: string;
  highLabel: string;
  onChange: (range: [low: number, high: number]) => void;
}

/** Selects a range of integers. Neither platform has a native slider with two thumbs. */
export function RangeSlider({ range, min, max, lowLabel, highLabel, onChange }: RangeSliderProps) {
  const { name: themeName, colors } = useTheme();
  const [low, high] = range;
  const [trackWidth, setTrackWidth] = useState(1);
  /** The value of the thumb that stays during a drag. */
  const [anchorValue, setAnchorValue] = useState<number | null>(null);

  const toValue = (x: number) => min + ((max - min) * (x - THUMB_SIZE / 2)) / trackWidth;
  const toPercentage = (length: number) => `${(100 * length) / (max - min)}%` as const;
  const findFartherValue = (x: number) => (toValue(x) < (low + high) / 2 ? high : low);

  function changeRange(fixedValue: number, movedValue: number): void {
    const value = Math.max(min, Math.min(max, Math.round(movedValue)));
    onChange([Math.min(fixedValue, value), Math.max(fixedValue, value)]);
  }

  const moveThumb = ({ x }: { x: number }) =>
    changeRange(anchorValue ?? findFartherValue(x), toValue(x));
  // A vertical drag is left to the enclosing scroll view.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(({ x }) => setAnchorValue(findFartherValue(x)))
    .onUpdate(moveThumb)
    .onFinalize(() => setAnchorValue(null));
  const tap = Gesture.Tap().runOnJS(true).onStart(moveThumb);

  const thumbColor = themeName === 'dark' ? colors.controlThumb : colors.accent;
  const renderThumb = (label: string, value: number, otherValue: number) => (
    <View
      {...createAdjustableProps((step) => changeRange(otherValue, value + step))}
      aria-label={label}
      aria-valuenow={value}
      aria-valuetext={String(value)}
      style={[
        styles.thumb,
        { left: toPercentage(value - min), backgroundColor: thumbColor },
        anchorValue === otherValue && styles.pressedThumb,
      ]}
    />
  );
  const selection = { left: toPercentage(low - min), width: toPercentage(high - low) };

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} style={styles.slider}>
        <View
          style={styles.trackArea}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <View style={[styles.track, { backgroundColor: colors.border }]} />
          <View style={[styles.track, selection, { backgroundColor: colors.accent }]} />
          {renderThumb(lowLabel, low, high)}
          {renderThumb(highLabel, high, low)}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: THUMB_SIZE / 2 },
  trackArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { position: 'absolute', width: '100%', height: 5, borderRadius: 3 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
  pressedThumb: { transform: [{ scale: 1.2 }] },
});
