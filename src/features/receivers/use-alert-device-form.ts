import { useState } from 'react';

import { useRuntime, useServices } from '../../providers/app-context';
import { useDiscardPrompt } from '../../providers/use-discard-prompt';
import { useUnits } from '../../providers/use-runtime-state';
import type { AlertDeviceFailure, AlertDeviceSettings } from '../../services/alert-device';
import { ALERT_DEVICE_FIELDS, formatDeviceValue, listChangedFields } from './alert-device-fields';

const FAILURE_MESSAGES: Record<AlertDeviceFailure, string> = {
  rejected: 'The device refused these values and kept its old ones. Try other values.',
  timeout: 'The device didn’t answer in 5 seconds. Write again once it is connected.',
  unreachable: 'The connection dropped before the device confirmed. Write again once it is back.',
  unsupportedDevice: 'Another kind of device answered, so nothing was written.',
};

interface WriteNotice {
  kind: 'caution' | 'error';
  message: string;
}

export type AlertDeviceForm = ReturnType<typeof useAlertDeviceForm>;

/** Layers the user's edits over `deviceSettings`, the last values read. A failed write keeps both. */
export function useAlertDeviceForm(deviceSettings: AlertDeviceSettings) {
  const { dialogs } = useServices();
  const { alertDevice } = useRuntime();
  const units = useUnits();
  const [edits, setEdits] = useState<Partial<AlertDeviceSettings>>({});
  const [notice, setNotice] = useState<WriteNotice | null>(null);
  const editedSettings = { ...deviceSettings, ...edits };
  const changedFields = listChangedFields(deviceSettings, editedSettings, units);
  useDiscardPrompt(changedFields.length > 0, 'They have not been written to the device.');

  function editSettings(change: Partial<AlertDeviceSettings>): void {
    setEdits((current) => ({ ...current, ...change }));
    setNotice(null);
  }

  function reportStoredSettings(storedSettings: AlertDeviceSettings): void {
    const adjustments = listChangedFields(editedSettings, storedSettings, units).map((name) => {
      const stored = formatDeviceValue(name, storedSettings, units);
      const requested = formatDeviceValue(name, editedSettings, units);
      return `${ALERT_DEVICE_FIELDS[name].title} is ${stored} on the device, not ${requested}.`;
    });
    if (adjustments.length === 0) {
      dialogs.showToast('Settings written to device', 'success');
      return;
    }
    dialogs.showToast('Device adjusted your settings', 'error');
    setNotice({ kind: 'caution', message: adjustments.join(' ') });
  }

  async function writeSettings(): Promise<void> {
    setNotice(null);
    const result = await alertDevice.writeSettings(editedSettings);
    if (result.failure === null) {
      setEdits({});
      reportStoredSettings(result.storedSettings);
    } else {
      dialogs.showToast('Device did not accept settings', 'error');
      setNotice({ kind: 'error', message: FAILURE_MESSAGES[result.failure] });
    }
  }

  // A later read can show that a write which failed was applied after all.
  const isNoticeObsolete = notice?.kind === 'error' && changedFields.length === 0;
  return {
    deviceSettings,
    editedSettings,
    changedFields,
    notice: isNoticeObsolete ? null : notice,
    editSettings,
    writeSettings,
  };
}
