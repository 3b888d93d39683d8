import { useEffect } from 'react';

import type { Coordinate } from '../../core/geo/coordinate';
import { closeSheet } from '../../ui';
import { useAirspaceSelection } from '../airspace/selection-store';
import { openAirspaceSheet } from '../airspace/sheet-routes';
import { useMapExposure } from '../shell/use-map-exposure';
import { useLiveMap } from './live-map-context';

/** Returns the map's press handler, and keeps the pressed position clear of the sheet. */
export function useAirspacePress(): (position: Coordinate) => void {
  const { state } = useLiveMap();
  const focusPosition = useAirspaceSelection((selection) => selection.position);
  const isUnderOtherSheet = useMapExposure() === 'underSheet' && focusPosition === null;

  useEffect(() => state.setState({ focusPosition }), [state, focusPosition]);

  return isUnderOtherSheet ? closeSheet : openAirspaceSheet;
}
