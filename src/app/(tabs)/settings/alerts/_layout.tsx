import { Stack } from 'expo-router';

import { AlertFormProvider } from '../../../../features/alerts/alert-form';
import { renderScreenLayout } from '../../../../providers/screen-visibility';

export const unstable_settings = { anchor: 'index' };

export default function AlertsLayout() {
  return (
    <AlertFormProvider>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
    </AlertFormProvider>
  );
}
