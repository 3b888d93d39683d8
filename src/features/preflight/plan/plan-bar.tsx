import { millisecondsInMinute } from 'date-fns/constants';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatStartTime } from '../../../core/preflight/start-slots';
import { formatLength } from '../../../core/units/format-quantity';
import { useEpochMs } from '../../../providers/use-epoch-ms';
import { useUnits } from '../../../providers/use-runtime-state';
import { Icon, RADIUS, Text, Touchable, useIsNarrowWindow, useTheme } from '../../../ui';
import { usePreflight } from '../preflight-context';
import { HeightEditor, SiteEditor, TimeEditor } from './plan-editors';

/** Below this the chips never wrap, so that a longer label cannot move a slider that is in use. */
const MIN_WRAPPING_FONT_SCALE = 1.2;

interface PlanChipProps {
  name: string;
  icon: LucideIcon;
  value: string;
  isExpanded: boolean;
  onPress: () => void;
}

function PlanChip({ name, icon, value, isExpanded, onPress }: PlanChipProps) {
  const { surface, accent } = useTheme().colors;
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      aria-label={`${name}: ${value}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: surface, borderColor: isExpanded ? accent : surface },
      ]}
    >
      {!isNarrow && <Icon icon={icon} color="accent" size={17} />}
      <Text weight="semibold" numberOfLines={1} style={styles.label}>
        {value}
      </Text>
    </Touchable>
  );
}

/** A chip opens its editor in place, so that the verdict stays in view while it changes. */
export function PlanBar() {
  const { point, options, coordinateText } = usePreflight();
  const { fontScale } = useWindowDimensions();
  const nowEpochMs = useEpochMs(millisecondsInMinute);
  const [editorName, setEditorName] = useState<'Place' | 'Time' | 'Height' | null>(
    coordinateText === '' ? null : 'Place',
  );
  const chips = [
    { name: 'Place', icon: MapPin, value: point === null ? 'My location' : 'Map point' },
    {
      name: 'Time',
      icon: Clock,
      value: formatStartTime(options.scheduledStartEpochMs, nowEpochMs),
    },
    { name: 'Height', icon: ArrowUpToLine, value: formatLength(options.heightAglFt, useUnits()) },
  ] as const;

  return (
    <>
      <View style={[styles.bar, fontScale >= MIN_WRAPPING_FONT_SCALE && styles.wrappingBar]}>
        {chips.map((chip) => (
          <PlanChip
            key={chip.name}
            {...chip}
            isExpanded={chip.name === editorName}
            onPress={() => setEditorName(chip.name === editorName ? null : chip.name)}
          />
        ))}
      </View>
      {editorName === 'Place' && <SiteEditor onDone={() => setEditorName(null)} />}
      {editorName === 'Time' && <TimeEditor nowEpochMs={nowEpochMs} />}
      {editorName === 'Height' && <HeightEditor />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 8 },
  wrappingBar: { flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
