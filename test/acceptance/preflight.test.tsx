import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAirspace, buildCircle, buildTfr } from '../../dev/fakes/airspace/feature-builders';
import { WEATHER_VARIANTS } from '../../dev/fakes/weather/weather-variants';
import { DEFAULT_CENTER } from '../../dev/simulator/encoders';
import * as preflight from '../../src/core/preflight/run-preflight';
import { buildFacilityCell, buildOverheadAirspace, formatOffsetTime } from '../builders/preflight';
import { createFakeServices } from '../fakes/create-fake-services';
import {
  createServicesWithStoredData,
  pressMap,
  renderLocatedApp,
} from '../support/render-airspace';
import { renderApp } from '../support/render-app';
import { enterText, pressButton, selectOption, setControlValue } from '../support/user-actions';

const BASE_POSITION = { lat: 37.3, lon: -122.3 };
const BASE = buildAirspace(buildCircle(BASE_POSITION, 1), {
  type: 'nationalSecurity',
  name: 'Sample Base',
});
const BASE_URL = '/preflight?lat=37.3&lon=-122.3';

function createServices({ tfrs = [], ...features } = {}) {
  const services = createFakeServices();
  services.airspaceSource.publishFeatures({ airspace: [BASE], ...features });
  services.airspaceSource.setTfrs(tfrs);
  services.weatherSource.setSnapshot(WEATHER_VARIANTS.calmWeather);
  return services;
}

function buildOverheadTfr(startMin) {
  const period = { effectiveFrom: formatOffsetTime(startMin), effectiveTo: formatOffsetTime(600) };
  return buildTfr(buildCircle(DEFAULT_CENTER, 2), period);
}

function findHeading(name) {
  return screen.findByRole('heading', { name }, { timeout: 30_000 });
}

