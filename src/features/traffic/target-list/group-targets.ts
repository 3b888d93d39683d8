import { getThreat } from '../../../core/descriptions/target-status';
import type { Target } from '../../../core/traffic/target';

export type KindFilter = Target['kind'] | 'all';

interface TargetSection {
  key: string;
  data: readonly Target[];
}

const SECTION_TITLES = [
  'Alerting',
  'Emergency',
  'Other traffic',
  'Not assessed',
  'No position',
] as const;

function getSectionTitle(target: Target): (typeof SECTION_TITLES)[number] {
  if (getThreat(target) !== null) return 'Alerting';
  if (target.emergency !== null) return 'Emergency';
  if (target.separation !== null) return 'Other traffic';
  return target.position === null ? 'No position' : 'Not assessed';
}

/** Groups `targets` into sections whose keys are their titles, keeping the order within each. */
export function groupTargets(targets: readonly Target[], filter: KindFilter): TargetSection[] {
  const matches = targets.filter((target) => filter === 'all' || target.kind === filter);
  return SECTION_TITLES.map((title) => ({
    key: title,
    data: matches.filter((target) => getSectionTitle(target) === title),
  })).filter((section) => section.data.length > 0);
}
