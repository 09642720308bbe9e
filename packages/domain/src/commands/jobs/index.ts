import { saveJob } from './save-job';

export const jobCommands = { save_job: saveJob };
