import { StyleSheet, View } from 'react-native';

import { useServices } from '../../providers/app-context';
import { useDeviceState } from '../../providers/use-runtime-state';
import type { MapViewProps } from '../../services/map';

type NativeMapProbeProps = Pick<MapViewProps, 'initialCamera' | 'mapType' | 'themeName' | 'onLoad'>;

/**
 * An empty native map, mounted under the Radar to learn when maps can load. Its camera never moves,
 * which would delay `onLoad` on Android. Each change of connectivity starts a new attempt.
 */
export function NativeMapProbe(props: NativeMapProbeProps) {
  const { MapView } = useServices().map;
  const isInternetReachable = useDeviceState((state) => state.isInternetReachable);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.probe]}>
      <MapView key={String(isInternetReachable)} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  probe: { pointerEvents: 'none' },
});
