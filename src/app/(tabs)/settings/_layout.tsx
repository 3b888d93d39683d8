import { Stack } from 'expo-router';

import { renderScreenLayout } from '../../../providers/screen-visibility';

/** A link to a settings screen opens it over Settings, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout() {
  return <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />;
}
