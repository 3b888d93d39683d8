import { File, Paths } from 'expo-file-system';
import { array, object, string } from 'yup';

import { FAULT_NAMES } from '../simulator/faults/faults';
import { SCENARIO_NAMES } from '../simulator/scenarios';
import { DEFAULT_SIMULATOR_CONFIG, type SimulatorConfig } from '../simulator/simulator';

/** A file, because the entry point must read it synchronously. */
const configFile = new File(Paths.cache, 'simulator.json');

const configSchema = object({
  source: object({
    type: string()
      .required()
      .oneOf(['scenario', 'realRadios'] as const),
    name: string().oneOf(SCENARIO_NAMES).default('default'),
  }),
  faults: array(string().required().oneOf(FAULT_NAMES)).required(),
});

/** Returns the default when the file is missing or names an unknown scenario or fault. */
export function readSimulatorConfig(): SimulatorConfig {
  try {
    return configSchema.validateSync(JSON.parse(configFile.textSync()));
  } catch {
    return DEFAULT_SIMULATOR_CONFIG;
  }
}

export function writeSimulatorConfig(config: SimulatorConfig): void {
  configFile.write(JSON.stringify(config));
}
