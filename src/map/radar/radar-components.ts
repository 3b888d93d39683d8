import type { MapComponents } from '../../services/map';
import { RadarMarker } from './radar-marker';
import { RadarPolygon, RadarPolyline } from './radar-shapes';
import { RadarView } from './radar-view';

/** A map without map data, which needs no native map. */
export const RADAR_COMPONENTS: MapComponents = {
  MapView: RadarView,
  Marker: RadarMarker,
  Polyline: RadarPolyline,
  Polygon: RadarPolygon,
  TileOverlay: () => null,
  PatternOverlay: () => null,
};
