import { Stack } from 'expo-router';

import { PreflightProvider } from '../../../features/preflight/preflight-context';
import { STACK_PROPS } from '../../../features/shell/stack-props';

/** A link to a finding opens it over Preflight, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export default function PreflightLayout() {
  return (
    <PreflightProvider>
      <Stack {...STACK_PROPS} />
    </PreflightProvider>
  );
}
