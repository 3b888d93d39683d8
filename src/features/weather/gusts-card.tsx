import type { HourlyForecast, WeatherSnapshot } from '@drone-airspace/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatSpeed, toSpeedQuantity } from '../../core/units/format-quantity';
import { listForecastHours } from '../../core/weather/current-weather';
import { exceedsWindLimit, getPeakGustKt, summarizeGusts } from '../../core/weather/wind-limit';
import { useRuntime } from '../../providers/app-context';
import { useSettings, useUnits } from '../../providers/use-runtime-state';
import {
  Button,
  Card,
  Divider,
  Text,
  useIsNarrowWindow,
  useTextScale,
  useTheme,
  useTint,
} from '../../ui';
import { WindLimitEditor } from './wind-limit-editor';

const CARD_PADDING = 16;
const MIN_CELL_WIDTH = 42;

interface GustsCardProps {
  snapshot: WeatherSnapshot;
  nowEpochMs: number;
}

export function GustsCard({ snapshot, nowEpochMs }: GustsCardProps) {
  const { updateSettings } = useRuntime().settings;
  const units = useUnits();
  const savedLimitKt = useSettings((settings) => settings.windLimitKt);
  /** Null while the editor is closed. */
  const [draftLimitKt, setDraftLimitKt] = useState<number | null>(null);
  const isEditing = draftLimitKt !== null;
  const limitKt = draftLimitKt ?? savedLimitKt;
  const hours = listForecastHours(snapshot, nowEpochMs, nowEpochMs + millisecondsInDay);
  const titlePrefix = useIsNarrowWindow() ? 'Gusts · your' : 'Gusts against your';

  function saveLimit(windLimitKt: number): void {
    if (windLimitKt !== savedLimitKt) void updateSettings({ windLimitKt });
  }

  function toggleEditor(): void {
    // A screen reader changes a slider without ending a drag.
    saveLimit(limitKt);
    setDraftLimitKt(isEditing ? null : limitKt);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="overline" color="textSecondary">
            {`${titlePrefix} ${formatSpeed(savedLimitKt, units)} limit`}
          </Text>
          {/* These follow the saved limit, so that a changed line count moves no slider in use. */}
          <Text weight="medium">{summarizeGusts(hours, savedLimitKt, units)}</Text>
        </View>
        <Button
          variant="link"
          label={isEditing ? 'Done' : 'Edit'}
          accessibilityLabel={isEditing ? 'Done' : 'Edit wind limit'}
          onPress={toggleEditor}
        />
      </View>
      {hours.length > 0 && (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.hours}
        >
          {hours.map((hour, index) => (
            <GustCell key={hour.time} hour={hour} isCurrentHour={index === 0} limitKt={limitKt} />
          ))}
        </ScrollView>
      )}
      {isEditing && (
        <>
          <Divider />
          <WindLimitEditor limitKt={limitKt} onChange={setDraftLimitKt} onChangeEnd={saveLimit} />
        </>
      )}
    </Card>
  );
}

interface GustCellProps {
  hour: HourlyForecast;
  isCurrentHour: boolean;
  limitKt: number;
}

/** A gust over the limit has an outline as well as its color. */
function GustCell({ hour, isCurrentHour, limitKt }: GustCellProps) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const units = useUnits();
  const gustKt = getPeakGustKt(hour);
  const isOverLimit = exceedsWindLimit(gustKt, limitKt, units);
  const knownColor = isOverLimit ? 'warning' : 'success';
  const color = gustKt === null ? 'textSecondary' : knownColor;
  const backgroundColor = useTint(color);
  const borderColor = isOverLimit ? colors.warning : 'transparent';
  const timeLabel = isCurrentHour ? 'Now' : format(hour.time, 'h a');
  const speedLabel = gustKt === null ? 'unknown' : formatSpeed(gustKt, units);

  return (
    <View
      accessible
      role="img"
      aria-label={`${timeLabel}, gusts ${speedLabel}${isOverLimit ? ', over your limit' : ''}`}
      style={[styles.cell, { minWidth: MIN_CELL_WIDTH * textScale }]}
    >
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        <Text weight="semibold" color={color} align="center" isNumeric>
          {gustKt === null ? '–' : toSpeedQuantity(gustKt, units).value}
        </Text>
      </View>
      <Text color="textSecondary" align="center" style={styles.timeLabel}>
        {timeLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  titles: { flex: 1, gap: 2 },
  // The hours scroll to the card's edges.
  scrollView: { marginHorizontal: -CARD_PADDING },
  hours: { paddingHorizontal: CARD_PADDING, gap: 4 },
  cell: { gap: 4 },
  chip: { borderRadius: 10, borderWidth: 1, paddingHorizontal: 6, paddingVertical: 6 },
  timeLabel: { fontSize: 12, lineHeight: 16 },
});
