import type { WeatherVariant } from '../../dev/fakes/weather/weather-variants';
import { renderApp } from './render-app';

/** Opens Weather at 9:41 AM local time, and loads the sample snapshot as `variant` changes it. */
export async function renderWeather(
  variant?: WeatherVariant,
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp({ initialUrl: '/weather', ...options });
  app.services.clock.setEpochMs(new Date(2027, 0, 9, 9, 41).getTime());
  app.services.weatherSource.setSnapshot(variant);
  await app.sendOwnship();
  return app;
}
