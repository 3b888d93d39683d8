import { offsetFromCenter } from '../../../../dev/simulator/encoders';
import { buildOwnship, buildTarget } from '../../../../test/builders/traffic';
import { isOwnDroneCandidate } from './own-drone-candidate';

const NEAR = offsetFromCenter(0.02);
const FAR = offsetFromCenter(0.5);

it.each([
  [true, 'a distant drone whose operator is near', { position: FAR, operator: { position: NEAR } }],
  [
    false,
    'a near drone whose operator is distant',
    { position: NEAR, operator: { position: FAR } },
  ],
  [true, 'a near drone without an operator position', { position: NEAR, operator: null }],
  [false, 'a drone without any position', { position: null, operator: null }],
])('returns %s for %s', (expected, _, fields) => {
  const drone = buildTarget({ source: 'remoteId', kind: 'drone', ...fields });

  expect(isOwnDroneCandidate(drone, buildOwnship())).toBe(expected);
});
