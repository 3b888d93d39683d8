import type { BoundingBox } from '@drone-airspace/contract';
import Flatbush from 'flatbush';

export interface SpatialIndex<Item> {
  addItems: (items: readonly Item[]) => void;
  /** Returns the items whose boxes intersect `bounds`. */
  searchItems: (bounds: Readonly<BoundingBox>) => Item[];
}

/** Each `addItems` call packs its own R-tree, so that a large index can be built in short steps. */
export function createSpatialIndex<Item>(
  getItemBounds: (item: Item) => BoundingBox,
): SpatialIndex<Item> {
  const segments: { tree: Flatbush; items: readonly Item[] }[] = [];

  function searchItems([west, south, east, north]: Readonly<BoundingBox>): Item[] {
    if (west > east) {
      return [
        ...searchItems([west, south, 180, north]),
        ...searchItems([-180, south, east, north]),
      ];
    }
    const matches: Item[] = [];
    for (const { tree, items } of segments) {
      for (const index of tree.search(west, south, east, north)) matches.push(items[index] as Item);
    }
    return matches;
  }

  return {
    addItems(items) {
      if (items.length === 0) return;
      const tree = new Flatbush(items.length);
      for (const item of items) tree.add(...getItemBounds(item));
      tree.finish();
      segments.push({ tree, items });
    },
    searchItems,
  };
}
