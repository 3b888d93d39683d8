import { View } from 'react-native';

import { APPROXIMATE_ALTITUDE_MARGIN_FT } from '../../core/alerts/alert-level';
import type { AltitudeSource, TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import { formatLength } from '../../core/units/format-quantity';
import { useTraffic, useUnits } from '../../providers/use-runtime-state';
import { DetailRow, RowMessage, useLayoutClass } from '../../ui';

const ALTITUDE_SOURCE_LABELS: Record<Exclude<AltitudeSource, 'phoneBarometer'>, string> = {
  receiver: 'Receiver',
  altimeterSetting: 'GPS and altimeter setting',
  gps: 'GPS only',
  none: 'Not available',
};

function useDeviceLabel(): string {
  return useLayoutClass() === 'tablet' ? 'Tablet' : 'Phone';
}

function describeAltitudeSource(source: AltitudeSource, deviceLabel: string): string {
  return source === 'phoneBarometer' ? `${deviceLabel} barometer` : ALTITUDE_SOURCE_LABELS[source];
}

function describePositionSource(
  { gpsState, ownship }: TrafficSnapshot,
  deviceLabel: string,
): string {
  if (gpsState === 'denied') return 'Location not allowed';
  if (gpsState === 'lost') return 'GPS lost';
  if (ownship === null) return 'Searching for GPS';
  return ownship.positionSource === 'receiver' ? 'Receiver GPS' : `${deviceLabel} GPS`;
}

export function PositionSourceRow() {
  const deviceLabel = useDeviceLabel();
  const description = useTraffic((snapshot) => describePositionSource(snapshot, deviceLabel));
  return <DetailRow label="Position from" value={description} />;
}

export function AltitudeSourceRow() {
  const units = useUnits();
  const deviceLabel = useDeviceLabel();
  const source = useTraffic(({ ownship }) => ownship?.altitudeSource);
  return (
    <View>
      <DetailRow
        label="Altitude from"
        value={describeAltitudeSource(source ?? 'none', deviceLabel)}
      />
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
