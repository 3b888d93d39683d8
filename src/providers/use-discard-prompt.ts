import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useServices } from './app-context';

/** Asks before any navigation removes the current screen while `hasUnsavedEdits` is true. */
export function useDiscardPrompt(hasUnsavedEdits: boolean, message: string): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void dialogs
      .requestConfirmation({
        title: 'Discard changes?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => {
        if (isConfirmed) navigation.dispatch(data.action);
      });
  });
}
