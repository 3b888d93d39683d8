import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTransition } from 'react';

import type { AirspaceCoverage } from '../../../core/airspace/coverage';
import { useRuntime } from '../../../providers/app-context';
import { useLiveStore } from '../../../providers/screen-visibility';
import { Button, InlineMessage, ListRow, RaisedCard, Text } from '../../../ui';
import { FAILURE_MESSAGES } from './data-issues';
import { useDataIssues, useTfrAge, useUpdateFailure } from './use-data-issues';

function RetryButton() {
  const { refreshData } = useRuntime().airspace;
  const [isRetrying, startRetry] = useTransition();
  return (
    <Button
      variant="tonal"
      icon={RefreshCw}
      label="Try again"
      isBusy={isRetrying}
      onPress={() => startRetry(refreshData)}
    />
  );
}

interface DataIssueListProps {
  coverage: AirspaceCoverage | null;
  hasGaps?: boolean;
}

/** States how far the data can be trusted, and what to do when it cannot. */
export function DataIssueList({ coverage, hasGaps = false }: DataIssueListProps) {
  const issues = useDataIssues(coverage, hasGaps);
  const failure = useUpdateFailure();
  const tfrAge = useTfrAge();
  const areTfrsCurrent = useLiveStore(
    useRuntime().airspace.tfrs,
    ({ status }) => status === 'current',
  );
  const hasIssues = issues.length > 0;
  return (
    <>
      {hasIssues && (
        <RaisedCard>
          {issues.map(({ title, message }) => (
            <ListRow
              key={title}
              icon={TriangleAlert}
              iconColor="caution"
              title={title}
              subtitle={message}
            />
          ))}
        </RaisedCard>
      )}
      {hasIssues && failure !== null ? (
        <>
          <InlineMessage message={FAILURE_MESSAGES[failure]} />
          {failure !== 'notConfigured' && <RetryButton />}
        </>
      ) : (
        areTfrsCurrent &&
        tfrAge !== null && (
          <Text variant="caption" color="textSecondary" align="center">
            {`TFRs checked ${tfrAge}`}
          </Text>
        )
      )}
    </>
  );
}
