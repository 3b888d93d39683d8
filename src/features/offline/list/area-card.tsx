import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAreaStale, type OfflineArea } from '../../../core/offline/offline-area';
import { useEpochMs } from '../../../providers/use-epoch-ms';
import { useDeviceState } from '../../../providers/use-runtime-state';
import {
  Button,
  Card,
  Divider,
  IconButton,
  RADIUS,
  RowMessage,
  Text,
  useIsLargeText,
  useTextScale,
  useTheme,
  useTint,
} from '../../../ui';
import { AreaAction } from './area-action';
import { AreaThumbnail } from './area-thumbnail';
import { describeArea, describeGaps, describeNextStep } from './describe-area';
import { SwipeToDelete } from './swipe-to-delete';
import { useAreaRemoval } from './use-area-removal';

/** With less room for the text, the action moves to a line of its own. */
const MIN_TEXT_WIDTH = 100;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function ProgressBar({ area }: { area: OfflineArea }) {
  const { colors } = useTheme();
  const percentage = Math.round(area.progress.fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${percentage}% downloaded`}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

function AreaSummary({ area, onDelete }: { area: OfflineArea; onDelete: () => void }) {
  const isOnline = useDeviceState((state) => state.isInternetReachable);
  const lines = describeArea(area, useEpochMs(), isOnline);
  const textScale = useTextScale();
  return (
    <View
      accessible
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onDelete}
      style={[styles.summary, { flexBasis: MIN_TEXT_WIDTH * textScale }]}
    >
      <Text variant="rowTitle">{area.name}</Text>
      {lines.map(({ text, color = 'textSecondary' }, index) => (
        <Text key={index} variant="caption" color={color} isNumeric={area.status === 'downloading'}>
          {text}
        </Text>
      ))}
      {area.status === 'downloading' && <ProgressBar area={area} />}
    </View>
  );
}

function NextStep({ area, onCancel }: { area: OfflineArea; onCancel: () => void }) {
  return (
    <>
      <Divider />
      <View style={styles.nextStep}>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {describeNextStep(area)}
        </Text>
        <Button
          variant="link"
          label="Cancel"
          accessibilityLabel={`Cancel the download of ${area.name}`}
          onPress={onCancel}
        />
      </View>
    </>
  );
}

interface AreaCardProps {
  area: OfflineArea;
  /** Shows Delete instead of the area's action, for users who do not swipe. */
  isEditing: boolean;
}

export const AreaCard = memo(function AreaCard({ area, isEditing }: AreaCardProps) {
  const { requestDeletion, requestCancellation } = useAreaRemoval(area);
  const isStale = isAreaStale(area, useEpochMs());
  const isLargeText = useIsLargeText();
  const warningTint = useTint('warning');
  const gaps = area.contents && describeGaps(area.contents);
  return (
    <SwipeToDelete onDelete={requestDeletion}>
      <Card style={styles.card}>
        <View style={styles.row}>
          {!isLargeText && <AreaThumbnail area={area} />}
          <AreaSummary area={area} onDelete={requestDeletion} />
          {isEditing ? (
            <IconButton
              icon={Trash}
              color="warning"
              accessibilityLabel={`Delete ${area.name}`}
              onPress={requestDeletion}
              style={{ borderRadius: RADIUS.field, backgroundColor: warningTint }}
            />
          ) : (
            <AreaAction area={area} isStale={isStale} />
          )}
        </View>
        {gaps !== null && <RowMessage kind="caution" message={gaps} />}
        {area.status !== 'ready' && <NextStep area={area} onCancel={requestCancellation} />}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 12, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingVertical: 12,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  track: { height: 6, marginTop: 6, borderRadius: 3, overflow: 'hidden' },
  bar: { height: 6, borderRadius: 3 },
  nextStep: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 4 },
  hint: { flex: 1, paddingVertical: 8 },
});
