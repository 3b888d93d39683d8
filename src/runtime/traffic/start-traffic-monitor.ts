import { shallow } from 'zustand/vanilla/shallow';

import type { AlertEvent } from '../../core/alerts/alert-event';
import { ASSESSMENT_INTERVAL_MS, TrafficEngine } from '../../core/traffic/traffic-engine';
import type { Services } from '../../services/services';
import type { DeviceMonitor } from '../device-monitor';
import type { SettingsStore } from '../settings-store';
import { createAnnunciator, type OutputServices } from './annunciator';
import type { InputContext } from './input-context';
import { createIsolatedStore, type IsolatedStore } from './isolation';
import { createReceiverInput } from './receiver-input';
import { createScanInput } from './scan-input';
import { createSensorInput } from './sensor-input';
import type { TrafficMonitor } from './traffic-monitor';

const PUBLISH_INTERVAL_MS = 500;
/** Shorter than both intervals, so that a timer that fires early skips neither. */
const TICK_INTERVAL_MS = 250;

export type TrafficServices = OutputServices &
  Pick<
    Services,
    'connectivity' | 'remoteIdScanner' | 'udpListener' | 'location' | 'compass' | 'barometer'
  >;

interface TrafficMonitorDependencies {
  services: TrafficServices;
  settings: Pick<SettingsStore, 'state'>;
  device: Pick<DeviceMonitor, 'state'>;
}

function publishIfChanged<State>(store: IsolatedStore<State>, state: State): void {
  if (!shallow(store.getState(), state)) store.replaceState(state);
}

export function startTrafficMonitor({
  services,
  settings,
  device,
}: TrafficMonitorDependencies): TrafficMonitor {
  const { clock } = services;
  const startedAtMs = clock.getMonotonicMs();
  const pendingEvents: AlertEvent[] = [];
  const emitEvent = (event: AlertEvent) => void pendingEvents.push(event);
  const engine = new TrafficEngine(settings.state.getState().alerts, emitEvent);
  const annunciator = createAnnunciator(
    services,
    engine,
    settings.state.getState,
    device.state.getState,
  );

  const inputContext: InputContext = { clock, engine, emitEvent, advanceTime, reassessTraffic };
  const receiver = createReceiverInput(services.udpListener, inputContext);
  const scan = createScanInput(services.remoteIdScanner, inputContext);
  const sensors = createSensorInput(services, inputContext);

  const snapshot = createIsolatedStore(engine.createSnapshot(startedAtMs));
  const receiverStatus = createIsolatedStore(receiver.getStatus(startedAtMs));
  const scanStatus = createIsolatedStore(scan.getStatus(startedAtMs));
  let nextAssessmentAtMs = startedAtMs;
  let nextPublishAtMs = startedAtMs;
  let nextTickAtMs = startedAtMs;
  let isWarningSignaled = false;
  let isStopped = false;

  function computeNextDueMs(intervalMs: number, nowMs: number): number {
    return nowMs + intervalMs - ((nowMs - startedAtMs) % intervalMs);
  }

  // Every input calls this, because Android pauses the timer in the background.
  function advanceTime(nowMs: number): void {
    const isDue =
      nowMs >= nextTickAtMs ||
      pendingEvents.length > 0 ||
      engine.isWarningToneRequired() !== isWarningSignaled ||
      engine.hasAcquiredFix(nowMs);
    if (isDue) runTick(nowMs);
  }

  function runTick(nowMs: number): void {
    if (isStopped) return;
    nextTickAtMs = computeNextDueMs(TICK_INTERVAL_MS, nowMs);
    const hasLinkChanged = receiver.superviseLink(nowMs);
    if (hasLinkChanged || nowMs >= nextAssessmentAtMs || engine.hasAcquiredFix(nowMs)) {
      nextAssessmentAtMs = computeNextDueMs(ASSESSMENT_INTERVAL_MS, nowMs);
      nextPublishAtMs = nowMs;
      engine.assessAllTargets(nowMs);
    }

    // The sound comes first, so that it never waits for a render.
    if (pendingEvents.length > 0) annunciator.announceEvents(pendingEvents.splice(0), nowMs);
    annunciator.updateOutputs(nowMs);

    const wasWarningSignaled = isWarningSignaled;
    isWarningSignaled = engine.isWarningToneRequired();
    if (nowMs >= nextPublishAtMs || isWarningSignaled !== wasWarningSignaled) {
      nextPublishAtMs = computeNextDueMs(PUBLISH_INTERVAL_MS, nowMs);
      snapshot.replaceState(engine.createSnapshot(nowMs));
      publishIfChanged(receiverStatus, receiver.getStatus(nowMs));
      publishIfChanged(scanStatus, scan.getStatus(nowMs));
    }
  }

  function reassessTraffic(): void {
    nextAssessmentAtMs = clock.getMonotonicMs();
    runTick(nextAssessmentAtMs);
  }

  function applyConfiguration(): void {
    const { alerts, gdl90Port, remoteIdScanEnabled } = settings.state.getState();
    const deviceState = device.state.getState();
    const { location, bluetooth } = deviceState.permissions;
    engine.setSettings(alerts);
    engine.setLocationPermitted(location === 'granted');
    sensors.setDeviceState(deviceState);
    receiver.setPort(gdl90Port);
    if (remoteIdScanEnabled) scan.setMode(bluetooth === 'granted' ? 'enabled' : 'denied');
    else scan.setMode('disabled');
    reassessTraffic();
  }

  const subscriptions = [
    settings.state.subscribe(applyConfiguration),
    device.state.subscribe((current, previous) => {
      if (current.isForeground && !previous.isForeground) receiver.rebindIfDown();
      if (
        current.isForeground !== previous.isForeground ||
        current.permissions !== previous.permissions
      ) {
        applyConfiguration();
      }
    }),
    services.connectivity.watchConnectivity(receiver.rebindIfDown),
    clock.startInterval(() => runTick(clock.getMonotonicMs()), TICK_INTERVAL_MS),
  ];
  applyConfiguration();

  return {
    snapshot,
    receiverStatus,
    scanStatus,
    compassHeadingDeg: sensors.compassHeadingDeg,
    reassessTraffic,
    setTargetMuted(targetKey, isMuted) {
      engine.setTargetMuted(targetKey, isMuted, clock.getMonotonicMs());
      annunciator.stopMutedCallout(clock.getMonotonicMs());
      reassessTraffic();
    },
    setAllMuted(isMuted) {
      engine.setAllMuted(isMuted, clock.getMonotonicMs());
      annunciator.stopMutedCallout(clock.getMonotonicMs());
      reassessTraffic();
    },
    setAltimeterSetting({ pressureHpa, stationPosition, observedAtEpochMs }) {
      // On the monotonic clock, the age survives later changes of the wall clock.
      const observedAtMs = clock.getMonotonicMs() - (clock.getEpochMs() - observedAtEpochMs);
      engine.setAltimeterObservation({ pressureHpa, stationPosition, observedAtMs });
      reassessTraffic();
    },
    playTestAlert: (testSettings) =>
      annunciator.playTestAlert(testSettings, clock.getMonotonicMs()),
    stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const part of [receiver, scan, sensors, annunciator]) part.stop();
    },
  };
}
