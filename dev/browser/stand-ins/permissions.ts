import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from '../../../src/services/system';
import type {
  PermissionStatuses,
  SimulatedLifecycle,
} from '../../simulator/inputs/simulated-system';
import { dialogs } from './dialogs';

const PROMPT_TITLES: Record<PermissionName, string> = {
  location: 'Allow this app to use your location?',
  bluetooth: 'Allow this app to find Bluetooth devices?',
  motion: 'Allow this app to use motion sensors?',
  notifications: 'Allow this app to send notifications?',
};

function storeStatus(name: PermissionName, status: PermissionStatus): void {
  localStorage.setItem(`permission:${name}`, status);
}

/**
 * Imitates the system prompts and remembers the answers. Each permission starts undetermined, or,
 * when `presetStatuses` is given, with its preset status or granted.
 */
export function createPermissions(
  lifecycle: SimulatedLifecycle,
  presetStatuses?: PermissionStatuses,
): Permissions {
  function readStatus(name: PermissionName): PermissionStatus {
    const storedStatus = localStorage.getItem(`permission:${name}`);
    if (storedStatus === 'granted' || storedStatus === 'denied') return storedStatus;
    return presetStatuses ? (presetStatuses[name] ?? 'granted') : 'undetermined';
  }

  async function showSystemSettings(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'System settings',
      message: 'A phone opens its settings here. Switch simulated faults off in the control panel.',
      confirmLabel: 'Allow all',
      cancelLabel: 'Back',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    lifecycle.setForeground(false);
    for (const name of PERMISSION_NAMES) storeStatus(name, 'granted');
    lifecycle.setForeground(true);
  }

  return {
    getStatus: (name) => Promise.resolve(readStatus(name)),
    async requestPermission(name) {
      if (readStatus(name) === 'undetermined') {
        const isGranted = await dialogs.requestConfirmation({
          title: PROMPT_TITLES[name],
          message: 'This prompt is simulated. The preview uses none of this computer’s sensors.',
          confirmLabel: 'Allow',
          cancelLabel: 'Don’t allow',
          isDestructive: false,
        });
        storeStatus(name, isGranted ? 'granted' : 'denied');
      }
      return readStatus(name);
    },
    openSystemSettings: () => void showSystemSettings(),
  };
}
