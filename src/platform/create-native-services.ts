import { StatusBar } from 'expo-status-bar';

import { createHttpSources } from '../services/http/create-http-sources';
import { createSkyAlertClient } from '../services/http/sky-alert-client';
import type { Services } from '../services/services';
import { createAlertAudio } from './audio';
import { createAudioSession } from './audio-session';
import { createBarometer } from './barometer';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createCompass } from './compass';
import { createConnectivity } from './connectivity';
import { createDialogs } from './dialogs';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createKeyValueStore } from './key-value-store';
import { createLifecycle } from './lifecycle';
import { createLocationSource } from './location';
import { MapView } from './map/map-view';
import { Marker } from './map/marker';
import { PatternOverlay, Polygon, Polyline, TileOverlay } from './map/overlays';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createPhoneDatabaseDriver } from './phone-database-driver';
import { createRemoteIdScanner } from './remote-id-scanner';
import { createSharing } from './sharing';
import { SKY_ALERT_HOST } from './sky-alert-host';
import { createSpeech } from './speech';
import { createUdpListener } from './udp-listener';
import { createWifiRoute } from './wifi-route';

export function createNativeServices(): Services {
  const clock = createClock();
  const keyValueStore = createKeyValueStore();
  const files = createFiles();
  const audioSession = createAudioSession(clock);

  return {
    clock,
    permissions: createPermissions(keyValueStore),
    connectivity: createConnectivity(),
    lifecycle: createLifecycle(),
    keyValueStore,
    database: createPhoneDatabaseDriver(),
    files,
    ...createHttpSources(process.env.EXPO_PUBLIC_API_URL, { clock, files }),

    remoteIdScanner: createRemoteIdScanner(clock),
    udpListener: createUdpListener(),
    location: createLocationSource(clock),
    compass: createCompass(clock),
    barometer: createBarometer(),
    alertDevice: createSkyAlertClient({
      baseUrl: `http://${SKY_ALERT_HOST}`,
      clock,
      route: createWifiRoute(),
    }),

    audio: createAlertAudio(clock, audioSession),
    haptics: createHaptics(clock),
    speech: createSpeech(clock, audioSession),
    notifications: createNotifications(),
    dialogs: createDialogs(),
    clipboard: createClipboard(),
    sharing: createSharing(),
    map: { MapView, Marker, Polyline, Polygon, TileOverlay, PatternOverlay },
    StatusBar,
  };
}
