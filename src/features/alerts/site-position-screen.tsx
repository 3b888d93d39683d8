import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { Coordinate } from '../../core/geo/coordinate';
import { sitePositionSchema } from '../../core/settings/alert-settings-schema';
import { PointPicker } from '../../map/point-picker';

/** Returns the position that the site screen and its picker pass each other as route parameters. */
export function usePositionParams(): Coordinate | null {
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  return useMemo(() => {
    const position = { lat: Number(lat), lon: Number(lon) };
    return sitePositionSchema.isValidSync(position) ? position : null;
  }, [lat, lon]);
}

export function SitePositionScreen() {
  return (
    <PointPicker
      title="Site position"
      confirmLabel="Use this position"
      initialPosition={usePositionParams()}
      onConfirm={({ lat, lon }) =>
        router.dismissTo({ pathname: '/settings/alerts/site', params: { lat, lon } })
      }
    />
  );
}
