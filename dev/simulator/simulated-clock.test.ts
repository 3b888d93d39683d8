import { createSimulatedClock } from './simulated-clock';

describe('createSimulatedClock', () => {
  it('runs timers in order, each at its due time', () => {
    const clock = createSimulatedClock();
    const calls = [];
    clock.startInterval(() => calls.push(`interval ${clock.getMonotonicMs()}`), 400);
    clock.startTimeout(() => calls.push(`timeout ${clock.getMonotonicMs()}`), 500);

    clock.advanceTime(1000);

    expect(calls).toEqual(['interval 400', 'timeout 500', 'interval 800']);
  });

  it('does not run a cancelled timer', () => {
    const clock = createSimulatedClock();
    const callback = jest.fn();
    const cancelTimeout = clock.startTimeout(callback, 500);

    cancelTimeout();
    clock.advanceTime(1000);

    expect(callback).not.toHaveBeenCalled();
  });

  it('advances without running timers while they are paused', () => {
    const clock = createSimulatedClock();
    const callback = jest.fn();
    clock.startInterval(callback, 1000);

    clock.setTimersPaused(true);
    clock.advanceTime(5000);

    expect(clock.getMonotonicMs()).toBe(5000);
    expect(callback).not.toHaveBeenCalled();
  });

  it('runs an overdue interval once when timers resume', () => {
    const clock = createSimulatedClock();
    const callback = jest.fn();
    clock.startInterval(callback, 1000);
    clock.setTimersPaused(true);
    clock.advanceTime(5000);

    clock.setTimersPaused(false);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('moves the wall clock without the monotonic clock', () => {
    const clock = createSimulatedClock(1_000_000);
    clock.advanceTime(100);

    clock.setEpochMs(5000);

    expect([clock.getEpochMs(), clock.getMonotonicMs()]).toEqual([5000, 100]);
  });
});
