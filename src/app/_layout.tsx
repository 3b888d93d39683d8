import { Stack } from 'expo-router';

import { AppFrame } from '../features/shell/app-frame';
import { renderScreenLayout } from '../providers/screen-visibility';

export { RecoveryScreen as ErrorBoundary } from '../features/shell/recovery-screen';

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </AppFrame>
  );
}
