import { getAiracCycle, isCycleExpired } from './airac-cycle';

it.each([
  ['2026-01-22T09:00:59Z', '2513'],
  ['2026-01-22T09:01:00Z', '2601'],
  ['2026-10-01T12:00:00Z', '2610'],
  ['2026-10-29T12:00:00Z', '2611'],
  ['2027-01-09T00:00:00Z', '2613'],
  ['2021-01-01T00:00:00Z', '2014'],
])('names the cycle at %s as %s', (instant, expectedId) => {
  expect(getAiracCycle(Date.parse(instant)).id).toBe(expectedId);
});

it('expires a cycle at the instant when the next one starts', () => {
  const cycle = getAiracCycle(Date.parse('2027-01-09T00:00:00Z'));

  expect(isCycleExpired(cycle, Date.parse('2027-01-21T09:00:59Z'))).toBe(false);
  expect(isCycleExpired(cycle, Date.parse('2027-01-21T09:01:00Z'))).toBe(true);
});
