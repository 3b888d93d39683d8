import { clickButton, scrollToHeading } from '../page-actions';
import { METRIC_UNITS, type ScreenshotState } from '../screenshot-state';

function scrollToRow(title: string): ScreenshotState['interact'] {
  return ({ page }) =>
    page.getByText(title).evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

const weatherStates: ScreenshotState[] = [
  { name: 'weather' },
  { name: 'weather-metar', interact: ({ page }) => scrollToHeading(page, 'KPAO METAR') },
  { name: 'weather-metric', settings: { units: METRIC_UNITS } },
  { name: 'weather-calm', faults: ['calmWeather'] },
  { name: 'weather-severe', faults: ['severeWeather'] },
  { name: 'weather-alert', interact: ({ page }) => clickButton(page, /^Wind Advisory/) },
  { name: 'weather-alert-ended', route: '/weather/alert?id=expired' },
  {
    name: 'weather-wind-limit',
    async interact({ page }) {
      await clickButton(page, 'Edit wind limit');
      await scrollToHeading(page, 'your 21 kt limit');
    },
  },
  { name: 'weather-loading', faults: ['slowWeather'], timeS: 3 },
  {
    name: 'weather-locating',
    faults: ['locationDenied'],
    interact: ({ setFaultActive }) => setFaultActive('locationDenied', false),
  },
  { name: 'weather-location-denied', permissions: { location: 'denied' } },
  { name: 'weather-offline-empty', faults: ['offline'] },
  {
    name: 'weather-offline',
    async interact({ setFaultActive, advanceTime }) {
      await setFaultActive('offline', true);
      await advanceTime(18 * 60_000);
    },
  },
  { name: 'weather-server-unreachable-empty', faults: ['serverUnreachable'] },
  {
    name: 'weather-server-unreachable',
    async interact({ setFaultActive, advanceTime }) {
      await setFaultActive('serverUnreachable', true);
      await advanceTime(6 * 60_000);
    },
  },
  { name: 'weather-forecast-unavailable', faults: ['forecastUnavailable'] },
  {
    name: 'weather-alerts-unavailable',
    faults: ['weatherAlertsUnavailable', 'metarUnavailable'],
    interact: scrollToRow('Weather alerts unavailable'),
  },
  {
    name: 'weather-not-covered',
    faults: ['weatherNotCovered'],
    interact: scrollToRow('No alert coverage here'),
  },
];

export const states: ScreenshotState[] = weatherStates.map((state) => ({
  route: '/weather',
  scenario: 'noTraffic',
  ...state,
}));
