import { Stack } from 'expo-router';

import { STACK_PROPS } from '../../../features/shell/stack-props';

/** A link to an alert opens it over Weather, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function WeatherLayout() {
  return <Stack {...STACK_PROPS} />;
}
