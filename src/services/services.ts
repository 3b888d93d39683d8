import type { AirspaceSource } from './airspace-source';
import type { AlertDevice } from './alert-device';
import type { DatabaseDriver } from './database';
import type { Files } from './files';
import type { MapComponents } from './map';
import type { AlertAudio, Clipboard, Dialogs, Haptics, Notifications, Speech } from './outputs';
import type { Barometer, Compass, LocationSource, RemoteIdScanner, UdpListener } from './sensors';
import type { Sharing } from './sharing';
import type { StatusBarComponent } from './status-bar';
import type { AppLifecycle, Clock, Connectivity, KeyValueStore, Permissions } from './system';
import type { TileSource } from './tile-source';
import type { WeatherSource } from './weather-source';

/** Everything outside the app's own code. Each entry point builds one and registers the app. */
export interface Services {
  clock: Clock;
  permissions: Permissions;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  keyValueStore: KeyValueStore;
  database: DatabaseDriver;
  files: Files;
  airspaceSource: AirspaceSource;
  tileSource: TileSource;
  weatherSource: WeatherSource;

  remoteIdScanner: RemoteIdScanner;
  udpListener: UdpListener;
  location: LocationSource;
  compass: Compass;
  barometer: Barometer;
  alertDevice: AlertDevice;

  audio: AlertAudio;
  haptics: Haptics;
  speech: Speech;
  notifications: Notifications;
  dialogs: Dialogs;
  clipboard: Clipboard;
  sharing: Sharing;
  map: MapComponents;
  StatusBar: StatusBarComponent;
}
