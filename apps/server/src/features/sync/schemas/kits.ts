import type { KitPayload } from '@fti/domain/commands/kits/edit-kit';
import type { kitCommands } from '@fti/domain/commands/kits/index';
import { field, type Fields, type PayloadSchemas } from './field';

const kitFields: Fields<KitPayload> = {
  kit_id: field.id,
  name: field.name,
  lines: field.list({ product_id: field.id, qty: field.number }),
};

export const kitSchemas: PayloadSchemas<typeof kitCommands> = {
  create_kit: kitFields,
  update_kit: kitFields,
  remove_kit: { kit_id: field.id },
};
