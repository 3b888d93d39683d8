import { useEffect } from 'react';
import { useStore } from 'zustand';

import { formatClockTime } from '../../core/units/format-time';
import { useRuntime, useServices } from '../../providers/app-context';
import { useIsScreenVisible } from '../../providers/screen-visibility';
import type { AlertDeviceState } from '../../runtime/alert-device-store';
import type { SourceStatus } from './source-header';

const CONNECTION_STATUSES: Record<AlertDeviceState['connection'], SourceStatus> = {
  searching: { label: 'Searching', color: 'accent' },
  connected: { label: 'Connected', color: 'success' },
  disconnected: { label: 'Not connected', color: 'caution' },
  unsupportedDevice: { label: 'Wrong device', color: 'warning' },
};

/** Returns the alert device's state, with its status and sync time as the user reads them. */
export function useAlertDevice() {
  const { clock } = useServices();
  const state = useStore(useRuntime().alertDevice.state);
  const { connection, lastSyncAtEpochMs } = state;
  return {
    ...state,
    status: CONNECTION_STATUSES[connection],
    syncTime:
      lastSyncAtEpochMs === null ? null : formatClockTime(lastSyncAtEpochMs, clock.getEpochMs()),
  };
}

/** Polls the alert device while `isEnabled` is true and the screen is visible. */
export function useAlertDevicePolling(isEnabled: boolean): void {
  const { startPolling } = useRuntime().alertDevice;
  const isPolling = useIsScreenVisible() && isEnabled;
  useEffect(() => (isPolling ? startPolling() : undefined), [isPolling, startPolling]);
}
