import { screen } from '@testing-library/react-native';

import { buildCircle, buildTfr } from '../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../dev/simulator/encoders';
import { DARK_COLORS } from '../../src/ui';
import { createServicesWithStoredData, renderLocatedApp } from '../support/render-airspace';

/** The clock starts at 2027-01-09T17:41:00Z. */
async function renderWithStoredTfr(period) {
  const tfrs = [buildTfr(buildCircle(DEFAULT_CENTER, 2), period)];
  return renderLocatedApp(await createServicesWithStoredData({ tfrs }));
}

function countTfrShapes() {
  return screen
    .queryAllByTestId('map-polygon')
    .filter(({ props }) => props.fillColor.startsWith(DARK_COLORS.restriction)).length;
}

describe('a stored TFR', () => {
  it('is not drawn when effectiveTo is in the past', async () => {
    await renderWithStoredTfr({ effectiveTo: '2027-01-09T17:40:00Z' });

    expect(countTfrShapes()).toBe(0);
  });

  it('is drawn until effectiveTo passes', async () => {
    const app = await renderWithStoredTfr({ effectiveTo: '2027-01-09T17:41:10Z' });
    expect(countTfrShapes()).toBe(1);

    await app.advanceTime(10_000);

    expect(countTfrShapes()).toBe(0);
  });

  it('is not drawn until effectiveFrom passes', async () => {
    const app = await renderWithStoredTfr({ effectiveFrom: '2027-01-09T17:41:10Z' });
    expect(countTfrShapes()).toBe(0);

    await app.advanceTime(10_000);

    expect(countTfrShapes()).toBe(1);
  });
});
