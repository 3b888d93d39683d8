import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTraffic } from '../../providers/use-runtime-state';
import { Button, EmptyState, IconTile, useLayoutClass } from '../../ui';
import { usePermissionAction } from '../onboarding/permission-row';
import { openSitePicker } from './plan/site-picker-screen';

const PICKER_ACTION = { label: 'Choose on the map', onPress: () => openSitePicker(null) };

export function MissingPosition() {
  const { height } = useWindowDimensions();
  // In landscape, an illustration would push the second action out of view.
  const hasIllustration = useLayoutClass() !== 'landscape';
  const isDenied = useTraffic(({ gpsState }) => gpsState === 'denied');
  const { onPress: requestLocation } = usePermissionAction('location');
  return (
    <View style={[styles.container, { minHeight: height * 0.6 }]}>
      {isDenied ? (
        <>
          <EmptyState
            illustration={
              hasIllustration && <IconTile icon={LocateOff} color="caution" size={72} />
            }
            title="Where will you fly?"
            message="Allow precise location to check where you stand, or choose a spot on the map."
            action={{ label: 'Allow location', onPress: requestLocation }}
          />
          <Button variant="link" {...PICKER_ACTION} style={styles.secondAction} />
        </>
      ) : (
        <EmptyState
          illustration={<IconTile icon={Locate} size={72} />}
          title="Finding your position"
          message="A clear view of the sky helps. You can also choose a spot on the map."
          action={PICKER_ACTION}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  secondAction: { alignSelf: 'center', marginTop: -16 },
});
