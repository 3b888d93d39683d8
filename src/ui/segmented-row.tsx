import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from './segmented-control';
import { Text } from './text';
import { useTextScale } from './use-layout';

const TITLE_WIDTH = 80;
const MIN_CONTROL_WIDTH = 168;

type SegmentedRowProps<Value> = Omit<
  ComponentProps<typeof SegmentedControl<Value>>,
  'accessibilityLabel'
> & { title: string };

/** A list row with a one-word title and a few short choices, which wrap at large text sizes. */
export function SegmentedRow<Value>({ title, ...controlProps }: SegmentedRowProps<Value>) {
  const textScale = useTextScale();
  return (
    <View style={styles.row}>
      <Text weight="medium" style={[styles.column, { flexBasis: TITLE_WIDTH * textScale }]}>
        {title}
      </Text>
      <View style={[styles.column, { flexBasis: MIN_CONTROL_WIDTH * textScale }]}>
        <SegmentedControl accessibilityLabel={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingVertical: 8 },
  column: { flexGrow: 1, flexShrink: 1 },
});
