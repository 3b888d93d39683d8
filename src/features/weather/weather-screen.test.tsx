import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { buildMetar } from '../../../dev/fakes/weather/snapshot-builders';
import { WEATHER_VARIANTS } from '../../../dev/fakes/weather/weather-variants';
import { renderApp } from '../../../test/support/render-app';
import { renderWeather } from '../../../test/support/render-weather';
import { pressButton } from '../../../test/support/user-actions';

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

/** Disconnects the network, then moves the wall clock forward. */
function skipMinutesOffline({ services, sendInput }, minuteCount) {
  return sendInput(() => {
    services.connectivity.setInternetReachable(false);
    services.clock.setEpochMs(services.clock.getEpochMs() + minuteCount * 60_000);
  });
}

async function renderFailure(failure) {
  const app = await renderApp({ initialUrl: '/weather' });
  app.services.weatherSource.setFailure(failure);
  await app.sendOwnship();
  return app;
}

describe('the report', () => {
  it('shows the winds aloft', async () => {
    await renderWeather();

    expectTexts('At 260 ft', '13 kt', 'At 390 ft', '15 kt');
  });

  it('shows no gust that is below the steady wind', async () => {
    await renderWeather(() => ({ windKt: 19, gustKt: 4 }));

    expectTexts('19 kt');
  });

  it('shows the nearest METAR with its distance and age', async () => {
    await renderWeather();

    expectTexts('KPAO METAR', 'VFR', /^4 NM .* observed 24 min ago$/, '29.92 inHg', /BKN032/);
  });

  it("uses the user's units", async () => {
    await renderWeather(undefined, { settings: { units: { length: 'm', speed: 'kmh' } } });

    expectTexts('14° C', '31 km/h', 'At 120 m', '975 m AGL', '1013 hPa', /your 39 km\/h limit/);
  });

  it('states the resolution of the precipitation forecast', async () => {
    await renderWeather(() => ({ precipResolutionMin: 15 }));

    expectTexts('15-minute forecast · up to 70% chance');
  });

  it('shows a calm, dry day without alerts', async () => {
    await renderWeather(WEATHER_VARIANTS.calmWeather);

    expect(screen.getByLabelText('Wind 0 kt')).toBeOnTheScreen();
    expectTexts('No precipitation for the next hour', 'No weather alerts');
  });

  it('reports fog that only the station observes', async () => {
    await renderWeather((epochMs) => ({ metar: buildMetar(epochMs, { visibilityM: 402.336 }) }));

    expectTexts('KPAO reports visibility of only 0.25 SM.');
  });

  it('marks a forecast visibility under 3 SM', async () => {
    await renderWeather(() => ({ visibilityM: 4800 }));

    expectTexts('2.9 SM', 'Too low');
  });

  it('opens the link of a source', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderWeather();

    fireEvent.press(screen.getByRole('link', { name: 'Open-Meteo.com' }));

    expect(openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  it('refreshes on a pull', async () => {
    const { services } = await renderWeather();
    services.weatherSource.setSnapshot(() => ({ tempC: 20 }));

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expectTexts('68° F');
  });

  it("corrects the user's altitude with the METAR's altimeter setting", async () => {
    const app = await renderApp({ initialUrl: '/weather' });
    app.services.weatherSource.setSnapshot();

    await app.sendOwnship({}, null);
    await app.advanceTime(1000);

    expect(app.runtime.traffic.snapshot.getState().ownship.altitudeSource).toBe('altimeterSetting');
  });
});

describe('the wind limit', () => {
  it('marks the hours whose gusts exceed it', async () => {
    await renderWeather();

    expect(screen.getAllByLabelText(/, over your limit$/)).toHaveLength(3);
  });

  it('is saved in knots when the slider is released', async () => {
    const { runtime } = await renderWeather(undefined, {
      settings: { units: { length: 'm', speed: 'kmh' } },
    });
    await pressButton('Edit wind limit');

    await act(async () => fireEvent(screen.getByLabelText('Wind limit'), 'slidingComplete', 50));

    expect(runtime.settings.state.getState().windLimitKt).toBeCloseTo(27, 1);
    expectTexts('Gusts against your 50 km/h limit', /^Within your limit through/);
  });

  it('is saved by Done after a change without a drag', async () => {
    const { runtime } = await renderWeather();
    await pressButton('Edit wind limit');
    fireEvent(screen.getByLabelText('Wind limit'), 'valueChange', 15);

    await pressButton('Done');

    expect(runtime.settings.state.getState().windLimitKt).toBe(15);
  });
});

describe('alerts', () => {
  it('lists an alert with its severity and expiry', async () => {
    await renderWeather(WEATHER_VARIANTS.severeWeather);

    expectTexts('Severe Thunderstorm Warning', 'SEVERE', 'Until 10:30 AM');
  });

  it('opens the details of an alert', async () => {
    await renderWeather();

    await pressButton(/Wind Advisory/);

    expectTexts(
      /^Northwest winds 15 to 25 mph/,
      /^Secure outdoor objects/,
      'Sample forecast office',
    );
  });

  it('replaces the details when the alert expires', async () => {
    const app = await renderWeather(WEATHER_VARIANTS.severeWeather);
    await pressButton(/Severe Thunderstorm Warning/);

    await skipMinutesOffline(app, 50);

    expectTexts('This alert has ended or changed');
  });

  it.each([
    ['weatherAlertsUnavailable', 'Weather alerts unavailable'],
    ['weatherNotCovered', 'No alert coverage here'],
  ])('does not show %s as no alerts', async (variantName, expectedText) => {
    await renderWeather(WEATHER_VARIANTS[variantName]);

    expectTexts(expectedText);
    expect(screen.queryByText('No weather alerts')).toBeNull();
  });
});

describe('an old report', () => {
  it('omits an expired alert', async () => {
    await skipMinutesOffline(await renderWeather(WEATHER_VARIANTS.severeWeather), 50);

    expect(screen.queryByText('Severe Thunderstorm Warning')).toBeNull();
    expectTexts('Wind Advisory');
  });

  it('does not claim that there are no alerts', async () => {
    await skipMinutesOffline(await renderWeather(WEATHER_VARIANTS.calmWeather), 16);

    expectTexts('New alerts are unknown');
  });

  it.each([
    [20, 'Light rain starting in 5 min'],
    [60, 'No forecast for the next hour'],
    [70, 'OUTDATED'],
  ])('after %i minutes shows "%s"', async (minuteCount, expectedText) => {
    await skipMinutesOffline(await renderWeather(), minuteCount);

    expectTexts(expectedText);
  });

  it('says when it is for another position', async () => {
    await skipMinutesOffline(await renderWeather(() => ({ lat: 38.5 })), 1);

    expectTexts(/for a place 60 NM away/);
  });
});

describe('missing weather', () => {
  it('shows unknown values, not zeros, when the forecast is unavailable', async () => {
    await renderWeather(WEATHER_VARIANTS.forecastUnavailable);

    expectTexts('The forecast is unavailable', 'No forecast for the next hour');
    // Both winds aloft and the cloud cover.
    expect(screen.getAllByText('Unknown')).toHaveLength(3);
  });

  it('waits for a position', async () => {
    await renderApp({ initialUrl: '/weather' });

    expectTexts('Finding your position');
  });

  it('shows progress during the first request', async () => {
    const app = await renderApp({ initialUrl: '/weather' });
    app.services.weatherSource.setDelay(5000);

    await app.sendOwnship();

    expectTexts('Getting the weather');
  });

  it('links to the system settings when location is denied', async () => {
    const app = await renderApp({ initialUrl: '/weather', permissions: { location: 'denied' } });
    const openSettings = jest.spyOn(app.services.permissions, 'openSystemSettings');

    await pressButton('Allow location');

    expect(openSettings).toHaveBeenCalledWith('location');
  });

  it('shows the weather at the fixed site without a location', async () => {
    const fixedSite = { name: 'North field', position: { lat: 38, lon: -122 }, elevationMslFt: 60 };
    const app = await renderApp({
      initialUrl: '/weather',
      permissions: { location: 'denied' },
      settings: { alerts: { fixedSite } },
    });
    app.services.weatherSource.setSnapshot();
    await app.advanceTime(500);

    await act(app.runtime.weather.refreshWeather);

    expectTexts('This is the weather at your fixed site, North field.', '57° F');
  });

  it.each([
    ['unreachable', 'Can’t reach the weather server'],
    ['badResponse', 'The weather service is down'],
    ['notConfigured', 'Weather is not set up'],
  ])('explains the failure %s', async (failure, expectedText) => {
    await renderFailure(failure);

    expectTexts(expectedText);
  });

  it('loads the weather on Retry', async () => {
    const { services } = await renderFailure('unreachable');
    services.weatherSource.setSnapshot();

    await pressButton('Retry');

    expectTexts('57° F');
  });

  it('says when Retry fails', async () => {
    const { services } = await renderFailure('unreachable');

    await pressButton('Retry');

    expect(services.dialogs.toasts).toEqual([
      { message: 'Could not update the weather', kind: 'error' },
    ]);
  });
});
