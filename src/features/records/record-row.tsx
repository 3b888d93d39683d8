import { format } from 'date-fns/format';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';

import { joinText } from '../../core/descriptions/join-text';
import { getTargetName } from '../../core/descriptions/target-identity';
import { Icon, Text, Touchable, useIsLargeText } from '../../ui';
import { ColumnCells, type RecordCell } from './record-columns';
import { AlertLevelBadge, RecordTile, useHasRowTiles, type RecordTileProps } from './record-tile';

interface RecordRowProps extends RecordTileProps {
  epochMs: number;
  summary: string;
  /** The columns of a wide row, which replace its time. */
  cells?: (RecordCell | null)[];
  hasSighting?: boolean;
  onPress: () => void;
}

/** The row of a history entry or of a sighting. */
export function RecordRow(props: RecordRowProps) {
  const { identity, alertLevel = 'none', summary, cells, hasSighting = false } = props;
  const isLargeText = useIsLargeText();
  const hasTile = useHasRowTiles();
  const name = identity ? getTargetName(identity) : 'No Remote ID';
  const time = cells ? null : format(props.epochMs, 'h:mm a');
  return (
    <Touchable onPress={props.onPress} style={styles.row}>
      {hasTile && <RecordTile identity={identity} alertLevel={alertLevel} />}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <Text variant="rowTitle" style={styles.name}>
              {name}
            </Text>
            <AlertLevelBadge alertLevel={alertLevel} />
            {hasSighting && (
              <View role="img" aria-label="has a sighting">
                <Icon icon={NotebookPen} color="accent" size={isLargeText ? 22 : 15} />
              </View>
            )}
          </View>
          {!isLargeText && (
            <Text variant="caption" color="textSecondary" isNumeric style={styles.time}>
              {time}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? 3 : 2}>
          {isLargeText ? joinText([time, summary]) : summary}
        </Text>
      </View>
      {cells && <ColumnCells cells={cells} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  content: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', gap: 8 },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexShrink: 1 },
  time: { paddingTop: 2 },
});
