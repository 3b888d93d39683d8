import type {
  AppLifecycle,
  Connectivity,
  ConnectivityState,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../src/services/system';
import { createEmitter, createStateEmitter } from './emitter';

export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

interface SimulatedPermissions extends Permissions {
  /** As in the system settings: the app reads it when it next enters the foreground. */
  setStatus: (name: PermissionName, status: PermissionStatus) => void;
  /** Sets the user's answer to the prompt of an undetermined permission. The default is granted. */
  setPromptResult: (name: PermissionName, status: PermissionStatus) => void;
  requestedNames: PermissionName[];
  openedSettingsPages: string[];
}

/** A permission that `initialStatuses` omits is granted. */
export function createSimulatedPermissions(
  initialStatuses: PermissionStatuses = {},
): SimulatedPermissions {
  const statuses = { ...initialStatuses };
  const promptResults: PermissionStatuses = {};
  const requestedNames: PermissionName[] = [];
  const openedSettingsPages: string[] = [];
  const getStatus = (name: PermissionName) => Promise.resolve(statuses[name] ?? 'granted');
  return {
    getStatus,
    requestPermission(name) {
      requestedNames.push(name);
      if (statuses[name] === 'undetermined') statuses[name] = promptResults[name] ?? 'granted';
      return getStatus(name);
    },
    openSystemSettings: (page) => openedSettingsPages.push(page),
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptResult(name, status) {
      promptResults[name] = status;
    },
    requestedNames,
    openedSettingsPages,
  };
}

interface SimulatedConnectivity extends Connectivity {
  /** Each call is a network change. */
  setInternetReachable: (isInternetReachable: boolean) => void;
  isInternetReachable: () => boolean;
}

export function createSimulatedConnectivity(): SimulatedConnectivity {
  const state = createStateEmitter<ConnectivityState>({ isInternetReachable: true });
  return {
    watchConnectivity: state.subscribe,
    setInternetReachable: (isInternetReachable) => state.emit({ isInternetReachable }),
    isInternetReachable: () => state.getValue().isInternetReachable,
  };
}

export interface SimulatedLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
  emitAppClose: () => void;
  isScreenKeptAwake: () => boolean;
  isBackgroundOperationEnabled: () => boolean;
}

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const foregroundState = createStateEmitter(true);
  const appClose = createEmitter<undefined>();
  let isScreenKeptAwake = false;
  let isBackgroundOperationEnabled = false;
  return {
    watchForeground: foregroundState.subscribe,
    watchAppClose: appClose.subscribe,
    setKeepScreenAwake(isEnabled) {
      isScreenKeptAwake = isEnabled;
    },
    setBackgroundOperation(isEnabled) {
      isBackgroundOperationEnabled = isEnabled;
      return Promise.resolve();
    },
    setForeground: foregroundState.emit,
    emitAppClose: () => appClose.emit(undefined),
    isScreenKeptAwake: () => isScreenKeptAwake,
    isBackgroundOperationEnabled: () => isBackgroundOperationEnabled,
  };
}
