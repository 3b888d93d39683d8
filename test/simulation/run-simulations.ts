import { parseArgs } from 'node:util';

import { runCommand, selectEntries } from '../../scripts/command';
import { simulateEncounters, simulateTrafficPattern } from './encounter-simulation';
import { simulateCorruptFrames } from './fuzz-simulation';
import { simulateSoak } from './soak-simulation';

const SIMULATIONS = {
  encounters: simulateEncounters,
  'traffic-pattern': simulateTrafficPattern,
  soak: simulateSoak,
  fuzz: simulateCorruptFrames,
};

runCommand(() => {
  const { positionals: names } = parseArgs({ allowPositionals: true });
  for (const [name, runSimulation] of selectEntries(SIMULATIONS, names, 'NAME')) {
    const { figures, failures } = runSimulation();
    console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${name} ${JSON.stringify(figures)}`);
    for (const failure of failures) console.log(`  ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
});
