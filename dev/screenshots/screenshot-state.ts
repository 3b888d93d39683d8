import type { LaunchOptions, PreviewPage } from '../automation/preview-page';

/** Each file in `states/` exports an array of these as `states`. */
export interface ScreenshotState extends LaunchOptions {
  /** Unique, in kebab case, and starting with the feature's name. */
  name: string;
  /** Runs before the capture. The clock is stopped, and moves only through `advanceTime`. */
  interact?: (preview: PreviewPage) => Promise<unknown>;
}

/** A scenario time at which the default scenario has a warning. */
export const WARNING_TIME_S = 55;

export const METRIC_UNITS = { length: 'm', speed: 'kmh' } as const;
