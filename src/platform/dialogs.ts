import { toast } from 'burnt';
import { Alert, Platform } from 'react-native';

import type { Dialogs } from '../services/outputs';

const TOAST_OPTIONS = {
  success: { preset: 'done', haptic: 'success', duration: 2 },
  error: { preset: 'error', haptic: 'error', duration: 5 },
} as const;

/** Android shows only the title. iOS truncates a title to one line, and has a second for the rest. */
function splitToastText(text: string): { title: string; message?: string } {
  const sentenceEndIndex = text.indexOf('. ');
  if (Platform.OS === 'android' || sentenceEndIndex === -1) return { title: text };
  return { title: text.slice(0, sentenceEndIndex), message: text.slice(sentenceEndIndex + 2) };
}

export function createDialogs(): Dialogs {
  return {
    showToast(message, kind) {
      toast({ ...splitToastText(message), ...TOAST_OPTIONS[kind] });
    },
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              onPress: () => resolve(true),
            },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}
