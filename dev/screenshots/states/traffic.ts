import { pressButtons, scrollToText } from '../page-actions';
import { METRIC_UNITS, WARNING_TIME_S, type ScreenshotState } from '../screenshot-state';

const TARGET_STATES: ScreenshotState[] = [
  { name: 'target-drone', route: '/traffic', interact: pressButtons(/7C21/) },
  {
    name: 'target-own-drone',
    route: '/traffic',
    settings: { units: METRIC_UNITS },
    interact: pressButtons(/My drone/),
  },
  {
    name: 'target-warning',
    route: '/traffic',
    timeS: WARNING_TIME_S,
    interact: pressButtons(/N911MH/),
  },
  {
    name: 'target-emergency',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: pressButtons(/N7700E/),
  },
  {
    name: 'target-unknown-values',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: pressButtons(/Unidentified drone/),
  },
  {
    name: 'target-long-text',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: scrollToText('Operator ID', /WWWW/),
  },
  {
    name: 'target-removed',
    route: '/traffic',
    faults: ['noReceiver'],
    async interact(preview) {
      await pressButtons(/7C21/)(preview);
      await preview.setFaultActive('bluetoothOff', true);
      await preview.advanceTime(62_000);
    },
  },
];

const TRAFFIC_STATES: ScreenshotState[] = [
  { name: 'traffic-list', route: '/traffic' },
  { name: 'traffic-converging', route: '/traffic', timeS: 30 },
  { name: 'traffic-warning', route: '/traffic', timeS: WARNING_TIME_S },
  {
    name: 'traffic-edge-cases',
    route: '/traffic',
    scenario: 'edgeCases',
    interact: pressButtons('Filter traffic'),
  },
  { name: 'traffic-empty', route: '/traffic', scenario: 'noTraffic', faults: ['noReceiver'] },
];

export const states = [...TARGET_STATES, ...TRAFFIC_STATES];
