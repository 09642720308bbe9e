import type { Job } from '../jobs/job';

export const ORDER_JOBS: Job[] = [];
