import { shallow } from 'zustand/vanilla/shallow';

import type { TrafficSnapshot } from './traffic-snapshot';

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** Returns `next` with the objects of `previous` wherever they are equal, so that views can memoize. */
export function shareUnchangedParts(
  previous: TrafficSnapshot,
  next: TrafficSnapshot,
): TrafficSnapshot {
  const ownship =
    previous.ownship && next.ownship
      ? {
          ...next.ownship,
          position: reuseIfEqual(previous.ownship.position, next.ownship.position),
        }
      : next.ownship;
  const areTargetsEqual =
    previous.targets.length === next.targets.length &&
    previous.targets.every((target, index) => target === next.targets[index]);
  return {
    ...next,
    ownship: reuseIfEqual(previous.ownship, ownship),
    alertCenter: reuseIfEqual(previous.alertCenter, next.alertCenter),
    targets: areTargetsEqual ? previous.targets : next.targets,
  };
}
