import { act } from '@testing-library/react-native';

import type { AreaRequest } from '../../src/core/offline/offline-area';
import type { Runtime } from '../../src/runtime/create-runtime';
import { buildAreaRequest } from '../builders/offline';

export const LIST_URL = '/settings/offline-areas';

export function addArea({ runtime }: { runtime: Runtime }, overrides?: Partial<AreaRequest>) {
  return act(() => runtime.offlineAreas.addArea(buildAreaRequest(overrides)));
}
