import { createSupplier, updateSupplier } from './edit-supplier';
import { setProductSuppliers } from './set-product-suppliers';

export const supplierCommands = {
  create_supplier: createSupplier,
  update_supplier: updateSupplier,
  set_product_suppliers: setProductSuppliers,
};
