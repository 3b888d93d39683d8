import { format } from 'date-fns/format';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';

import { joinText } from '../../core/descriptions/join-text';
import { getTargetName } from '../../core/descriptions/target-identity';
import type { RecordedIdentity } from '../../core/history/recorded-identity';
import type { AlertLevel } from '../../core/traffic/target';
import {
  Badge,
  CenteredSvg,
  Icon,
  IconTile,
  Text,
  Tile,
  Touchable,
  TrafficGlyph,
  useIsLargeText,
  useIsNarrowWindow,
} from '../../ui';

const GLYPH_EXTENT = 44;

interface RecordTileProps {
  /** Null for a visual sighting. */
  identity: RecordedIdentity | null;
  alertLevel?: AlertLevel;
}

export function RecordTile({ identity, alertLevel = 'none' }: RecordTileProps) {
  if (identity === null) return <IconTile icon={Eye} color="drone" size={GLYPH_EXTENT} />;
  const color = alertLevel === 'none' ? identity.kind : alertLevel;
  return (
    <Tile color={color} size={GLYPH_EXTENT}>
      <CenteredSvg size={GLYPH_EXTENT}>
        {identity.kind === 'drone' ? (
          <TrafficGlyph shape="drone" color={color} />
        ) : (
          <TrafficGlyph shape="arrow" color={color} transform="rotate(45)" />
        )}
      </CenteredSvg>
    </Tile>
  );
}

export function AlertLevelBadge({ alertLevel }: { alertLevel: AlertLevel }) {
  return alertLevel !== 'none' && <Badge label={alertLevel.toUpperCase()} color={alertLevel} />;
}

interface RecordRowProps extends RecordTileProps {
  epochMs: number;
  summary: string;
  hasSighting?: boolean;
  onPress: () => void;
}

/** The row of a history entry or of a sighting. */
export function RecordRow(props: RecordRowProps) {
  const { identity, alertLevel = 'none', epochMs, summary, hasSighting = false, onPress } = props;
  const isLargeText = useIsLargeText();
  const hasTile = !useIsNarrowWindow() && !isLargeText;
  const name = identity ? getTargetName(identity) : 'No Remote ID';
  const time = format(epochMs, 'h:mm a');
  const accessibilityLabel = joinText(
    [
      name,
      alertLevel === 'none' ? null : alertLevel,
      time,
      summary,
      hasSighting ? 'has a sighting' : null,
    ],
    ', ',
  );
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {hasTile && <RecordTile identity={identity} alertLevel={alertLevel} />}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.shrink}>
            {name}
          </Text>
          <AlertLevelBadge alertLevel={alertLevel} />
          <Text
            variant="caption"
            color="textSecondary"
            isNumeric
            style={!isLargeText && styles.time}
          >
            {time}
          </Text>
        </View>
        <View style={styles.summaryLine}>
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.content}>
            {summary}
          </Text>
          {hasSighting && <Icon icon={NotebookPen} color="accent" size={15} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  summaryLine: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 1 },
  shrink: { flexShrink: 1 },
  time: { marginLeft: 'auto' },
});
