import type { Services } from '../../src/services/services';
import type { Clock } from '../../src/services/system';
import { createDevSources } from '../fakes/create-dev-sources';
import { createLokiDriver } from '../fakes/loki-driver';
import { MEMORY_URI_PREFIX } from '../fakes/memory-files';
import { createSimulatedAlertDevice } from '../simulator/faults/create-simulated-alert-device';
import { injectFaults } from '../simulator/faults/inject-faults';
import type { SimulatedInputs } from '../simulator/inputs/simulated-inputs';
import type { Simulator } from '../simulator/simulator';
import { createMapComponents } from './map/create-map-components';
import { createAudio } from './stand-ins/audio';
import { dialogs, notifications } from './stand-ins/dialogs';
import { createBrowserFiles } from './stand-ins/files';
import { createPermissions } from './stand-ins/permissions';
import { sharing } from './stand-ins/sharing';
import { StatusBar } from './stand-ins/status-bar';
import { clipboard, haptics, keyValueStore, speech } from './stand-ins/web-apis';

export function createBrowserServices(
  simulator: Simulator,
  clock: Clock,
  inputs: SimulatedInputs,
): Services {
  const files = createBrowserFiles();
  const apiUrl =
    new URLSearchParams(window.parent.location.search).get('apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL;
  return injectFaults(simulator, {
    ...inputs,
    clock,
    permissions: createPermissions(inputs.lifecycle, window.automationOptions?.permissions),
    keyValueStore,
    database: createLokiDriver({ isPersistent: true }),
    files,
    ...createDevSources({ apiUrl, clock, files, isFaultActive: simulator.isFaultActive }),
    alertDevice: createSimulatedAlertDevice(simulator, clock),
    audio: createAudio(),
    haptics,
    speech,
    notifications,
    dialogs,
    clipboard,
    sharing,
    map: createMapComponents((uri) => files.contents.get(uri.slice(MEMORY_URI_PREFIX.length))),
    StatusBar,
  });
}
