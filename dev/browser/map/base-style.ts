import { bboxPolygon } from '@turf/bbox-polygon';
import type { LayerSpecification, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';

import type { MapViewProps } from '../../../src/services/map';
import { FONT_FAMILIES } from '../../../src/ui';
import { createTerrainTexture } from './textures';

type BaseStyleOptions = Pick<MapViewProps, 'mapType' | 'themeName'>;

/** Invisible layers that fix the order: base map, then tile overlays, then shapes. */
const BASE_ANCHOR_ID = 'base-anchor';
export const RASTER_ANCHOR_IDS = {
  belowTiles: 'below-tiles-anchor',
  tiles: 'tiles-anchor',
  aboveTiles: 'above-tiles-anchor',
};

/** Below this zoom, state borders replace the Bay Area's roads and places. */
const MIN_DETAIL_ZOOM = 6;

const PALETTES = {
  dark: { land: '#1A2029', water: '#091522', road: '#333D4B', label: '#7F8C9D' },
  light: { land: '#F1F0EA', water: '#BFD9EE', road: '#D4D2C8', label: '#5F6B7A' },
  imagery: { land: '#2B3324', water: '#16343C', road: '#B3A273', label: '#FFFFFF' },
};
type Palette = typeof PALETTES.dark;

function createFileSource(name: string) {
  return { type: 'geojson', data: `${location.origin}/basemap/${name}.geojson` } as const;
}

export function createInitialStyle(): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      coverage: { type: 'geojson', data: bboxPolygon([-123.1, 36.9, -121.5, 38.35]) },
      land: createFileSource('bay-land'),
      roads: createFileSource('bay-roads-approximate'),
      runways: createFileSource('bay-runways'),
      places: createFileSource('bay-places'),
      states: createFileSource('us-states'),
    },
    layers: [BASE_ANCHOR_ID, ...Object.values(RASTER_ANCHOR_IDS)].map((id) => ({
      id,
      type: 'background',
      layout: { visibility: 'none' },
    })),
  };
}

/** Everything outside the sample's coverage is drawn as land. */
function createGroundLayers(palette: Palette, isImagery: boolean): LayerSpecification[] {
  return [
    {
      id: 'background',
      type: 'background',
      paint: isImagery ? { 'background-pattern': 'terrain' } : { 'background-color': palette.land },
    },
    { id: 'water', type: 'fill', source: 'coverage', paint: { 'fill-color': palette.water } },
    {
      id: 'land',
      type: 'fill',
      source: 'land',
      paint: isImagery ? { 'fill-pattern': 'terrain' } : { 'fill-color': palette.land },
    },
    {
      id: 'runways',
      type: 'line',
      source: 'runways',
      paint: {
        'line-color': palette.label,
        'line-opacity': 0.55,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 8, 1.5, 14, 12],
      },
    },
  ];
}

function createAnnotationLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'states',
      type: 'line',
      source: 'states',
      maxzoom: MIN_DETAIL_ZOOM,
      paint: { 'line-color': palette.label, 'line-opacity': 0.5 },
    },
    {
      id: 'roads',
      type: 'line',
      source: 'roads',
      minzoom: MIN_DETAIL_ZOOM,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.road,
        'line-width': ['interpolate', ['linear'], ['zoom'], 7, 0.8, 14, 4],
      },
    },
    {
      id: 'places',
      type: 'symbol',
      source: 'places',
      minzoom: MIN_DETAIL_ZOOM,
      filter: [
        '>=',
        ['get', 'population'],
        ['step', ['zoom'], 140_000, 9, 60_000, 10, 25_000, 12, 0],
      ],
      // Without a `glyphs` URL, MapLibre draws the text with the page's own font.
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONT_FAMILIES.medium],
        'text-size': 11,
        'text-padding': 8,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: {
        'text-color': palette.label,
        'text-opacity': 0.7,
        'text-halo-color': palette.land,
        'text-halo-width': 1,
      },
    },
  ];
}

function createBaseLayers({ mapType, themeName }: BaseStyleOptions): LayerSpecification[] {
  if (mapType === 'none') return [];
  const isImagery = mapType !== 'standard';
  const palette = PALETTES[isImagery ? 'imagery' : themeName];
  return [
    ...createGroundLayers(palette, isImagery),
    ...(mapType === 'satellite' ? [] : createAnnotationLayers(palette)),
  ];
}

export function addTextures(map: MapLibreMap): void {
  map.addImage('terrain', createTerrainTexture());
}

export function applyBaseStyle(map: MapLibreMap, options: BaseStyleOptions): void {
  const layerIds = map.getLayersOrder();
  for (const id of layerIds.slice(0, layerIds.indexOf(BASE_ANCHOR_ID))) map.removeLayer(id);
  for (const layer of createBaseLayers(options)) map.addLayer(layer, BASE_ANCHOR_ID);
}
