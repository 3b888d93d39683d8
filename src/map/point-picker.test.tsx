import { screen } from '@testing-library/react-native';

import { offsetFromCenter } from '../../dev/simulator/encoders';
import { renderApp } from '../../test/support/render-app';
import { fireAndSettle, pressButton, selectOption } from '../../test/support/user-actions';

it('gives the distance and direction of the pin from the user', async () => {
  const app = await renderApp({ initialUrl: '/preflight' });
  await app.sendOwnship();
  await pressButton('Place: My location');
  await selectOption(/Choose on the map/);

  const camera = { center: offsetFromCenter(0.5, 45), zoom: 13, headingDeg: 0 };
  await fireAndSettle(screen.getByTestId('map-view'), 'cameraMove', camera);

  expect(screen.getByText('0.5 NM northeast of you')).toBeOnTheScreen();
});
