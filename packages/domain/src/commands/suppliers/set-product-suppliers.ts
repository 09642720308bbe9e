import { LIMITS } from '../../limits';
import { validatePackSize } from '../../orders/packs';
import { findProductSupplier } from '../../orders/product-suppliers';
import { formatCount, trimToNull } from '../../text';
import { Rejection, type CommandDefinition } from '../definition';
import { describeSupplier } from '../descriptions';
import { mapLines, requireLines, requireManager, requireProduct, requireValid } from '../guards';
import { requireActiveSupplier } from './supplier-guards';

/** An absent field keeps its value while the supplier stays the same, and is cleared when it changes. */
export interface ProductSupplierLine {
  product_id: string;
  part_number?: string | null;
  pack_size?: number | null;
}

export interface SetProductSuppliersPayload {
  /** Null removes the products' supplier. */
  supplier_id: string | null;
  lines: ProductSupplierLine[];
}

export const setProductSuppliers: CommandDefinition<SetProductSuppliersPayload> = {
  decide({ supplier_id, lines }, context) {
    requireManager(context);
    if (supplier_id !== null) requireActiveSupplier(context, supplier_id);
    requireLines(lines, 'Choose at least one part');
    if (lines.length > LIMITS.linesPerCommand) {
      throw new Rejection(
        'invalid',
        `Choose at most ${formatCount(LIMITS.linesPerCommand, 'part')} at a time`,
      );
    }
    mapLines(lines, (line) => {
      const { id } = requireProduct(context, line.product_id);
      const currentRow = findProductSupplier(context.rows, id);
      const keptRow = currentRow?.supplier_id === supplier_id ? currentRow : undefined;
      const { part_number = keptRow?.part_number, pack_size = keptRow?.pack_size ?? null } = line;
      requireValid(validatePackSize(pack_size));
      context.rows.putRow('product_suppliers', {
        id,
        supplier_id,
        part_number: trimToNull(part_number),
        pack_size,
      });
    });
  },

  describe: ({ supplier_id, lines }, rows) =>
    supplier_id === null
      ? `Remove the supplier of ${formatCount(lines.length, 'part')}`
      : `Buy ${formatCount(lines.length, 'part')} from ${describeSupplier(rows, supplier_id)}`,
};
