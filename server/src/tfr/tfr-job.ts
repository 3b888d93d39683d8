import type { ScheduledJob } from '../jobs/scheduler';
import { importLiveTfrs } from './import-tfrs';

export const TFR_JOB: ScheduledJob = {
  name: 'import-tfrs',
  cron: '*/5 * * * *',
  timeoutS: 240,
  async run(context, signal) {
    const result = await importLiveTfrs(context, signal);
    context.logger[result.warnings.length > 0 ? 'warn' : 'info'](result, 'TFRs published');
  },
};
