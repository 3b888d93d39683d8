import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import { StyleSheet } from 'react-native';

import { hasBannerTarget } from '../../../core/alerts/banner-target';
import { formatTargetCounts } from '../../../core/descriptions/target-identity';
import type { Target } from '../../../core/traffic/target';
import { useTraffic } from '../../../providers/use-runtime-state';
import { DividedRows, FloatingCard, Icon, Text, Touchable } from '../../../ui';
import { TargetRow } from '../../traffic/target-row';
import { useHasTrafficSource } from '../../traffic/use-source-status';
import { useLiveMapState } from '../live-map-context';

/** Returns undefined while the alert banner already shows the highest threat. */
function findNearestThreat(targets: readonly Target[]): Target | undefined {
  if (hasBannerTarget(targets)) return undefined;
  return targets.find(({ exemption, separation }) => exemption === null && separation !== null);
}

/** With `isSpaceLimited`, the target's row gives way to any notice. */
export function NearestThreatCard({ isSpaceLimited }: { isSpaceLimited: boolean }) {
  const hasRow = !useLiveMapState((state) => state.hasNotices) || !isSpaceLimited;
  const target = useTraffic(({ targets }) => findNearestThreat(targets));
  const emptySummary = useHasTrafficSource() ? 'No traffic detected' : "Traffic can't be detected";
  const summary = useTraffic(({ targets }) =>
    targets.length === 0 ? emptySummary : formatTargetCounts(targets),
  );
  return (
    <FloatingCard style={styles.card}>
      <DividedRows>
        {hasRow && target && <TargetRow target={target} />}
        <Touchable
          aria-label={`Target list: ${summary}`}
          onPress={() => router.navigate('/traffic')}
          style={styles.listButton}
        >
          <Icon icon={List} color="textSecondary" size={18} />
          <Text weight="medium" maxFontSizeMultiplier={1.4} style={styles.summary}>
            {summary}
          </Text>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Touchable>
      </DividedRows>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, borderRadius: 20 },
  listButton: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 2 },
  summary: { flex: 1 },
});
