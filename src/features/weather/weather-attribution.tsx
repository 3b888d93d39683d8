import type { WeatherSnapshot } from '@drone-airspace/contract';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '../../providers/use-open-url';
import { Text, Touchable } from '../../ui';

/** Open-Meteo's license requires its link on the screen that displays its data. */
export function WeatherAttribution({ attributions }: Pick<WeatherSnapshot, 'attributions'>) {
  const openUrl = useOpenUrl();
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary" align="center">
        Advisory only, not an official briefing. Data&nbsp;from
      </Text>
      <View style={styles.links}>
        {attributions.map(({ name, url }) => (
          <Touchable key={url} role="link" onPress={() => openUrl(url)}>
            <Text variant="caption" weight="medium" color="accent">
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
});
