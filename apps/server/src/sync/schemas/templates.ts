import type { templateCommands } from '@fti/domain/commands/templates/index';
import Joi from 'joi';
import { idField, idListField, nameField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const templateSchemas: PayloadSchemas<typeof templateCommands> = {
  apply_template: {
    template_id: idField,
    revision_id: idField,
    location_ids: idListField,
    moves_bins: Joi.boolean(),
  },
  dismiss_setup_checklist: {},
  remove_template: { template_id: idField },
  save_template: { template_id: idField, name: nameField, location_id: idField },
};
