import {
  buildAglLimit,
  buildAirspace,
  buildMslLimit,
  buildObstruction,
} from '../../../../dev/fakes/airspace/feature-builders';
import { offsetFromCenter } from '../../../../dev/simulator/encoders';
import {
  buildAdjacentCircle,
  buildFacilityCell,
  buildOverheadAirspace,
  formatOffsetTime,
  listFindings,
  runTestPreflight,
} from '../../../../test/builders/preflight';

function getVerdict(properties, options = {}) {
  return runTestPreflight({ airspace: [buildOverheadAirspace(properties)], ...options }).verdict;
}

describe('controlled airspace', () => {
  it.each([
    ['classB', null, 'authorization'],
    ['classC', null, 'authorization'],
    ['classD', null, 'authorization'],
    ['classE', 'E2', 'authorization'],
    ['classE', null, 'authorization'],
    ['classE', 'E3', 'clear'],
    ['classE', 'E4', 'clear'],
  ])('rates %s with subtype %s from the surface as %s', (type, classESubtype, expected) => {
    expect(getVerdict({ type, classESubtype }).status).toBe(expected);
  });

  it('offers LAANC when the height equals the facility map ceiling', () => {
    const { message } = getVerdict({}, { facilityMap: [buildFacilityCell()] });

    expect(message).toBe(
      'This flight is inside Sample Field Class D. LAANC can approve up to 200 ft AGL in this grid.',
    );
  });

  it('states a ceiling of 0 ft', () => {
    const { message } = getVerdict({}, { facilityMap: [buildFacilityCell({ ceilingAglFt: 0 })] });

    expect(message).toContain('ceiling is 0 ft AGL in this grid, so LAANC can’t approve');
  });

  it.each([
    [400, 'Request further coordination in a LAANC app.'],
    [425, 'Apply through FAADroneZone.'],
  ])('says where to apply for %d ft, above the facility map ceiling', (heightAglFt, expected) => {
    const options = { facilityMap: [buildFacilityCell()], flight: { heightAglFt } };

    expect(getVerdict({}, options).message).toContain(expected);
  });

  it.each([
    ['has LAANC disabled', [buildFacilityCell({ isLaancEnabled: false })]],
    ['is missing', []],
  ])('does not mention LAANC when the grid cell %s', (_, facilityMap) => {
    const { findings } = runTestPreflight({ airspace: [buildOverheadAirspace()], facilityMap });

    expect(JSON.stringify(findings)).not.toContain('LAANC');
  });

  it('counts part-time airspace as active, and says so', () => {
    const airspace = [buildOverheadAirspace({ isContinuous: false })];

    expect(listFindings('airspace', { airspace })).toMatchObject([
      { status: 'authorization', note: expect.stringContaining('part-time') },
    ]);
  });

  it('lists overlapping sectors of one airspace once', () => {
    const airspace = ['AREA A', 'AREA B'].map((sector) => buildOverheadAirspace({ sector }));

    expect(listFindings('airspace', { airspace })).toHaveLength(1);
  });

  it.each([
    [0.3, 'caution'],
    [0.6, 'clear'],
  ])('rates a surface area %d NM away as %s', (distanceNm, expected) => {
    const airspace = [buildAirspace(buildAdjacentCircle(distanceNm))];

    expect(runTestPreflight({ airspace }).verdict.status).toBe(expected);
  });
});

