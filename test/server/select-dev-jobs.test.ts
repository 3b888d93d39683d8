import { selectDevJobs } from '../../dev/server/select-dev-jobs';
import { importLiveTfrs } from '../../server/src/tfr/import-tfrs';
import { registerFeedServerHooks } from './feed-test-server';

const startFeedServer = registerFeedServerHooks();

it('refreshes the sample TFRs', async () => {
  const { context } = await startFeedServer('2027-03-01T12:00:00Z');
  await importLiveTfrs(context);

  expect(await selectDevJobs(context.database)).toMatchObject([{ name: 'import-tfrs' }]);
});

it('runs no job on a database with other TFRs', async () => {
  const { context, feeds } = await startFeedServer('2027-03-01T12:00:00Z');
  feeds.setTfrNotices([{ notamId: '0/0367', areas: [] }]);
  await importLiveTfrs(context);

  expect(await selectDevJobs(context.database)).toEqual([]);
});
