import { screen } from '@testing-library/react-native';

import {
  buildLocationFix,
  buildTrafficReport,
  encodeHeartbeat,
  encodeTrafficReport,
  offsetFromCenter,
} from '../../dev/simulator/encoders';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const NEARBY_DRONE = {
  uasId: '1596F35A000042917C21',
  // 200 m north of the phone.
  position: { lat: 37.4918, lon: -122.18 },
  operatorPosition: { lat: 37.491, lon: -122.181 },
  altGeoFt: 94,
  speedKt: 20,
  trackDeg: 320,
};

async function renderAppWithOwnship(options) {
  const app = await renderApp(options);
  await app.sendOwnship();
  return app;
}

const getMapSymbol = (name) => screen.getByRole('button', { name: new RegExp(`${name}.*on map`) });

describe('fresh drone detection', () => {
  it('draws the drone at its position', async () => {
    const app = await renderAppWithOwnship();

    await app.sendDrone(NEARBY_DRONE);

    expect(getMapSymbol('7C21').props.coordinate).toEqual({ lat: 37.4918, lon: -122.18 });
  });

  it('draws a dashed line between the drone and its operator', async () => {
    const app = await renderAppWithOwnship();

    await app.sendDrone(NEARBY_DRONE);

    const dashedLines = screen
      .getAllByTestId('map-polyline')
      .filter(({ props }) => props.dashPattern);
    expect(dashedLines.map(({ props }) => props.coordinates)).toContainEqual([
      { lat: 37.491, lon: -122.181 },
      { lat: 37.4918, lon: -122.18 },
    ]);
  });

  it('shows speed, altitude and heading in Target Detail', async () => {
    const app = await renderAppWithOwnship();
    await app.sendDrone(NEARBY_DRONE);

    await pressButton(/7C21.*on map/);

    expect(screen.getByText('20 kt')).toBeOnTheScreen();
    // EGM96 gives 198.5 ft, and the app's geoid grid is within 0.5 ft of it.
    expect(screen.getByText(/^19[89] ft MSL$/)).toBeOnTheScreen();
    expect(screen.getByText('320° true')).toBeOnTheScreen();
  });
});

describe('drone detection offline', () => {
  it('draws the drone without an internet connection', async () => {
    const app = await renderAppWithOwnship();
    await app.sendInput(() => app.services.connectivity.setInternetReachable(false));

    await app.sendDrone(NEARBY_DRONE);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getMapSymbol('7C21')).toBeOnTheScreen();
  });
});

describe('ADS-B traffic', () => {
  const AIRCRAFT = { callsign: 'N825V', position: offsetFromCenter(2), pressureAltFt: 2500 };

  it('labels the aircraft with its callsign and altitude', async () => {
    const app = await renderAppWithOwnship();

    await app.sendTraffic(AIRCRAFT);

    expect(screen.getByTestId('map-view')).toHaveTextContent(/N825V\s*\+2,500/);
  });

  it('shows the receiver as connected', async () => {
    const app = await renderAppWithOwnship();
    await app.sendTraffic(AIRCRAFT);

    await pressButton(/Receiver connected/);

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });
});

describe('warning alert', () => {
  const INTRUDER = { position: offsetFromCenter(0.8, 45), pressureAltFt: 300 };

  async function renderWarning() {
    const settings = { alerts: { warningRangeNm: 1, warningAltFt: 500 } };
    const app = await renderAppWithOwnship({ settings });
    await app.sendTraffic(INTRUDER);
    return app;
  }

  function holdEncounter({ sendInput, services }, durationS) {
    return sendInput(() => {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
        services.clock.advanceTime(1000);
        services.location.emitFix(buildLocationFix());
        services.udpListener.emitDatagram(encodeHeartbeat());
        services.udpListener.emitDatagram(encodeTrafficReport(buildTrafficReport(INTRUDER)));
      }
    });
  }

  it('shows the position of the aircraft in a banner', async () => {
    await renderWarning();

    expect(screen.getByLabelText('Warning')).toHaveTextContent(/0\.8 NM northeast.*300 ft above/);
  });

  it('starts the repeating tone', async () => {
    const { services } = await renderWarning();

    expect(services.audio.isWarningToneActive()).toBe(true);
  });

  it('plays a strong haptic', async () => {
    const { services } = await renderWarning();

    expect(services.haptics.playedHaptics).toEqual(['strong']);
  });

  it('stays silent for 10 minutes after Mute', async () => {
    const app = await renderWarning();

    await pressButton('Mute 10 min');
    await holdEncounter(app, 599);

    expect(app.services.audio.isWarningToneActive()).toBe(false);
    expect(app.services.haptics.playedHaptics).toEqual(['strong']);
  });

  it('resumes the tone when the mute expires', async () => {
    const app = await renderWarning();

    await pressButton('Mute 10 min');
    await holdEncounter(app, 601);

    expect(app.services.audio.isWarningToneActive()).toBe(true);
  });
});

describe('Bluetooth denied', () => {
  it('still shows aircraft on the Map', async () => {
    const app = await renderAppWithOwnship({ permissions: { bluetooth: 'denied' } });

    await app.sendTraffic({ callsign: 'N825V', position: offsetFromCenter(2) });

    expect(getMapSymbol('N825V')).toBeOnTheScreen();
  });

  it('links to the system settings from a banner', async () => {
    const { services } = await renderAppWithOwnship({ permissions: { bluetooth: 'denied' } });

    await pressButton('Settings');

    expect(services.permissions.openedSettingsPages).toEqual(['bluetooth']);
  });
});
