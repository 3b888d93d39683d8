import { Stack } from 'expo-router';

import { renderScreenLayout } from '../../../providers/screen-visibility';

/** A link to an alert opens it over Weather, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function WeatherLayout() {
  return <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />;
}
