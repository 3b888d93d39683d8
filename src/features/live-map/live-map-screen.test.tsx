import { screen } from '@testing-library/react-native';

import { DEFAULT_CENTER, offsetFromCenter } from '../../../dev/simulator/encoders';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { renderApp } from '../../../test/support/render-app';
import { pressButton, selectOption, setControlValue } from '../../../test/support/user-actions';
import { computeDistanceNm } from '../../core/geo/geodesy';
import { LINE_Z_INDEX } from '../../map/z-index';

async function renderMap(options) {
  const app = await renderApp(options);
  await app.sendOwnship();
  return app;
}

function queryLines(kind) {
  return screen
    .queryAllByTestId('map-polyline')
    .filter(({ props }) => props.zIndex === LINE_Z_INDEX[kind])
    .map(({ props }) => props.coordinates);
}

function queryMarkerNames() {
  return screen
    .queryAllByLabelText(/on map$/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('traffic', () => {
  it('draws a vector as long as the distance covered in 60 s', async () => {
    const app = await renderMap();

    await app.sendTraffic({ speedKt: 120 });

    const [[start, end]] = queryLines('vector');
    expect(computeDistanceNm(start, end)).toBeCloseTo(2);
  });

  it('draws no vector for an unknown track', async () => {
    const app = await renderMap();

    await app.sendTraffic({ trackDeg: null });

    expect([queryMarkerNames(), queryLines('vector')]).toEqual([['N738GE'], []]);
  });

  it('labels a stale target with its age', async () => {
    const app = await renderMap();
    await app.sendDrone();

    await app.advanceTime(12_000);

    expect(screen.getByText('12 s ago')).toBeVisible();
  });

  it('mounts 150 markers and says how many are hidden', async () => {
    const app = await renderMap();

    await app.sendTraffic(
      ...Array.from({ length: 160 }, (_, index) => ({ address: `A00${100 + index}` })),
    );

    expect(queryMarkerNames()).toHaveLength(150);
    expect(screen.getByText(/^10 more not shown/)).toBeVisible();
  });

  it('keeps the order of the markers when their distances change', async () => {
    const app = await renderMap();
    await app.sendTraffic(
      { address: 'A00001', callsign: 'FIRST', position: offsetFromCenter(4) },
      { address: 'A00002', callsign: 'SECOND' },
    );

    await app.sendTraffic({
      address: 'A00002',
      callsign: 'SECOND',
      position: offsetFromCenter(3.9),
    });

    expect(queryMarkerNames()).toEqual(['FIRST', 'SECOND']);
  });

  it('opens the list from the nearest-threat card', async () => {
    const app = await renderMap();
    await app.sendDrone();

    await pressButton('Target list: 1 drone');

    expect(app.getPathname()).toBe('/traffic');
  });

  it('does not report an absence of traffic while no source works', async () => {
    await renderMap({ permissions: { bluetooth: 'denied' } });

    expect(screen.getByText('Traffic can’t be detected')).toBeVisible();
  });

  it('shows the list beside the map on a tablet', async () => {
    const app = await renderMap({ windowSize: { width: 1180, height: 820 } });

    await app.sendDrone();

    expect(screen.getByRole('heading', { name: 'Alerting · 1' })).toBeVisible();
    expect(queryMarkerNames()).toEqual(['Drone …7C21']);
  });
});

describe('banners', () => {
  it('says that alerts need location, and draws no rings, when it is denied', async () => {
    await renderMap({ permissions: { location: 'denied' } });

    expect(screen.getByText('Alerts need your location')).toBeVisible();
    expect(queryLines('ring')).toEqual([]);
  });

  it('says for how long the receiver has been lost', async () => {
    const app = await renderMap();
    await app.sendTraffic();

    await app.advanceTime(9000);

    expect(screen.getByText('Receiver lost')).toBeVisible();
    expect(screen.getByText('No aircraft updates for 9 s')).toBeVisible();
  });

  it.each([
    ['on the ground', 0, 'Alerts use your last position'],
    ['in flight', 100, 'Rings and alerts are off'],
  ])('says what a GPS loss means %s', async (_description, speedKt, expectedMessage) => {
    const app = await renderApp();
    await app.sendOwnship({ speedKt, trackDeg: 90 });

    await app.advanceTime(16_000);

    expect(screen.getByText('GPS lost')).toBeVisible();
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('names a port that is in use', async () => {
    const services = createFakeServices();
    services.udpListener.setBindResult('portInUse');

    await renderMap({ services });

    expect(screen.getByText('Port 4000 is in use')).toBeVisible();
  });

  it('warns of a low media volume', async () => {
    const app = await renderMap();

    await app.sendInput(() => app.services.audio.setVolume(0.05));

    expect(screen.getByText('Volume is low')).toBeVisible();
  });

  it('counts down after Mute all', async () => {
    const app = await renderMap();

    await pressButton('Mute all');
    await app.advanceTime(5000);

    expect(screen.getByText('Sound returns in 9:55')).toBeVisible();
  });

  it.each([
    ['Aircraft alerts off', { aircraftEnabled: false }],
    ['Drone alerts off', { dronesEnabled: false }],
    ['Alerts are off', { aircraftEnabled: false, dronesEnabled: false }],
  ])('shows "%s" for the settings %j', async (expectedText, alerts) => {
    await renderMap({ settings: { alerts } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('names the fixed site', async () => {
    const fixedSite = { name: 'Palo Alto', position: DEFAULT_CENTER, elevationMslFt: 7 };

    await renderMap({ settings: { alerts: { fixedSite } } });

    expect(screen.getByText('Watching Palo Alto')).toBeVisible();
  });

  it('shortens a notice to a chip below the alert banner', async () => {
    const app = await renderMap();
    await pressButton('Mute all');

    await app.sendTraffic({ position: offsetFromCenter(0.5), pressureAltFt: 300 });

    expect(screen.getByRole('button', { name: /^All muted \d+:\d\d\. Unmute$/ })).toBeVisible();
  });

  it('shortens the third notice to a chip on a small phone', async () => {
    const app = await renderMap({
      permissions: { location: 'denied', bluetooth: 'denied' },
      windowSize: { width: 320, height: 568 },
    });

    await app.sendInput(() => app.services.audio.setVolume(0.05));

    expect(screen.getByText('Volume is low')).toBeVisible();
    expect(screen.queryByText('Turn it up to hear alerts')).toBeNull();
  });
});

describe('status bar', () => {
  it('opens Receivers from the ADS-B item', async () => {
    const app = await renderMap();

    await pressButton('ADS-B: No ADS-B receiver');

    expect(app.getPathname()).toBe('/settings/receivers');
  });

  it('opens the system settings while Bluetooth is off', async () => {
    const app = await renderMap();
    await app.sendInput(() => app.services.remoteIdScanner.setState('poweredOff'));

    await pressButton('Bluetooth: Bluetooth is off');

    expect(app.services.permissions.openedSettingsPages).toEqual(['bluetooth']);
  });
});

describe('controls', () => {
  it('turns the map to the compass heading in track-up', async () => {
    const app = await renderMap();
    await app.sendInput(() => app.services.compass.emitHeading(120));

    await pressButton('Switch to track-up');

    expect(app.services.map.cameraMoves.at(-1).headingDeg).toBe(120);
  });

  it('disables Recenter while no position is known', async () => {
    await renderMap({ permissions: { location: 'denied' } });

    expect(screen.getByRole('button', { name: 'Recenter' })).toBeDisabled();
  });

  it('changes the map style', async () => {
    await renderMap();
    await pressButton('Map layers');

    await selectOption('Hybrid');

    expect(screen.getByTestId('map-view').props.mapType).toBe('hybrid');
  });

  it('draws in the colors of the dark theme over imagery', async () => {
    await renderMap({ settings: { theme: 'light', mapStyle: 'satellite' } });

    expect(screen.getByText('3 NM')).toHaveStyle({ color: '#FFC233' });
  });

  it('keeps only the two alert rings when range rings are switched off', async () => {
    await renderMap({ initialUrl: '/layers' });

    await setControlValue('Range rings', false);

    expect(queryLines('ring')).toHaveLength(2);
  });
});
