import type { requestCommands } from '@fti/domain/commands/requests/index';
import { REQUEST_OUTCOMES } from '@fti/domain/rows/part-requests';
import { field, type PayloadSchemas } from './field';

export const requestSchemas: PayloadSchemas<typeof requestCommands> = {
  request_part: {
    location_id: field.id,
    product_id: field.id,
    qty: field.number,
    job_number: field.code.nullable().optional(),
    is_urgent: field.boolean.optional(),
    usual_shelf_code: field.code.optional(),
  },
  close_request: {
    request_id: field.id,
    location_id: field.id,
    product_id: field.id,
    outcome: field.oneOf(REQUEST_OUTCOMES),
    note: field.note,
  },
};
