import type { Job } from '../jobs/job';

export const PURCHASING_JOBS: Job[] = [];
