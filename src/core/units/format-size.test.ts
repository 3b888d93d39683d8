import { formatSize } from './format-size';

it.each([
  [0, '0 MB'],
  [900, '0.1 MB'],
  [200_000_000, '200 MB'],
  [1_500_000_000, '1.5 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatSize(sizeBytes)).toBe(expectedText);
});
