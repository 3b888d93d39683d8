import { Stack } from 'expo-router';

import { PreflightProvider } from '../../../features/preflight/preflight-context';
import { renderScreenLayout } from '../../../providers/screen-visibility';

/** A link to a finding opens it over Preflight, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function PreflightLayout() {
  return (
    <PreflightProvider>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
    </PreflightProvider>
  );
}
