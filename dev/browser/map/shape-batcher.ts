import type { Feature } from 'geojson';
import type {
  FillLayerSpecification,
  GeoJSONSource,
  LineLayerSpecification,
  Map as MapLibreMap,
} from 'maplibre-gl';

import type { Unsubscribe } from '../../../src/services/system';

type LayerStyle =
  Omit<FillLayerSpecification, 'id' | 'source'> | Omit<LineLayerSpecification, 'id' | 'source'>;

export interface ShapeBatcher {
  addShape: (feature: Feature, layerStyle: LayerStyle, zIndex: number) => Unsubscribe;
}

interface Batch {
  id: string;
  zIndex: number;
  features: Set<Feature>;
}

/** MapLibre stretches dashes between whole zoom levels, and the native maps do not. */
function keepDashLength(map: MapLibreMap, layerId: string, dashArray: number[]): void {
  function applyScale(): void {
    const scale = 2 ** (map.getZoom() % 1);
    // Rounding limits the number of patterns in MapLibre's fixed-size dash atlas.
    map.setPaintProperty(
      layerId,
      'line-dasharray',
      dashArray.map((length) => Math.ceil((4 * length) / scale) / 4),
    );
  }
  applyScale();
  map.on('zoomend', applyScale);
}

/**
 * Draws all shapes of one style and z-index from one source, which is updated once per React
 * commit. Static airspace and moving traffic differ in z-index, so only traffic is retiled.
 */
export function createShapeBatcher(map: MapLibreMap): ShapeBatcher {
  const batches = new Map<string, Batch>();
  const dirtyBatches = new Set<Batch>();

  function flushBatches(): void {
    for (const { id, features } of dirtyBatches) {
      const collection = { type: 'FeatureCollection' as const, features: [...features] };
      map.getSource<GeoJSONSource>(id)?.setData(collection);
    }
    dirtyBatches.clear();
  }

  function markDirty(batch: Batch): void {
    if (dirtyBatches.size === 0) queueMicrotask(flushBatches);
    dirtyBatches.add(batch);
  }

  function createBatch(layerStyle: LayerStyle, zIndex: number): Batch {
    const id = `shapes-${batches.size}`;
    const batchAbove = [...batches.values()]
      .sort((first, second) => first.zIndex - second.zIndex)
      .find((batch) => batch.zIndex > zIndex);
    map.addSource(id, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      tolerance: 0.1,
    });
    map.addLayer({ ...layerStyle, id, source: id }, batchAbove?.id);
    const dashArray = layerStyle.type === 'line' && layerStyle.paint?.['line-dasharray'];
    if (dashArray) keepDashLength(map, id, dashArray as number[]);
    return { id, zIndex, features: new Set() };
  }

  return {
    addShape(feature, layerStyle, zIndex) {
      const key = JSON.stringify([zIndex, layerStyle]);
      const batch = batches.get(key) ?? createBatch(layerStyle, zIndex);
      batches.set(key, batch);
      batch.features.add(feature);
      markDirty(batch);
      return () => {
        batch.features.delete(feature);
        markDirty(batch);
      };
    },
  };
}
