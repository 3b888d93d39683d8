import type { SettingsOverrides } from '../../dev/simulator/settings-overrides';
import { renderApp } from './render-app';

/** Mounts the app at Alert Settings. */
export async function renderAlerts(settings?: SettingsOverrides) {
  const app = await renderApp({ initialUrl: '/settings/alerts', settings });
  return { ...app, getSavedAlerts: () => app.runtime.settings.state.getState().alerts };
}
