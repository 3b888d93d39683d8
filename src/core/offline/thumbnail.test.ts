import { getPackageOfTile } from '@drone-airspace/contract';

import { buildAreaRequest } from '../../../test/builders/offline';
import { listAreaPackages } from './offline-area';
import { listThumbnailTiles } from './thumbnail';

it.each([
  ['the largest area', { bbox: [-122.8, 37.1, -121.7, 38], maxZoom: 14 }],
  ['an area of zoom 14 only', { bbox: [-122.8, 37.1, -121.7, 38], minZoom: 14, maxZoom: 14 }],
  ['an area across the antimeridian', { bbox: [179.8, 51.5, -179.7, 51.9], maxZoom: 14 }],
])('draws the thumbnail of %s from its own packages', (_name, overrides) => {
  const area = buildAreaRequest(overrides);

  const thumbnailPackages = listThumbnailTiles(area).map(getPackageOfTile);

  expect(thumbnailPackages).not.toEqual([]);
  expect(listAreaPackages(area)).toEqual(expect.arrayContaining(thumbnailPackages));
});
