import { AIRSPACE_JOB } from '../imports/airspace-job';
import { TFR_JOB } from '../tfr/tfr-job';
import type { ScheduledJob } from './scheduler';

export const SCHEDULED_JOBS: ScheduledJob[] = [TFR_JOB, AIRSPACE_JOB];
