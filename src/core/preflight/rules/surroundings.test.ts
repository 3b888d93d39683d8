import { buildAirport, buildObstruction } from '../../../../dev/fakes/airspace/feature-builders';
import { offsetFromCenter } from '../../../../dev/simulator/encoders';
import { listFindings, runTestPreflight } from '../../../../test/builders/preflight';

describe('airports', () => {
  it.each([
    ['airport', 1.9, ['caution']],
    ['airport', 4.9, ['info']],
    ['airport', 5.1, []],
    ['heliport', 0.4, ['caution']],
    ['heliport', 1.9, ['info']],
    ['heliport', 2.1, []],
  ])('rates the type %s at %d NM as %j', (type, distanceNm, expected) => {
    const airports = [buildAirport('X1', offsetFromCenter(distanceNm, 0), { type })];

    expect(listFindings(type, { airports }).map(({ status }) => status)).toEqual(expected);
  });

  it('names the nearest airport and lists the others as facts', () => {
    const airports = [
      buildAirport('X1', offsetFromCenter(4, 0), { name: 'FAR FIELD' }),
      buildAirport('X2', offsetFromCenter(3, 270), { name: 'NEAR FIELD' }),
    ];

    expect(listFindings('airport', { airports })).toMatchObject([
      {
        title: 'Near Field',
        subtitle: 'Airport · 3.0 NM west · 1 more',
        facts: { 'Far Field': '4.0 NM north' },
      },
    ]);
  });
});

describe('obstructions', () => {
  const TOWER = buildObstruction('tower', offsetFromCenter(0.4, 315), { lit: true });

  it('reports the tallest obstruction, not the nearest', () => {
    const pole = buildObstruction('pole', offsetFromCenter(0.1, 0), { heightAglFt: 190 });

    expect(listFindings('obstruction', { obstructions: [pole, TOWER] })).toMatchObject([
      { status: 'caution', title: 'Tower, 310 ft AGL', subtitle: '0.4 NM northwest · lit' },
    ]);
  });

  it('only lists an obstruction that the flight clears by 50 ft', () => {
    const findings = listFindings('obstruction', {
      obstructions: [TOWER],
      flight: { heightAglFt: 360 },
    });

    expect(findings).toMatchObject([{ status: 'info' }]);
  });

  it('reports a close obstruction as well as a taller, distant one', () => {
    const mast = buildObstruction('mast', offsetFromCenter(0.9, 0), { heightAglFt: 900 });

    expect(listFindings('obstruction', { obstructions: [mast, TOWER] })).toMatchObject([
      { status: 'caution', title: 'Tower, 310 ft AGL' },
      { status: 'info', title: 'Tower, 900 ft AGL' },
    ]);
  });
});

describe('the height limit', () => {
  it.each([
    [400, 'clear'],
    [425, 'caution'],
  ])('rates %d ft as %s', (heightAglFt, expected) => {
    expect(runTestPreflight({ flight: { heightAglFt } }).verdict.status).toBe(expected);
  });

  it.each([
    [0.06, 'Up to 710 ft within 400 ft of the structure here'],
    [0.07, 'Allowed only near a structure or with a waiver'],
  ])('describes the allowance for a 310 ft tower %d NM away', (distanceNm, subtitle) => {
    const obstructions = [buildObstruction('tower', offsetFromCenter(distanceNm, 0))];

    expect(listFindings('height', { obstructions, flight: { heightAglFt: 425 } })).toMatchObject([
      { subtitle },
    ]);
  });
});
