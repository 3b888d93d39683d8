import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { formatLimits } from '../../../core/airspace/format-limits';
import { formatVolumeName, VOLUME_TYPE_NAMES } from '../../../core/airspace/format-names';
import { formatTfrWindow } from '../../../core/airspace/format-tfr-window';
import { getVolumeType, isTfr, type Volume } from '../../../core/airspace/volume';
import { useServices } from '../../../providers/app-context';
import { useUnits } from '../../../providers/use-runtime-state';
import { Icon, RADIUS, Text, Touchable, useTheme } from '../../../ui';
import { getVolumeStyle } from '../volume-style';

/** Returns what the name and the limits leave unsaid. */
function formatQualifier(volume: Volume, nowEpochMs: number): string | null {
  if (isTfr(volume)) return formatTfrWindow(volume.properties, nowEpochMs);
  const type = getVolumeType(volume);
  if (type === 'stadium') return 'Closed during major events';
  return formatVolumeName(volume).includes(VOLUME_TYPE_NAMES[type])
    ? null
    : VOLUME_TYPE_NAMES[type];
}

interface VolumeRowProps {
  volume: Volume;
  isSelected: boolean;
  onPress: () => void;
}

export function VolumeRow({ volume, isSelected, onPress }: VolumeRowProps) {
  const { colors } = useTheme();
  const qualifier = formatQualifier(volume, useServices().clock.getEpochMs());
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={styles.texts}>
        <Text weight="semibold">{formatVolumeName(volume)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatLimits(volume.properties, useUnits())}
        </Text>
        {qualifier !== null && (
          <Text variant="caption" weight="medium" color={getVolumeStyle(volume).color}>
            {qualifier}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={16} />
    </Touchable>
  );
}

export function UncontrolledRow() {
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text weight="semibold">Class G</Text>
        <Text variant="caption" color="textSecondary">
          Uncontrolled
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 7,
    borderRadius: RADIUS.field,
  },
  texts: { flex: 1 },
});
