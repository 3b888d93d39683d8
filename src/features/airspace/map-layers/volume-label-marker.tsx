import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatChartLimit } from '../../../core/airspace/format-limits';
import { isClassAirspace, isTfr, type Volume } from '../../../core/airspace/volume';
import type { Coordinate } from '../../../core/geo/coordinate';
import { useMapComponents } from '../../../map/map-context';
import { useTheme } from '../../../ui';
import { getVolumeStyle } from '../volume-style';
import { ChartText } from './chart-text';
import { AIRSPACE_Z_INDEX } from './drawing-order';

/** The name of a restricted or prohibited area starts with its designator, such as R-2531A. */
function getDesignator(volume: Volume): string {
  return isTfr(volume) ? 'TFR' : volume.properties.name.replace(/ .*/, '');
}

/** The ceiling over the floor of a class, or the designator of a restriction. */
export const VolumeLabelMarker = memo(function VolumeLabelMarker({
  volume,
  lat,
  lon,
}: Coordinate & { volume: Volume }) {
  const { Marker } = useMapComponents();
  const theme = useTheme();
  const { color } = getVolumeStyle(volume);
  const ceiling = formatChartLimit(volume.properties.ceiling);
  const floor = formatChartLimit(volume.properties.floor);
  return (
    <Marker
      coordinate={{ lat, lon }}
      width={isClassAirspace(volume) ? 48 : 64}
      height={32}
      contentKey={[theme.name, ceiling, floor].join()}
      zIndex={AIRSPACE_Z_INDEX.label}
    >
      <View aria-hidden style={styles.label}>
        {isClassAirspace(volume) ? (
          <>
            <ChartText text={ceiling} color={color} />
            <View style={[styles.rule, { backgroundColor: theme.colors[color] }]} />
            <ChartText text={floor} color={color} />
          </>
        ) : (
          <ChartText text={getDesignator(volume)} color={color} />
        )}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  label: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  rule: { width: 24, height: 1 },
});
