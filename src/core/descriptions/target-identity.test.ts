import { buildTarget } from '../../../test/builders/traffic';
import { formatTargetCounts, getTargetName } from './target-identity';

const DRONE = { kind: 'drone', icao: null, callsign: null };

it.each([
  ['N825V', {}],
  ['AB4549', { callsign: null }],
  ['…7C21', { ...DRONE, uasId: '1596F35A000042917C21' }],
  ['Unidentified drone', DRONE],
  ['My drone', { ...DRONE, uasId: '1596F35A000042917C21', exemption: 'ownDrone' }],
  ['Probably you', { exemption: 'ownshipDuplicate' }],
])('names a target "%s"', (expectedName, fields) => {
  expect(getTargetName(buildTarget(fields))).toBe(expectedName);
});

it('counts aircraft and drones', () => {
  expect(formatTargetCounts([buildTarget(), buildTarget(), buildTarget(DRONE)])).toBe(
    '2 aircraft · 1 drone',
  );
});
