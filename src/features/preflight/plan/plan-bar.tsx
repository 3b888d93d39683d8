import { millisecondsInMinute } from 'date-fns/constants';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStartTime } from '../../../core/preflight/start-slots';
import { formatLength } from '../../../core/units/format-quantity';
import { useEpochMs } from '../../../providers/use-epoch-ms';
import { useUnits } from '../../../providers/use-runtime-state';
import {
  Icon,
  MAX_COMPACT_TEXT_SCALE,
  RADIUS,
  Text,
  Touchable,
  useColumnWidth,
  useTextScale,
  useTheme,
} from '../../../ui';
import { usePreflight } from '../preflight-context';
import { HeightEditor, SiteEditor, TimeEditor } from './plan-editors';

/** The labels do not decide the row count, because a longer one would move a slider in use. */
const MIN_TWO_ROW_TEXT_SCALE = 1.1;
/** In a narrower bar the icons would truncate a start such as "Sun 12:45 AM". */
const MIN_WIDTH_FOR_ICONS = 350;

type EditorName = 'Place' | 'Time' | 'Height';

interface PlanChipProps {
  name: EditorName;
  icon: LucideIcon;
  value: string;
  isExpanded: boolean;
  onPress: () => void;
}

function PlanChip({ name, icon, value, isExpanded, onPress }: PlanChipProps) {
  const { surface, accent } = useTheme().colors;
  const hasIcon = useColumnWidth() >= MIN_WIDTH_FOR_ICONS;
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
      {hasIcon && <Icon icon={icon} color="accent" size={17} />}
      <Text
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        style={styles.label}
      >
        {value}
      </Text>
    </Touchable>
  );
}

/** A chip opens its editor in place, so that the verdict stays in view while it changes. */
export function PlanBar() {
  const { point, options, coordinateText } = usePreflight();
  const units = useUnits();
  const hasTwoRows = useTextScale() >= MIN_TWO_ROW_TEXT_SCALE;
  const nowEpochMs = useEpochMs(millisecondsInMinute);
  const [editorName, setEditorName] = useState<EditorName | null>(
    coordinateText === '' ? null : 'Place',
  );

  const renderChip = (name: EditorName, icon: LucideIcon, value: string) => (
    <PlanChip
      name={name}
      icon={icon}
      value={value}
      isExpanded={name === editorName}
      onPress={() => setEditorName(name === editorName ? null : name)}
    />
  );
  const siteChip = renderChip('Place', MapPin, point === null ? 'My location' : 'Map point');

  return (
    <>
      <View style={styles.rows}>
        {hasTwoRows && siteChip}
        <View style={styles.row}>
          {!hasTwoRows && siteChip}
          {renderChip('Time', Clock, formatStartTime(options.scheduledStartEpochMs, nowEpochMs))}
          {renderChip('Height', ArrowUpToLine, formatLength(options.heightAglFt, units))}
        </View>
      </View>
      {editorName === 'Place' && <SiteEditor onDone={() => setEditorName(null)} />}
      {editorName === 'Time' && <TimeEditor nowEpochMs={nowEpochMs} />}
      {editorName === 'Height' && <HeightEditor />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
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
