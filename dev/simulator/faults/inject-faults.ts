import type {
  RemoteIdScanner,
  ScannerState,
  SocketState,
  UdpListener,
} from '../../../src/services/sensors';
import type { Services } from '../../../src/services/services';
import {
  PERMISSION_NAMES,
  type AppLifecycle,
  type PermissionName,
  type Permissions,
  type Unsubscribe,
} from '../../../src/services/system';
import { combineSubscriptions } from '../inputs/emitter';
import type { Simulator } from '../simulator';
import type { FaultName } from './faults';
import { injectMapFault } from './inject-map-fault';

type Watch<Value> = (listener: (value: Value) => void) => Unsubscribe;

/** A source must deliver before it can be lost, so a loss fault starts after this delay. */
const LOSS_DELAY_MS = 1000;
const OWNSHIP_MESSAGE_ID = 0x0a;
const LOW_VOLUME = 0.05;
const LOW_FREE_BYTES = 8_000_000;

/** Reports `faultValue` instead of the values of `watch` while the fault is active. */
function overrideWatch<Value>(
  simulator: Simulator,
  faultName: FaultName,
  faultValue: Value,
  watch: Watch<Value>,
): Watch<Value> {
  return (listener) => {
    let actualValue: Value | undefined;
    function reportValue(): void {
      const value = simulator.isFaultActive(faultName) ? faultValue : actualValue;
      if (value !== undefined) listener(value);
    }
    return combineSubscriptions(
      watch((value) => {
        actualValue = value;
        reportValue();
      }),
      simulator.watchFaultChanges(faultName, reportValue),
    );
  };
}

/** Returns a function to call on each delivery, which says whether the fault drops it. */
function createLossCheck(simulator: Simulator, { clock }: Services, faultName: FaultName) {
  let firstDeliveryAtMs: number | undefined;
  return () => {
    firstDeliveryAtMs ??= clock.getMonotonicMs();
    const hasDelayElapsed = clock.getMonotonicMs() - firstDeliveryAtMs >= LOSS_DELAY_MS;
    return hasDelayElapsed && simulator.isFaultActive(faultName);
  };
}

function injectUdpFaults(simulator: Simulator, services: Services): UdpListener {
  const isReceiverLost = createLossCheck(simulator, services, 'heartbeatTimeout');
  const isGpsLost = createLossCheck(simulator, services, 'gpsLost');
  const isDropped = (datagram: Uint8Array) =>
    isReceiverLost() ||
    simulator.isFaultActive('noReceiver') ||
    simulator.isFaultActive('portInUse') ||
    (datagram[1] === OWNSHIP_MESSAGE_ID && isGpsLost());
  return {
    bindSocket(port, { onDatagram, onStateChange }) {
      const watchState = overrideWatch<SocketState>(
        simulator,
        'portInUse',
        'portInUse',
        (listener) =>
          services.udpListener.bindSocket(port, {
            onStateChange: listener,
            onDatagram(datagram, senderAddress) {
              if (!isDropped(datagram)) onDatagram(datagram, senderAddress);
            },
          }),
      );
      return watchState(onStateChange);
    },
  };
}

function injectScannerFaults(simulator: Simulator, scanner: RemoteIdScanner): RemoteIdScanner {
  return {
    startScan({ onAdvertisement, onStateChange }) {
      const watchState = overrideWatch<ScannerState>(
        simulator,
        'bluetoothOff',
        'poweredOff',
        (listener) =>
          scanner.startScan({
            onStateChange: listener,
            onAdvertisement(advertisement) {
              if (!simulator.isFaultActive('bluetoothOff')) onAdvertisement(advertisement);
            },
          }),
      );
      return watchState(onStateChange);
    },
  };
}

function injectPermissionFaults(simulator: Simulator, permissions: Permissions): Permissions {
  const overrideStatus = (readStatus: Permissions['getStatus']) => (name: PermissionName) =>
    simulator.isFaultActive(`${name}Denied`)
      ? Promise.resolve('denied' as const)
      : readStatus(name);
  return {
    ...permissions,
    getStatus: overrideStatus(permissions.getStatus),
    requestPermission: overrideStatus(permissions.requestPermission),
  };
}

/** A user changes a permission in the system settings, so the app leaves the foreground for it. */
function injectLifecycleFaults(simulator: Simulator, lifecycle: AppLifecycle): AppLifecycle {
  return {
    ...lifecycle,
    watchForeground: (listener) =>
      combineSubscriptions(
        lifecycle.watchForeground(listener),
        ...PERMISSION_NAMES.map((name) =>
          simulator.watchFaultChanges(`${name}Denied`, () => {
            listener(false);
            listener(true);
          }),
        ),
      ),
  };
}

/** Wraps native or simulated `services` so that they show the simulator's active faults. */
export function injectFaults(simulator: Simulator, services: Services): Services {
  const { audio, connectivity, files, location } = services;
  const isGpsLost = createLossCheck(simulator, services, 'gpsLost');
  const offlineState = { isInternetReachable: false };
  return {
    ...services,
    udpListener: injectUdpFaults(simulator, services),
    remoteIdScanner: injectScannerFaults(simulator, services.remoteIdScanner),
    permissions: injectPermissionFaults(simulator, services.permissions),
    lifecycle: injectLifecycleFaults(simulator, services.lifecycle),
    map: injectMapFault(simulator, services.map),
    location: {
      watchLocation: (listener) =>
        location.watchLocation((fix) => {
          if (!isGpsLost()) listener(fix);
        }),
    },
    connectivity: {
      watchConnectivity: overrideWatch(
        simulator,
        'offline',
        offlineState,
        connectivity.watchConnectivity,
      ),
    },
    files: {
      ...files,
      getFreeBytes: () =>
        simulator.isFaultActive('storageFull')
          ? Promise.resolve(LOW_FREE_BYTES)
          : files.getFreeBytes(),
    },
    audio: {
      ...audio,
      watchVolume: overrideWatch(simulator, 'lowVolume', LOW_VOLUME, audio.watchVolume),
    },
  };
}
