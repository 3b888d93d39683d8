import type { AirportFeature, BoundingBox, ObstructionFeature } from '@drone-airspace/contract';

import type { Coordinate } from '../../geo/coordinate';
import { computeViewportBounds, type Viewport } from '../../geo/projection';
import { createViewRect, type Rect, type Size } from '../../geo/screen-geometry';
import { listIndexes, type AirspaceData } from '../airspace-queries';
import { searchFeatures } from '../cell-index';
import {
  comparePrecedence,
  filterActiveTfrs,
  getVolumeId,
  getVolumeType,
  type Volume,
} from '../volume';
import { listFacilityPatches, type FacilityPatch } from './facility-grid';
import { VOLUME_LAYERS, type AirspaceLayerId, type LayerVisibility } from './layer-ids';
import { createMarkerLayout } from './marker-layout';
import { selectAirports, selectObstructions } from './point-markers';
import { layOutVolumeLabels, type VolumeLabel } from './volume-labels';

/** In points around the view. Markers cost more than shapes, so their margin is smaller. */
const SHAPE_MARGIN = 256;
const MARKER_MARGIN = 96;
const MAX_VOLUME_COUNT = 300;
/** Around each of `clearPositions`. A facility label has less room to move than a volume label. */
const CLEAR_AREA_SIZES = {
  facilityLabel: { width: 44, height: 32 },
  volumeLabel: { width: 120, height: 120 },
};

export interface MapScene {
  volumes: Volume[];
  labels: VolumeLabel[];
  facilityPatches: FacilityPatch[];
  airports: AirportFeature[];
  obstructions: ObstructionFeature[];
}

export interface SceneOptions {
  viewport: Viewport;
  /** The part of the view that no card or sheet covers. Defaults to all of it. */
  freeArea?: Rect | null;
  layerVisibility: LayerVisibility;
  /** Drawn even when its layer is hidden. */
  selectedVolumeId: string | null;
  /** Positions that labels keep away from, such as the ownship's. */
  clearPositions: readonly Coordinate[];
}

function computeBoundsWithMargin({ camera, width, height }: Viewport, margin: number): BoundingBox {
  return computeViewportBounds({ camera, width: width + 2 * margin, height: height + 2 * margin });
}

/** Native maps flicker when their children change order. */
function sortById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Returns the volumes to draw, the most restrictive first. */
export function selectVolumes(data: AirspaceData, options: SceneOptions): Volume[] {
  const { viewport, layerVisibility, selectedVolumeId } = options;
  const bounds = computeBoundsWithMargin(viewport, SHAPE_MARGIN);
  function isDrawn(volume: Volume): boolean {
    const { layerId, minZoom } = VOLUME_LAYERS[getVolumeType(volume)];
    const isInLayer = layerVisibility[layerId] !== false && viewport.camera.zoom >= minZoom;
    return isInLayer || getVolumeId(volume) === selectedVolumeId;
  }
  return [
    ...searchFeatures(listIndexes(data), 'airspace', bounds),
    ...filterActiveTfrs(data.tfrIndex.searchItems(bounds), data.epochMs),
  ]
    .filter(isDrawn)
    .sort(comparePrecedence)
    .slice(0, MAX_VOLUME_COUNT);
}

export function buildMapScene(data: AirspaceData, options: SceneOptions): MapScene {
  const { viewport, layerVisibility } = options;
  const isVisible = (layerId: AirspaceLayerId) => layerVisibility[layerId] !== false;
  const bounds = computeBoundsWithMargin(viewport, MARKER_MARGIN);
  const searchLayer = <Layer extends 'airports' | 'obstructions'>(layer: Layer) =>
    isVisible(layer) ? searchFeatures(listIndexes(data), layer, bounds) : [];

  const volumes = selectVolumes(data, options);
  const layout = createMarkerLayout(viewport);
  function blockClearAreas(size: Size): void {
    for (const position of options.clearPositions) layout.blockArea(position, size);
  }

  const airports = selectAirports(searchLayer('airports'), layout);
  const obstructions = selectObstructions(searchLayer('obstructions'), layout);
  blockClearAreas(CLEAR_AREA_SIZES.facilityLabel);
  const facilityPatches = isVisible('facilityMap') ? listFacilityPatches(data, bounds, layout) : [];
  blockClearAreas(CLEAR_AREA_SIZES.volumeLabel);

  return {
    volumes: sortById(volumes),
    labels: layOutVolumeLabels(volumes, layout, options.freeArea ?? createViewRect(viewport)),
    facilityPatches,
    airports: sortById(airports),
    obstructions: sortById(obstructions),
  };
}
