import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';

import { METERS_PER_FOOT } from '../../core/units/conversions';
import { formatLength } from '../../core/units/format-quantity';
import { formatDuration } from '../../core/units/format-time';
import type { Notice } from '../../map/map-notice';
import { useServices } from '../../providers/app-context';
import {
  useReceiverStatus,
  useScanStatus,
  useSettings,
  useTraffic,
  useUnits,
} from '../../providers/use-runtime-state';
import { usePermissionAction } from '../onboarding/permission-row';

type Action = NonNullable<Notice['action']>;

/** One source's state, for the status bar, the banners and the empty list. */
export interface SourceStatus extends Notice {
  /** `warning` marks a failure, which gets a banner on the Map. */
  color: 'success' | 'textSecondary' | 'caution' | 'warning';
  shortLabel: string;
  action: Action;
}

export function isSourceWorking(status: SourceStatus): boolean {
  return status.color === 'success';
}

function createReceiversAction(label: string): Action {
  return { label, onPress: () => router.navigate('/settings/receivers', { withAnchor: true }) };
}

const SCAN_FAILURE = {
  icon: BluetoothOff,
  color: 'warning',
  message: 'Drones can’t be detected',
} as const;
const SCAN_ACTIVE = { icon: Bluetooth, message: 'Bluetooth Remote ID' } as const;

const SCAN_STATUSES = {
  scanning: {
    ...SCAN_ACTIVE,
    color: 'success',
    shortLabel: 'Scanning',
    title: 'Scanning for drones',
  },
  starting: {
    ...SCAN_ACTIVE,
    color: 'textSecondary',
    shortLabel: 'Starting',
    title: 'Starting the drone scan',
  },
  disabled: { ...SCAN_FAILURE, color: 'caution', shortLabel: 'Paused', title: 'Drone scan is off' },
  poweredOff: { ...SCAN_FAILURE, shortLabel: 'Off', title: 'Bluetooth is off' },
  denied: { ...SCAN_FAILURE, shortLabel: 'Denied', title: 'Bluetooth access is off' },
  unsupported: { ...SCAN_FAILURE, shortLabel: 'None', title: 'Bluetooth is unavailable' },
  failed: { ...SCAN_FAILURE, shortLabel: 'Failed', title: 'Drone scan failed' },
} as const;

export function useBluetoothStatus(): SourceStatus {
  const { openSystemSettings } = useServices().permissions;
  const permissionAction = usePermissionAction('bluetooth');
  const scanState = useScanStatus((status) => status.state);
  const status = SCAN_STATUSES[scanState];

  if (scanState === 'denied') return { ...status, action: permissionAction };
  if (scanState === 'poweredOff') {
    return {
      ...status,
      action: { label: 'Settings', onPress: () => openSystemSettings('bluetooth') },
    };
  }
  return { ...status, action: createReceiversAction('Details') };
}

export function useAdsbStatus(): SourceStatus {
  const port = useSettings((settings) => settings.gdl90Port);
  const linkState = useReceiverStatus((status) => status.linkState);
  const socketState = useReceiverStatus((status) => status.socketState);
  const deviceName = useReceiverStatus((status) => status.deviceName);
  const lostSinceMs = useReceiverStatus((status) =>
    status.linkState === 'lost' ? status.lastHeartbeatAtMs : null,
  );
  const lossMessage = useTraffic(({ nowMs }) =>
    lostSinceMs === null
      ? 'No aircraft updates'
      : `No aircraft updates for ${formatDuration(nowMs - lostSinceMs)}`,
  );

  const base = { icon: RadioTower, action: createReceiversAction('Details') };
  const failure = { ...base, color: 'warning' } as const;
  if (linkState === 'connected') {
    const message = deviceName ?? 'ADS-B receiver';
    return { ...base, color: 'success', shortLabel: 'ADS-B', title: 'Receiver connected', message };
  }
  if (socketState === 'portInUse') {
    const message = 'Close other traffic apps to see aircraft';
    return { ...failure, shortLabel: 'Blocked', title: `Port ${port} is in use`, message };
  }
  if (linkState === 'lost') {
    return { ...failure, shortLabel: 'Lost', title: 'Receiver lost', message: lossMessage };
  }
  if (socketState === 'failed') {
    const message = 'Aircraft can’t be detected';
    return { ...failure, shortLabel: 'Failed', title: 'Can’t listen for a receiver', message };
  }
  return {
    icon: RadioTower,
    color: 'caution',
    shortLabel: 'No ADS-B',
    title: 'No ADS-B receiver',
    message: 'Connect one to see aircraft',
    action: createReceiversAction('Set up'),
  };
}

export function useLocationStatus(): SourceStatus {
  const { openSystemSettings } = useServices().permissions;
  const permissionAction = usePermissionAction('location');
  const units = useUnits();
  const gpsState = useTraffic((snapshot) => snapshot.gpsState);
  const accuracyLabel = useTraffic(({ ownship }) => {
    const accuracyM = ownship?.accuracyM ?? null;
    return accuracyM === null ? 'GPS' : `±${formatLength(accuracyM / METERS_PER_FOOT, units)}`;
  });
  const message = useAlertCenterMessage();

  const action = { label: 'Settings', onPress: () => openSystemSettings('location') };
  const failure = { icon: LocateOff, color: 'warning', message } as const;
  switch (gpsState) {
    case 'denied':
      return {
        ...failure,
        shortLabel: 'No GPS',
        title: 'Alerts need your location',
        message: 'Allow precise location',
        action: permissionAction,
      };
    case 'lost':
      return { ...failure, shortLabel: 'No GPS', title: 'GPS lost', action };
    case 'acquiring':
      return {
        icon: Locate,
        color: 'caution',
        shortLabel: 'Locating',
        title: 'Finding your position',
        message,
        action,
      };
    case 'available':
      return {
        icon: LocateFixed,
        color: 'success',
        shortLabel: accuracyLabel,
        title: 'Position found',
        message: accuracyLabel,
        action: createReceiversAction('Details'),
      };
  }
}

/** Says what alerts are measured from while the position is unavailable. */
function useAlertCenterMessage(): string {
  const hasAlertCenter = useTraffic((snapshot) => snapshot.alertCenter !== null);
  const fixedSite = useSettings((settings) => settings.alerts.fixedSite);
  if (!hasAlertCenter) return 'Rings and alerts are off';
  return fixedSite ? 'Only the fixed site has alerts' : 'Alerts use your last position';
}

/** Returns the statuses that get a banner. Having no receiver, or no scan, can be a choice. */
export function useSourceProblems(): SourceStatus[] {
  const locationStatus = useLocationStatus();
  const failures = [useAdsbStatus(), useBluetoothStatus()].filter(
    ({ color }) => color === 'warning',
  );
  return isSourceWorking(locationStatus) ? failures : [locationStatus, ...failures];
}

export function useHasTrafficSource(): boolean {
  return [useAdsbStatus(), useBluetoothStatus()].some(isSourceWorking);
}
