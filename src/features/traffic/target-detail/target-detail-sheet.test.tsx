import { screen } from '@testing-library/react-native';

import { ADDRESS_TYPES, offsetFromCenter } from '../../../../dev/simulator/encoders';
import { renderApp } from '../../../../test/support/render-app';
import { pressButton, setControlValue } from '../../../../test/support/user-actions';

async function openDetail(sendTarget, options) {
  const app = await renderApp(options);
  await app.sendOwnship();
  await sendTarget(app);
  await pressButton(/on map$/);
  return app;
}

const openDrone = (fields, options) => openDetail((app) => app.sendDrone(fields), options);
const openAircraft = (fields = {}) => openDetail((app) => app.sendTraffic(fields));

function listMissingTexts(texts) {
  return texts.filter((text) => screen.queryAllByText(text).length === 0);
}

describe('a drone', () => {
  it('shows its identity, motion and operator', async () => {
    await openDrone({ operatorId: 'FIN87astrdge12k8' });

    expect(
      listMissingTexts([
        'Multirotor · Remote ID · seen just now',
        '1596F35A000042917C21',
        'FIN87astrdge12k8',
        'Roof survey',
        '37.48999, -122.22198',
        '2.0 NM',
        '270° true W',
        // 93.5 ft above the ellipsoid, where the geoid is 105 ft below it.
        '198 ft MSL',
        '200 ft above takeoff',
        '20 kt',
        '360° true',
        '0 fpm',
        '−70 dBm',
        'Operator 1.8 NM W of you',
        '0.3 NM from the drone · live position',
        'Caution',
        'Last seen',
      ]),
    ).toEqual([]);
  });

  it('uses the units of the user', async () => {
    await openDrone({}, { settings: { units: { length: 'm', speed: 'kmh' } } });

    expect(
      listMissingTexts(['3.7 km', '60 m MSL', '37 km/h', '0 m/min', 'Operator 3.3 km W of you']),
    ).toEqual([]);
  });

  it('shows an unknown speed, track and vertical rate as unknown', async () => {
    await openDrone({ speedKt: null, trackDeg: null, verticalRateFpm: null });

    expect(screen.getAllByText('Unknown')).toHaveLength(3);
  });

  it('measures its operator from the user while alerts center on a fixed site', async () => {
    const fixedSite = { name: 'Palo Alto', position: offsetFromCenter(1, 270), elevationMslFt: 7 };

    await openDrone({}, { settings: { alerts: { fixedSite } } });

    expect(listMissingTexts(['From site', '1.0 NM', 'Operator 1.8 NM W of you'])).toEqual([]);
  });

  it('gives no direction to an operator at the position of the user', async () => {
    await openDrone({ operatorPosition: offsetFromCenter(0.001) });

    expect(screen.getByText('Operator at your position')).toBeVisible();
  });

  it('copies its ID', async () => {
    const app = await openDrone();

    await pressButton(/^Copy Drone ID/);

    expect(app.services.clipboard.copiedTexts).toEqual(['1596F35A000042917C21']);
  });

  it('stops alerting once it is marked as the own drone', async () => {
    const app = await openDrone();

    await setControlValue('This is my drone', true);
    await app.advanceTime(1000);

    expect(screen.getByText('None (your drone)')).toBeVisible();
  });

  it.each([
    ['stale', 11_000],
    ['removed', 62_000],
  ])('names Bluetooth as the cause when it is %s', async (_description, elapsedMs) => {
    const app = await openDrone();

    await app.sendInput(() => app.services.remoteIdScanner.setState('poweredOff'));
    await app.advanceTime(elapsedMs);

    expect(screen.getByText('Bluetooth is off. Drones can’t be detected.')).toBeVisible();
  });

  it('keeps its last known fields after it is removed', async () => {
    const app = await openDrone();

    await app.advanceTime(62_000);

    expect(
      listMissingTexts(['No longer detected', '1596F35A000042917C21', '37.48999, -122.22198']),
    ).toEqual([]);
  });
});

describe('an aircraft', () => {
  it('is saved as the own aircraft after confirmation', async () => {
    const app = await openAircraft();

    await pressButton('This is my aircraft');

    expect(app.runtime.settings.state.getState().alerts.ownAircraftAddresses).toEqual(['A9E5C1']);
    expect(app.getPathname()).toBe('/');
  });

  it('is not saved when the user cancels', async () => {
    const app = await openAircraft();
    app.services.dialogs.setConfirmationResult(false);

    await pressButton('This is my aircraft');

    expect(app.runtime.settings.state.getState().alerts.ownAircraftAddresses).toEqual([]);
  });

  it('cannot be saved under a temporary address', async () => {
    await openAircraft({ addressType: ADDRESS_TYPES.tisBTrackFile });

    expect(screen.queryByText('This is my aircraft')).toBeNull();
  });

  it('shows its emergency', async () => {
    await openAircraft({ emergencyCode: 3 });

    expect(screen.getByText('Minimum fuel')).toBeVisible();
  });

  it('is still followed after its sheet closes', async () => {
    const app = await openAircraft();
    await pressButton('Follow');
    await pressButton('Close');
    const position = offsetFromCenter(5.2);

    await app.sendTraffic({ position });

    expect(app.services.map.cameraMoves.at(-1).center.lat).toBeCloseTo(position.lat, 3);
  });
});

it('offers the list for a link to an unknown target', async () => {
  const app = await renderApp({ initialUrl: '/target/unknown' });

  await pressButton('See current traffic');

  expect(app.getPathname()).toBe('/traffic');
});
