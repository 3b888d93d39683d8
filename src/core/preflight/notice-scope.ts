import { isInBoundingBox, type BoundingBox, type TfrFeature } from '@drone-airspace/contract';

import type { Coordinate } from '../geo/coordinate';
import { STATE_BOUNDS } from './state-bounds';

/** The FAA's list ends a location with its state, as in "Perry, GA". A nationwide one is "USA". */
const STATE_CODE_PATTERN = /, ([A-Z]{2})$/;
/** A TFR can cross a state line. Outside Alaska 2° is over 75 NM; a VIP ring's radius is 30 NM. */
const STATE_MARGIN_DEG = 2;

/** For a notice without a shape. Returns false only when its state is far from the position. */
export function canNoticeApplyAt({ properties }: TfrFeature, { lat, lon }: Coordinate): boolean {
  const [, stateCode = ''] = STATE_CODE_PATTERN.exec(properties.title) ?? [];
  const stateBounds = STATE_BOUNDS[stateCode];
  // A launch or reentry corridor has no bound on its length.
  if (stateBounds === undefined || properties.category === 'spaceOperations') return true;

  const [west, south, east, north] = stateBounds;
  const paddedBounds: BoundingBox = [
    west - STATE_MARGIN_DEG,
    south - STATE_MARGIN_DEG,
    east + STATE_MARGIN_DEG,
    north + STATE_MARGIN_DEG,
  ];
  return isInBoundingBox(paddedBounds, lat, lon);
}
