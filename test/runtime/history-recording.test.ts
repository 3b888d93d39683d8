import {
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildTfr,
} from '../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER, offsetFromCenter } from '../../dev/simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../dev/simulator/simulated-clock';
import { startHistoryHarness } from './history-harness';
import { encodeAircraft } from './traffic-harness';

async function recordDrone(durationS, getFields?, app?) {
  app ??= await startHistoryHarness();
  await app.flyDrone(durationS, getFields);
  await app.waitForBatch();
  return app.getLatestTrack();
}

function flyAircraft(app, durationS, distanceNm) {
  return app.runSeconds(durationS, () =>
    app.services.udpListener.emitDatagram(encodeAircraft({ distanceNm })),
  );
}

const listSeconds = ({ points }) => points.map(({ elapsedMs }) => elapsedMs / 1000);

describe('a drone', () => {
  it('has one point for each second', async () => {
    expect(listSeconds(await recordDrone(6))).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('is recorded although it never alerts', async () => {
    const { entry } = await recordDrone(2, () => ({ position: offsetFromCenter(4) }));

    expect(entry.maxAlertLevel).toBe('none');
  });

  it('keeps its closest distance and highest level after it moves away', async () => {
    const { entry } = await recordDrone(30, (timeS) => ({
      position: offsetFromCenter(timeS < 3 ? 0.5 : 4),
    }));

    expect(entry.closestApproach.separation.distanceNm).toBeCloseTo(0.5, 2);
    expect(entry.maxAlertLevel).toBe('warning');
  });

  it('keeps its greatest height with the datum that it broadcast', async () => {
    const { entry } = await recordDrone(3, (timeS) => ({
      altGeoFt: null,
      heightFt: [82, 328, 164][timeS],
    }));

    expect(entry.maxHeightsFt).toEqual({
      takeoff: expect.closeTo(328, 0),
      ground: null,
      msl: null,
      pressure: null,
    });
  });

  it('keeps its operator position and the type of that position', async () => {
    const { entry } = await recordDrone(1, () => ({
      operatorPosition: { lat: 37.5, lon: -122.25 },
    }));

    expect(entry.operator).toEqual({ position: { lat: 37.5, lon: -122.25 }, positionType: 'live' });
  });

  it('takes an ID that arrives late into the same entry', async () => {
    const { entry } = await recordDrone(16, (timeS) => ({ uasId: timeS < 15 ? null : 'LATE' }));

    expect(entry).toMatchObject({ durationMs: 15_000, identity: { uasId: 'LATE' } });
  });

  it('has an entry without points when it broadcasts no position', async () => {
    const track = await recordDrone(3, () => ({ position: null }));

    expect(track).toMatchObject({ entry: { durationMs: 2000, closestApproach: null }, points: [] });
  });

  it('has one entry when a second address turns out to have its ID', async () => {
    const app = await startHistoryHarness();

    await app.runSeconds(12, (timeS) => {
      app.sendDrone({ uasId: 'SAME' });
      app.sendDrone({ broadcasterAddress: 'second', uasId: timeS < 5 ? null : 'SAME' });
    });

    expect(await app.getEntries()).toMatchObject([{ identity: { uasId: 'SAME' } }]);
  });

  it('starts a new entry when it returns after its removal', async () => {
    const app = await startHistoryHarness();
    await app.flyDrone(2);
    await app.runSeconds(65);

    await app.flyDrone(5);

    expect(await app.getEntries()).toHaveLength(2);
  });

  it('counts the other days on which it was seen', async () => {
    const app = await startHistoryHarness();
    for (const dayIndex of [0, 0, 1, 3]) {
      app.services.clock.setEpochMs(new Date(2027, 0, 10 + dayIndex, 12).getTime());
      await app.flyDrone(1);
      await app.runSeconds(65);
    }

    expect((await app.getLatestTrack()).otherDayCount).toBe(2);
  });

  it('is not recorded while history is off', async () => {
    const app = await startHistoryHarness();
    await app.runtime.settings.updateSettings({ historyRetentionDays: 0 });

    await app.flyDrone(10);

    expect(await app.getEntries()).toEqual([]);
  });
});

describe('an aircraft', () => {
  it('is not recorded without an alert', async () => {
    const app = await startHistoryHarness();

    await flyAircraft(app, 10, 5);

    expect(await app.getEntries()).toEqual([]);
  });

  it('is recorded from its first alert', async () => {
    const app = await startHistoryHarness();
    await flyAircraft(app, 10, 5);

    await flyAircraft(app, 10, 2);

    expect(await app.getEntries()).toMatchObject([
      {
        identity: { callsign: 'N738GE' },
        maxAlertLevel: 'caution',
        startedAtEpochMs: DEFAULT_EPOCH_MS + 10_000,
      },
    ]);
  });

  it('is no longer recorded a minute after its alert has cleared', async () => {
    const app = await startHistoryHarness();
    await flyAircraft(app, 5, 2);

    await flyAircraft(app, 200, 8);

    expect((await app.getLatestTrack()).entry.durationMs).toBeLessThan(90_000);
  });
});

describe('airspace entered', () => {
  const area = buildCircle(DEFAULT_CENTER, 3);
  const shelf = buildAirspace(area, { name: 'Shelf', type: 'classB', floor: buildMslLimit(1500) });

  async function startWithAirspace(airspace, tfrs = []) {
    const app = await startHistoryHarness();
    app.services.airspaceSource.publishFeatures({ airspace });
    app.services.airspaceSource.setTfrs(tfrs);
    await app.runtime.airspace.downloadCell('N37W123');
    await app.runtime.airspace.refreshData();
    return app;
  }

  it('has the time spent inside', async () => {
    const app = await startWithAirspace([buildAirspace(area)]);

    const { entry } = await recordDrone(
      10,
      (timeS) => ({ position: offsetFromCenter(timeS < 6 ? 2.9 : 3.1) }),
      app,
    );

    expect(entry.airspaceVisits).toEqual([
      { name: 'Sample Field Class D', type: 'classD', durationMs: 5000 },
    ]);
  });

  it('lists a TFR before a class', async () => {
    const app = await startWithAirspace([buildAirspace(area)], [buildTfr(area)]);

    const { entry } = await recordDrone(2, undefined, app);

    expect(entry.airspaceVisits.map(({ name }) => name)).toEqual([
      'TFR 0/0001',
      'Sample Field Class D',
    ]);
  });

  it.each([
    ['below the floor', 1000, 0],
    ['between the limits', 2000, 1],
    ['above the ceiling', 3000, 0],
    ['without an altitude', null, 0],
  ])('compares the limits for a drone %s', async (_, altGeoFt, expectedCount) => {
    const { entry } = await recordDrone(2, () => ({ altGeoFt }), await startWithAirspace([shelf]));

    expect(entry.airspaceVisits).toHaveLength(expectedCount);
  });

  it('is marked when it comes from sample data', async () => {
    expect((await recordDrone(2)).entry.airspaceCoverage).toBe('sample');
  });
});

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

      app.runtime.stop();

      const { points } = await (await startHistoryHarness(app.services)).getLatestTrack();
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

    expect(listSeconds(await app.getLatestTrack())).toEqual([0, 1]);
  });

  it.each([-400, 400])(
    'keep a track in order when the wall clock jumps by %i days',
    async (dayCount) => {
      const app = await startHistoryHarness();
      await app.flyDrone(3);

      app.services.clock.setEpochMs(DEFAULT_EPOCH_MS + dayCount * 86_400_000);
      const track = await recordDrone(3, undefined, app);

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

  it('are retried until every point is saved', async () => {
    const app = await startWithFailingWrites();
    await app.flyDrone(50);
    await app.runSeconds(70);

    app.restoreWrites();
    await app.waitForBatch();

    expect((await app.getLatestTrack()).points).toHaveLength(50);
    expect(app.history.writerState.getState().hasFailed).toBe(false);
  });
});
