import { createLabelLayout } from './label-layout';

const BOUNDS = { left: 0, top: 0, right: 400, bottom: 800 };
const FIRST = { rect: { left: 160, top: 415, right: 240, bottom: 435 } };
const SECOND = { rect: { left: 160, top: 365, right: 240, bottom: 385 } };

function createLayout(overrides = {}) {
  return createLabelLayout({ bounds: BOUNDS, hardObstacles: [], softObstacles: [], ...overrides });
}

describe('reserveFree', () => {
  it('returns the first candidate when all are free', () => {
    expect(createLayout().reserveFree([FIRST, SECOND])).toBe(FIRST);
  });

  it('skips the position of an earlier label', () => {
    const layout = createLayout();
    layout.reserveFree([FIRST]);

    expect(layout.reserveFree([FIRST, SECOND])).toBe(SECOND);
  });

  it('skips a candidate that crosses the bounds', () => {
    const layout = createLayout({ bounds: { ...BOUNDS, bottom: 430 } });

    expect(layout.reserveFree([FIRST, SECOND])).toBe(SECOND);
  });

  it('returns undefined when every candidate covers a soft obstacle', () => {
    expect(createLayout({ softObstacles: [BOUNDS] }).reserveFree([FIRST, SECOND])).toBeUndefined();
  });

  it('prefers a candidate that is clear of avoidedRects', () => {
    expect(createLayout().reserveFree([FIRST, SECOND], [FIRST.rect])).toBe(SECOND);
  });

  it('covers avoidedRects when no candidate is clear of them', () => {
    expect(createLayout().reserveFree([FIRST, SECOND], [BOUNDS])).toBe(FIRST);
  });
});

describe('reserveLeastOverlapping', () => {
  it('returns the candidate that covers the least of the soft obstacles', () => {
    const layout = createLayout({ softObstacles: [{ ...BOUNDS, top: 380 }] });

    expect(layout.reserveLeastOverlapping([FIRST, SECOND])).toBe(SECOND);
  });

  it('never covers a hard obstacle', () => {
    const layout = createLayout({ hardObstacles: [BOUNDS] });

    expect(layout.reserveLeastOverlapping([FIRST, SECOND])).toBeUndefined();
  });
});
