import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppProviders } from './providers/app-providers';
import { superviseRuntime } from './runtime/supervise-runtime';
import type { Services } from './services/services';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the runtime, then mounts the screens. `Wrapper` is mounted around the router. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const runtimeStore = superviseRuntime(services);

  registerRootComponent(function App() {
    const runtime = useStore(runtimeStore);
    if (runtime === null) return null;
    return (
      <AppProviders services={services} runtime={runtime}>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </AppProviders>
    );
  });
}
