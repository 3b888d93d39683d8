import { createContext, use, useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** From bottom to top. */
const LAYERS = ['blank', 'belowTiles', 'tile', 'aboveTiles', 'polygon', 'polyline'] as const;
type Layer = (typeof LAYERS)[number];
type MountCounts = Partial<Record<Layer, number>>;

interface DrawOrder {
  mountCounts: MountCounts;
  recordMount: (layer: Layer) => void;
}

const DrawOrderContext = createContext<DrawOrder>({
  mountCounts: {},
  recordMount: () => undefined,
});

function incrementMountCount(mountCounts: MountCounts, layer: Layer): MountCounts {
  return { ...mountCounts, [layer]: (mountCounts[layer] ?? 0) + 1 };
}

export function DrawOrderProvider({ children }: { children: ReactNode }) {
  const [mountCounts, recordMount] = useReducer(incrementMountCount, {});
  const drawOrder = useMemo(() => ({ mountCounts, recordMount }), [mountCounts]);
  return <DrawOrderContext value={drawOrder}>{children}</DrawOrderContext>;
}

/**
 * Apple Maps ignores `zIndex` on overlays and draws them in mount order. The returned React key
 * changes when an overlay mounts in a lower layer, which mounts this one again above it.
 */
export function useDrawOrderKey(layer: Layer): number {
  const { mountCounts, recordMount } = use(DrawOrderContext);

  useEffect(() => {
    if (Platform.OS === 'ios' && layer !== 'polyline') recordMount(layer);
  }, [layer, recordMount]);

  return LAYERS.slice(0, LAYERS.indexOf(layer)).reduce(
    (sum, lowerLayer) => sum + (mountCounts[lowerLayer] ?? 0),
    0,
  );
}
