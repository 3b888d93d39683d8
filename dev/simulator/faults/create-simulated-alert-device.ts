import type { AlertDevice, AlertDeviceFailure } from '../../../src/services/alert-device';
import type { Clock } from '../../../src/services/system';
import { createFakeAlertDevice } from '../../fakes/fake-alert-device';
import type { Simulator } from '../simulator';

const SLOW_READ_DELAY_MS = 3000;
const CLAMPED_RANGE_NM = 2.5;

/** Returns a fake alert device that follows the simulator's faults. */
export function createSimulatedAlertDevice(simulator: Simulator, clock: Clock): AlertDevice {
  const alertDevice = createFakeAlertDevice(clock);

  function getFailure(): AlertDeviceFailure | null {
    if (simulator.isFaultActive('alertDeviceUnsupported')) return 'unsupportedDevice';
    return simulator.isFaultActive('alertDeviceTimeout') ? 'timeout' : null;
  }

  function applyFaults(): void {
    alertDevice.setConnected(!simulator.isFaultActive('alertDeviceDisconnected'));
    alertDevice.setFailure(getFailure());
  }
  applyFaults();
  simulator.state.subscribe(applyFaults);

  return {
    async readSettings() {
      if (simulator.isFaultActive('alertDeviceSlowRead')) {
        await new Promise<void>((resolve) => clock.startTimeout(resolve, SLOW_READ_DELAY_MS));
      }
      return alertDevice.readSettings();
    },
    writeSettings(settings) {
      const maxRangeNm = simulator.isFaultActive('alertDeviceClamping')
        ? CLAMPED_RANGE_NM
        : Infinity;
      const alarmRangeNm = Math.min(settings.alarmRangeNm, maxRangeNm);
      return alertDevice.writeSettings({ ...settings, alarmRangeNm });
    },
  };
}
