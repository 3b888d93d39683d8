import {
  buildDroneBroadcast,
  buildLocationFix,
  buildTrafficReport,
  concatBytes,
  encodeDroneBroadcast,
  encodeHeartbeat,
  encodeOwnshipReport,
  encodeServiceData,
  encodeTrafficReport,
  offsetFromCenter,
  type DroneBroadcast,
  type TrafficReportFields,
} from '../../dev/simulator/encoders';
import {
  startSimulatedMonitor,
  type SimulatedMonitorOptions,
} from '../../dev/simulator/recording/simulated-monitor';
import type { AlertSettings } from '../../src/core/alerts/alert-settings';
import type { LocationFix } from '../../src/core/traffic/location-fix';
import type { Target } from '../../src/core/traffic/target';
import type { PermissionName, PermissionStatus } from '../../src/services/system';
import {
  createFakeAudio,
  createFakeHaptics,
  createFakeNotifications,
  createFakeSpeech,
} from '../fakes/fake-outputs';

/** The ellipsoid altitude of sea level at the default center. */
export const SEA_LEVEL_GEO_FT = -106;

/** The inputs that the harness repeats each second. Null or false stops one. */
interface PeriodicInputs {
  fix: Partial<LocationFix> | null;
  pressureHpa: number | null;
  hasHeartbeat: boolean;
}

type HarnessOptions = Partial<PeriodicInputs> &
  SimulatedMonitorOptions & { alerts?: Partial<AlertSettings> };

/** A position relative to the default center. */
interface Offset {
  distanceNm?: number;
  bearingDeg?: number;
}

/** By default, a northbound aircraft north of the center at 300 ft, which never converges. */
export function encodeAircraft({
  distanceNm = 5,
  bearingDeg = 0,
  ...fields
}: Offset & Partial<TrafficReportFields> = {}): Uint8Array {
  const position = offsetFromCenter(distanceNm, bearingDeg);
  return encodeTrafficReport(
    buildTrafficReport({ position, pressureAltFt: 300, trackDeg: 0, ...fields }),
  );
}

/** By default, a receiver at rest at the center, at a pressure altitude of 0 ft. */
export function encodeReceiverOwnship(fields: Partial<TrafficReportFields> = {}): Uint8Array {
  const defaults = {
    address: 'F00000',
    position: offsetFromCenter(0),
    pressureAltFt: 0,
    speedKt: 0,
  };
  return encodeOwnshipReport(buildTrafficReport({ ...defaults, ...fields }));
}

/**
 * Drives the production traffic monitor with encoded bytes. By default the user stands at sea level
 * in the standard atmosphere, with a barometer and a connected receiver.
 */
export function startHarness({
  fix = {},
  pressureHpa = 1013.25,
  hasHeartbeat = true,
  alerts,
  ...options
}: HarnessOptions = {}) {
  const periodicInputs: PeriodicInputs = { fix, pressureHpa, hasHeartbeat };
  const outputs = {
    audio: createFakeAudio(),
    haptics: createFakeHaptics(),
    speech: createFakeSpeech(),
    notifications: createFakeNotifications(),
  };
  const simulation = startSimulatedMonitor({
    permissions: options.permissions,
    settings: { ...options.settings, alerts },
    services: { ...outputs, ...options.services },
  });
  const { monitor, clock, inputs, device } = simulation;

  const sendFrames = (...frames: Uint8Array[]) =>
    inputs.udpListener.emitDatagram(concatBytes(frames));

  function sendPeriodicInputs(): void {
    if (periodicInputs.pressureHpa) inputs.barometer.emitPressure(periodicInputs.pressureHpa);
    if (periodicInputs.fix) inputs.location.emitFix(buildLocationFix(periodicInputs.fix));
    if (periodicInputs.hasHeartbeat) sendFrames(encodeHeartbeat());
  }

  function getSnapshot() {
    monitor.reassessTraffic();
    return monitor.snapshot.getState();
  }

  sendPeriodicInputs();

  return {
    ...simulation,
    ...outputs,
    periodicInputs,
    sendFrames,
    getSnapshot,
    sendAircraft: (fields?: Parameters<typeof encodeAircraft>[0]) =>
      sendFrames(encodeAircraft(fields)),
    /** By default, a northbound drone north of the center at 200 ft MSL. */
    sendDrone({
      distanceNm = 5,
      bearingDeg = 0,
      ...fields
    }: Offset & Partial<DroneBroadcast> = {}) {
      const position = offsetFromCenter(distanceNm, bearingDeg);
      inputs.remoteIdScanner.emitAdvertisement(
        encodeDroneBroadcast(buildDroneBroadcast({ position, ...fields })),
      );
    },
    sendDroneMessage(
      message: Uint8Array,
      broadcasterAddress = buildDroneBroadcast().broadcasterAddress,
    ) {
      inputs.remoteIdScanner.emitAdvertisement({
        broadcasterAddress,
        rssi: null,
        serviceData: encodeServiceData(message),
      });
    },
    /** `onSecond` runs at the end of each second, with the number of seconds so far. */
    advanceSeconds(secondCount: number, onSecond?: (elapsedS: number) => void) {
      for (let elapsedS = 1; elapsedS <= secondCount; elapsedS += 1) {
        clock.advanceTime(1000);
        sendPeriodicInputs();
        onSecond?.(elapsedS);
      }
    },
    setPermission(name: PermissionName, status: PermissionStatus) {
      device.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
    },
    /** Returns the only target, or the only one of `kind`. */
    getTarget(kind?: Target['kind']): Target {
      const targets = getSnapshot().targets.filter((target) => !kind || target.kind === kind);
      const [target] = targets;
      if (!target || targets.length > 1) {
        throw new Error(`Expected one target, found ${targets.length}`);
      }
      return target;
    },
    getTones: () => outputs.audio.playedTones.map(({ tone }) => tone),
  };
}
