import { useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { STATUS_LABELS, type Finding } from '../../../core/preflight/finding';
import {
  BackHeader,
  Badge,
  Button,
  Card,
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
import { getFindingColor, TOPIC_ICONS } from '../finding-style';
import { usePreflight } from '../preflight-context';
import { UpdateNotice, useDataRefresh } from '../update-notice';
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
  const color = getFindingColor(finding);
  return (
    <Card>
      <View style={styles.symbols}>
        <IconTile icon={TOPIC_ICONS[finding.topic]} color={color} size={44} />
        <Badge label={STATUS_LABELS[finding.status]} color={color} />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {finding.title}
        </Text>
        <Text color="textSecondary">{finding.subtitle}</Text>
      </View>
      <Text>{finding.explanation}</Text>
      {finding.note !== undefined && <InlineMessage message={finding.note} />}
    </Card>
  );
}

function RefreshControls() {
  const failure = useUpdateFailure();
  const { isRefreshing, onRefresh } = useDataRefresh();
  if (failure !== null) return <UpdateNotice />;
  return (
    <Button
      variant="tonal"
      icon={RefreshCw}
      label="Check again"
      isBusy={isRefreshing}
      onPress={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  symbols: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { gap: 4 },
});
