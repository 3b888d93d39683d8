import { screen } from '@testing-library/react-native';

import { offsetFromCenter } from '../../dev/simulator/encoders';
import {
  createServicesWithStoredData,
  pressMap,
  renderLocatedApp,
} from '../support/render-airspace';

describe('a downloaded Class D airspace', () => {
  it('shows its name, class, floor and ceiling after a tap inside it', async () => {
    await renderLocatedApp(await createServicesWithStoredData());

    await pressMap(offsetFromCenter(2.9, 45));

    expect(screen.getByText('Sample Field Class D')).toBeOnTheScreen();
    expect(screen.getByText('Surface to 2,500 ft MSL')).toBeOnTheScreen();
  });

  it('is not listed after a tap just outside it', async () => {
    await renderLocatedApp(await createServicesWithStoredData());

    await pressMap(offsetFromCenter(3.1, 45));

    expect(screen.getByText(/lists no airspace at this spot/)).toBeOnTheScreen();
  });
});
