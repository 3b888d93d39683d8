import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, FloatingCard, Icon, Text } from '../../../src/ui';
import { overlayState, type PendingConfirmation, type Toast } from '../stand-ins/dialogs';

function ToastView({ toast, bottom }: { toast: Toast; bottom: number }) {
  const isSuccess = toast.kind === 'success';
  return (
    <FloatingCard role="status" style={[styles.toast, { bottom }]}>
      <Icon
        icon={isSuccess ? CircleCheck : CircleAlert}
        color={isSuccess ? 'success' : 'warning'}
      />
      <Text weight="semibold" allowFontScaling={false} style={styles.toastText}>
        {toast.message}
      </Text>
    </FloatingCard>
  );
}

function ConfirmationDialog({ confirmation }: { confirmation: PendingConfirmation }) {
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

export function SystemOverlays({ bottomInset }: { bottomInset: number }) {
  const { toast, confirmation } = useStore(overlayState);
  return (
    <>
      {toast && <ToastView toast={toast} bottom={Math.max(bottomInset, 8)} />}
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '90%',
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: 25,
    pointerEvents: 'none',
  },
  toastText: { flexShrink: 1 },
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
