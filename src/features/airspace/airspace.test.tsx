import { screen } from '@testing-library/react-native';

import {
  buildAirport,
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildObstruction,
  buildTfr,
} from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER, offsetFromCenter } from '../../../dev/simulator/encoders';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import {
  createServicesWithStoredData,
  pressMap,
  renderLocatedApp,
} from '../../../test/support/render-airspace';
import { renderApp } from '../../../test/support/render-app';
import { pressButton, setControlValue } from '../../../test/support/user-actions';
import { DARK_COLORS } from '../../ui';

async function renderWithStoredData(data, initialUrl) {
  return renderLocatedApp(await createServicesWithStoredData(data), initialUrl);
}

function renderWithFailure(failure) {
  const services = createFakeServices();
  services.airspaceSource.setFailure(failure);
  return renderLocatedApp(services);
}

function queryClassDBoundary() {
  return screen
    .queryAllByTestId('map-polyline')
    .find(({ props }) => props.color.startsWith(DARK_COLORS.airspaceBlue));
}

describe('the airspace layers', () => {
  it('hide Class D when its switch is turned off', async () => {
    await renderWithStoredData({}, '/layers');
    expect(queryClassDBoundary()).toBeDefined();

    await setControlValue('Class D', false);

    expect(queryClassDBoundary()).toBeUndefined();
  });

  it('are not queried or rendered again by traffic or by a small move of the user', async () => {
    const app = await renderWithStoredData();
    const { coordinates } = queryClassDBoundary().props;
    const queryRegion = jest.spyOn(app.runtime.airspace, 'queryRegion');

    await app.sendTraffic({ position: offsetFromCenter(4, 90) });
    await app.sendOwnship({ position: offsetFromCenter(0.1, 0) });

    expect(queryRegion).not.toHaveBeenCalled();
    expect(queryClassDBoundary().props.coordinates).toBe(coordinates);
  });

  it('fill the tapped shape', async () => {
    await renderWithStoredData();

    await pressMap(DEFAULT_CENTER);

    expect(screen.getAllByTestId('map-polygon').map(({ props }) => props.fillColor)).toContain(
      '#4C94FF33',
    );
  });
});

describe('the airspace sheet', () => {
  it('names a TFR at the surface first when the diagram exceeds a small screen', async () => {
    const circle = buildCircle(DEFAULT_CENTER, 1);
    const services = await createServicesWithStoredData({
      airspace: [1000, 1500, 2000].map((floorFt) =>
        buildAirspace(circle, { name: `Shelf ${floorFt}`, floor: buildMslLimit(floorFt) }),
      ),
      tfrs: [buildTfr(circle, { category: 'hazard' })],
    });
    await renderApp({ services, windowSize: { width: 320, height: 568 } });

    await pressMap(DEFAULT_CENTER);

    expect(screen.getByText('At the surface: Hazard TFR')).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('give the hours of a restricted area', async () => {
    const area = { type: 'restricted', name: 'R-5206', timesOfUse: '0600 - 2400, MON - FRI' };
    await renderWithStoredData({ airspace: [buildAirspace(buildCircle(DEFAULT_CENTER, 1), area)] });
    await pressMap(DEFAULT_CENTER);

    await pressButton(/R-5206/);

    expect(screen.getByText('0600–2400, Mon–Fri')).toBeOnTheScreen();
  });

  it("give a TFR's NOTAM number", async () => {
    await renderWithStoredData({
      tfrs: [buildTfr(buildCircle(DEFAULT_CENTER, 1), { notamId: '6/0100' })],
    });
    await pressMap(DEFAULT_CENTER);

    await pressButton(/In effect until further notice/);

    expect(screen.getByText('FDC 6/0100')).toBeOnTheScreen();
  });

  it('return to the list after a tap on another position', async () => {
    await renderWithStoredData();
    await pressMap(DEFAULT_CENTER);
    await pressButton(/Sample Field Class D/);

    await pressMap(offsetFromCenter(1, 90));

    expect(screen.getByText('1.0 NM east of you · cycle 2613')).toBeOnTheScreen();
  });

  it('return to the list with Back on a narrow phone', async () => {
    const services = await createServicesWithStoredData();
    await renderApp({ services, windowSize: { width: 320, height: 568 } });
    await pressMap(DEFAULT_CENTER);
    await pressButton(/Sample Field Class D/);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Airspace here' })).toBeOnTheScreen();
  });

  it('open from an obstruction marker', async () => {
    const obstruction = buildObstruction('06-001883', offsetFromCenter(1, 0), { lit: false });
    await renderWithStoredData({ obstructions: [obstruction] });

    await pressButton('Tower, 310 ft AGL');

    expect(screen.getByText('Not lit')).toBeOnTheScreen();
  });

  it("lead from an obstruction to Preflight at the obstruction's position", async () => {
    const obstruction = buildObstruction('06-001883', { lat: 37.5, lon: -122.2 });
    await renderWithStoredData({ obstructions: [obstruction] });
    await pressButton('Tower, 310 ft AGL');

    await pressButton('Preflight for this spot');

    expect(screen).toHavePathnameWithParams('/preflight?lat=37.5&lon=-122.2');
  });

  it('open from an airport marker', async () => {
    const airport = buildAirport('PAO', offsetFromCenter(1, 0), {
      name: 'PALO ALTO',
      icaoId: 'KPAO',
    });
    await renderWithStoredData({ airports: [airport] });

    await pressButton('Airport, Palo Alto, PAO');

    expect(screen.getByText('KPAO')).toBeOnTheScreen();
  });

  it.each([
    '/airspace?lat=91&lon=0',
    '/airport/PAO',
    '/obstruction/1?lat=37.5&lon=-122.2',
    '/airspace-data',
  ])('offer the way back for the invalid link %s', async (url) => {
    await renderWithStoredData({}, url);

    expect(screen.getByRole('button', { name: 'Back to the map' })).toBeOnTheScreen();
  });
});

describe('the airspace notice', () => {
  it('is absent with current data', async () => {
    await renderWithStoredData();

    expect(screen.queryByRole('button', { name: /Show details/ })).toBeNull();
  });

  it('labels the sample', async () => {
    await renderLocatedApp();

    expect(screen.getByText('Sample airspace')).toBeOnTheScreen();
  });

  it('says where there is no data', async () => {
    const app = await renderWithStoredData();

    await app.sendOwnship({ position: { lat: 38.5, lon: -121.5 } });

    expect(screen.getByText('No airspace data here')).toBeOnTheScreen();
  });

  it('says when the cycle has ended', async () => {
    const app = await renderWithStoredData();

    app.services.clock.setEpochMs(Date.parse('2027-01-21T09:01:00Z'));
    await app.advanceTime(5000);

    expect(screen.getByText('Airspace out of date · TFRs out of date')).toBeOnTheScreen();
  });

  it('explains a build without a server address', async () => {
    await renderWithFailure('notConfigured');

    await pressButton(/TFRs unavailable/);

    expect(screen.getByText(/This build has no server address/)).toBeOnTheScreen();
  });

  it('fetches the TFRs on Try again', async () => {
    const { services } = await renderWithFailure('unreachable');
    await pressButton(/TFRs unavailable/);
    services.airspaceSource.setFailure(null);

    await pressButton('Try again');

    expect(screen.getByText('TFRs checked just now')).toBeOnTheScreen();
  });
});
