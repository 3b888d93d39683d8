import type { WeatherAlert } from '@drone-airspace/contract';
import { StyleSheet, View } from 'react-native';

import { splitAlertText, type AlertParagraph } from '../../core/weather/alert-text';
import { Card, Text } from '../../ui';

export function AlertText({ alert }: { alert: WeatherAlert }) {
  return (
    <>
      <ParagraphCard paragraphs={splitAlertText(alert.description ?? '')} />
      <ParagraphCard paragraphs={[{ label: 'What to do', text: alert.instruction ?? '' }]} />
      <ParagraphCard
        paragraphs={[
          { label: 'Area', text: alert.area ?? '' },
          { label: 'Issued by', text: alert.sender ?? '' },
        ]}
      />
    </>
  );
}

/** Omits empty paragraphs, and renders nothing when all are empty. */
function ParagraphCard({ paragraphs }: { paragraphs: AlertParagraph[] }) {
  const visibleParagraphs = paragraphs.filter(({ text }) => text !== '');
  if (visibleParagraphs.length === 0) return null;
  return (
    <Card style={styles.paragraphCard}>
      {visibleParagraphs.map(({ label, text }, index) => (
        <View key={index} style={styles.paragraph}>
          {label !== null && (
            <Text variant="overline" color="textSecondary">
              {label}
            </Text>
          )}
          <Text selectable>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  paragraphCard: { gap: 16 },
  paragraph: { gap: 4 },
});
