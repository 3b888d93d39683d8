import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';

import { SCENARIOS } from '../../dev/simulator/scenarios';
import { startUdpSender } from '../../dev/simulator/udp-sender';
import { createRuntime } from '../../src/runtime/create-runtime';
import { createFakeServices } from '../fakes/create-fake-services';

async function waitForDatagrams(socket, expectedCount) {
  const messages = on(socket, 'message');
  for (let count = 0; count < expectedCount; count += 1) await messages.next();
}

describe('GDL-90 over a loopback socket', () => {
  let socket, runtime, stopSender;

  afterEach(() => {
    stopSender();
    runtime.stop();
  });

  /** Binds a free port instead of the configured one, which another process may hold. */
  const udpListener = {
    bindSocket(_port, { onDatagram, onStateChange }) {
      socket.on('message', (datagram, sender) => onDatagram(datagram, sender.address));
      socket.bind(0, '127.0.0.1', () => onStateChange('listening'));
      return () => socket.close();
    },
  };

  it('tracks the aircraft that the simulator sends', async () => {
    socket = createSocket('udp4');
    const listeningPromise = once(socket, 'listening');
    const services = createFakeServices();
    runtime = await createRuntime({ ...services, udpListener });
    await runtime.settings.updateSettings({ hasCompletedOnboarding: true });
    await listeningPromise;
    stopSender = startUdpSender({
      scenario: SCENARIOS.trafficPattern,
      host: '127.0.0.1',
      port: socket.address().port,
      clock: services.clock,
      onError: (error) => socket.emit('error', error),
    });

    services.clock.advanceTime(1000);
    // One status datagram and four traffic reports.
    await waitForDatagrams(socket, 5);
    services.clock.advanceTime(500);

    const callsigns = runtime.traffic.snapshot.getState().targets.map(({ callsign }) => callsign);
    expect(callsigns.sort()).toEqual(['N172SP', 'N419JL', 'N52PA', 'N738GE']);
  });
});
