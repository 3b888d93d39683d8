import { Slot } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseMap } from '../../map/base-map';
import { createInitialCamera } from '../../map/initial-camera';
import { OwnshipLayer } from '../../map/ownship-marker';
import { useRuntime } from '../../providers/app-context';
import { useHasWarning } from '../../providers/use-runtime-state';
import { useLayoutClass, useSidePanelWidth, useTheme } from '../../ui';
import { AirspaceLayers } from '../airspace/map-layers/airspace-layers';
import { TrafficScreen } from '../traffic/traffic-screen';
import { RingLayer } from './layers/ring-layer';
import { TrafficLayer } from './layers/traffic-layer';
import { LiveMapContext, useLiveMap, useLiveMapState } from './live-map-context';
import { createLiveMapStore } from './live-map-store';
import { MapOverlay } from './overlay/map-overlay';
import { useAirspacePress } from './use-airspace-press';

/** Close to the zoom that fits the default caution ring, which is applied once the map loads. */
const INITIAL_ZOOM = 12;

/** The Map tab. The current child route is a sheet, drawn over the map. */
export function LiveMapScreen() {
  const [store] = useState(createLiveMapStore);
  const isTablet = useLayoutClass() === 'tablet';
  return (
    <LiveMapContext value={store}>
      <View style={styles.screen}>
        {isTablet && <TrafficPanel />}
        <LiveMap />
        <Slot />
      </View>
    </LiveMapContext>
  );
}

function TrafficPanel() {
  const panelStyle = { width: useSidePanelWidth(), borderColor: useTheme().colors.border };
  return (
    <View style={[styles.panel, panelStyle]}>
      <TrafficScreen />
    </View>
  );
}

/** Each layer subscribes to its own data, so that a traffic update renders no other layer. */
const MapLayers = memo(function MapLayers() {
  const freeArea = useLiveMapState((state) => state.freeArea);
  // Beside a target, the facility map's ceilings would read as its altitude.
  const hasWarning = useHasWarning();
  const hasSelectedTarget = useLiveMapState((state) => state.selectedKey !== null);
  return (
    <>
      <AirspaceLayers freeArea={freeArea} isFacilityMapHidden={hasWarning || hasSelectedTarget} />
      <RingLayer />
      <OwnshipLayer />
      <TrafficLayer />
    </>
  );
});

function LiveMap() {
  const { snapshot } = useRuntime().traffic;
  const { handleUserPan } = useLiveMap();
  const handlePress = useAirspacePress();
  const [initialCamera] = useState(() =>
    createInitialCamera(snapshot.getState().alertCenter, INITIAL_ZOOM),
  );
  const [height, setHeight] = useState(0);
  const freeAreaBottom = useLiveMapState((state) => state.freeArea?.bottom) ?? height;

  return (
    <View style={styles.map} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <BaseMap
        initialCamera={initialCamera}
        attributionInset={Math.max(0, height - freeAreaBottom)}
        onPan={handleUserPan}
        onPress={handlePress}
        overlay={<MapOverlay />}
      >
        <MapLayers />
      </BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  panel: { borderRightWidth: 1 },
  map: { flex: 1 },
});
