import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { useLayoutClass } from './use-layout';

const CENTERED_HEIGHT_FRACTION = 0.55;

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Stays at the top, to leave room for other content or the keyboard. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps) {
  const { height } = useWindowDimensions();
  // In landscape, the illustration would push the action off the screen.
  const hasIllustration = useLayoutClass() !== 'landscape' || action === undefined;
  return (
    <View
      style={[styles.container, !isCompact && { minHeight: height * CENTERED_HEIGHT_FRACTION }]}
    >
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
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  illustration: { marginBottom: 12 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
