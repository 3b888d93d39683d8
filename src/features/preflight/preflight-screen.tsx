import Share from 'lucide-react-native/icons/share';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { formatShareText } from '../../core/preflight/share-text';
import { usePositionParams } from '../../map/position-route';
import { useServices } from '../../providers/app-context';
import { useIsScreenVisible } from '../../providers/screen-visibility';
import {
  IconButton,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  TitleHeader,
  useHasTwoColumns,
  useLayoutClass,
} from '../../ui';
import { useManualRefresh } from '../weather/use-manual-refresh';
import { CheckScope } from './check-scope';
import { FindingList } from './finding-list';
import { MissingPosition } from './missing-position';
import { PlanBar } from './plan/plan-bar';
import { usePreflight } from './preflight-context';
import { UpdateNotice } from './update-notice';
import { PendingVerdictCard, VerdictCard } from './verdict-card';

/** The picker and the airspace sheet pass the point as route parameters. */
function useRoutePoint(): void {
  const { setPoint } = usePreflight();
  const point = usePositionParams();
  const isVisible = useIsScreenVisible();
  // A layout effect, so that the previous point's verdict is never drawn.
  useLayoutEffect(() => {
    if (isVisible) setPoint(point);
  }, [isVisible, point, setPoint]);
}

export function PreflightScreen() {
  useRoutePoint();
  const { site, refreshData } = usePreflight();
  const refresh = useManualRefresh(refreshData);
  return (
    <Screen
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
      header={<TitleHeader title="Preflight" trailing={<ShareButton />} />}
    >
      <ScreenScrollView refresh={refresh}>
        {site === null ? <MissingPosition /> : <PreflightReport />}
      </ScreenScrollView>
    </Screen>
  );
}

function ShareButton() {
  const { sharing, dialogs } = useServices();
  const { result, isPending } = usePreflight();
  if (result === null) return null;
  const shareResult = () => {
    sharing
      .shareText(formatShareText(result))
      .catch(() => dialogs.showToast('Could not share the check. Try again.', 'error'));
  };
  return (
    <IconButton
      icon={Share}
      accessibilityLabel="Share this check"
      isDisabled={isPending}
      onPress={shareResult}
      style={styles.shareButton}
    />
  );
}

function PreflightReport() {
  const { result, isPending } = usePreflight();
  const hasTwoColumns = useHasTwoColumns();
  // In landscape an open editor fills its column, and would push the verdict out of view.
  const isPlanBesideVerdict = useLayoutClass() === 'landscape' && hasTwoColumns;
  // Data that is on its way is not reported as missing.
  const findings = result?.findings.filter(({ status }) => !isPending || status !== 'unknown');
  const scope = result && !isPending && <CheckScope result={result} />;
  return (
    <ScreenColumns
      first={
        <>
          {!isPlanBesideVerdict && <PlanBar />}
          {result === null || isPending ? <PendingVerdictCard /> : <VerdictCard result={result} />}
          <UpdateNotice />
          {hasTwoColumns && scope}
        </>
      }
      second={
        <>
          {isPlanBesideVerdict && <PlanBar />}
          <FindingList findings={findings ?? []} />
          {!hasTwoColumns && scope}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  shareButton: { marginRight: -8 },
});
