import { Stack } from 'expo-router';

import { AlertBannerFrame } from '../features/shell/alert-banner-frame';
import { AppFrame } from '../features/shell/app-frame';
import { STACK_PROPS } from '../features/shell/stack-props';
import { useSettings } from '../providers/use-runtime-state';

export { RecoveryScreen as ErrorBoundary } from '../features/shell/recovery-screen';

export default function RootLayout() {
  const hasCompletedOnboarding = useSettings((settings) => settings.hasCompletedOnboarding);
  return (
    <AppFrame>
      <AlertBannerFrame>
        <Stack {...STACK_PROPS}>
          <Stack.Protected guard={hasCompletedOnboarding}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="flight-site" />
            <Stack.Screen name="add-area" />
            <Stack.Screen name="history/[id]" />
            <Stack.Screen name="sightings/[id]" />
            <Stack.Screen name="sightings/edit" />
            <Stack.Screen name="sightings/position" />
          </Stack.Protected>
          <Stack.Protected guard={!hasCompletedOnboarding}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </AlertBannerFrame>
    </AppFrame>
  );
}
