import { useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { STATUS_LABELS, type Finding } from '../../../core/preflight/finding';
import {
  BackHeader,
  Button,
  EmptyState,
  IconTile,
  InlineMessage,
  ListCard,
  navigateBack,
  Screen,
  ScreenScrollView,
  Text,
} from '../../../ui';
import { DetailList } from '../../airspace/details/detail-list';
import { LoadingIndicator } from '../../airspace/details/sheet-states';
import { useUpdateFailure } from '../../airspace/status/use-data-issues';
import { SummaryCard } from '../../weather/summary-card';
import { useManualRefresh } from '../../weather/use-manual-refresh';
import { getFindingColor, TOPIC_ICONS } from '../finding-style';
import { usePreflight } from '../preflight-context';
import { UpdateNotice } from '../update-notice';
import { SourceDetails } from './source-details';

export function FindingScreen() {
  return (
    <Screen header={<BackHeader title="Preflight detail" />}>
      <ScreenScrollView>
        <RouteFinding />
      </ScreenScrollView>
    </Screen>
  );
}

function RouteFinding() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { site, result, isPending } = usePreflight();
  const finding = result?.findings.find((candidate) => candidate.id === id);

  if (result !== null && finding !== undefined) {
    const hasFacts = Object.values(finding.facts ?? {}).some((value) => value !== null);
    return (
      <>
        <FindingCard finding={finding} />
        {hasFacts && (
          <ListCard>
            <DetailList values={finding.facts ?? {}} />
          </ListCard>
        )}
        {finding.status === 'unknown' && finding.topic !== 'position' && <RefreshControls />}
        <SourceDetails finding={finding} input={result.input} />
      </>
    );
  }
  if (site !== null && (result === null || isPending)) return <LoadingIndicator />;
  return (
    <EmptyState
      illustration={<IconTile icon={ClipboardCheck} color="stale" size={72} />}
      title="This no longer applies"
      message="The check has been updated since you opened this item."
      action={{ label: 'Back to Preflight', onPress: navigateBack }}
    />
  );
}

function FindingCard({ finding }: { finding: Finding }) {
  return (
    <SummaryCard
      icon={TOPIC_ICONS[finding.topic]}
      badge={{ label: STATUS_LABELS[finding.status], color: getFindingColor(finding) }}
      title={finding.title}
      subtitle={finding.subtitle}
    >
      <Text>{finding.explanation}</Text>
      {finding.note !== undefined && <InlineMessage message={finding.note} />}
    </SummaryCard>
  );
}

function RefreshControls() {
  const failure = useUpdateFailure();
  const { isPending, refreshData } = usePreflight();
  const { isRefreshing, onRefresh } = useManualRefresh(refreshData);
  if (failure !== null) return <UpdateNotice />;
  return (
    <Button
      variant="tonal"
      icon={RefreshCw}
      label="Check again"
      isBusy={isRefreshing || isPending}
      onPress={onRefresh}
    />
  );
}
