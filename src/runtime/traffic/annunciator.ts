import type { AlertEvent } from '../../core/alerts/alert-event';
import type { AlertSettings } from '../../core/alerts/alert-settings';
import {
  formatSourceCallout,
  formatTargetCallout,
  formatTestCallout,
} from '../../core/alerts/callouts';
import type { Settings } from '../../core/settings/settings';
import type { TrafficEngine } from '../../core/traffic/traffic-engine';
import type { Services } from '../../services/services';
import type { DeviceState } from '../device-monitor';
import { compareUrgency, createCalloutSpeaker, type Callout } from './callout-speaker';
import { runIsolated } from './isolation';
import { createWarningSignal, type SignalServices, type SignalSettings } from './warning-signal';

/** The test alert is a caution tone, then two cycles of the warning tone. */
const TEST_WARNING_START_MS = 1500;
const TEST_WARNING_END_MS = 5000;

const NOTIFICATION_TITLES: Record<AlertEvent['type'], string> = {
  caution: 'Traffic caution',
  converging: 'Traffic converging',
  warning: 'Traffic warning',
  warningStale: 'Traffic warning',
  sourceLost: 'Monitoring limited',
  sourceRecovered: 'Monitoring restored',
};

export type OutputServices = SignalServices & Pick<Services, 'clock' | 'speech' | 'notifications'>;

type TestAlertSettings = SignalSettings & Pick<AlertSettings, 'calloutsEnabled'>;

interface Annunciator {
  announceEvents: (events: readonly AlertEvent[], nowMs: number) => void;
  /** Starts, repeats or stops the warning signal, and starts a callout that is waiting. */
  updateOutputs: (nowMs: number) => void;
  /** Cuts off a callout about a target that has been muted. */
  stopMutedCallout: (nowMs: number) => void;
  playTestAlert: (settings: TestAlertSettings, nowMs: number) => void;
  stop: () => void;
}

/** Turns alert events into tones, haptics, speech and notifications. */
export function createAnnunciator(
  services: OutputServices,
  engine: TrafficEngine,
  getSettings: () => Settings,
  getDeviceState: () => DeviceState,
): Annunciator {
  const { clock, audio, haptics, notifications } = services;
  const updateWarningSignal = createWarningSignal(services);
  const speaker = createCalloutSpeaker(services.speech, clock, (event) =>
    getSettings().alerts.calloutsEnabled ? formatEvent(event) : null,
  );
  let testAlert: { settings: SignalSettings; startedAtMs: number } | null = null;

  function formatEvent(event: AlertEvent): string | null {
    if ('source' in event) return formatSourceCallout(event);
    const nowMs = clock.getMonotonicMs();
    const target = engine.findAudibleTarget(event.targetKey, nowMs);
    if (!target) return null;
    const { units, alerts } = getSettings();
    const ownship = engine.getOwnship(nowMs);
    const clockReferenceDeg = ownship?.isInFlight && !alerts.fixedSite ? ownship.trackDeg : null;
    return formatTargetCallout(event.type, target, { units, clockReferenceDeg });
  }

  function createCallout(event: AlertEvent, nowMs: number): Callout {
    const target = 'targetKey' in event ? engine.findAudibleTarget(event.targetKey, nowMs) : null;
    const separation = target?.ownDroneSeparation ?? target?.separation;
    return { event, distanceNm: separation?.distanceNm ?? 0, createdAtMs: nowMs };
  }

  function playSingleTone(tone: 'caution' | 'sourceLost', settings: SignalSettings): void {
    runIsolated('Tone', () => audio.playTone(settings.tone, tone));
    if (settings.haptics) runIsolated('Haptic', () => haptics.playHaptic('light'));
  }

  function postNotification({ event }: Callout): void {
    const body = formatEvent(event);
    if (body === null) return;
    runIsolated('Notification', () =>
      notifications.postNotification({ title: NOTIFICATION_TITLES[event.type], body }),
    );
  }

  /** A real warning cancels the test alert. */
  function selectWarningSettings(nowMs: number): SignalSettings | null {
    if (engine.isWarningToneRequired()) {
      testAlert = null;
      return getSettings().alerts;
    }
    if (!testAlert) return null;
    const elapsedMs = nowMs - testAlert.startedAtMs;
    return elapsedMs >= TEST_WARNING_START_MS && elapsedMs < TEST_WARNING_END_MS
      ? testAlert.settings
      : null;
  }

  return {
    announceEvents(events, nowMs) {
      const { alerts } = getSettings();
      // The test's warning tone must not follow a real caution, where it would mean an escalation.
      testAlert = null;
      for (const { type } of events) {
        if (type === 'caution' || type === 'converging') playSingleTone('caution', alerts);
        if (type === 'sourceLost') playSingleTone('sourceLost', alerts);
      }

      const callouts = events.map((event) => createCallout(event, nowMs));
      speaker.addCallouts(callouts);
      const [mostUrgentCallout] = callouts.sort(compareUrgency);
      const { isForeground, permissions } = getDeviceState();
      if (mostUrgentCallout && !isForeground && permissions.notifications === 'granted') {
        postNotification(mostUrgentCallout);
      }
    },
    updateOutputs(nowMs) {
      updateWarningSignal(selectWarningSettings(nowMs), nowMs);
      speaker.speakNext();
    },
    stopMutedCallout(nowMs) {
      speaker.stopSpeakingIf(
        (event) =>
          event !== null &&
          'targetKey' in event &&
          !engine.findAudibleTarget(event.targetKey, nowMs),
      );
    },
    playTestAlert(settings, nowMs) {
      if (engine.isWarningToneRequired()) return;
      testAlert = { settings, startedAtMs: nowMs };
      updateWarningSignal(null, nowMs);
      playSingleTone('caution', settings);
      if (settings.calloutsEnabled) {
        speaker.speakTestCallout(formatTestCallout(getSettings().units));
      }
    },
    stop() {
      updateWarningSignal(null, clock.getMonotonicMs());
      speaker.stop();
    },
  };
}
