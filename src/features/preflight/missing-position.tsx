import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';

import { useTraffic } from '../../providers/use-runtime-state';
import { EmptyState, IconTile, ListCard, ListRow, useLayoutClass } from '../../ui';
import { usePermissionAction } from '../onboarding/permission-row';
import { CoordinateField } from './plan/coordinate-field';
import { openSitePicker } from './plan/site-picker-screen';

function LocationStatus() {
  const isDenied = useTraffic(({ gpsState }) => gpsState === 'denied');
  const { onPress: requestLocation } = usePermissionAction('location');
  return isDenied ? (
    <EmptyState
      isCompact
      illustration={<IconTile icon={LocateOff} color="caution" size={72} />}
      title="Where will you fly?"
      message="Allow precise location to check where you stand, or choose a spot."
      action={{ label: 'Allow location', onPress: requestLocation }}
    />
  ) : (
    <EmptyState
      isCompact
      illustration={<IconTile icon={Locate} size={72} />}
      title="Finding your position"
      message="A clear view of the sky helps. You can also choose a spot."
    />
  );
}

export function MissingPosition() {
  const layoutClass = useLayoutClass();
  const isLandscape = layoutClass === 'landscape';
  return (
    <View
      style={[isLandscape ? styles.row : styles.stack, layoutClass === 'tablet' && styles.tablet]}
    >
      <View style={isLandscape && styles.column}>
        <LocationStatus />
      </View>
      <View style={isLandscape && styles.column}>
        <ListCard>
          <ListRow icon={MapIcon} title="Choose on the map" onPress={() => openSitePicker(null)} />
          <CoordinateField />
        </ListCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  tablet: { marginTop: 64 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { flex: 1 },
});
