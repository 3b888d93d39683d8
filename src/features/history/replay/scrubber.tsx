import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';

import { formatDatumHeight, formatElapsedTime } from '../../../core/history/describe-entry';
import { computeHeightProfile, type HeightProfile } from '../../../core/history/height-profile';
import { computeReplayFrame } from '../../../core/history/track';
import { useUnits } from '../../../providers/use-runtime-state';
import { createAdjustableProps, Text, useTheme, type ColorName } from '../../../ui';
import { useElapsedMs, type ReplayProps } from './use-playback';

const CHART_HEIGHT = 84;
const CURSOR_SIZE = 12;
/** Leaves room for the label of the guide. */
const PROFILE_TOP = 18;
const PROFILE_BOTTOM = CHART_HEIGHT - CURSOR_SIZE / 2;
const ACCESSIBILITY_STEP_COUNT = 20;

interface ChartProps {
  profile: HeightProfile | null;
  width: number;
}

function ProfileChart({ profile, width, color }: ChartProps & { color: ColorName }) {
  const { colors } = useTheme();
  const units = useUnits();
  const guideY = profile?.projectHeight(profile.guide.valueFt) ?? 0;
  const guideColor = profile?.guide.isLimit ? 'caution' : 'textSecondary';
  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Line
          x2={width}
          y1={PROFILE_BOTTOM}
          y2={PROFILE_BOTTOM}
          stroke={colors.border}
          strokeWidth={2}
        />
        {profile && <Path d={profile.areaPath} fill={colors[color]} fillOpacity={0.16} />}
        {profile && (
          <Line
            x2={width}
            y1={guideY}
            y2={guideY}
            stroke={colors[guideColor]}
            strokeDasharray="3 4"
          />
        )}
        {profile && (
          <Path
            d={profile.linePath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {profile ? (
        <Text
          weight="semibold"
          color={guideColor}
          allowFontScaling={false}
          style={[styles.label, { top: guideY - PROFILE_TOP }]}
        >
          {formatDatumHeight(profile.guide, units)}
        </Text>
      ) : (
        <Text
          color="textSecondary"
          allowFontScaling={false}
          style={[styles.label, styles.emptyLabel]}
        >
          No height was broadcast
        </Text>
      )}
    </>
  );
}

/** Covers the chart, so that only this view renders during playback. */
function Cursor({ track: { entry, points }, playback, profile, width }: ReplayProps & ChartProps) {
  const backgroundColor = useTheme().colors.text;
  const elapsedMs = useElapsedMs(playback);
  const frame = computeReplayFrame(points, elapsedMs);
  const heightFt =
    profile && frame && !frame.isSignalLost ? frame.point.heightsFt[profile.guide.datum] : null;
  const top = profile && heightFt !== null ? profile.projectHeight(heightFt) : PROFILE_BOTTOM;
  const left = (width * elapsedMs) / Math.max(1, entry.durationMs);
  const stepMs = entry.durationMs / ACCESSIBILITY_STEP_COUNT;

  return (
    <View
      {...createAdjustableProps((step) => playback.seekTo(elapsedMs + step * stepMs))}
      aria-label="Replay time"
      aria-valuemin={0}
      aria-valuemax={Math.round(entry.durationMs / 1000)}
      aria-valuenow={Math.round(elapsedMs / 1000)}
      aria-valuetext={`${formatElapsedTime(elapsedMs)} of ${formatElapsedTime(entry.durationMs)}`}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.cursorLine, { left, backgroundColor }]} />
      <View style={[styles.cursorDot, { left, top, backgroundColor }]} />
    </View>
  );
}

/** The height profile, on which a tap or a horizontal drag selects the time. */
export function Scrubber({ track, playback }: ReplayProps) {
  const [width, setWidth] = useState(0);
  const profile = useMemo(
    () =>
      computeHeightProfile(track, {
        left: 0,
        top: PROFILE_TOP,
        right: width,
        bottom: PROFILE_BOTTOM,
      }),
    [track, width],
  );
  const gesture = useMemo(() => {
    const seekToTouch = ({ x }: { x: number }) =>
      playback.seekTo((track.entry.durationMs * x) / Math.max(1, width));
    // A vertical drag is left to the sheet.
    const pan = Gesture.Pan()
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .withTestId('scrubber-pan');
    return Gesture.Race(
      pan.runOnJS(true).onStart(seekToTouch).onUpdate(seekToTouch),
      Gesture.Tap().runOnJS(true).onStart(seekToTouch),
    );
  }, [playback, track, width]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <ProfileChart profile={profile} width={width} color={track.entry.identity.kind} />
        <Cursor track={track} playback={playback} profile={profile} width={width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  label: { position: 'absolute', fontSize: 12, lineHeight: 16 },
  emptyLabel: { alignSelf: 'center', bottom: CHART_HEIGHT / 2 - 8 },
  cursorLine: {
    position: 'absolute',
    top: 6,
    bottom: 2,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
  cursorDot: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    margin: -CURSOR_SIZE / 2,
    borderRadius: CURSOR_SIZE / 2,
  },
});
