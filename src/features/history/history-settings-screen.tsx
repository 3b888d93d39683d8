import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { StyleSheet, View } from 'react-native';

import { formatRetention, MAX_HISTORY_SIZE_BYTES } from '../../core/history/retention';
import { formatInteger } from '../../core/units/format-quantity';
import { formatSize } from '../../core/units/format-size';
import { useRuntime } from '../../providers/app-context';
import { useLiveStore } from '../../providers/screen-visibility';
import { useSettings } from '../../providers/use-runtime-state';
import type { HistoryUsage } from '../../storage/history/entry-repository';
import {
  BackHeader,
  Card,
  InlineMessage,
  ListCard,
  ListRow,
  MAX_TWO_COLUMN_WIDTH,
  Metric,
  MetricRow,
  OptionList,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  SectionHeader,
  Text,
  useTheme,
} from '../../ui';
import { DeleteButton, useConfirmedDeletion } from '../records/delete-button';
import { useRecordQuery } from '../records/use-record-query';

const RETENTION_OPTIONS = [
  ...[7, 30, 90, 365].map((value) => ({ value, label: formatRetention(value) })),
  { value: 0, label: 'Off', subtitle: 'Record nothing' },
];

const SIGHTINGS_NOTE = 'Sightings and their tracks are kept.';

export function HistorySettingsRow() {
  const retentionDays = useSettings((settings) => settings.historyRetentionDays);
  return (
    <ListRow
      icon={History}
      iconColor="drone"
      title="History"
      subtitle={retentionDays > 0 ? `Kept for ${formatRetention(retentionDays)}` : 'Off'}
      onPress={() => router.navigate('/settings/history')}
    />
  );
}

function UsageCard({ usage }: { usage: HistoryUsage | null }) {
  const { colors } = useTheme();
  const usedFraction = Math.min(1, (usage?.sizeBytes ?? 0) / MAX_HISTORY_SIZE_BYTES);
  const barStyle = { width: `${usedFraction * 100}%`, backgroundColor: colors.accent } as const;
  return (
    <Card>
      <MetricRow>
        <Metric label="Flights" value={usage && formatInteger(usage.entryCount)} />
        <Metric label="Size" value={usage && formatSize(usage.sizeBytes)} />
      </MetricRow>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        {usedFraction > 0 && <View style={[styles.bar, barStyle]} />}
      </View>
      <Text variant="caption" color="textSecondary">
        {`Above ${formatSize(MAX_HISTORY_SIZE_BYTES)}, the oldest flights are removed.`}
      </Text>
    </Card>
  );
}

export function HistorySettingsScreen() {
  const { history, settings } = useRuntime();
  const retentionDays = useSettings((state) => state.historyRetentionDays);
  const batchCount = useLiveStore(history.writerState, (state) => state.batchCount);
  const usage = useRecordQuery(history.getUsage, batchCount).value;
  const requestDeletion = useConfirmedDeletion();

  async function changeRetention(days: number): Promise<void> {
    const saveSetting = () => settings.updateSettings({ historyRetentionDays: days });
    if (days >= retentionDays || usage?.entryCount === 0) {
      await saveSetting();
      return;
    }
    const flights = days === 0 ? 'All recorded flights' : `Flights older than ${days} days`;
    await requestDeletion({
      label: days === 0 ? 'Turn off history' : `Keep only ${days} days`,
      message: `${flights} will be deleted. ${SIGHTINGS_NOTE}`,
      onDelete: () => saveSetting().then(days === 0 ? history.clearEntries : history.pruneEntries),
    });
  }

  const retentionSection = (
    <>
      <SectionHeader title="Keep flights for" />
      <ListCard>
        <OptionList
          accessibilityLabel="Keep flights for"
          options={RETENTION_OPTIONS}
          selectedValue={retentionDays}
          onChange={(days) => void changeRetention(days)}
        />
      </ListCard>
    </>
  );
  const storageSection = (
    <>
      <SectionHeader title="Storage" />
      <UsageCard usage={usage} />
      <DeleteButton
        label="Clear history"
        message={`All recorded flights will be deleted. ${SIGHTINGS_NOTE}`}
        isDisabled={usage?.entryCount === 0}
        onDelete={history.clearEntries}
      />
      <InlineMessage message="A flight with a sighting is always kept." />
    </>
  );
  return (
    <Screen header={<BackHeader title="History" />} maxContentWidth={MAX_TWO_COLUMN_WIDTH}>
      <ScreenScrollView>
        <ScreenColumns first={retentionSection} second={storageSection} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
});
