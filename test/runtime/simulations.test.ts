import { simulateEncounters } from '../simulation/encounter-simulation';
import { simulateCorruptFrames } from '../simulation/fuzz-simulation';
import { simulateSoak } from '../simulation/soak-simulation';

// `npm run test:simulation` runs the last two at full length.
describe('seeded simulations', () => {
  it('calls 99% of noisy conflicts 35 s ahead, and under 2% of clear passes', () => {
    const { figures } = simulateEncounters(1000);

    expect(figures.timelyCallPercent).toBeGreaterThanOrEqual(99);
    expect(figures.falseCallPercent).toBeLessThan(2);
  });

  it('leaves no target, timer or subscription after 16 minutes of traffic and an outage', () => {
    expect(simulateSoak(16 * 60).failures).toEqual([]);
  });

  it('survives 10,000 corrupt frames of each protocol', () => {
    expect(simulateCorruptFrames(10_000).failures).toEqual([]);
  });
});
