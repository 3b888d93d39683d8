import type { LocationFix } from '../../../src/core/traffic/location-fix';
import { createEmitter } from './emitter';
import { createSimulatedRemoteIdScanner, createSimulatedUdpListener } from './simulated-radios';
import {
  createSimulatedConnectivity,
  createSimulatedLifecycle,
  createSimulatedPermissions,
  type PermissionStatuses,
} from './simulated-system';

export type SimulatedInputs = ReturnType<typeof createSimulatedInputs>;

/** The input services, each with extra functions that produce its events synchronously. */
export function createSimulatedInputs(permissionStatuses?: PermissionStatuses) {
  const fixes = createEmitter<LocationFix>();
  const headings = createEmitter<number>();
  const pressures = createEmitter<number>();
  return {
    permissions: createSimulatedPermissions(permissionStatuses),
    connectivity: createSimulatedConnectivity(),
    lifecycle: createSimulatedLifecycle(),
    remoteIdScanner: createSimulatedRemoteIdScanner(),
    udpListener: createSimulatedUdpListener(),
    location: {
      watchLocation: fixes.subscribe,
      emitFix: fixes.emit,
      getListenerCount: fixes.getListenerCount,
    },
    compass: {
      watchHeading: headings.subscribe,
      emitHeading: headings.emit,
      getListenerCount: headings.getListenerCount,
    },
    barometer: {
      watchPressure: pressures.subscribe,
      emitPressure: pressures.emit,
      getListenerCount: pressures.getListenerCount,
    },
  };
}
