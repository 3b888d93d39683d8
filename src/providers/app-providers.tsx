import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '../runtime/create-runtime';
import type { Services } from '../services/services';
import { ThemeContext, THEMES } from '../ui';
import { AppContext } from './app-context';

interface AppProvidersProps {
  services: Services;
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ services, runtime, children }: AppProvidersProps) {
  const appContextValue = useMemo(() => ({ services, runtime }), [services, runtime]);
  const themeName = useStore(runtime.settings.state, (settings) => settings.theme);

  return (
    <AppContext value={appContextValue}>
      <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>
    </AppContext>
  );
}
