import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, closeSheet, Sheet, Text, useTheme } from '../../../ui';

export function LoadingIndicator() {
  const color = useTheme().colors.textSecondary;
  return <ActivityIndicator aria-label="Loading" color={color} style={styles.indicator} />;
}

export function NotFoundSheet({ title }: { title: string }) {
  return (
    <Sheet title={title}>
      <NotFoundMessage />
    </Sheet>
  );
}

export function NotFoundMessage() {
  return (
    <>
      <Text color="textSecondary">
        This place is not in the data on this device. Tap the map to look up another.
      </Text>
      <Button variant="secondary" label="Back to the map" onPress={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingVertical: 48 },
});
