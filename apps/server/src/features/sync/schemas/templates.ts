import type { templateCommands } from '@fti/domain/commands/templates/index';
import { field, type PayloadSchemas } from './field';

export const templateSchemas: PayloadSchemas<typeof templateCommands> = {
  apply_template: {
    template_id: field.id,
    revision_id: field.id,
    location_ids: field.ids,
    moves_bins: field.boolean,
  },
  dismiss_setup_checklist: {},
  remove_template: { template_id: field.id },
  save_template: { template_id: field.id, name: field.name, location_id: field.id },
};
