import pLimit from 'p-limit';

import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import type { DeviceMonitor } from './device-monitor';
import type { SettingsStore } from './settings-store';

interface Dependencies {
  services: Pick<Services, 'lifecycle' | 'dialogs' | 'notifications'>;
  settings: SettingsStore;
  device: DeviceMonitor;
}

/** Applies the settings `backgroundMonitoringEnabled` and `keepScreenAwake` to the phone. */
export function startBackgroundOperation({
  services,
  settings,
  device,
}: Dependencies): Unsubscribe {
  const { lifecycle, dialogs, notifications } = services;
  const enqueue = pLimit(1);
  // Initially null, so that a task left by the previous launch is stopped.
  let isRequested: boolean | null = null;
  let hasStartFailed = false;

  async function requestOperation(isEnabled: boolean): Promise<void> {
    isRequested = isEnabled;
    try {
      await enqueue(() => lifecycle.setBackgroundOperation(isEnabled));
      hasStartFailed = false;
    } catch {
      hasStartFailed = isEnabled;
      dialogs.showToast(
        isEnabled
          ? 'Background alerts failed. Keep the app open.'
          : 'Alerts are still running. Close the app to stop.',
        'error',
      );
    }
  }

  function applySettings({ hasResumed }: { hasResumed: boolean }): void {
    const { backgroundMonitoringEnabled, keepScreenAwake } = settings.state.getState();
    const { permissions, isForeground } = device.state.getState();
    const shouldRun = backgroundMonitoringEnabled && permissions.location === 'granted';

    lifecycle.setKeepScreenAwake(keepScreenAwake);
    if (shouldRun && !isForeground) return;
    // Starting again on resume recovers from a failed start, and from a stop by the system.
    if (shouldRun !== isRequested || (shouldRun && hasResumed)) void requestOperation(shouldRun);
  }

  const unsubscribeSettings = settings.state.subscribe(() => applySettings({ hasResumed: false }));
  const unsubscribeDevice = device.state.subscribe((current, previous) => {
    if (hasStartFailed && previous.isForeground && !current.isForeground) {
      notifications.postNotification({
        title: 'Traffic alerts are paused',
        body: 'Open the app to keep watching for traffic.',
      });
    }
    applySettings({ hasResumed: current.isForeground && !previous.isForeground });
  });
  applySettings({ hasResumed: false });

  return () => {
    unsubscribeSettings();
    unsubscribeDevice();
    lifecycle.setKeepScreenAwake(false);
    void requestOperation(false);
  };
}
