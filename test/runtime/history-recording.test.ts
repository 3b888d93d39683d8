import { offsetFromCenter } from '../../dev/simulator/encoders';
import { DEFAULT_EPOCH_MS } from '../../dev/simulator/simulated-clock';
import { startHistoryHarness } from './history-harness';
import { encodeAircraft } from './traffic-harness';

async function recordDrone(durationS, getFields?) {
  return (await startHistoryHarness()).recordDrone(durationS, getFields);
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
