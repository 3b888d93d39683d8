import type { Clock } from './system';

const MAX_SLICE_DURATION_MS = 8;

export type SliceClock = Pick<Clock, 'getMonotonicMs' | 'startTimeout'>;

/** Calls `handleItem` for each item, and yields to the event loop so that alerts continue. */
export async function iterateInTimeSlices<Item>(
  items: Iterable<Item>,
  clock: SliceClock,
  handleItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  for (const item of items) {
    handleItem(item);
    if (clock.getMonotonicMs() - sliceStartMs >= MAX_SLICE_DURATION_MS) {
      await new Promise<void>((resolve) => clock.startTimeout(resolve, 0));
      sliceStartMs = clock.getMonotonicMs();
    }
  }
}