describe('floors', () => {
  const SHELF = { type: 'classC', floor: buildMslLimit(1500), ceiling: buildMslLimit(4000) };

  it.each([
    [{ reference: 'agl', valueFt: 200 }, 'authorization'],
    [{ reference: 'agl', valueFt: 200, isExclusive: true }, 'clear'],
    [{ reference: 'agl', valueFt: 300 }, 'clear'],
    [{ reference: 'flightLevel', valueFt: 18_000 }, 'clear'],
    [{ reference: 'unknown' }, 'authorization'],
    [{ reference: 'unknown', valueFt: 1500 }, 'caution'],
  ])('rates 200 ft under the floor %j as %s when no elevation is known', (floor, expected) => {
    expect(getVerdict({ floor }, { weather: { elevationM: null } }).status).toBe(expected);
  });

  it('says when an MSL floor cannot be compared with the planned height', () => {
    const findings = listFindings('airspaceFloor', { airspace: [buildOverheadAirspace(SHELF)] });

    expect(findings).toMatchObject([
      {
        status: 'caution',
        subtitle: 'Its 1,500 ft MSL floor can’t be compared with 200 ft AGL',
        explanation: expect.stringContaining('ground is lower than 1,300 ft MSL'),
      },
    ]);
  });

  it.each([
    [1000, 'clear'],
    [1200, 'caution'],
    [1400, 'caution'],
    [1500, 'authorization'],
  ])('rates a site at %d ft MSL under a 1,500 ft shelf as %s', (measuredGroundMslFt, expected) => {
    expect(getVerdict(SHELF, { site: { measuredGroundMslFt } }).status).toBe(expected);
  });

  it('clears a high shelf with the elevation of the weather model', () => {
    expect(getVerdict({ ...SHELF, floor: buildMslLimit(3000) }).status).toBe('clear');
  });

  it('clears a low shelf with the base of a close obstruction', () => {
    const heights = { heightAglFt: 40, heightMslFt: 50 };
    const obstructions = [buildObstruction('pole', offsetFromCenter(0.1, 0), heights)];

    expect(getVerdict(SHELF, { obstructions }).status).toBe('clear');
  });

  it('uses no elevation when two of them contradict each other', () => {
    const heights = { heightAglFt: 40, heightMslFt: 1440 };
    const obstructions = [buildObstruction('pole', offsetFromCenter(0.1, 0), heights)];

    expect(getVerdict(SHELF, { obstructions, site: { measuredGroundMslFt: 0 } }).status).toBe(
      'caution',
    );
  });
});

describe('special airspace', () => {
  it.each([
    ['prohibited', 'restricted'],
    ['restricted', 'restricted'],
    ['flightRestrictedZone', 'restricted'],
    ['nationalSecurity', 'restricted'],
    ['specialFlightRules', 'caution'],
    ['militaryOperations', 'caution'],
    ['warning', 'caution'],
    ['alert', 'caution'],
    ['danger', 'caution'],
  ])('rates a flight inside the type %s as %s', (type, expected) => {
    expect(getVerdict({ type }).status).toBe(expected);
  });

  it('counts a part-time restricted area as active, and says that it cannot tell', () => {
    expect(getVerdict({ type: 'restricted', isContinuous: false })).toMatchObject({
      status: 'restricted',
      message: expect.stringContaining('can’t tell whether'),
    });
  });

  it('does not restrict a flight below the floor of a restricted area', () => {
    expect(getVerdict({ type: 'restricted', floor: buildAglLimit(500) }).status).toBe('clear');
  });

  it.each([
    ['no announced activation', null, null, 'caution'],
    ['a past activation', formatOffsetTime(-120), formatOffsetTime(0), 'caution'],
    ['an activation during the flight', formatOffsetTime(20), formatOffsetTime(300), 'restricted'],
    ['an activation without an end', formatOffsetTime(-20), null, 'restricted'],
  ])('rates a part-time security area with %s', (_, activeFrom, activeTo, expected) => {
    const properties = { type: 'nationalSecurity', isContinuous: false, activeFrom, activeTo };

    expect(getVerdict(properties).status).toBe(expected);
  });

  it('gives a caution with the direction of an adjacent closed area', () => {
    const airspace = [buildAirspace(buildAdjacentCircle(0.3), { type: 'prohibited' })];

    expect(listFindings('specialAirspace', { airspace })).toMatchObject([
      { status: 'caution', subtitle: 'Prohibited area · 0.3 NM east' },
    ]);
  });
});

describe('stadiums', () => {
  it('says that event times are unknown inside the ring', () => {
    const airspace = [buildOverheadAirspace({ type: 'stadium' })];

    expect(listFindings('stadium', { airspace })).toMatchObject([
      { status: 'caution', subtitle: 'Inside its ring · event times unknown' },
    ]);
  });

  it('only lists an adjacent ring', () => {
    const airspace = [buildAirspace(buildAdjacentCircle(0.3), { type: 'stadium' })];

    expect(listFindings('stadium', { airspace })).toMatchObject([{ status: 'info' }]);
  });
});