async function renderPreflight(verdictTitle, services = createServices(), url = '/preflight') {
  const app = await renderLocatedApp(services, url);
  await findHeading(verdictTitle);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('opens the details of a reason', async () => {
  const facilityMap = [buildFacilityCell({ ceilingAglFt: 0 })];
  await renderPreflight(
    'Authorization needed',
    createServices({ airspace: [buildOverheadAirspace()], facilityMap }),
  );

  await pressButton(/Sample Field Class D/);

  expect(screen.getByText('Facility map ceiling')).toBeVisible();
  expect(screen.getByText('0 ft AGL')).toBeVisible();
});

it('shows the text of a notice without a shape', async () => {
  const tfrs = [buildTfr(null, { category: 'security', text: 'Stay clear of convoys.' })];
  await renderPreflight('No restrictions found', createServices({ tfrs }));

  await pressButton(/1 text-only notice/);

  expect(screen.getByText('Stay clear of convoys.')).toBeVisible();
});

it('expands the pressed one of several notices without a shape', async () => {
  const tfrs = ['0/0001', '0/0002'].map((notamId) =>
    buildTfr(null, { notamId, text: `Text of ${notamId}` }),
  );
  await renderPreflight('No restrictions found', createServices({ tfrs }));
  await pressButton(/2 text-only notices/);

  await pressButton(/TFR 0\/0002/);

  expect(screen.getByText(/^Text of/)).toHaveTextContent('Text of 0/0002');
});

it('lists what it does not check', async () => {
  await renderPreflight('No restrictions found');

  expect(screen.getByText(/^Other NOTAMs, parks .* local and property rules/)).toBeVisible();
});

it.each([
  ['Start', 12],
  ['Duration', 180],
])('becomes restricted when the slider %s moves the flight into a TFR', async (label, value) => {
  await renderPreflight('No restrictions found', createServices({ tfrs: [buildOverheadTfr(150)] }));

  await pressButton('Time: Now');
  await setControlValue(label, value);

  expect(await findHeading('Restricted')).toBeVisible();
});

it('becomes restricted as the start of a TFR approaches', async () => {
  const services = createServices({ tfrs: [buildOverheadTfr(31)] });
  const app = await renderPreflight('Check conditions', services);

  await app.advanceTime(60_000);

  expect(await findHeading('Restricted')).toBeVisible();
});

it('steps the height in the selected unit', async () => {
  const settings = { units: { length: 'm', speed: 'kmh' } };
  await renderApp({ services: createServices(), initialUrl: BASE_URL, settings });
  await findHeading('Restricted');

  await pressButton('Height: 61 m');
  await pressButton('Increase height');

  expect(screen.getByText(/^Wind .* km\/h at 65 m$/)).toBeVisible();
});

it('checks the spot of the airspace sheet', async () => {
  await renderLocatedApp(createServices());
  await pressMap(BASE_POSITION);
  await screen.findByRole('button', { name: 'Preflight for this spot' });

  await pressButton('Preflight for this spot');

  expect(await findHeading('Restricted')).toBeVisible();
});

it('returns from a map point to the position of the user', async () => {
  await renderPreflight('Restricted', createServices(), BASE_URL);

  await pressButton('Place: Map point');
  await selectOption(/My location/);

  expect(await findHeading('No restrictions found')).toBeVisible();
});

describe('typed coordinates', () => {
  async function submitCoordinates(text) {
    await renderPreflight('No restrictions found');
    await pressButton('Place: My location');
    await enterText('Coordinates', text);
    await pressButton('Use these coordinates');
  }

  it('become the place of the check', async () => {
    await submitCoordinates('37 18 N 122 18 W');

    expect(await findHeading('Restricted')).toBeVisible();
  });

  it('show an example when they are invalid', async () => {
    await submitCoordinates('-122.3, 37.3');

    expect(screen.getByText(/^Enter latitude, then longitude/)).toBeVisible();
  });
});

it('checks a picked point when location access is denied', async () => {
  await renderApp({ initialUrl: '/preflight', permissions: { location: 'denied' } });

  await pressButton('Choose on the map');
  await pressButton('Use this position');

  expect(screen.getByRole('button', { name: 'Place: Map point' })).toBeVisible();
});

it('checks typed coordinates when location access is denied', async () => {
  const permissions = { location: 'denied' };
  await renderApp({ services: createServices(), initialUrl: '/preflight', permissions });

  await enterText('Coordinates', '37.3, -122.3');
  await pressButton('Use these coordinates');

  expect(await findHeading('Restricted')).toBeVisible();
});

it('keeps partly typed coordinates when the first GPS fix arrives', async () => {
  const app = await renderApp({ services: createServices(), initialUrl: '/preflight' });
  await enterText('Coordinates', '37.3, -12');

  await app.sendOwnship();
  await findHeading('No restrictions found');

  expect(screen.getByDisplayValue('37.3, -12')).toBeVisible();
});

it('keeps the planned height while a point is picked', async () => {
  await renderPreflight('No restrictions found');
  await pressButton('Height: 200 ft');
  await setControlValue('Height', 400);

  await pressButton('Place: My location');
  await selectOption(/Choose on the map/);
  await pressButton('Use this position');

  expect(screen.getByRole('button', { name: 'Height: 400 ft' })).toBeVisible();
});

it('works offline from stored data, and states its age', async () => {
  const services = await createServicesWithStoredData();
  services.clock.advanceTime(2 * 3_600_000);

  await renderPreflight('Authorization needed', services);

  expect(screen.getByText('Could not fully check TFRs and weather.')).toBeVisible();
  expect(screen.getByText('Checked 2 h ago')).toBeVisible();
});

it.each([
  ['No restrictions found', BASE],
  ['Authorization needed', buildOverheadAirspace()],
])('gives the verdict "%s" only after the weather has arrived', async (verdictTitle, volume) => {
  const services = createServices({ airspace: [volume] });
  services.weatherSource.setDelay(3000);
  const app = await renderPreflight('Checking this flight', services);

  await app.advanceTime(3000);

  expect(await findHeading(verdictTitle)).toBeVisible();
});

it('requests unavailable weather alerts on "Check again"', async () => {
  const services = createServices();
  services.weatherSource.setSnapshot(WEATHER_VARIANTS.weatherAlertsUnavailable);
  await renderPreflight('Not enough data', services);
  await pressButton(/Weather alerts unavailable/);
  services.weatherSource.setSnapshot(WEATHER_VARIANTS.calmWeather);

  await pressButton('Check again');

  expect(await findHeading('No weather alerts')).toBeVisible();
});

it('shares the result as text', async () => {
  const { services } = await renderPreflight('No restrictions found');

  await pressButton('Share this check');

  expect(services.sharing.sharedTexts).toEqual([
    expect.stringMatching(/^Preflight: No restrictions found\n/),
  ]);
});

it('does not repeat the check for GPS noise', async () => {
  const runPreflight = jest.spyOn(preflight, 'runPreflight');
  const app = await renderPreflight('No restrictions found');
  expect(runPreflight).toHaveBeenCalled();
  runPreflight.mockClear();

  await app.sendOwnship({ position: { lat: 37.49002, lon: -122.18 } });

  expect(runPreflight).not.toHaveBeenCalled();
});

it('does not repeat the check while its tab is hidden', async () => {
  const app = await renderPreflight('No restrictions found');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Settings' })));
  const runPreflight = jest.spyOn(preflight, 'runPreflight');

  await app.advanceTime(6 * 60_000);
  await app.sendOwnship({ position: BASE_POSITION });

  expect(runPreflight).not.toHaveBeenCalled();
});
