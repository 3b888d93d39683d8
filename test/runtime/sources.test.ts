import { encodeDeviceId, encodeHeartbeat } from '../../dev/simulator/encoders';
import { startHarness } from './traffic-harness';

function getReceiverStatus(harness) {
  return harness.monitor.receiverStatus.getState();
}

function startWithOneHeartbeat() {
  const harness = startHarness();
  harness.periodicInputs.hasHeartbeat = false;
  return harness;
}

describe('receiver link', () => {
  it('waits silently while no receiver has been heard', () => {
    const harness = startHarness({ hasHeartbeat: false });

    harness.advanceSeconds(30);

    expect(getReceiverStatus(harness)).toMatchObject({
      linkState: 'waiting',
      socketState: 'listening',
    });
    expect(harness.getTones()).toEqual([]);
  });

  it.each([
    [4, 'connected'],
    [5, 'lost'],
  ])(
    '%s s after the last heartbeat is %s, although traffic continues',
    (elapsedS, expectedState) => {
      const harness = startWithOneHeartbeat();

      harness.advanceSeconds(elapsedS, () => harness.sendAircraft());

      expect(getReceiverStatus(harness).linkState).toBe(expectedState);
    },
  );

  it('accepts any valid frame from a receiver that has never sent a heartbeat', () => {
    const harness = startHarness({ hasHeartbeat: false });

    harness.advanceSeconds(20, () => harness.sendAircraft());

    expect(getReceiverStatus(harness).linkState).toBe('connected');
  });

  it('makes aircraft stale at once when it is lost, but not drones', () => {
    const harness = startWithOneHeartbeat();
    harness.sendAircraft();
    harness.sendDrone();

    harness.advanceSeconds(5);

    expect(harness.getTarget('aircraft').isStale).toBe(true);
    expect(harness.getTarget('drone').isStale).toBe(false);
  });

  it('plays one tone, and speaks the loss and the recovery', () => {
    const harness = startWithOneHeartbeat();
    harness.advanceSeconds(60);

    harness.sendFrames(encodeHeartbeat());

    expect(harness.getTones()).toEqual(['sourceLost']);
    expect(harness.speech.spokenTexts).toEqual(['Receiver lost.', 'Receiver restored.']);
  });

  it('counts a frame with a bad checksum, which does not connect', () => {
    const harness = startHarness({ hasHeartbeat: false });

    harness.sendFrames(Buffer.from('7e008141dbd00802b38c7e', 'hex'));
    harness.advanceSeconds(1);

    expect(getReceiverStatus(harness)).toMatchObject({
      linkState: 'waiting',
      droppedFrameCount: 1,
    });
  });

  it('reports the device name, the last heartbeat and the messages of each second', () => {
    const harness = startHarness();
    harness.sendFrames(encodeDeviceId({ name: 'SkyEcho' }));

    harness.advanceSeconds(2);

    const { deviceName, lastHeartbeatAtMs, messageCounts } = getReceiverStatus(harness);
    expect([deviceName, lastHeartbeatAtMs]).toEqual(['SkyEcho', 1000]);
    expect(messageCounts).toEqual([...new Array(58).fill(0), 2, 1]);
  });
});

