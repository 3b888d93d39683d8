import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { enterText, pressButton } from '../support/user-actions';

async function saveInvalidThresholds() {
  await enterText('Caution range', '2');
  await enterText('Warning range', '3');
  await pressButton('Save');
}

describe('a warning range of 3 NM with a caution range of 2 NM', () => {
  it('shows an inline error', async () => {
    await renderApp({ initialUrl: '/settings/alerts' });

    await saveInvalidThresholds();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Warning range must be smaller than the caution range (2.0 NM).',
    );
  });

  it('is neither applied nor stored', async () => {
    const { runtime, services } = await renderApp({ initialUrl: '/settings/alerts' });
    const storedJson = services.keyValueStore.items.get('settings');

    await saveInvalidThresholds();

    expect(runtime.settings.state.getState().alerts).toMatchObject({
      cautionRangeNm: 3,
      warningRangeNm: 1,
    });
    expect(services.keyValueStore.items.get('settings')).toBe(storedJson);
  });
});
