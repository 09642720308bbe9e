import type { Job } from '../jobs/job';

export const IMPORT_JOBS: Job[] = [];
