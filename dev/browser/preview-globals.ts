import type { Runtime } from '../../src/runtime/create-runtime';
import type { Services } from '../../src/services/services';
import type { PermissionStatuses } from '../simulator/inputs/simulated-system';
import type { SettingsOverrides } from '../simulator/settings-overrides';
import type { Simulator, SimulatorConfig } from '../simulator/simulator';

/** Makes a launch deterministic: the clock runs to `timeMs`, then stops until `advanceTime`. */
export interface AutomationOptions {
  timeMs: number;
  settings: SettingsOverrides;
  permissions: PermissionStatuses;
  fontScale: number;
  /** Lets the clock follow real time after `timeMs`. */
  isClockRunning: boolean;
}

export interface PreviewHandle {
  simulator: Simulator;
  services: Services;
  /** Set once the app is ready to mount its screens. */
  runtime?: Runtime;
  /** Set with `runtime`. */
  storeSampleHistory?: () => Promise<void>;
  advanceTime: (durationMs: number) => Promise<void>;
}

declare global {
  interface Window {
    /** Set by screenshots and browser tests before the bundle runs. */
    automationOptions?: AutomationOptions;
    /** Kept on the top window, where it survives a relaunch of the framed app. */
    simulatorConfig?: SimulatorConfig;
    preview?: PreviewHandle;
  }
}
