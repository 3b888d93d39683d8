import { Stack } from 'expo-router';

import { AlertFormProvider } from '../../../../features/alerts/alert-form';
import { STACK_PROPS } from '../../../../features/shell/stack-props';

export const unstable_settings = { anchor: 'index' };

export default function AlertsLayout() {
  return (
    <AlertFormProvider>
      <Stack {...STACK_PROPS} />
    </AlertFormProvider>
  );
}
