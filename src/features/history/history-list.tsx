import { router, usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';

import { formatRetention } from '../../core/history/retention';
import { DEFAULT_SETTINGS } from '../../core/settings/settings';
import { useRuntime } from '../../providers/app-context';
import { useLiveStore } from '../../providers/screen-visibility';
import { useSettings } from '../../providers/use-runtime-state';
import type { ListedEntry } from '../../storage/history/entry-repository';
import { EmptyState, IconTile, ListCard, ListRow, Text } from '../../ui';
import { RecordList } from '../records/record-list';
import { ENTRY_COLUMN_TITLES, EntryRow, WideEntryRow } from './entry-row';

const OPEN_MAP_ACTION = { label: 'Open the Map', onPress: () => router.navigate('/') };

export function openHistorySettings(): void {
  router.navigate('/settings/history', { withAnchor: true });
}

function getStartedAtEpochMs(entry: ListedEntry): number {
  return entry.startedAtEpochMs;
}

function NoHistory() {
  const isBesideMap = usePathname() === '/';
  return (
    <EmptyState
      illustration={<IconTile icon={History} size={72} />}
      title="No flights yet"
      message="Every drone, and every aircraft that sets off an alert, is saved here to replay."
      action={isBesideMap ? undefined : OPEN_MAP_ACTION}
    />
  );
}

function HistoryOff() {
  const { updateSettings } = useRuntime().settings;
  const { historyRetentionDays } = DEFAULT_SETTINGS;
  const enableHistory = () => void updateSettings({ historyRetentionDays });
  return (
    <EmptyState
      illustration={<IconTile icon={History} color="stale" size={72} />}
      title="History is off"
      message={`When it is on, flights are kept for ${formatRetention(historyRetentionDays)} to replay and report.`}
      action={{ label: 'Turn on history', onPress: enableHistory }}
    />
  );
}

function WriteFailureNotice() {
  return (
    <View role="alert">
      <ListCard>
        <ListRow
          icon={CircleAlert}
          iconColor="warning"
          title="History is not being saved"
          subtitle="Free up storage. Alerts still work."
        />
      </ListCard>
    </View>
  );
}

export function HistoryList({ isWide }: { isWide: boolean }) {
  const { getEntryPage, writerState } = useRuntime().history;
  const { batchCount, hasFailed } = useLiveStore(writerState, (state) => state);
  const retentionDays = useSettings((settings) => settings.historyRetentionDays);
  const isRecording = retentionDays > 0;
  return (
    <RecordList
      subject="history"
      searchPlaceholder="ID, maker, airspace"
      getPage={getEntryPage}
      getEpochMs={getStartedAtEpochMs}
      revision={batchCount}
      Row={isWide ? WideEntryRow : EntryRow}
      columnTitles={isWide ? ENTRY_COLUMN_TITLES : undefined}
      emptyState={isRecording ? <NoHistory /> : <HistoryOff />}
      notice={hasFailed && <WriteFailureNotice />}
      footer={
        <Text variant="caption" color="textSecondary" align="center">
          {isRecording ? `Kept for ${formatRetention(retentionDays)}` : 'History is off'}
        </Text>
      }
    />
  );
}
