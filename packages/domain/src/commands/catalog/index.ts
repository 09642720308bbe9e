import { archiveProduct } from './archive-product';
import { changeUnit } from './change-unit';
import { createProduct } from './create-product';
import { createProperty } from './create-property';
import { mergeProducts } from './merge-products';
import { mergeProperties } from './merge-properties';
import { updateProduct } from './update-product';
import { updateProperty } from './update-property';

export const catalogCommands = {
  archive_product: archiveProduct,
  change_unit: changeUnit,
  create_product: createProduct,
  create_property: createProperty,
  merge_products: mergeProducts,
  merge_properties: mergeProperties,
  update_product: updateProduct,
  update_property: updateProperty,
};
