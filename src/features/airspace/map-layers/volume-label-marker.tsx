import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatChartLimit } from '../../../core/airspace/format-limits';
import { getVolumeType, isClassAirspace, isTfr, type Volume } from '../../../core/airspace/volume';
import type { Coordinate } from '../../../core/geo/coordinate';
import type { Size } from '../../../core/geo/screen-geometry';
import { FixedLabel } from '../../../map/fixed-label';
import { AIRSPACE_Z_INDEX } from '../../../map/z-index';
import { applyOpacity, useTheme } from '../../../ui';
import { getVolumeStyle } from '../volume-style';
import { ChartText } from './chart-text';

/** Keeps the text legible over topo tiles, imagery and lines. */
const BACKDROP_OPACITY = 0.7;

/** The name of a restricted or prohibited area starts with its designator, such as R-2531A. */
function getDesignator(volume: Volume): string {
  return isTfr(volume) ? 'TFR' : volume.properties.name.replace(/ .*/, '');
}

function getLabelSize(volume: Volume): Size {
  if (!isClassAirspace(volume)) return { width: isTfr(volume) ? 34 : 64, height: 16 };
  const { floor, ceiling } = volume.properties;
  const isShort = [floor, ceiling].every((limit) => formatChartLimit(limit).length <= 3);
  return { width: isShort ? 34 : 56, height: 32 };
}

/** As on the sectional chart, Class D has its ceiling in a box, and B and C ceiling over floor. */
function LabelContent({ volume }: { volume: Volume }) {
  const { color } = getVolumeStyle(volume);
  const lineColor = useTheme().colors[color];
  if (!isClassAirspace(volume)) return <ChartText text={getDesignator(volume)} color={color} />;

  const { floor, ceiling } = volume.properties;
  const ceilingText = <ChartText text={formatChartLimit(ceiling)} color={color} />;
  if (getVolumeType(volume) === 'classD' && floor.reference === 'surface') {
    return <View style={[styles.box, { borderColor: lineColor }]}>{ceilingText}</View>;
  }
  return (
    <>
      {ceilingText}
      <View style={[styles.rule, { backgroundColor: lineColor }]} />
      <ChartText text={formatChartLimit(floor)} color={color} />
    </>
  );
}

export const VolumeLabelMarker = memo(function VolumeLabelMarker({
  volume,
  lat,
  lon,
}: Coordinate & { volume: Volume }) {
  const { name: themeName, colors } = useTheme();
  const backgroundColor = applyOpacity(colors.background, BACKDROP_OPACITY);
  const { floor, ceiling } = volume.properties;
  return (
    <FixedLabel
      coordinate={{ lat, lon }}
      {...getLabelSize(volume)}
      contentKey={[themeName, formatChartLimit(ceiling), formatChartLimit(floor)].join()}
      zIndex={AIRSPACE_Z_INDEX.label}
    >
      <View aria-hidden style={styles.label}>
        <View style={[styles.backdrop, { backgroundColor }]}>
          <LabelContent volume={volume} />
        </View>
      </View>
    </FixedLabel>
  );
});

const styles = StyleSheet.create({
  label: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  backdrop: { alignItems: 'center', paddingHorizontal: 3, borderRadius: 4 },
  box: {
    marginHorizontal: -3,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  rule: { width: 24, height: 1 },
});
