import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '../core/geo/coordinate';
import { sitePositionSchema } from '../core/settings/alert-settings-schema';
import { formatCoordinate } from '../core/units/format-direction';
import { ListRow, RowMessage } from '../ui';
import { PointPicker } from './point-picker';

/** Returns the route's `lat` and `lon` parameters, or null when either is missing or invalid. */
export function usePositionParams(): Coordinate | null {
  const { lat = '', lon = '' } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  return useMemo(() => {
    const position = { lat: Number.parseFloat(lat), lon: Number.parseFloat(lon) };
    return sitePositionSchema.isValidSync(position) ? position : null;
  }, [lat, lon]);
}

interface PositionRowProps {
  pickerPath: string;
  position: Coordinate | null;
  errorMessage: string | undefined;
}

export function PositionRow({ pickerPath, position, errorMessage }: PositionRowProps) {
  return (
    <View>
      <ListRow
        icon={MapPin}
        title="Choose on the map"
        subtitle={position === null ? 'No position yet' : formatCoordinate(position)}
        onPress={() => router.navigate({ pathname: pickerPath, params: { ...position } })}
      />
      {errorMessage !== undefined && <RowMessage kind="error" message={errorMessage} />}
    </View>
  );
}

interface PositionPickerScreenProps {
  title: string;
  formPath: string;
  /** Map layers under the pin. */
  children?: ReactNode;
}

export function PositionPickerScreen({ title, formPath, children }: PositionPickerScreenProps) {
  return (
    <PointPicker
      title={title}
      confirmLabel="Use this position"
      initialPosition={usePositionParams()}
      onConfirm={({ lat, lon }) => router.dismissTo({ pathname: formPath, params: { lat, lon } })}
    >
      {children}
    </PointPicker>
  );
}
