import { buildCircle, buildTfr } from '../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER } from '../../../dev/simulator/encoders';
import { createSqliteServices, startTestMonitor } from '../../../test/support/airspace-monitor';

const CIRCLE = buildCircle(DEFAULT_CENTER, 2);

async function startWithTfrs(tfrs, services = createSqliteServices()) {
  services.airspaceSource.setTfrs(tfrs);
  const harness = await startTestMonitor(services);
  return { services, getState: harness.monitor.tfrs.getState, ...harness };
}

describe('TFRs', () => {
  it('are unavailable, not empty, before the first reply', async () => {
    const { monitor } = await startTestMonitor(createSqliteServices(), { isOnline: false });

    expect(monitor.tfrs.getState()).toMatchObject({ status: 'unavailable', document: null });
  });

  it('refresh after 5 minutes', async () => {
    const { services, getState, advanceTime } = await startWithTfrs([]);
    services.airspaceSource.setTfrs([buildTfr(CIRCLE)]);
    await advanceTime(295_000);
    expect(getState().activeTfrIds).toEqual([]);

    await advanceTime(5000);

    expect(getState().activeTfrIds).toEqual(['0/0001']);
  });

  it('are retained and become stale while the server fails', async () => {
    const { services, getState, advanceTime } = await startWithTfrs([buildTfr(CIRCLE)]);
    services.airspaceSource.setFailure('badResponse');

    await advanceTime(16 * 60_000);

    expect(getState()).toMatchObject({
      status: 'stale',
      failure: 'badResponse',
      activeTfrIds: ['0/0001'],
    });
  });

  it('are restored with their fetch time after an offline restart', async () => {
    const { services } = await startWithTfrs([buildTfr(CIRCLE)]);

    const { monitor } = await startTestMonitor(services, { isOnline: false });

    expect(monitor.tfrs.getState()).toMatchObject({
      activeTfrIds: ['0/0001'],
      document: { fetchedAt: '2027-01-09T17:41:00.000Z' },
    });
  });

  it('are unavailable after a restart when the stored document is damaged', async () => {
    const { services, database } = await startWithTfrs([buildTfr(CIRCLE)]);
    const sql = "update tfr_documents set chunk = replace(chunk, 'schedules', 'other')";
    await database.write(({ adapter }) => adapter.unsafeExecute({ sqls: [[sql, []]] }));

    const { monitor } = await startTestMonitor(services, { isOnline: false });

    expect(monitor.tfrs.getState().status).toBe('unavailable');
  });

  it('become active at their start time while offline', async () => {
    const tfr = buildTfr(CIRCLE, { effectiveFrom: '2027-01-09T17:42:00Z' });
    const { getState, advanceTime, setOnline } = await startWithTfrs([tfr]);
    await setOnline(false);

    await advanceTime(60_000);

    expect(getState().activeTfrIds).toEqual(['0/0001']);
  });

  it('are current although they cannot be stored', async () => {
    const database = { openAdapter: () => Promise.reject(new Error('disk I/O error')) };

    const { getState } = await startWithTfrs([buildTfr(CIRCLE)], {
      ...createSqliteServices(),
      database,
    });

    expect(getState()).toMatchObject({ status: 'current', failure: null });
  });
});
