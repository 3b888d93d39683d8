import { createSocket } from 'node:dgram';

import type { Clock, Unsubscribe } from '../../src/services/system';
import { generateEvents, TICK_MS } from './scenarios/generate-events';
import type { Scenario, ScenarioOrigin } from './scenarios/scenario';

interface UdpSenderOptions {
  scenario: Scenario;
  origin?: ScenarioOrigin;
  host: string;
  port: number;
  clock: Pick<Clock, 'getMonotonicMs' | 'startInterval'>;
  onError: (error: Error) => void;
}

/** Sends the GDL-90 datagrams of `scenario`, as a receiver would, until unsubscribed. */
export function startUdpSender({
  scenario,
  origin,
  host,
  port,
  clock,
  onError,
}: UdpSenderOptions): Unsubscribe {
  const socket = createSocket('udp4');
  const startedAtMs = clock.getMonotonicMs();
  let sentUntilMs = 0;

  const stopInterval = clock.startInterval(() => {
    const elapsedMs = clock.getMonotonicMs() - startedAtMs;
    for (const event of generateEvents(scenario, sentUntilMs, elapsedMs, origin)) {
      if (event.type !== 'gdl90') continue;
      socket.send(event.datagram, port, host, (error) => {
        if (error) onError(error);
      });
    }
    sentUntilMs = elapsedMs;
  }, TICK_MS);

  return () => {
    stopInterval();
    socket.close();
  };
}
