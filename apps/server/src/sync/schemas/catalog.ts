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
  update_product: {
    product_id: idField,
    name: nameField.optional(),
    sku: codeField.optional(),
    barcode: barcodeField.allow(null).optional(),
    unit: codeField.optional(),
    unit_cost: numberField.optional(),
    off_catalog: Joi.boolean().optional(),
    distinct_from_id: idField.optional(),
  },
  archive_product: { product_id: idField, archived: Joi.boolean() },
  merge_products: { duplicate_product_id: idField, product_id: idField },
  update_property: {
    property_id: idField,
    label: nameField.optional(),
    address_text: nameField.optional(),
    archived: Joi.boolean().optional(),
    distinct_from_id: idField.optional(),
  },
  merge_properties: { duplicate_property_id: idField, property_id: idField },
  create_property: { property_id: idField, label: nameField, address_text: nameField },
};
