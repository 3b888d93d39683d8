import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';

import { CenteredSvg } from './centered-svg';
import { useTheme } from './theme';
import { OwnshipGlyph, TrafficGlyph } from './traffic-glyph';

const RADIUS = 105;
const EXTENT = 2 * RADIUS + 2;
const RING_RADII = [36, 71, RADIUS];

/** SVG has no conic gradient, so translucent sectors of growing angle overlap to form one. */
const SECTOR_PATHS = Array.from({ length: 30 }, (_, index) => {
  const angleRad = ((index + 1) * 2.5 * Math.PI) / 180;
  const arcEnd = `${-RADIUS * Math.sin(angleRad)} ${-RADIUS * Math.cos(angleRad)}`;
  return `M0 0 V${-RADIUS} A${RADIUS} ${RADIUS} 0 0 0 ${arcEnd} Z`;
});

const ROTATION_ANIMATION = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: '5s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

interface RadarSweepProps {
  size?: number;
  /** Adds sample traffic symbols. */
  hasTraffic?: boolean;
  /** False removes the sweep, for a state in which nothing is being received. */
  isSweeping?: boolean;
}

/** A decorative range scope. Its sweep stands still when the system asks for reduced motion. */
export function RadarSweep({ size = 188, hasTraffic = false, isSweeping = true }: RadarSweepProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.scope, { width: size, height: size }]}>
      {isSweeping && (
        <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && ROTATION_ANIMATION]}>
          <CenteredSvg size={size} extent={EXTENT}>
            <G transform="rotate(60)">
              {SECTOR_PATHS.map((path) => (
                <Path key={path} d={path} fill={colors.accent} fillOpacity={0.016} />
              ))}
              <Path d={`M0 0 V${-RADIUS}`} stroke={colors.accent} strokeWidth={1.5} />
            </G>
          </CenteredSvg>
        </Animated.View>
      )}
      <View>
        <CenteredSvg size={size} extent={EXTENT}>
          <G fill={colors.accent} fillOpacity={0.03} stroke={colors.stale} strokeOpacity={0.3}>
            {RING_RADII.map((radius) => (
              <Circle key={radius} r={radius} />
            ))}
          </G>
          {hasTraffic && <SampleTraffic />}
          <OwnshipGlyph radius={5.5} />
        </CenteredSvg>
      </View>
    </View>
  );
}

const SAMPLE_GLYPHS = [
  { shape: 'arrow', color: 'caution', transform: 'translate(-54 -67) rotate(100) scale(0.75)' },
  { shape: 'arrow', color: 'aircraft', transform: 'translate(52 -63) rotate(215) scale(0.75)' },
  { shape: 'arrow', color: 'aircraft', transform: 'translate(32 77) rotate(300) scale(0.75)' },
  { shape: 'drone', color: 'drone', transform: 'translate(-56 30) rotate(20) scale(0.8)' },
] as const;

function SampleTraffic() {
  return SAMPLE_GLYPHS.map((glyph) => <TrafficGlyph key={glyph.transform} {...glyph} />);
}

const styles = StyleSheet.create({
  // The corners of the rotating square would otherwise extend a scroll view.
  scope: { overflow: 'hidden' },
});
