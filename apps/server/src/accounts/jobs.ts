import type { Job } from '../jobs/job';

export const ACCOUNT_JOBS: Job[] = [];
