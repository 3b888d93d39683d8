import { reloadAppAsync } from 'expo';
import { useEffect, type ReactNode } from 'react';

import { createNativeServices } from '../../src/platform/create-native-services';
import { useRuntime } from '../../src/providers/app-context';
import { registerApp } from '../../src/register-app';
import { createSimulatedInputs } from '../simulator/inputs/simulated-inputs';
import { Chip } from '../simulator/panel/chip';
import { SimulatorOverlay } from '../simulator/panel/simulator-overlay';
import { startPlayback } from '../simulator/playback';
import { createSimulator } from '../simulator/simulator';
import { createPhoneServices } from './create-phone-services';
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
  const realRadiosChip = (
    <Chip
      role="radio"
      label="Real radios"
      isChecked={simulator.source.type === 'realRadios'}
      onPress={() => simulator.restartWithSource({ type: 'realRadios' })}
    />
  );
  return (
    <>
      {children}
      <SimulatorOverlay simulator={simulator} extraSources={realRadiosChip} />
    </>
  );
}

registerApp(services, SimulatorWrapper);
