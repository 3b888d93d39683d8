import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinate } from '../../core/geo/coordinate';
import { computeCircle, computeDestination } from '../../core/geo/geodesy';
import { getCompassPoint } from '../../core/units/format-direction';
import { applyOpacity, Text, useTheme } from '../../ui';
import { FixedLabel } from '../fixed-label';
import { LINE_Z_INDEX, MARKER_Z_INDEX } from '../z-index';
import { FILL_Z_INDEX, RadarShape } from './radar-shapes';

const SCALE_Z_INDEX = LINE_Z_INDEX.ring - 1;
const LABEL_HEIGHT = 16;
const LABEL_WIDTHS = { letter: 18, numeral: 28 };
/** Clears the ticks, and the range label on the rim. */
const LABEL_INSETS = { letters: 22, numerals: 30 };
/** In points. On a smaller scale, these details would crowd the traffic. */
const MIN_RADIUS = { minorTicks: 110, numerals: 220 };

const TICK_STYLES = {
  major: { stepDeg: 30, length: 10, width: 2, opacity: 1 },
  medium: { stepDeg: 10, length: 7, width: 1.25, opacity: 0.7 },
  minor: { stepDeg: 5, length: 4, width: 1, opacity: 0.5 },
};

function listBearingsDeg(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function BearingLabel({ bearingDeg, coordinate }: { bearingDeg: number; coordinate: Coordinate }) {
  const isCardinal = bearingDeg % 90 === 0;
  // Three digits tell a bearing from the label of a range ring.
  const text = isCardinal
    ? getCompassPoint(bearingDeg).abbreviation
    : String(bearingDeg).padStart(3, '0');
  return (
    <FixedLabel
      coordinate={coordinate}
      width={isCardinal ? LABEL_WIDTHS.letter : LABEL_WIDTHS.numeral}
      height={LABEL_HEIGHT}
      contentKey={text}
      zIndex={MARKER_Z_INDEX.bearingLabel}
      isMinor={!isCardinal}
    >
      <Text
        weight={isCardinal ? 'bold' : 'medium'}
        color={isCardinal ? 'text' : 'textSecondary'}
        align="center"
        allowFontScaling={false}
        style={isCardinal ? styles.cardinal : styles.numeral}
      >
        {text}
      </Text>
    </FixedLabel>
  );
}

interface BearingScaleProps {
  center: Coordinate;
  radiusNm: number;
  pointsPerNm: number;
}

/** A disc whose rim is graduated in true bearings from `center`. Only the Radar can draw it. */
export const BearingScale = memo(function BearingScale(props: BearingScaleProps) {
  const { center, radiusNm, pointsPerNm } = props;
  const { colors } = useTheme();
  const radius = radiusNm * pointsPerNm;
  const { major, medium, minor } = TICK_STYLES;
  const tickStyles = radius >= MIN_RADIUS.minorTicks ? [major, medium, minor] : [major, medium];
  const hasNumerals = radius >= MIN_RADIUS.numerals;
  const labelInset = hasNumerals ? LABEL_INSETS.numerals : LABEL_INSETS.letters;

  const computePosition = (bearingDeg: number, inset: number) =>
    computeDestination(center, radiusNm - inset / pointsPerNm, bearingDeg);

  return (
    <>
      <RadarShape
        kind="polygon"
        parts={[computeCircle(center, radiusNm)]}
        zIndex={FILL_Z_INDEX.scope}
        style={{ fill: colors.surface, stroke: applyOpacity(colors.textSecondary, 0.6) }}
      />
      <RadarShape
        kind="lines"
        parts={listBearingsDeg(90).map((bearingDeg) => [
          center,
          computePosition(bearingDeg, labelInset + LABEL_HEIGHT),
        ])}
        zIndex={SCALE_Z_INDEX}
        style={{ stroke: applyOpacity(colors.textSecondary, 0.16) }}
      />
      {tickStyles.map(({ stepDeg, length, width, opacity }) => (
        <RadarShape
          key={stepDeg}
          kind="lines"
          parts={listBearingsDeg(stepDeg).map((bearingDeg) => [
            computePosition(bearingDeg, 0),
            computePosition(bearingDeg, length),
          ])}
          zIndex={SCALE_Z_INDEX}
          style={{ stroke: applyOpacity(colors.textSecondary, opacity), strokeWidth: width }}
        />
      ))}
      {listBearingsDeg(hasNumerals ? major.stepDeg : 90).map((bearingDeg) => (
        <BearingLabel
          key={bearingDeg}
          bearingDeg={bearingDeg}
          coordinate={computePosition(bearingDeg, labelInset)}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  cardinal: { fontSize: 14, lineHeight: LABEL_HEIGHT },
  numeral: { fontSize: 12, lineHeight: LABEL_HEIGHT },
});
