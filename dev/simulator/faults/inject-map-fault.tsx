import { useState } from 'react';

import type { MapComponents, MapViewProps } from '../../../src/services/map';
import type { Simulator } from '../simulator';

/** A map that mounts during the fault stays blank, as on Android's first launch offline. */
export function injectMapFault(simulator: Simulator, map: MapComponents): MapComponents {
  function MapView(props: MapViewProps) {
    const [isBlank] = useState(() => simulator.isFaultActive('mapNotLoading'));
    return isBlank ? null : <map.MapView {...props} />;
  }
  return { ...map, MapView };
}
