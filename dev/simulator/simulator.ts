import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../src/services/system';
import type { FaultName } from './faults/faults';
import type { ScenarioName } from './scenarios';
import { DEFAULT_ORIGIN, type ScenarioOrigin } from './scenarios/scenario';

export type TrafficSource =
  | { type: 'scenario'; name: ScenarioName }
  | { type: 'recording'; fileName: string; text: string }
  | { type: 'realRadios' };

/** What a launch of the app starts with. */
export interface SimulatorConfig {
  source: TrafficSource;
  faults: readonly FaultName[];
}

export const DEFAULT_SIMULATOR_CONFIG: SimulatorConfig = {
  source: { type: 'scenario', name: 'default' },
  faults: [],
};

export interface SimulatorState {
  faults: readonly FaultName[];
  /** Null until the phone's position is known. Playback waits for it. */
  origin: ScenarioOrigin | null;
  elapsedMs: number;
}

export interface Simulator {
  source: TrafficSource;
  state: StoreApi<SimulatorState>;
  isFaultActive: (name: FaultName) => boolean;
  setFaultActive: (name: FaultName, isActive: boolean) => void;
  watchFaultChanges: (name: FaultName, listener: () => void) => Unsubscribe;
  /** Relaunches the app, so that no target or link state of the previous source remains. */
  restartWithSource: (source: TrafficSource) => void;
}

interface SimulatorOptions {
  config: SimulatorConfig;
  origin?: ScenarioOrigin | null;
  relaunchApp: (config: SimulatorConfig) => void;
}

export function createSimulator({
  config: { source, faults },
  origin = DEFAULT_ORIGIN,
  relaunchApp,
}: SimulatorOptions): Simulator {
  const state = createStore<SimulatorState>(() => ({ faults, origin, elapsedMs: 0 }));
  return {
    source,
    state,
    isFaultActive: (name) => state.getState().faults.includes(name),
    setFaultActive(name, isActive) {
      const otherFaults = state.getState().faults.filter((fault) => fault !== name);
      state.setState({ faults: isActive ? [...otherFaults, name] : otherFaults });
    },
    watchFaultChanges: (name, listener) =>
      state.subscribe((current, previous) => {
        if (current.faults.includes(name) !== previous.faults.includes(name)) listener();
      }),
    restartWithSource(newSource) {
      relaunchApp({ source: newSource, faults: state.getState().faults });
    },
  };
}
