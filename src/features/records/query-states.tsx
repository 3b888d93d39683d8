import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import {
  BackHeader,
  EmptyState,
  IconTile,
  ListCard,
  navigateBack,
  Screen,
  ScreenScrollView,
  useTheme,
} from '../../ui';
import { useHasRowTiles } from './record-tile';
import type { RecordQuery } from './use-record-query';

const SKELETON_TITLE_WIDTHS = ['44%', '58%', '36%', '50%'] as const;

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return <View style={{ width, height, backgroundColor, borderRadius: height * 0.3 }} />;
}

export function LoadingRows() {
  const hasTiles = useHasRowTiles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            {hasTiles && <SkeletonBlock width={44} height={44} />}
            <View style={styles.lines}>
              <SkeletonBlock width={width} height={16} />
              <SkeletonBlock width="80%" height={12} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

export function ReadFailure({ subject, onRetry }: { subject: string; onRetry: () => void }) {
  return (
    <EmptyState
      illustration={<IconTile icon={CircleAlert} color="warning" size={56} />}
      title={`Could not open ${subject}`}
      message="This device’s storage could not be read. Alerts are not affected."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

interface UnloadedScreenProps {
  title: string;
  /** What the screen shows, as in "this sighting". */
  subject: string;
  query: RecordQuery<unknown>;
}

/** Replaces a screen whose record is loading, unreadable or deleted. */
export function UnloadedScreen({ title, subject, query }: UnloadedScreenProps) {
  return (
    <Screen hasBottomInset header={<BackHeader title={title} />}>
      <ScreenScrollView>
        {query.status === 'loading' && <LoadingRows />}
        {query.status === 'failed' && <ReadFailure subject={subject} onRetry={query.retryRead} />}
        {query.status === 'ready' && (
          <EmptyState
            illustration={<IconTile icon={SearchX} color="stale" size={56} />}
            title={`Could not find ${subject}`}
            message="It is no longer on this device."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  lines: { flex: 1, gap: 8 },
});
