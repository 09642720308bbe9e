import type { Job } from '../jobs/job';

export const SCORE_JOBS: Job[] = [];
