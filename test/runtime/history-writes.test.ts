import { offsetFromCenter } from '../../dev/simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../dev/simulator/simulated-clock';
import { startHistoryHarness } from './history-harness';

const listSeconds = ({ points }) => points.map(({ elapsedMs }) => elapsedMs / 1000);

/** A running app also returns its unsaved points, so only a restart shows what was saved. */
async function getTrackAfterKill(app) {
  app.runtime.stop();
  return (await startHistoryHarness(app.services)).getLatestTrack();
}

describe('batches', () => {
  it.each([
    [20, false],
    [23, false],
    [20, true],
    [23, true],
  ])(
    'lose at most 5 s to a kill after %i s, with paused timers %s',
    async (durationS, areTimersPaused) => {
      const app = await startHistoryHarness();
      app.services.clock.setTimersPaused(areTimersPaused);
      await app.flyDrone(durationS);

      const { points } = await getTrackAfterKill(app);

      expect(points.length).toBeGreaterThanOrEqual(durationS - 5);
    },
  );

  it('write the summary and one new segment, however long the track is', async () => {
    const app = await startHistoryHarness();
    await app.flyDrone(120);
    const batch = jest.spyOn(await app.getAdapter(), 'batch');

    await app.flyDrone(4);

    expect(batch.mock.calls.flat(2).map(([type, table]) => `${type} ${table}`)).toEqual([
      'update history_entries',
      'create track_segments',
    ]);
  });

  it('are written at once when the app leaves the foreground', async () => {
    const app = await startHistoryHarness();
    await app.flyDrone(2);

    app.services.lifecycle.setForeground(false);
    await app.runSeconds(1);

    expect(listSeconds(await getTrackAfterKill(app))).toEqual([0, 1]);
  });

  it.each([-400, 400])(
    'keep a track in order when the wall clock jumps by %i days',
    async (dayCount) => {
      const app = await startHistoryHarness();
      await app.flyDrone(3);

      app.services.clock.setEpochMs(DEFAULT_EPOCH_MS + dayCount * 86_400_000);
      const track = await app.recordDrone(3);

      expect(listSeconds(track)).toEqual([0, 1, 2, 3, 4, 5]);
      expect(track.entry.startedAtEpochMs).toBe(DEFAULT_EPOCH_MS);
    },
  );
});

describe('failed writes', () => {
  async function startWithFailingWrites() {
    const app = await startHistoryHarness();
    const batch = jest
      .spyOn(await app.getAdapter(), 'batch')
      .mockRejectedValue(new Error('disk I/O error'));
    return { ...app, restoreWrites: () => batch.mockRestore() };
  }

  it('are reported once', async () => {
    const app = await startWithFailingWrites();

    await app.flyDrone(60);

    expect(app.services.dialogs.toasts).toEqual([
      { message: 'Could not save to this device.', kind: 'error' },
    ]);
  });

  it('do not disturb a warning', async () => {
    const app = await startWithFailingWrites();
    await app.flyDrone(10);

    app.sendDrone({ position: offsetFromCenter(0.5) });

    expect(app.services.audio.isWarningToneActive()).toBe(true);
  });

  it('leave no point out of a track that is read', async () => {
    const app = await startHistoryHarness();
    await app.flyDrone(10);
    jest.spyOn(await app.getAdapter(), 'batch').mockRejectedValue(new Error('disk I/O error'));

    await app.flyDrone(10);

    expect((await app.getLatestTrack()).points).toHaveLength(20);
  });

  it('are retried until every point is saved', async () => {
    const app = await startWithFailingWrites();
    await app.flyDrone(50);
    await app.runSeconds(70);

    app.restoreWrites();
    await app.waitForBatch();

    expect((await getTrackAfterKill(app)).points).toHaveLength(50);
    expect(app.history.writerState.getState().hasFailed).toBe(false);
  });
});
