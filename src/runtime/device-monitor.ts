import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { PERMISSION_NAMES, type PermissionName, type PermissionStatus } from '../services/system';
import type { ReadonlyStore } from './store';

export interface DeviceState {
  permissions: Record<PermissionName, PermissionStatus>;
  isForeground: boolean;
  isInternetReachable: boolean;
  /** From 0 to 1; null until the system reports it. */
  mediaVolume: number | null;
}

export interface DeviceMonitor {
  state: ReadonlyStore<DeviceState>;
  /** Never rejects: a request that fails leaves the status as it was. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  stop: () => void;
}

/** Observes the phone's own state. Resolves once the permission statuses are known. */
export async function startDeviceMonitor(
  services: Pick<Services, 'permissions' | 'lifecycle' | 'connectivity' | 'audio'>,
): Promise<DeviceMonitor> {
  const state = createStore<DeviceState>(() => ({
    permissions: {
      location: 'undetermined',
      bluetooth: 'undetermined',
      motion: 'undetermined',
      notifications: 'undetermined',
    },
    isForeground: true,
    isInternetReachable: false,
    mediaVolume: null,
  }));

  function setPermissionStatus(name: PermissionName, status: PermissionStatus): void {
    const { permissions } = state.getState();
    if (permissions[name] !== status) {
      state.setState({ permissions: { ...permissions, [name]: status } });
    }
  }

  // A status that cannot be read keeps its last value, and does not block the others.
  async function refreshPermissions(): Promise<void> {
    await Promise.allSettled(
      PERMISSION_NAMES.map(async (name) => {
        setPermissionStatus(name, await services.permissions.getStatus(name));
      }),
    );
  }

  await refreshPermissions();

  const subscriptions = [
    services.lifecycle.watchForeground((isForeground) => {
      state.setState({ isForeground });
      // The user may have changed a permission in the system settings or the quick settings.
      if (isForeground) void refreshPermissions();
    }),
    services.connectivity.watchConnectivity(({ isInternetReachable }) => {
      state.setState({ isInternetReachable });
    }),
    services.audio.watchVolume((mediaVolume) => state.setState({ mediaVolume })),
  ];

  return {
    state,
    async requestPermission(name) {
      const status = await services.permissions
        .requestPermission(name)
        .catch(() => state.getState().permissions[name]);
      setPermissionStatus(name, status);
      return status;
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
