export const FAULT_LABELS = {
  heartbeatTimeout: 'Heartbeat timeout',
  noReceiver: 'No receiver',
  portInUse: 'Port in use',
  bluetoothOff: 'Bluetooth off',
  gpsLost: 'GPS lost',
  offline: 'Offline',
  serverUnreachable: 'Server unreachable',
  lowVolume: 'Low volume',
  locationDenied: 'Location denied',
  bluetoothDenied: 'Bluetooth denied',
  motionDenied: 'Motion denied',
  notificationsDenied: 'Notifications denied',
  alertDeviceDisconnected: 'Alert device disconnected',
  alertDeviceTimeout: 'Alert device timeout',
  alertDeviceSlowRead: 'Alert device reads slowly',
  alertDeviceClamping: 'Alert device clamps range',
  alertDeviceUnsupported: 'Wrong alert device',
  calmWeather: 'Calm weather',
  severeWeather: 'Severe weather',
  slowWeather: 'Weather loads slowly',
  forecastUnavailable: 'Forecast unavailable',
  weatherAlertsUnavailable: 'Weather alerts unavailable',
  metarUnavailable: 'METAR unavailable',
  weatherNotCovered: 'No alert or METAR coverage',
};

export type FaultName = keyof typeof FAULT_LABELS;
export const FAULT_NAMES = Object.keys(FAULT_LABELS) as FaultName[];
