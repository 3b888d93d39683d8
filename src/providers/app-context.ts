import { createContext, use } from 'react';

import type { Runtime } from '../runtime/create-runtime';
import type { Services } from '../services/services';

interface AppContextValue {
  services: Services;
  runtime: Runtime;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('AppContext is missing: mount AppProviders above this hook');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useRuntime(): Runtime {
  return useAppContext().runtime;
}
