import { Stack } from 'expo-router';

import { AlertBannerFrame } from '../features/shell/alert-banner-frame';
import { AppFrame } from '../features/shell/app-frame';
import { renderScreenLayout } from '../providers/screen-visibility';
import { useSettings } from '../providers/use-runtime-state';

export { RecoveryScreen as ErrorBoundary } from '../features/shell/recovery-screen';

export default function RootLayout() {
  const hasCompletedOnboarding = useSettings((settings) => settings.hasCompletedOnboarding);
  return (
    <AppFrame>
      <AlertBannerFrame>
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          <Stack.Protected guard={hasCompletedOnboarding}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="flight-site" />
            {/* A back swipe from anywhere would compete with the corner handles on iOS 26. */}
            <Stack.Screen name="add-area" options={{ fullScreenGestureEnabled: false }} />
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
