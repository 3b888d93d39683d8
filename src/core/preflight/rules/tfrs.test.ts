import {
  buildAglLimit,
  buildCircle,
  buildTfr,
} from '../../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../../dev/simulator/encoders';
import {
  buildAdjacentCircle,
  buildOverheadAirspace,
  formatOffsetTime,
  getOffsetEpochMs,
  listFindings,
  runTestPreflight,
} from '../../../../test/builders/preflight';

const OVERHEAD = buildCircle(DEFAULT_CENTER, 2);

function buildPeriod(startMin, endMin) {
  return { effectiveFrom: formatOffsetTime(startMin), effectiveTo: formatOffsetTime(endMin) };
}

function listStatuses(tfrs, options = {}) {
  return listFindings('tfr', { tfrs, ...options }).map(({ status }) => status);
}

describe('a TFR overhead', () => {
  it.each([
    [0, 121, 'restricted'],
    [130, 135, 'restricted'],
    [150, 300, 'restricted'],
    [0, 120, 'caution'],
    [151, 300, 'caution'],
    [0, 30, 'info'],
    [240, 300, 'info'],
  ])(
    'from minute %d to %d is %s for a flight from minute 120 to 150',
    (startMin, endMin, expected) => {
      const tfrs = [buildTfr(OVERHEAD, buildPeriod(startMin, endMin))];

      expect(
        listStatuses(tfrs, { flight: { scheduledStartEpochMs: getOffsetEpochMs(120) } }),
      ).toEqual([expected]);
    },
  );

  it('is not listed after its end', () => {
    expect(listStatuses([buildTfr(OVERHEAD, buildPeriod(-60, 0))])).toEqual(['clear']);
  });

  it.each([
    [18, 'restricted'],
    [22, 'info'],
  ])('with a daily window from %d:00 UTC is %s at 17:41 UTC', (startHour, expected) => {
    const daily = {
      startMinuteUtc: startHour * 60,
      durationMin: 60,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
    };
    const schedules = [{ effectiveFrom: null, effectiveTo: null, daily }];

    expect(listStatuses([buildTfr(OVERHEAD, { schedules })])).toEqual([expected]);
  });

  it('restricts until further notice when it is permanent', () => {
    expect(runTestPreflight({ tfrs: [buildTfr(OVERHEAD)] }).verdict).toMatchObject({
      status: 'restricted',
      message: 'A temporary flight restriction covers this spot until further notice.',
    });
  });

  it('is a caution when its floor is above the flight', () => {
    expect(listStatuses([buildTfr(OVERHEAD, { floor: buildAglLimit(2500) })])).toEqual(['caution']);
  });

  it('is listed once, with the most severe area of its notice', () => {
    const tfrs = [
      buildTfr(OVERHEAD, buildPeriod(240, 300)),
      buildTfr(OVERHEAD, buildPeriod(0, 60)),
    ];

    expect(listStatuses(tfrs)).toEqual(['restricted']);
  });

  it('is unknown when it has changed and its earlier period has ended', () => {
    const tfr = buildTfr(OVERHEAD, { ...buildPeriod(-60, -10), detailStatus: 'outdated' });

    expect(listStatuses([tfr])).toEqual(['unknown']);
  });

  it('still restricts when it has changed and its earlier period covers the flight', () => {
    expect(listStatuses([buildTfr(OVERHEAD, { detailStatus: 'outdated' })])).toEqual([
      'restricted',
    ]);
  });

  it.each([
    [2, 'caution'],
    [0.5, 'restricted'],
  ])(
    'with a permanent %d NM ring in a 2 NM special flight rules area is %s',
    (radiusNm, expected) => {
      const airspace = [buildOverheadAirspace({ type: 'specialFlightRules' })];
      const tfrs = [buildTfr(buildCircle(DEFAULT_CENTER, radiusNm))];

      expect(listStatuses(tfrs, { airspace })).toEqual([expected]);
    },
  );
});

describe('a TFR nearby', () => {
  it('is measured to its edge', () => {
    expect(listFindings('tfr', { tfrs: [buildTfr(buildAdjacentCircle(2))] })).toMatchObject([
      { subtitle: 'Until further notice · 2.0 NM east' },
    ]);
  });

  it('is found across the antimeridian', () => {
    const tfrs = [buildTfr(buildCircle({ lat: 51.5, lon: -179.95 }, 1))];

    expect(listStatuses(tfrs, { site: { position: { lat: 51.5, lon: 179.98 } } })).toEqual([
      'info',
    ]);
  });

  it.each([
    [4, 'caution'],
    [6, 'clear'],
  ])('that is temporary and %d NM away is %s', (distanceNm, expected) => {
    expect(listStatuses([buildTfr(buildAdjacentCircle(distanceNm), buildPeriod(0, 60))])).toEqual([
      expected,
    ]);
  });

  it.each([
    [0.3, 'caution'],
    [2, 'info'],
  ])('that is permanent and %d NM away is %s', (distanceNm, expected) => {
    expect(listStatuses([buildTfr(buildAdjacentCircle(distanceNm))])).toEqual([expected]);
  });
});

describe('a notice without a shape', () => {
  it('is only listed when it is a standing security notice', () => {
    const tfrs = ['0/0001', '0/0002'].map((notamId) =>
      buildTfr(null, { notamId, category: 'security' }),
    );

    expect(listFindings('notices', { tfrs })).toMatchObject([
      { status: 'info', title: '2 text-only notices' },
    ]);
  });

  it('is a caution when its category is a local one', () => {
    const tfrs = [buildTfr(null, { category: 'hazard' })];

    expect(runTestPreflight({ tfrs }).verdict.status).toBe('caution');
  });

  it('is not listed outside its period', () => {
    expect(listFindings('notices', { tfrs: [buildTfr(null, buildPeriod(240, 300))] })).toEqual([]);
  });

  it('replaces "No TFRs" when its details could not be read', () => {
    expect(listStatuses([buildTfr(null, { detailStatus: 'unavailable' })])).toEqual(['unknown']);
  });

  it('is listed when it has changed and its earlier period has ended', () => {
    const tfrs = [buildTfr(null, { ...buildPeriod(-60, -10), detailStatus: 'outdated' })];

    expect(listFindings('notices', { tfrs })).toHaveLength(1);
  });

  it.each([
    ['unavailable', 'Woodside, CA', 'unknown'],
    ['unavailable', 'Perry, GA', 'clear'],
    ['current', 'Woodside, CA', 'caution'],
    ['current', 'Perry, GA', 'clear'],
  ])(
    'with %s details for %s gives the verdict %s in California',
    (detailStatus, title, expected) => {
      const tfrs = [buildTfr(null, { category: 'hazard', detailStatus, title })];

      expect(runTestPreflight({ tfrs }).verdict.status).toBe(expected);
    },
  );

  it('is listed with its location when its state is distant', () => {
    const tfrs = [buildTfr(null, { detailStatus: 'unavailable', title: 'Perry, GA' })];

    expect(listFindings('notices', { tfrs })).toMatchObject([
      { status: 'info', title: '1 out-of-state notice', subtitle: 'Perry, GA' },
    ]);
  });
});
