import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatChartLimit } from '../../../core/airspace/format-limits';
import { getVolumeType, isClassAirspace, isTfr, type Volume } from '../../../core/airspace/volume';
import type { Coordinate } from '../../../core/geo/coordinate';
import { useMapComponents } from '../../../map/map-context';
import { AIRSPACE_Z_INDEX } from '../../../map/z-index';
import { useTheme } from '../../../ui';
import { getVolumeStyle } from '../volume-style';
import { ChartText } from './chart-text';

/** The name of a restricted or prohibited area starts with its designator, such as R-2531A. */
function getDesignator(volume: Volume): string {
  return isTfr(volume) ? 'TFR' : volume.properties.name.replace(/ .*/, '');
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
  const { Marker } = useMapComponents();
  const { floor, ceiling } = volume.properties;
  return (
    <Marker
      coordinate={{ lat, lon }}
      width={64}
      height={32}
      contentKey={[useTheme().name, formatChartLimit(ceiling), formatChartLimit(floor)].join()}
      zIndex={AIRSPACE_Z_INDEX.label}
    >
      <View aria-hidden style={styles.label}>
        <LabelContent volume={volume} />
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  label: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  box: { paddingHorizontal: 4, paddingVertical: 2, borderWidth: 1, borderStyle: 'dashed' },
  rule: { width: 24, height: 1 },
});
