import { StyleSheet, View } from 'react-native';

import type { PreflightResult } from '../../core/preflight/run-preflight';
import { DISCLAIMER_TEXT, UNCHECKED_ITEMS_TEXT } from '../../core/preflight/verdict';
import { Card, SectionHeader, Text, useIsLargeText, useIsNarrowWindow } from '../../ui';
import { WeatherAttribution } from '../weather/weather-attribution';

/** What the check is based on, and what it leaves out. */
export function CheckScope({ result: { sourceAges, input } }: { result: PreflightResult }) {
  const isNarrow = useIsNarrowWindow();
  const isStacked = useIsLargeText() || isNarrow;
  return (
    <>
      <SectionHeader title="Not checked" />
      <Card style={styles.card}>
        <Text>{UNCHECKED_ITEMS_TEXT}</Text>
        <Text variant="caption" color="textSecondary">
          {DISCLAIMER_TEXT}
        </Text>
      </Card>
      <SectionHeader title="Sources" />
      <Card style={styles.card}>
        {sourceAges.map(({ name, description, isCurrent }) => (
          <View key={name} accessible style={!isStacked && styles.sourceRow}>
            <Text variant="caption" weight="medium">
              {name}
            </Text>
            <Text variant="caption" color={isCurrent ? 'textSecondary' : 'caution'}>
              {description}
            </Text>
          </View>
        ))}
      </Card>
      {input.weather && <WeatherAttribution attributions={input.weather.attributions} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  sourceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
