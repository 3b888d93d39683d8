import type { CellFeatures, TfrFeature } from '@drone-airspace/contract';
import { screen } from '@testing-library/react-native';

import { buildAirspace, buildCircle } from '../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../dev/simulator/encoders';
import type { Coordinate } from '../../src/core/geo/coordinate';
import { createRuntime } from '../../src/runtime/create-runtime';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { renderApp } from './render-app';
import { fireAndSettle } from './user-actions';

interface StoredData extends Partial<CellFeatures> {
  tfrs?: TfrFeature[];
}

/**
 * Returns fakes that are offline, and whose database an earlier launch has filled. The default
 * airspace is Sample Field Class D, 3 NM around the user.
 */
export async function createServicesWithStoredData({ tfrs = [], ...features }: StoredData = {}) {
  const services = createFakeServices();
  services.connectivity.setInternetReachable(false);
  const airspace = [buildAirspace(buildCircle(DEFAULT_CENTER, 3))];
  services.airspaceSource.publishFeatures({ airspace, ...features });
  services.airspaceSource.setTfrs(tfrs);

  const runtime = await createRuntime(services);
  await runtime.airspace.holdCells(['N37W123']);
  await runtime.airspace.downloadCell('N37W123');
  await runtime.airspace.refreshData();
  runtime.stop();
  services.airspaceSource.setFailure('unreachable');
  return services;
}

/** Renders the app with the Map centered on the user. */
export async function renderLocatedApp(services?: FakeServices, initialUrl?: string) {
  const app = await renderApp({ services, initialUrl });
  await app.sendOwnship();
  return app;
}

export function pressMap(position: Coordinate): Promise<void> {
  return fireAndSettle(screen.getByTestId('map-view'), 'press', position);
}
