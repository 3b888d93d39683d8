import type { TargetAlias, TrackedTarget } from './tracked-target';

export const MAX_TARGET_COUNT = 2000;

/** Bounds the memory of a transmitter that keeps changing its address. */
const MAX_ALIAS_COUNT = 16;
/** The key, and the address from which it was made. */
const PERMANENT_ALIAS_COUNT = 2;

export interface TargetTable {
  findTarget: (alias: TargetAlias) => TrackedTarget | undefined;
  addTarget: (tracked: TrackedTarget, alias: TargetAlias) => TrackedTarget;
  addAlias: (tracked: TrackedTarget, alias: TargetAlias) => void;
  removeTargets: (removedTargets: ReadonlySet<TrackedTarget>) => void;
  /** Removes the least relevant targets beyond the limit, and returns true if there were any. */
  enforceTargetLimit: () => boolean;
  getTargets: () => readonly TrackedTarget[];
  /** Sorts by alert level, then by distance, with the targets that have no position last. */
  sortTargets: () => readonly TrackedTarget[];
}

function compareRelevance(first: TrackedTarget, second: TrackedTarget): number {
  return (
    second.levelRank - first.levelRank ||
    first.distanceNm - second.distanceNm ||
    Number(!first.draft.position) - Number(!second.draft.position)
  );
}

export function createTargetTable(onRemove: (tracked: TrackedTarget) => void): TargetTable {
  const targetsByAlias = new Map<TargetAlias, TrackedTarget>();
  // The order persists between sorts, so each sort starts from nearly sorted input.
  let targets: TrackedTarget[] = [];

  function removeAliases(tracked: TrackedTarget, aliases: readonly TargetAlias[]): void {
    for (const alias of aliases) {
      if (targetsByAlias.get(alias) === tracked) targetsByAlias.delete(alias);
    }
  }

  function addAlias(tracked: TrackedTarget, alias: TargetAlias): void {
    if (targetsByAlias.get(alias) === tracked) return;
    if (tracked.aliases.length === MAX_ALIAS_COUNT) {
      // The alias of the UAS ID must outlast the addresses, since it is what joins them.
      const { uasId } = tracked.draft;
      const oldestIndex = tracked.aliases.findIndex(
        (oldAlias, index) =>
          index >= PERMANENT_ALIAS_COUNT && (uasId === null || oldAlias !== getUasIdAlias(uasId)),
      );
      removeAliases(tracked, tracked.aliases.splice(oldestIndex, 1));
    }
    tracked.aliases.push(alias);
    targetsByAlias.set(alias, tracked);
  }

  function releaseTarget(tracked: TrackedTarget): void {
    removeAliases(tracked, tracked.aliases);
    onRemove(tracked);
  }

  return {
    findTarget: (alias) => targetsByAlias.get(alias),
    addTarget(tracked, alias) {
      targets.push(tracked);
      addAlias(tracked, tracked.draft.key);
      addAlias(tracked, alias);
      return tracked;
    },
    addAlias,
    removeTargets(removedTargets) {
      if (removedTargets.size === 0) return;
      targets = targets.filter((tracked) => !removedTargets.has(tracked));
      removedTargets.forEach(releaseTarget);
    },
    enforceTargetLimit() {
      if (targets.length <= MAX_TARGET_COUNT) return false;
      targets.sort(compareRelevance).splice(MAX_TARGET_COUNT).forEach(releaseTarget);
      return true;
    },
    getTargets: () => targets,
    sortTargets: () => targets.sort(compareRelevance),
  };
}

/** The prefix keeps broadcast text from colliding with a key or an address. */
export function getUasIdAlias(uasId: string): TargetAlias {
  return `uasId:${uasId}`;
}
