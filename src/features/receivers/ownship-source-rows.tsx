import { View } from 'react-native';

import { APPROXIMATE_ALTITUDE_MARGIN_FT } from '../../core/alerts/alert-level';
import type { AltitudeSource, TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import { formatLength } from '../../core/units/format-quantity';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';
import { DetailRow, RowMessage } from '../../ui';

const ALTITUDE_SOURCE_LABELS: Record<AltitudeSource, string> = {
  phoneBarometer: 'Phone barometer',
  receiver: 'Receiver',
  altimeterSetting: 'GPS and altimeter setting',
  gps: 'GPS only',
  none: 'Not available',
};

function describePositionSource({ gpsState, ownship }: TrafficSnapshot): string {
  if (gpsState === 'denied') return 'Location not allowed';
  if (gpsState === 'lost') return 'GPS lost';
  if (ownship === null) return 'Searching for GPS';
  return ownship.positionSource === 'receiver' ? 'Receiver GPS' : 'Phone GPS';
}

export function PositionSourceRow() {
  return <DetailRow label="Position from" value={useTraffic(describePositionSource)} />;
}

export function AltitudeSourceRow() {
  const units = useUnits();
  const source = useTraffic(({ ownship }) => ownship?.altitudeSource);
  return (
    <View>
      <DetailRow label="Altitude from" value={ALTITUDE_SOURCE_LABELS[source ?? 'none']} />
      {source === 'gps' && (
        <RowMessage
          message={`Without a barometer, aircraft altitudes are approximate and your alert bands widen by ${formatLength(APPROXIMATE_ALTITUDE_MARGIN_FT, units)}.`}
        />
      )}
      {source === 'none' && (
        <RowMessage message="Without your altitude, range alone decides alerts." />
      )}
    </View>
  );
}
