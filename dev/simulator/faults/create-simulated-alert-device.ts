import type { AlertDevice } from '../../../src/services/alert-device';
import type { Clock } from '../../../src/services/system';
import { createFakeAlertDevice } from '../../fakes/fake-alert-device';
import type { Simulator } from '../simulator';

/** Returns a fake alert device that follows the simulator's faults. */
export function createSimulatedAlertDevice(simulator: Simulator, clock: Clock): AlertDevice {
  const alertDevice = createFakeAlertDevice(clock);
  function applyFaults(): void {
    alertDevice.setConnected(!simulator.isFaultActive('alertDeviceDisconnected'));
    alertDevice.setFailure(simulator.isFaultActive('alertDeviceTimeout') ? 'timeout' : null);
  }
  applyFaults();
  simulator.state.subscribe(applyFaults);
  return alertDevice;
}
