import type { ScheduledJob } from './scheduler';

export const SCHEDULED_JOBS: ScheduledJob[] = [];
