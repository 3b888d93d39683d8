import { screen } from '@testing-library/react-native';

import { offsetFromCenter } from '../../../dev/simulator/encoders';
import { buildFacilityCell } from '../../../test/builders/preflight';
import { createServicesWithStoredData } from '../../../test/support/render-airspace';
import { renderApp } from '../../../test/support/render-app';

const queryCeiling = () => screen.queryByText('150', { includeHiddenElements: true });

/** A small caution ring makes the first view close enough for the facility map. */
async function renderCloseView() {
  const facilityMap = [buildFacilityCell({ ceilingAglFt: 150 })];
  const app = await renderApp({
    services: await createServicesWithStoredData({ facilityMap }),
    settings: { alerts: { cautionRangeNm: 1, warningRangeNm: 0.5 } },
  });
  await app.sendOwnship();
  return app;
}

it('shows the facility map during a caution', async () => {
  const app = await renderCloseView();

  await app.sendTraffic({ position: offsetFromCenter(0.8), pressureAltFt: 300 });

  expect(queryCeiling()).not.toBeNull();
});

it('hides the facility map during a warning', async () => {
  const app = await renderCloseView();

  await app.sendTraffic({ position: offsetFromCenter(0.4), pressureAltFt: 300 });

  expect(queryCeiling()).toBeNull();
});
