import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../../../src/core/settings/settings';
import type { DeviceState } from '../../../src/runtime/device-monitor';
import {
  startTrafficMonitor,
  type TrafficServices,
} from '../../../src/runtime/traffic/start-traffic-monitor';
import { emitInputEvent, type InputEvent } from '../inputs/input-event';
import { createSimulatedInputs } from '../inputs/simulated-inputs';
import type { PermissionStatuses } from '../inputs/simulated-system';
import { applySettingsOverrides, type SettingsOverrides } from '../settings-overrides';
import { createSimulatedClock } from '../simulated-clock';
import type { RecordingEvent } from './parse-recording';

const ignoreCall = () => undefined;

const SILENT_OUTPUTS: Pick<TrafficServices, 'audio' | 'haptics' | 'speech' | 'notifications'> = {
  audio: { playTone: ignoreCall, startWarningTone: ignoreCall, stopWarningTone: ignoreCall },
  haptics: { playHaptic: ignoreCall },
  speech: { speakText: (_text, onEnd) => onEnd(), stopSpeaking: ignoreCall },
  notifications: { postNotification: ignoreCall },
};

export interface SimulatedMonitorOptions {
  settings?: SettingsOverrides;
  /** An omitted permission is granted. */
  permissions?: PermissionStatuses;
  services?: Partial<TrafficServices>;
}

/** Runs the production traffic monitor on a simulated clock and simulated inputs. */
export function startSimulatedMonitor(options: SimulatedMonitorOptions = {}) {
  const clock = createSimulatedClock();
  const inputs = createSimulatedInputs();
  const settings = createStore(() => applySettingsOverrides(DEFAULT_SETTINGS, options.settings));
  const device = createStore<DeviceState>(() => ({
    permissions: {
      location: 'granted',
      bluetooth: 'granted',
      motion: 'granted',
      notifications: 'granted',
      ...options.permissions,
    },
    isForeground: true,
    isInternetReachable: false,
    mediaVolume: 1,
  }));
  const monitor = startTrafficMonitor({
    services: { clock, ...inputs, ...SILENT_OUTPUTS, ...options.services },
    settings: { state: settings },
    device: { state: device },
  });

  function updateSettings(overrides: SettingsOverrides): void {
    settings.setState((current) => applySettingsOverrides(current, overrides));
  }

  function advanceTo(timeMs: number): void {
    const durationMs = timeMs - clock.getMonotonicMs();
    if (durationMs > 0) clock.advanceTime(durationMs);
  }

  /** Advances the clock to the time of `event`, then delivers it. */
  function playEvent(event: InputEvent | RecordingEvent): void {
    advanceTo(event.timeMs);
    if (event.type === 'settings') updateSettings({ alerts: event.alertSettings });
    else emitInputEvent(inputs, event);
  }

  return { monitor, clock, inputs, device, updateSettings, advanceTo, playEvent };
}
