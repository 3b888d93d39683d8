import { Modal, StyleSheet, View } from 'react-native';

import { Button, FloatingCard, Text } from '../../../src/ui';
import type { PendingConfirmation } from '../stand-ins/dialogs';

export function ConfirmationDialog({ confirmation }: { confirmation: PendingConfirmation }) {
  const { title, message, cancelLabel, confirmLabel, isDestructive, resolve } = confirmation;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => resolve(false)}>
      <View style={styles.backdrop}>
        <FloatingCard style={styles.dialog}>
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.actions}>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => resolve(false)}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolve(true)}
              style={styles.action}
            />
          </View>
        </FloatingCard>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  dialog: { width: 296, padding: 20, gap: 8, borderRadius: 30 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  action: { flexGrow: 1, minWidth: 120, borderRadius: 24 },
});
