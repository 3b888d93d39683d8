import { StyleSheet, View } from 'react-native';

import { Text, useTextScale } from '../../ui';

const COLUMN_WIDTH = 124;

export interface RecordCell {
  value: string;
  caption: string;
}

function useColumnStyle() {
  return { width: COLUMN_WIDTH * useTextScale(), alignItems: 'flex-end' } as const;
}

export function ColumnTitles({ titles }: { titles: readonly string[] }) {
  const columnStyle = useColumnStyle();
  return (
    <View aria-hidden style={[styles.columns, styles.titles]}>
      {titles.map((title) => (
        <View key={title} style={columnStyle}>
          <Text variant="overline" color="textSecondary">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A null cell is an unknown value. */
export function ColumnCells({ cells }: { cells: readonly (RecordCell | null)[] }) {
  const columnStyle = useColumnStyle();
  return (
    <View style={styles.columns}>
      {cells.map((cell, index) => (
        <View key={index} style={columnStyle}>
          {cell && (
            <Text weight="medium" isNumeric>
              {cell.value}
            </Text>
          )}
          <Text variant="caption" color="textSecondary" align="right">
            {cell?.caption ?? 'Unknown'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  titles: { alignSelf: 'flex-start', paddingTop: 4, paddingRight: 12 },
});
