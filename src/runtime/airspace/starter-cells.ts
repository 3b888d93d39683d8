import type { StarterSet } from '@drone-airspace/contract';

import { createCellIndex } from '../../core/airspace/cell-index';
import type { AirspaceCell } from '../../core/airspace/coverage';
import type { StoredCells } from './cell-store';

export function loadStarterSet(): StarterSet {
  // An import would evaluate the megabytes of a real starter set before alerts start.
  return require('../../../assets/starter-airspace.json') as StarterSet;
}

function isReplaced(starterSet: StarterSet, cellId: string, storedCells: StoredCells): boolean {
  if (starterSet.isSample) {
    // Sample shapes extend into neighboring cells, where they would be drawn over real ones.
    return Object.keys(starterSet.cells).some((id) => storedCells.get(id)?.packageMd5);
  }
  const storedCell = storedCells.get(cellId);
  if (!storedCell?.packageMd5) return false;
  return storedCell.cycleId >= starterSet.catalog.cycle.id;
}

/** The airspace that is bundled with the app. */
export function createStarterCells() {
  const indexedCells = new Map<string, AirspaceCell>();
  return {
    /** Returns null when the cell is not bundled, or `storedCells` replace it. */
    findCell(cellId: string, storedCells: StoredCells): AirspaceCell | null {
      const starterSet = loadStarterSet();
      const features = starterSet.cells[cellId];
      if (features === undefined || isReplaced(starterSet, cellId, storedCells)) return null;
      const cell = indexedCells.get(cellId) ?? {
        catalog: { ...starterSet.catalog, isSample: starterSet.isSample },
        index: createCellIndex(features),
      };
      indexedCells.set(cellId, cell);
      return cell;
    },
  };
}
