/** The label of each fault, by the control panel's tab. */
const FAULT_GROUPS = {
  Traffic: {
    heartbeatTimeout: 'Heartbeat timeout',
    noReceiver: 'No receiver',
    portInUse: 'Port in use',
    bluetoothOff: 'Bluetooth off',
    gpsLost: 'GPS lost',
  },
  Phone: {
    offline: 'Offline',
    mapNotLoading: 'Map does not load',
    lowVolume: 'Low volume',
    storageFull: 'Storage full',
    locationDenied: 'Location denied',
    bluetoothDenied: 'Bluetooth denied',
    motionDenied: 'Motion denied',
    notificationsDenied: 'Notifications denied',
  },
  Server: {
    serverUnreachable: 'Server unreachable',
    expiredCycle: 'Airspace cycle has ended',
    instantDownloads: 'Instant downloads',
    calmWeather: 'Calm weather',
    severeWeather: 'Severe weather',
    slowWeather: 'Weather loads slowly',
    forecastUnavailable: 'Forecast unavailable',
    weatherAlertsUnavailable: 'Weather alerts unavailable',
    metarUnavailable: 'METAR unavailable',
    weatherNotCovered: 'No alert or METAR coverage',
  },
  skyAlert: {
    alertDeviceDisconnected: 'Disconnected',
    alertDeviceTimeout: 'Write timeout',
    alertDeviceSlowRead: 'Slow read',
    alertDeviceClamping: 'Clamped range',
    alertDeviceUnsupported: 'Wrong device',
  },
};

export const FAULT_LABELS = {
  ...FAULT_GROUPS.Traffic,
  ...FAULT_GROUPS.Phone,
  ...FAULT_GROUPS.Server,
  ...FAULT_GROUPS.skyAlert,
};

export type FaultName = keyof typeof FAULT_LABELS;
export const FAULT_NAMES = Object.keys(FAULT_LABELS) as FaultName[];

export type FaultGroup = keyof typeof FAULT_GROUPS;
export const FAULT_GROUP_NAMES = Object.keys(FAULT_GROUPS) as FaultGroup[];

export function listFaultNames(group: FaultGroup): FaultName[] {
  return Object.keys(FAULT_GROUPS[group]) as FaultName[];
}
