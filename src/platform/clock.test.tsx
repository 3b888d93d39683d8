import { setAppState } from '../../test/support/platform';
import { createClock } from './clock';

function setSystemClocks({ uptimeMs, epochMs }) {
  jest.spyOn(performance, 'now').mockReturnValue(uptimeMs);
  jest.spyOn(Date, 'now').mockReturnValue(epochMs);
}

let clock;

beforeEach(() => {
  setSystemClocks({ uptimeMs: 0, epochMs: 1_000_000 });
  setAppState('active');
  clock = createClock();
});

it.each([
  ['forward', 4_600_000],
  ['backward', 0],
])('ignores a %s wall clock jump while the app is active', (_, epochMs) => {
  setSystemClocks({ uptimeMs: 500, epochMs });

  expect(clock.getMonotonicMs()).toBe(500);
});

it('ignores a backward wall clock jump in the background', () => {
  setAppState('background');
  setSystemClocks({ uptimeMs: 500, epochMs: 0 });

  expect(clock.getMonotonicMs()).toBe(500);
});

it('adds the sleep time when it is first read after the app resumes', () => {
  setAppState('background');
  setSystemClocks({ uptimeMs: 500, epochMs: 1_060_000 });
  setAppState('active');

  expect(clock.getMonotonicMs()).toBe(60_000);
});
