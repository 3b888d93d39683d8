import { once } from 'node:events';

import { createTestServer } from '../../../test/server/test-server';
import { startScheduler } from './scheduler';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server?.close());

/** Starts a scheduler, and stops it during a run of a job that is scheduled only for February 29. */
async function interruptJobRun(name) {
  const events = new EventTarget();
  const runStart = once(events, 'start');
  const run = jest.fn(async (_context, signal) => {
    events.dispatchEvent(new Event('start'));
    await once(signal, 'abort');
    throw signal.reason;
  });
  const scheduler = await startScheduler(server.context, [
    { name, cron: '0 0 29 2 *', timeoutS: 60, run },
  ]);
  await runStart;
  await scheduler.stop();
  return run;
}

describe('a run that a shutdown interrupts', () => {
  it('is repeated by the next process', async () => {
    await interruptJobRun('repeated-job');

    expect(await interruptJobRun('repeated-job')).toHaveBeenCalledTimes(1);
  });

  it('is not logged as a failure', async () => {
    await interruptJobRun('logged-job');

    expect(server.logLines.join()).not.toContain('Job failed');
  });
});
