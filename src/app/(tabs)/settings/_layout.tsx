import { Stack } from 'expo-router';

import { STACK_PROPS } from '../../../features/shell/stack-props';

/** A link to a settings screen opens it over Settings, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout() {
  return <Stack {...STACK_PROPS} />;
}
