import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { hasBannerTarget } from '../../../core/alerts/banner-target';
import { formatTargetCounts } from '../../../core/descriptions/target-identity';
import { useTraffic } from '../../../providers/use-runtime-state';
import {
  DividedRows,
  FloatingCard,
  Icon,
  MAX_COMPACT_TEXT_SCALE,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import { TargetRow } from '../../traffic/target-row';
import { useHasTrafficSource } from '../../traffic/use-source-status';
import { useLiveMapState } from '../live-map-context';
import { OVERLAY_MARGIN } from './free-area';
import { useMapNotices } from './use-map-notices';

/** At large text sizes, the row would leave too little of the map in a shorter window. */
const MIN_LARGE_ROW_WINDOW_HEIGHT = 700;

/**
 * The highest threat, unless the alert banner shows it, and the button for the list. With
 * `isSpaceLimited`, notices replace the row, and notices below the alert banner replace the card.
 */
export function NearestThreatCard({ isSpaceLimited }: { isSpaceLimited: boolean }) {
  const hasBanner = useTraffic(({ targets }) => hasBannerTarget(targets));
  const hasNotices = useMapNotices().length > 0;
  const hasNoticeCards = useLiveMapState((state) => state.hasNoticeCards);
  const { height } = useWindowDimensions();
  const isRowTooTall = useIsLargeText() && height < MIN_LARGE_ROW_WINDOW_HEIGHT;
  const target = useTraffic(({ targets }) =>
    targets.find(({ exemption, separation }) => exemption === null && separation !== null),
  );
  const emptySummary = useHasTrafficSource() ? 'No traffic detected' : 'Traffic can’t be detected';
  const summary = useTraffic(({ targets }) =>
    targets.length === 0 ? emptySummary : formatTargetCounts(targets),
  );
  if (isSpaceLimited && hasBanner && hasNotices) return null;

  const hasRow = !hasBanner && !isRowTooTall && !(isSpaceLimited && hasNoticeCards);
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
          <Text
            weight="medium"
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
            style={styles.summary}
          >
            {summary}
          </Text>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Touchable>
      </DividedRows>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { margin: OVERLAY_MARGIN, marginTop: 0, paddingHorizontal: 12, borderRadius: 20 },
  listButton: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 2 },
  summary: { flex: 1 },
});
