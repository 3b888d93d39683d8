import { reloadAppAsync } from 'expo';
import { useEffect, type ReactNode } from 'react';

import { createNativeServices } from '../../src/platform/create-native-services';
import { useRuntime } from '../../src/providers/app-context';
import { registerApp } from '../../src/register-app';
import { createSimulatedInputs } from '../simulator/inputs/simulated-inputs';
import { startPlayback } from '../simulator/playback';
import { createSimulator } from '../simulator/simulator';
import { createPhoneServices } from './create-phone-services';
import { SimulatorOverlay } from './simulator-overlay';
import { readSimulatorConfig, writeSimulatorConfig } from './stored-simulator-config';

const inputs = createSimulatedInputs();
const simulator = createSimulator({
  config: readSimulatorConfig(),
  origin: null,
  relaunchApp(config) {
    writeSimulatorConfig(config);
    void reloadAppAsync();
  },
});
const services = createPhoneServices(simulator, inputs, createNativeServices());

function SimulatorWrapper({ children }: { children: ReactNode }) {
  const { settings } = useRuntime();
  useEffect(
    () => startPlayback({ simulator, clock: services.clock, inputs, settings }),
    [settings],
  );
  return (
    <>
      {children}
      <SimulatorOverlay simulator={simulator} />
    </>
  );
}

registerApp(services, SimulatorWrapper);
