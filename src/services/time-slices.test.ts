import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSimulatedClock } from '../../dev/simulator/simulated-clock';
import { iterateInTimeSlices } from './time-slices';

function startIteration(itemDurationMs) {
  const clock = createSimulatedClock();
  const handledItems = [];
  void iterateInTimeSlices([1, 2, 3], clock, (item) => {
    handledItems.push(item);
    clock.advanceTime(itemDurationMs);
  });
  return { clock, handledItems };
}

describe('iterateInTimeSlices', () => {
  it('yields to the event loop after 8 ms', async () => {
    const { handledItems } = startIteration(4);

    await flushPromises();

    expect(handledItems).toEqual([1, 2]);
  });

  it('continues in the next turn of the event loop', async () => {
    const { clock, handledItems } = startIteration(4);

    clock.advanceTime(0);
    await flushPromises();

    expect(handledItems).toEqual([1, 2, 3]);
  });
});
