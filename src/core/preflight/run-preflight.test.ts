import { buildCircle, buildTfr } from '../../../dev/fakes/airspace/feature-builders';
import { buildHourlyForecast } from '../../../dev/fakes/weather/snapshot-builders';
import { WEATHER_VARIANTS } from '../../../dev/fakes/weather/weather-variants';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../../dev/simulator/simulated-clock';
import { buildCatalog } from '../../../test/builders/airspace';
import {
  buildOverheadAirspace,
  formatOffsetTime,
  getOffsetEpochMs,
  listFindings,
  runTestPreflight,
} from '../../../test/builders/preflight';

const { datasets, cycle } = buildCatalog();
const CYCLE_END_EPOCH_MS = Date.parse(cycle.effectiveTo);

describe('the verdict', () => {
  it('is clear with complete, current data and no findings against the flight', () => {
    expect(runTestPreflight().verdict.status).toBe('clear');
  });

  it.each([
    ['No airspace data here', { airports: [] }],
    ['Sample airspace', { catalog: buildCatalog({ isSample: true }) }],
    ['Airspace out of date', { nowEpochMs: CYCLE_END_EPOCH_MS }],
    ['Airspace data expires before you land', { nowEpochMs: CYCLE_END_EPOCH_MS - 600_000 }],
    ['Partial airspace data', { site: { position: { lat: 37.49, lon: -122.005 } } }],
    ['TFRs unavailable', { tfrs: null }],
    ['TFRs out of date', { tfrAgeMin: 16 }],
    ['Weather unavailable', { weather: null }],
    ['Weather out of date', { weather: { fetchedAt: formatOffsetTime(-16) } }],
    [
      'No forecast for this flight',
      { weather: WEATHER_VARIANTS.forecastUnavailable(DEFAULT_EPOCH_MS) },
    ],
    [
      'The forecast ends before you land',
      { weather: { hourly: buildHourlyForecast(DEFAULT_EPOCH_MS).slice(0, 1) } },
    ],
    ['Weather alerts unavailable', { weather: { alertsStatus: 'unavailable' } }],
    ['Your position is uncertain', { site: { isPositionUncertain: true } }],
  ])('is unknown with the reason "%s"', (title, options) => {
    const { verdict, findings } = runTestPreflight(options);

    expect([verdict.status, findings[0].title]).toEqual(['unknown', title]);
  });

  it.each(datasets.map(({ name }) => name))('is unknown without the dataset %s', (missingName) => {
    const catalog = buildCatalog({ datasets: datasets.filter(({ name }) => name !== missingName) });

    expect(runTestPreflight({ catalog }).verdict.status).toBe('unknown');
  });

  it('stays restricted by a known TFR when everything else is missing or stale', () => {
    const tfrs = [buildTfr(buildCircle(DEFAULT_CENTER, 2))];

    const { verdict } = runTestPreflight({ tfrs, tfrAgeMin: 600, airports: [], weather: null });

    expect(verdict).toMatchObject({
      status: 'restricted',
      note: 'Could not fully check airspace, TFRs and weather.',
    });
  });

  it('names the missing data when authorization is needed', () => {
    const { verdict } = runTestPreflight({ airspace: [buildOverheadAirspace()], tfrs: null });

    expect(verdict).toMatchObject({ status: 'authorization', note: 'Could not fully check TFRs.' });
  });

  it('says that it rests on sample airspace', () => {
    const catalog = buildCatalog({ isSample: true });

    const { verdict } = runTestPreflight({ airspace: [buildOverheadAirspace()], catalog });

    expect(verdict.note).toBe(
      'Sample airspace, not for flight planning. Could not fully check airspace.',
    );
  });

  it('names the cautions when authorization is needed', () => {
    const options = { airspace: [buildOverheadAirspace()], weather: { gustKt: 40 } };

    expect(runTestPreflight(options).verdict.note).toBe('Also review wind.');
  });

  it('ranks a restriction above authorization', () => {
    const airspace = [
      buildOverheadAirspace(),
      buildOverheadAirspace({ type: 'nationalSecurity', name: 'Base' }),
    ];

    expect(runTestPreflight({ airspace }).verdict.status).toBe('restricted');
  });

  it('names the known cautions when data is missing', () => {
    const { verdict } = runTestPreflight({ tfrs: null, weather: { gustKt: 30 } });

    expect(verdict).toMatchObject({ status: 'unknown', note: 'Also review wind.' });
  });
});

describe('findings', () => {
  it.each([
    ['airspace', { catalog: buildCatalog({ isSample: true }) }],
    ['obstruction', { catalog: buildCatalog({ isSample: true }) }],
    ['tfr', { tfrAgeMin: 16 }],
    ['weatherAlert', { weather: { fetchedAt: formatOffsetTime(-16) } }],
  ])('report no absence of the topic %s from unreliable data', (topic, options) => {
    expect(listFindings(topic, options).map(({ status }) => status)).not.toContain('clear');
  });
});

describe('source ages', () => {
  it('state the age of each source', () => {
    expect(runTestPreflight({ tfrAgeMin: 20 }).sourceAges).toEqual([
      { name: 'Airspace', description: 'Cycle 2613, checked 16 days ago', isCurrent: true },
      { name: 'TFRs', description: 'Checked 20 min ago', isCurrent: false },
      { name: 'Weather', description: 'Updated just now', isCurrent: true },
      { name: 'METAR', description: 'KPAO, observed 24 min ago', isCurrent: true },
    ]);
  });
});

describe('the start time', () => {
  it('becomes the current time once it has passed', () => {
    const { input } = runTestPreflight({
      flight: { scheduledStartEpochMs: getOffsetEpochMs(-90) },
    });

    expect(input.plan.startEpochMs).toBe(DEFAULT_EPOCH_MS);
  });
});
