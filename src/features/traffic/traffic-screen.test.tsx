import { screen, within } from '@testing-library/react-native';

import { offsetFromCenter } from '../../../dev/simulator/encoders';
import { renderApp } from '../../../test/support/render-app';
import { pressButton, selectOption } from '../../../test/support/user-actions';

const LANDSCAPE_WINDOW_SIZE = { width: 844, height: 390 };

async function renderList(options) {
  const app = await renderApp({ initialUrl: '/traffic', ...options });
  await app.sendOwnship();
  return app;
}

function listRowNames() {
  return screen
    .getAllByRole('button', { name: / NM [NESW]+/ })
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

it('shows the state of each source while nothing is detected', async () => {
  await renderList();

  expect(screen.getByRole('heading', { name: 'No drones or aircraft detected' })).toBeVisible();
  expect(screen.getByText('Scanning for drones')).toBeVisible();
  expect(screen.getByText('No ADS-B receiver')).toBeVisible();
});

it('sorts by alert level, then by distance', async () => {
  const app = await renderList();

  await app.sendTraffic(
    { address: 'A00001', callsign: 'FAR' },
    {
      address: 'A00002',
      callsign: 'OVERHEAD',
      position: offsetFromCenter(0.5),
      pressureAltFt: 9000,
    },
    { address: 'A00003', callsign: 'LOW', position: offsetFromCenter(2.5), pressureAltFt: 1000 },
  );

  expect(listRowNames()).toEqual(['LOW', 'OVERHEAD', 'FAR']);
});

it('shows the name, level, type, speed, distance and relative altitude in a row', async () => {
  const app = await renderList();

  await app.sendTraffic({ position: offsetFromCenter(2.5), pressureAltFt: 1000, speedKt: 90 });

  expect(screen.getByRole('button', { name: /N738GE/ })).toHaveTextContent(
    ['N738GE', 'CAUTION', 'Light aircraft · 90 kt', '2.5 NM N', '1,000 ft above'].join(''),
  );
});

it('tells screen readers the level and trend that a narrow row shows as symbols', async () => {
  const app = await renderList({ windowSize: { width: 320, height: 568 } });

  await app.sendTraffic({
    position: offsetFromCenter(2.5),
    pressureAltFt: 1000,
    verticalRateFpm: 640,
  });

  expect(screen.getByHintText('caution, climbing')).toBeVisible();
});

it('adds altitude, vertical rate and track to a row on a wide screen', async () => {
  const app = await renderList({ windowSize: LANDSCAPE_WINDOW_SIZE });

  await app.sendDrone({ trackDeg: 320, verticalRateFpm: 0 });

  expect(screen.getByRole('button', { name: /…7C21/ })).toHaveTextContent(
    /198 ft MSL0 fpm320° true/,
  );
});

it('shows an unknown track as unknown on a wide screen', async () => {
  const app = await renderList({ windowSize: LANDSCAPE_WINDOW_SIZE });

  await app.sendDrone({ trackDeg: null });

  expect(screen.getByText('Unknown')).toBeVisible();
});

it('opens Target Detail from a row', async () => {
  const app = await renderList();
  await app.sendDrone();

  await pressButton(/…7C21/);

  expect(screen.getByRole('heading', { name: 'Drone …7C21' })).toBeVisible();
});

it('lists a drone that has sent no ID', async () => {
  const app = await renderList();

  await app.sendDrone({ uasId: null });

  expect(listRowNames()).toEqual(['Unidentified drone']);
});

it('lists a target without a position in its own section', async () => {
  const app = await renderList();

  await app.sendTraffic({ position: null });

  expect(screen.getByRole('heading', { name: 'No position · 1' })).toBeVisible();
});

it('lists traffic as not assessed while location is denied', async () => {
  const app = await renderList({ permissions: { location: 'denied' } });

  await app.sendDrone();

  expect(screen.getByRole('heading', { name: 'Not assessed · 1' })).toBeVisible();
});

it('filters by kind', async () => {
  const app = await renderList();
  await app.sendTraffic({});
  await app.sendDrone();
  await pressButton('Filter traffic');

  await selectOption('Aircraft');

  expect(listRowNames()).toEqual(['N738GE']);
});

it('says that no receiver is connected when the Aircraft filter matches nothing', async () => {
  const app = await renderList();
  await app.sendDrone();
  await pressButton('Filter traffic');

  await selectOption('Aircraft');

  expect(screen.getByRole('heading', { name: 'No aircraft detected' })).toBeVisible();
  expect(screen.getByText('No ADS-B receiver')).toBeVisible();
});

it('offers to remove a filter that matches nothing', async () => {
  const app = await renderList();
  await app.sendTraffic({});
  await pressButton('Filter traffic');
  await selectOption('Drones');

  await pressButton('Show all traffic');

  expect(listRowNames()).toEqual(['N738GE']);
});
