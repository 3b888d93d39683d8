import type { Coordinate } from '../../core/geo/coordinate';
import { useTraffic } from '../../providers/use-runtime-state';
import { useAirspaceSelection } from '../airspace/selection-store';

/** Returns the ownship, the alert center and the pressed position, which nothing should cover. */
export function useReferencePositions(): Coordinate[] {
  return [
    useTraffic(({ ownship }) => ownship?.position ?? null),
    useTraffic(({ alertCenter }) => alertCenter),
    useAirspaceSelection(({ position }) => position),
  ].filter((position) => position !== null);
}
