import { offsetFromCenter } from '../../../dev/simulator/encoders';
import { buildOwnship, buildTrafficSnapshot } from '../../../test/builders/traffic';
import { createSiteSelector } from './site-selector';

function buildSnapshot(nowMs, distanceNm, overrides = {}) {
  const position = offsetFromCenter(distanceNm, 0);
  const ownship = buildOwnship({ position, accuracyM: 5, altMslFt: 20, ...overrides });
  return buildTrafficSnapshot({ nowMs, gpsState: 'available', ownship });
}

it.each([
  ['GPS noise', 60_000, 0.005],
  ['a move within 10 s of the last update', 9000, 0.1],
])('keeps the site after %s', (_, nowMs, distanceNm) => {
  const selectSite = createSiteSelector();
  const site = selectSite(buildSnapshot(0, 0));

  expect(selectSite(buildSnapshot(nowMs, distanceNm))).toBe(site);
});

it('follows a move after 10 s', () => {
  const selectSite = createSiteSelector();
  selectSite(buildSnapshot(0, 0));

  expect(selectSite(buildSnapshot(10_000, 0.02)).position).toEqual(offsetFromCenter(0.02, 0));
});

it('marks the position as uncertain as soon as GPS is lost', () => {
  const selectSite = createSiteSelector();
  selectSite(buildSnapshot(0, 0));

  expect(selectSite({ ...buildSnapshot(500, 0), gpsState: 'lost' }).isPositionUncertain).toBe(true);
});

it.each([{ accuracyM: 65 }, { isInFlight: true }])(
  'takes no ground elevation from the fix %j',
  (overrides) => {
    expect(createSiteSelector()(buildSnapshot(0, 0, overrides)).measuredGroundMslFt).toBeNull();
  },
);
