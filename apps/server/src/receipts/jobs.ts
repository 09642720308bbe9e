import type { Job } from '../jobs/job';

export const RECEIPT_JOBS: Job[] = [];
