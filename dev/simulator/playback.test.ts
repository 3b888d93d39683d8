import { createRuntime } from '../../src/runtime/create-runtime';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { injectFaults } from './faults/inject-faults';
import { startPlayback } from './playback';
import { createSimulator } from './simulator';

let runtime;

afterEach(() => runtime.stop());

async function startSimulation({
  name = 'default',
  source = { type: 'scenario', name },
  faults = [],
  hasCompletedOnboarding = true,
} = {}) {
  const inputs = createFakeServices();
  const { clock } = inputs;
  const simulator = createSimulator({ config: { source, faults }, relaunchApp: jest.fn() });
  runtime = await createRuntime(injectFaults(simulator, inputs));
  await runtime.settings.updateSettings({ hasCompletedOnboarding });
  startPlayback({ simulator, clock, inputs, settings: runtime.settings });
  return { simulator, clock };
}

const getSnapshot = () => runtime.traffic.snapshot.getState();
const getWarningTargets = () =>
  getSnapshot().targets.filter(({ alertLevel }) => alertLevel === 'warning');

describe('scenarios', () => {
  it('sends nothing before onboarding is complete', async () => {
    const { clock } = await startSimulation({ hasCompletedOnboarding: false });

    clock.advanceTime(5000);

    expect(getSnapshot().targets).toEqual([]);
  });

  it.each([
    ['default', 6],
    ['noTraffic', 0],
    ['dense', 600],
    ['trafficPattern', 4],
    ['ownDrone', 2],
    ['inFlight', 3],
    ['airportWatch', 5],
    ['edgeCases', 13],
  ])('starts %s with %i targets', async (name, expectedCount) => {
    const { clock } = await startSimulation({ name });

    clock.advanceTime(3000);

    expect(getSnapshot().targets).toHaveLength(expectedCount);
  });

  it.each([
    [44, []],
    [48, ['N911MH']],
    [180, []],
  ])('has, at %i s of the default scenario, the warnings %j', async (timeS, expectedCallsigns) => {
    const { clock } = await startSimulation();

    clock.advanceTime(timeS * 1000);

    expect(getWarningTargets().map(({ callsign }) => callsign)).toEqual(expectedCallsigns);
  });

  it('warns for the own drone only in the own drone scenario', async () => {
    const { clock } = await startSimulation({ name: 'ownDrone' });

    clock.advanceTime(60_000);

    expect(getWarningTargets()).toMatchObject([
      { callsign: 'N407TV', separation: { distanceNm: expect.closeTo(1.3, 1) } },
    ]);
  });

  it('warns for the crossing aircraft only in the in-flight scenario', async () => {
    const { clock } = await startSimulation({ name: 'inFlight' });

    clock.advanceTime(70_000);

    expect(getWarningTargets()).toMatchObject([{ callsign: 'N52PA' }]);
  });

  it('sets a fixed site in the airport watch scenario', async () => {
    const { clock } = await startSimulation({ name: 'airportWatch' });

    clock.advanceTime(1000);

    expect(runtime.settings.state.getState().alerts.fixedSite.name).toBe('Simulated airfield');
  });
});

describe('recordings', () => {
  it('delivers the events of a recording', async () => {
    const text = '{"timeMs":40,"type":"gdl90","payloadHex":"7e008141dbd00802b38b7e"}';
    const source = { type: 'recording', fileName: 'heartbeat.jsonl', text };
    const { clock } = await startSimulation({ source });

    clock.advanceTime(1000);

    expect(runtime.traffic.receiverStatus.getState().linkState).toBe('connected');
  });
});

describe('faults', () => {
  const getStatus = () => ({
    ...runtime.traffic.receiverStatus.getState(),
    ...runtime.device.state.getState(),
    scanState: runtime.traffic.scanStatus.getState().state,
    gpsState: getSnapshot().gpsState,
  });

  it.each([
    ['heartbeatTimeout', { linkState: 'lost' }],
    ['noReceiver', { linkState: 'waiting' }],
    ['portInUse', { socketState: 'portInUse' }],
    ['bluetoothOff', { scanState: 'poweredOff' }],
    ['bluetoothDenied', { scanState: 'denied' }],
    ['locationDenied', { gpsState: 'denied' }],
    ['gpsLost', { gpsState: 'lost' }],
    ['offline', { isInternetReachable: false }],
    ['lowVolume', { mediaVolume: 0.05 }],
  ])('reports %s as %j', async (fault, expectedStatus) => {
    const { clock } = await startSimulation({ name: 'inFlight', faults: [fault] });

    clock.advanceTime(18_000);

    expect(getStatus()).toMatchObject(expectedStatus);
  });

  it('recovers when a fault is switched off', async () => {
    const { simulator, clock } = await startSimulation({ faults: ['bluetoothOff'] });

    simulator.setFaultActive('bluetoothOff', false);
    clock.advanceTime(1000);

    expect(getStatus().scanState).toBe('scanning');
  });
});
