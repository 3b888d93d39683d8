import { findManufacturer } from './manufacturer';

it.each([
  ['1581F5FHD23AB00DB904', 'DJI'],
  ['1588E040445AA000001', 'Parrot'],
  ['9999F5FHD23AB00DB904', null],
  ['1581F5FHD', null],
  [null, null],
])('finds the manufacturer of %s: %s', (uasId, expectedName) => {
  expect(findManufacturer(uasId)).toBe(expectedName);
});
