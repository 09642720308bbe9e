import type { catalogCommands } from '@fti/domain/commands/catalog/index';
import { LIMITS } from '@fti/domain/primitives/limits';
import type { UnitConversion } from '@fti/domain/rows/catalog';
import { field, type PayloadSchemas } from './field';

const conversionField = field.object<UnitConversion>({ qty: field.number, replacement_qty: field.number });

const productEditFields = {
  product_id: field.id,
  name: field.name.optional(),
  sku: field.code.optional(),
  barcode: field.barcode.nullable().optional(),
  unit_cost: field.number.optional(),
  off_catalog: field.boolean.optional(),
  sell_price: field.number.nullable().optional(),
  is_serialized: field.boolean.optional(),
  nicknames: field.array(field.code, LIMITS.nicknamesPerProduct).optional(),
};

export const catalogSchemas: PayloadSchemas<typeof catalogCommands> = {
  create_product: {
    product_id: field.id,
    name: field.name,
    sku: field.code.nullable().optional(),
    is_sku_unused: field.boolean.optional(),
    barcode: field.barcode.nullable().optional(),
    unit: field.code.optional(),
    unit_cost: field.number,
    sell_price: field.number.nullable().optional(),
    nicknames: productEditFields.nicknames,
    off_catalog: field.boolean,
  },
  update_product: {
    ...productEditFields,
    unit: field.code.optional(),
    distinct_from_id: field.id.optional(),
  },
  change_unit: { ...productEditFields, unit: field.code, conversion: conversionField },
  archive_product: { product_id: field.id, archived: field.boolean },
  merge_products: {
    duplicate_product_id: field.id,
    product_id: field.id,
    conversion: conversionField.optional(),
  },
  update_property: {
    property_id: field.id,
    label: field.name.optional(),
    address_text: field.name.optional(),
    archived: field.boolean.optional(),
    distinct_from_id: field.id.optional(),
  },
  merge_properties: { duplicate_property_id: field.id, property_id: field.id },
  create_property: { property_id: field.id, label: field.name, address_text: field.name },
};
