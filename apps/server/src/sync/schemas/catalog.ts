import type { catalogCommands } from '@fti/domain/commands/catalog/index';
import Joi from 'joi';
import { barcodeField, codeField, idField, nameField, numberField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const catalogSchemas: PayloadSchemas<typeof catalogCommands> = {
  create_product: {
    product_id: idField,
    name: nameField,
    sku: codeField.allow(null).optional(),
    barcode: barcodeField.allow(null).optional(),
    unit: codeField.optional(),
    unit_cost: numberField,
    off_catalog: Joi.boolean(),
  },
  create_property: { property_id: idField, label: nameField, address_text: nameField },
};
