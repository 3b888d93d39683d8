import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { memo } from 'react';

import { summarizeEntry } from '../../core/history/describe-entry';
import { useRuntime } from '../../providers/app-context';
import { useLiveStore } from '../../providers/screen-visibility';
import { useSettings, useUnits } from '../../providers/use-runtime-state';
import type { ListedEntry } from '../../storage/history/entry-repository';
import { Card, EmptyState, IconTile, InlineMessage, Text } from '../../ui';
import { RecordList } from '../records/record-list';
import { RecordRow } from '../records/record-row';

export function openHistorySettings(): void {
  router.navigate('/settings/history', { withAnchor: true });
}

function getStartedAtEpochMs(entry: ListedEntry): number {
  return entry.startedAtEpochMs;
}

const EntryRow = memo(function EntryRow({ item }: { item: ListedEntry }) {
  return (
    <RecordRow
      identity={item.identity}
      alertLevel={item.maxAlertLevel}
      epochMs={item.startedAtEpochMs}
      summary={summarizeEntry(item, useUnits())}
      hasSighting={item.hasSighting}
      onPress={() => router.navigate({ pathname: '/history/[id]', params: { id: item.id } })}
    />
  );
});

function NoHistory({ isRecording }: { isRecording: boolean }) {
  return isRecording ? (
    <EmptyState
      illustration={<IconTile icon={History} size={72} />}
      title="Nothing recorded yet"
      message="Every drone that is detected, and every aircraft that sets off an alert, is saved here for you to replay."
      action={{ label: 'Open the Map', onPress: () => router.navigate('/') }}
    />
  ) : (
    <EmptyState
      illustration={<IconTile icon={History} color="stale" size={72} />}
      title="History is off"
      message="Turn it on to replay flights, and to have a track in your sighting reports."
      action={{ label: 'Turn on history', onPress: openHistorySettings }}
    />
  );
}

export function HistoryList() {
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
      Row={EntryRow}
      emptyState={<NoHistory isRecording={isRecording} />}
      notice={
        hasFailed && (
          <Card>
            <InlineMessage
              kind="error"
              message="New history is not being saved. Free up some storage and it resumes by itself. Alerts are not affected."
            />
          </Card>
        )
      }
      footer={
        <Text variant="caption" color="textSecondary" align="center">
          {isRecording ? `Kept on this device for ${retentionDays} days` : 'History is off'}
        </Text>
      }
    />
  );
}
