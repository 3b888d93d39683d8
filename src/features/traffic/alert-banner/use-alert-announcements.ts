import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeTarget, getThreatRank } from '../../../core/descriptions/target-status';
import type { Target } from '../../../core/traffic/target';
import { useRuntime } from '../../../providers/app-context';

/** Returns the first unmuted target that is a higher threat than it was in `previousTargets`. */
function findEscalatedTarget(
  targets: readonly Target[],
  previousTargets: readonly Target[],
): Target | undefined {
  const previousRanks = new Map(
    previousTargets
      .filter((target) => getThreatRank(target) > 0)
      .map((target) => [target.key, getThreatRank(target)]),
  );
  return targets.find(
    (target) =>
      target.mutedUntilMs === null && getThreatRank(target) > (previousRanks.get(target.key) ?? 0),
  );
}

/** Announces each new alert to screen readers, once. A live region would repeat every update. */
export function useAlertAnnouncements(): void {
  const { traffic, settings } = useRuntime();
  useEffect(
    () =>
      traffic.snapshot.subscribe((snapshot, previousSnapshot) => {
        if (snapshot.allMutedUntilMs !== null) return;
        const target = findEscalatedTarget(snapshot.targets, previousSnapshot.targets);
        if (!target) return;
        AccessibilityInfo.announceForAccessibility(
          describeTarget(target, settings.state.getState().units),
        );
      }),
    [traffic, settings],
  );
}
