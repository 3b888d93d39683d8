import { toast } from 'burnt';
import { Alert, Appearance, Keyboard, Platform, ToastAndroid } from 'react-native';

import type { Dialogs } from '../services/outputs';

/** burnt multiplies by 1000, and Android shows a short toast for any value but `ToastAndroid.LONG`. */
const ERROR_TOAST_DURATION = Platform.OS === 'android' ? ToastAndroid.LONG / 1000 : 5;

const TOAST_OPTIONS = {
  success: { preset: 'done', haptic: 'success', duration: 2 },
  error: { preset: 'error', haptic: 'error', duration: ERROR_TOAST_DURATION },
} as const;

/** Android shows only the title. iOS truncates a title to one line, and has a second for the rest. */
function splitToastText(text: string): { title: string; message?: string } {
  const sentenceEndIndex = text.indexOf('. ');
  if (Platform.OS === 'android' || sentenceEndIndex === -1) return { title: text };
  return { title: text.slice(0, sentenceEndIndex), message: text.slice(sentenceEndIndex + 2) };
}

export function createDialogs(): Dialogs {
  return {
    setTheme: (themeName) => Appearance.setColorScheme(themeName),
    showToast(message, kind) {
      // A toast at the top covers the warning banner, but the keyboard covers one at the bottom.
      const from = Keyboard.isVisible() ? 'top' : 'bottom';
      toast({ ...splitToastText(message), ...TOAST_OPTIONS[kind], from });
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