describe('UDP socket', () => {
  const REBIND_TRIGGERS = {
    'a network change': (harness) => harness.inputs.connectivity.setInternetReachable(true),
    'a return to the foreground': (harness) => {
      harness.device.setState({ isForeground: false });
      harness.device.setState({ isForeground: true });
    },
  };

  it.each(Object.entries(REBIND_TRIGGERS))(
    'is rebound on %s while the link is down',
    (_name, trigger) => {
      const harness = startWithOneHeartbeat();
      harness.advanceSeconds(5);

      trigger(harness);

      expect(harness.inputs.udpListener.getBindCount()).toBe(2);
      expect(harness.inputs.udpListener.getOpenPorts()).toEqual([4000]);
    },
  );

  it.each(Object.entries(REBIND_TRIGGERS))(
    'is kept on %s while it delivers frames',
    (_name, trigger) => {
      const harness = startWithOneHeartbeat();
      harness.advanceSeconds(30, () => harness.sendAircraft());

      trigger(harness);

      expect(harness.inputs.udpListener.getBindCount()).toBe(1);
    },
  );

  it('is rebound every 10 s while the link is down', () => {
    const harness = startHarness({ hasHeartbeat: false });

    harness.advanceSeconds(35);

    expect(harness.inputs.udpListener.getBindCount()).toBe(4);
  });

  it('is replaced after it dies without an event, and traffic resumes', () => {
    const sockets = [];
    const bindSocket = (_port, handlers) => {
      sockets.push(handlers);
      return jest.fn();
    };
    const harness = startHarness({ services: { udpListener: { bindSocket } } });
    harness.advanceSeconds(9, () => sockets[0].onDatagram(encodeHeartbeat(), '127.0.0.1'));

    harness.advanceSeconds(6, () => sockets[1]?.onDatagram(encodeHeartbeat(), '127.0.0.1'));

    expect(harness.speech.spokenTexts).toEqual(['Receiver lost.', 'Receiver restored.']);
  });

  it('reports a port in use, and connects once the port is free', () => {
    const harness = startHarness();
    harness.inputs.udpListener.setBindResult('portInUse');
    harness.advanceSeconds(15);
    expect(getReceiverStatus(harness).socketState).toBe('portInUse');

    harness.inputs.udpListener.setBindResult('listening');
    harness.advanceSeconds(10);

    expect(getReceiverStatus(harness)).toMatchObject({
      socketState: 'listening',
      linkState: 'connected',
    });
  });

  it('moves to a newly saved port', () => {
    const harness = startHarness();

    harness.updateSettings({ gdl90Port: 43211 });

    expect(harness.inputs.udpListener.getOpenPorts()).toEqual([43211]);
  });
});

describe('Bluetooth scan', () => {
  it.each(['denied', 'undetermined'] as const)(
    'does not start while the permission is %s',
    (bluetooth) => {
      const harness = startHarness({ permissions: { bluetooth } });

      expect(harness.inputs.remoteIdScanner.isScanStarted()).toBe(false);
      expect(harness.monitor.scanStatus.getState().state).toBe('denied');
      expect(harness.getTones()).toEqual([]);
    },
  );

  it('starts without a restart when the permission is granted', () => {
    const harness = startHarness({ permissions: { bluetooth: 'denied' } });

    harness.setPermission('bluetooth', 'granted');
    harness.sendDrone();

    expect(harness.getTarget().kind).toBe('drone');
  });

  it('stops silently when the user switches it off', () => {
    const harness = startHarness();

    harness.updateSettings({ remoteIdScanEnabled: false });

    expect(harness.inputs.remoteIdScanner.isScanStarted()).toBe(false);
    expect(harness.monitor.scanStatus.getState().state).toBe('disabled');
    expect(harness.getTones()).toEqual([]);
  });

  it('plays one tone when Bluetooth turns off, and speaks the loss and the recovery', () => {
    const harness = startHarness();

    for (const state of ['poweredOff', 'failed', 'scanning'] as const) {
      harness.inputs.remoteIdScanner.setState(state);
    }

    expect(harness.getTones()).toEqual(['sourceLost']);
    expect(harness.speech.spokenTexts).toEqual(['Bluetooth lost.', 'Bluetooth restored.']);
  });

  it('reports the message rate', () => {
    const harness = startHarness();
    harness.sendDrone();

    harness.advanceSeconds(1);

    expect(harness.monitor.scanStatus.getState()).toMatchObject({
      messagesPerSecond: 4,
      lastMessageAtMs: 0,
    });
  });
});

describe('phone sensors', () => {
  it.each([
    ['location', 'location'],
    ['barometer', 'motion'],
  ] as const)('%s runs only while the %s permission is granted', (sensorName, permissionName) => {
    const harness = startHarness({ permissions: { [permissionName]: 'undetermined' } });

    const listenerCounts = (['undetermined', 'granted', 'denied'] as const).map((status) => {
      harness.setPermission(permissionName, status);
      return harness.inputs[sensorName].getListenerCount();
    });

    expect(listenerCounts).toEqual([0, 1, 0]);
  });

  it.each([
    [true, 135],
    [false, null],
  ])('with isForeground %s, the compass heading is %s', (isForeground, expectedHeadingDeg) => {
    const harness = startHarness();
    harness.inputs.compass.emitHeading(90);
    harness.device.setState({ isForeground });

    harness.inputs.compass.emitHeading(135);

    expect(harness.monitor.compassHeadingDeg.getState()).toBe(expectedHeadingDeg);
  });
});
