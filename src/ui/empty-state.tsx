import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { useLayoutClass } from './use-layout';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  // In landscape, the illustration would push the action off the screen.
  const hasIllustration = useLayoutClass() !== 'landscape' || action === undefined;
  return (
    <View style={styles.container}>
      {hasIllustration && <View style={styles.illustration}>{illustration}</View>}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 24 },
  illustration: { marginBottom: 12 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
