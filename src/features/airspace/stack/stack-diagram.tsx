import type { AltitudeLimit } from '@drone-airspace/contract';
import { StyleSheet, View } from 'react-native';

import type { PointReport } from '../../../core/airspace/airspace-queries';
import { formatAxisLimit } from '../../../core/airspace/format-limits';
import { buildStackBands, isDrawnInBand, type StackBand } from '../../../core/airspace/stack-bands';
import {
  comparePrecedence,
  getVolumeType,
  isClassAirspace,
  type Volume,
} from '../../../core/airspace/volume';
import { useUnits } from '../../../providers/use-runtime-state';
import { Text, useIsLargeText, useIsNarrowWindow } from '../../../ui';
import { getVolumeStyle } from '../volume-style';
import { StackBlock } from './stack-block';
import { UncontrolledRow, VolumeRow } from './volume-row';

const CLASS_COLUMN_WIDTH = 42;
const OVERLAY_COLUMN_WIDTH = 10;
const MAX_OVERLAY_COLUMN_COUNT = 3;
const AXIS_LABEL_HEIGHT = 32;

export interface StackDiagramProps {
  report: PointReport;
  selectedVolume: Volume | undefined;
  onSelectVolume: (volume: Volume) => void;
}

/** The column of airspace over a point, highest first. The axis is in order but not to scale. */
export function StackDiagram({ report, selectedVolume, onSelectVolume }: StackDiagramProps) {
  const { volumes, coverage, approximateGroundMslFt } = report;
  const bands = buildStackBands(volumes, approximateGroundMslFt).reverse();
  const overlayVolumes = volumes
    .filter((volume) => !isClassAirspace(volume))
    .sort(comparePrecedence)
    .slice(0, MAX_OVERLAY_COLUMN_COUNT);
  // Only complete and current data shows that no class covers a band.
  const isClassKnown =
    coverage.status === 'current' && !coverage.missingDatasets.includes('class-airspace');
  const uncontrolledBand =
    isClassKnown && bands.at(-1)?.classVolume === null ? bands.at(-1) : undefined;

  return (
    <View style={styles.diagram}>
      {bands.map((band, index) => (
        <View key={index} style={styles.band}>
          <BandAxis band={band} isTopBand={index === 0} />
          <BandColumns
            bands={{ band, above: bands[index - 1], below: bands[index + 1] }}
            overlayVolumes={overlayVolumes}
            selectedVolume={selectedVolume}
            isUncontrolled={band === uncontrolledBand}
          />
          <View style={[styles.rows, band.listedVolumes.length > 0 && styles.listedRows]}>
            {[...band.listedVolumes].reverse().map((volume) => (
              <VolumeRow
                key={volume.id}
                volume={volume}
                isSelected={volume === selectedVolume}
                onPress={() => onSelectVolume(volume)}
              />
            ))}
            {band === uncontrolledBand && <UncontrolledRow />}
          </View>
        </View>
      ))}
    </View>
  );
}

/** The rows repeat the limits, so the axis is omitted where their text needs its width. */
function BandAxis({ band, isTopBand }: { band: StackBand; isTopBand: boolean }) {
  const isNarrow = useIsNarrowWindow();
  if (useIsLargeText() || isNarrow) return null;
  return (
    <View aria-hidden style={styles.axis}>
      {isTopBand && <AxisLabel limit={band.ceiling} edge="top" />}
      <AxisLabel limit={band.floor} edge="bottom" />
    </View>
  );
}

function AxisLabel({ limit, edge }: { limit: AltitudeLimit; edge: 'top' | 'bottom' }) {
  return (
    <View style={[styles.axisLabel, { [edge]: -AXIS_LABEL_HEIGHT / 2 }]}>
      <Text color="textSecondary" align="right" allowFontScaling={false} style={styles.axisText}>
        {formatAxisLimit(limit, useUnits())}
      </Text>
    </View>
  );
}

interface BandColumnsProps {
  bands: { band: StackBand; above: StackBand | undefined; below: StackBand | undefined };
  overlayVolumes: Volume[];
  selectedVolume: Volume | undefined;
  isUncontrolled: boolean;
}

function BandColumns({
  bands: { band, above, below },
  overlayVolumes,
  selectedVolume,
  isUncontrolled,
}: BandColumnsProps) {
  const { classVolume } = band;
  const getBlockProps = (volume: Volume) => ({
    color: getVolumeStyle(volume).color,
    isSelected: volume === selectedVolume,
    continuesAbove: isDrawnInBand(above, volume),
    continuesBelow: isDrawnInBand(below, volume),
  });
  return (
    <View aria-hidden style={styles.columns}>
      {classVolume ? (
        <StackBlock
          {...getBlockProps(classVolume)}
          width={CLASS_COLUMN_WIDTH}
          letter={
            isDrawnInBand(below, classVolume) ? undefined : getVolumeType(classVolume).slice(-1)
          }
        />
      ) : (
        <StackBlock
          color="stale"
          width={CLASS_COLUMN_WIDTH}
          letter={isUncontrolled ? 'G' : undefined}
          continuesAbove={above?.classVolume === null}
          continuesBelow={below?.classVolume === null}
        />
      )}
      {overlayVolumes.map((volume) =>
        isDrawnInBand(band, volume) ? (
          <StackBlock key={volume.id} {...getBlockProps(volume)} width={OVERLAY_COLUMN_WIDTH} />
        ) : (
          <View key={volume.id} style={styles.emptyColumn} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingVertical: 8 },
  band: { flexDirection: 'row', gap: 8, minHeight: AXIS_LABEL_HEIGHT },
  axis: { width: 40 },
  axisLabel: {
    position: 'absolute',
    left: -8,
    right: 0,
    height: AXIS_LABEL_HEIGHT,
    justifyContent: 'center',
  },
  axisText: { fontSize: 12, lineHeight: 13 },
  columns: { flexDirection: 'row', gap: 3 },
  emptyColumn: { width: OVERLAY_COLUMN_WIDTH },
  rows: { flex: 1, paddingVertical: 1.5 },
  listedRows: { minHeight: 60 },
});
