import { createFakeAirspaceSource } from '../../dev/fakes/airspace/fake-airspace-source';
import { createFakeAlertDevice } from '../../dev/fakes/fake-alert-device';
import { createLokiDriver } from '../../dev/fakes/loki-driver';
import { createMemoryFiles } from '../../dev/fakes/memory-files';
import { createFakeTileSource } from '../../dev/fakes/tiles/fake-tile-source';
import { createSimulatedInputs } from '../../dev/simulator/inputs/simulated-inputs';
import type { PermissionStatuses } from '../../dev/simulator/inputs/simulated-system';
import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import type { Services } from '../../src/services/services';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeMap } from './fake-map';
import {
  createFakeAudio,
  createFakeClipboard,
  createFakeDialogs,
  createFakeHaptics,
  createFakeNotifications,
  createFakeSpeech,
} from './fake-outputs';
import { createFakeSharing } from './fake-sharing';
import { createFakeWeatherSource } from './fake-weather-source';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A permission that `permissions` omits is granted. */
export function createFakeServices({ permissions }: { permissions?: PermissionStatuses } = {}) {
  const clock = createSimulatedClock();
  const inputs = createSimulatedInputs(permissions);
  const files = createMemoryFiles();
  return {
    clock,
    ...inputs,
    keyValueStore: createFakeKeyValueStore(),
    database: createLokiDriver({ isPersistent: false }),
    files,
    airspaceSource: createFakeAirspaceSource({ clock, files }),
    tileSource: createFakeTileSource({ clock, files }),
    weatherSource: createFakeWeatherSource(clock),
    audio: createFakeAudio(),
    haptics: createFakeHaptics(),
    speech: createFakeSpeech(),
    notifications: createFakeNotifications(),
    dialogs: createFakeDialogs(),
    clipboard: createFakeClipboard(),
    sharing: createFakeSharing(),
    map: createFakeMap(),
    StatusBar: () => null,
    alertDevice: createFakeAlertDevice(clock),
  } satisfies Services;
}
