import type { jobCommands } from '@fti/domain/commands/jobs/index';
import { LIMITS } from '@fti/domain/primitives/limits';
import { field, type PayloadSchemas } from './field';

export const jobSchemas: PayloadSchemas<typeof jobCommands> = {
  save_job: {
    job_number: field.code,
    property_id: field.id.nullable(),
    visits: field.list({ date: field.date.nullable(), member_ids: field.ids }, LIMITS.visitsPerJob),
    requires_date: field.boolean.optional(),
  },
};
