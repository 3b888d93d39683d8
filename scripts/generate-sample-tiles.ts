import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  getTileEntryName,
  listPackageTiles,
  listTilePackages,
  type BoundingBox,
  type TileIndex,
} from '@drone-airspace/contract';
import UPNG from '@pdf-lib/upng';
import { Resvg } from '@resvg/resvg-js';
import { bboxPolygon } from '@turf/bbox-polygon';
import type { FeatureCollection, Geometry, LineString, Point, Position } from 'geojson';

import type { SampleTileSet } from '../dev/fakes/tiles/sample-tiles';
import {
  listPolygons,
  toCoordinate,
  type AreaGeometry,
} from '../src/core/airspace/feature-geometry';
import { projectCoordinate } from '../src/core/geo/projection';

const BASE_MAP_DIRECTORY = path.join(__dirname, '../dev/browser/public/basemap');
const OUTPUT_PATH = path.join(__dirname, '../dev/fakes/tiles/sample-tile-set.json');
const FONT_PATH = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
const ATTRIBUTION = '© OpenStreetMap contributors and OurAirports (ODbL); GeoNames (CC BY 4.0)';

const TILE_SIZE_PX = 256;
const PALETTE_SIZE = 12;
const BASE_MAP_BOUNDS: BoundingBox = [-123.1, 36.9, -121.5, 38.35];

/** To keep the output small, the higher zooms cover less around the scenarios' center. */
const TILE_PACKAGES = [
  ...listTilePackages(BASE_MAP_BOUNDS, 8, 11),
  ...listTilePackages([-122.6, 37.2, -121.8, 37.95], 12, 12),
  ...listTilePackages([-122.3, 37.4, -122.05, 37.6], 13, 13),
  ...listTilePackages([-122.2, 37.47, -122.15, 37.51], 14, 14),
];

/** Light, like USGS Topo, so that the dark theme's dimming shows as it will with real tiles. */
const COLORS = {
  land: '#EEF0DF',
  water: '#BCDDF2',
  shore: '#6FA9CE',
  road: '#D9806F',
  runway: '#6E6E6E',
  label: '#333333',
};

function readFeatures<Shape extends Geometry, Properties = object>(name: string) {
  const text = readFileSync(path.join(BASE_MAP_DIRECTORY, `bay-${name}.geojson`), 'utf8');
  return (JSON.parse(text) as FeatureCollection<Shape, Properties>).features;
}

function readLines(name: string): Position[][] {
  return readFeatures<LineString>(name).map(({ geometry }) => geometry.coordinates);
}

/** Returns the pixel in the map of the whole world at `zoom`. */
function projectPosition(position: Position, zoom: number) {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const camera = { center: { lat: 0, lon: 0 }, zoom, headingDeg: 0 };
  const viewport = { camera, width: worldSizePx, height: worldSizePx };
  return projectCoordinate(viewport, toCoordinate(position));
}

function drawPath(lines: Position[][], zoom: number, attributes: string): string {
  const subpaths = lines.map((line) => {
    const points = line.map((position) => projectPosition(position, zoom));
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}`;
  });
  return `<path d="${subpaths.join('')}" stroke-linejoin="round" ${attributes}/>`;
}

function drawPlaceNames(zoom: number): string[] {
  const minPopulation = 700_000 / 2.4 ** (zoom - 8);
  return readFeatures<Point, { name: string; population: number }>('places')
    .filter(({ properties }) => properties.population >= minPopulation)
    .map(({ geometry, properties }) => {
      const { x, y } = projectPosition(geometry.coordinates, zoom);
      return `<text transform="translate(${x} ${y})" font-size="12" text-anchor="middle" fill="${COLORS.label}">${properties.name}</text>`;
    });
}

function drawMap(zoom: number): string {
  const { land, water, shore, road, runway } = COLORS;
  const landRings = readFeatures<AreaGeometry>('land').flatMap(({ geometry }) =>
    listPolygons(geometry).flat(),
  );
  const seaRings = bboxPolygon(BASE_MAP_BOUNDS).geometry.coordinates;
  const line = `fill="none" stroke-width="${0.8 * 1.3 ** (zoom - 8)}"`;
  return [
    drawPath(seaRings, zoom, `fill="${water}"`),
    drawPath(landRings, zoom, `fill="${land}" fill-rule="evenodd" stroke="${shore}"`),
    drawPath(readLines('roads-approximate'), zoom, `${line} stroke="${road}"`),
    drawPath(readLines('runways'), zoom, `${line} stroke="${runway}"`),
    ...drawPlaceNames(zoom),
  ].join('');
}

function renderTile({ x, y }: TileIndex, drawing: string): string {
  const viewBox = [x, y, 1, 1].map((value) => value * TILE_SIZE_PX).join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawing}</svg>`;
  const font = { loadSystemFonts: false, fontFiles: [FONT_PATH] };
  const { pixels } = new Resvg(svg, { font, background: COLORS.land }).render();
  const frames = [Uint8Array.from(pixels).buffer];
  const png = UPNG.encode(frames, TILE_SIZE_PX, TILE_SIZE_PX, PALETTE_SIZE);
  return Buffer.from(png).toString('base64');
}

function renderTileSet(): SampleTileSet {
  const images: string[] = [];
  const imageIndexByEntryName: Record<string, number> = {};
  for (const zoom of new Set(TILE_PACKAGES.map((tilePackage) => tilePackage.zoom))) {
    const drawing = drawMap(zoom);
    for (const tile of TILE_PACKAGES.flatMap(listPackageTiles).filter(({ z }) => z === zoom)) {
      const image = renderTile(tile, drawing);
      if (!images.includes(image)) images.push(image);
      imageIndexByEntryName[getTileEntryName(tile)] = images.indexOf(image);
    }
  }
  return { attribution: ATTRIBUTION, images, imageIndexByEntryName };
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(renderTileSet())}\n`);
