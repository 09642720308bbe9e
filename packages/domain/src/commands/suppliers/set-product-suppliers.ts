import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireLines, requireProduct, requireValid } from '../../decision/guards';
import { requireUnmergedProduct } from '../../decision/product-guards';
import { Rejection } from '../../decision/rejection';
import { convertPackSize, validatePackSize } from '../../orders/packs';
import { findProductSupplier } from '../../orders/product-suppliers';
import { LIMITS } from '../../primitives/limits';
import { formatCount, trimToNull } from '../../primitives/text';
import { describeSupplier } from '../../rows/descriptions';
import { requireActiveSupplier } from './supplier-guards';

/** An absent field keeps its value while the supplier stays the same, and is cleared when it changes. */
export interface ProductSupplierLine {
  product_id: string;
  part_number?: string | null;
  pack_size?: number | null;
}

export interface SetProductSuppliersPayload {
  /** Null removes the products' supplier. When absent, each product keeps its own. */
  supplier_id?: string | null;
  lines: ProductSupplierLine[];
}

export const setProductSuppliers: CommandDefinition<SetProductSuppliersPayload> = {
  access: 'manager',
  needsConnection: false,

  decide(command, context) {
    const { lines } = command;
    if (command.supplier_id) requireActiveSupplier(context, command.supplier_id);
    requireLines(lines, 'Choose at least one part');
    if (lines.length > LIMITS.linesPerCommand) {
      throw new Rejection(
        'invalid',
        `Choose at most ${formatCount(LIMITS.linesPerCommand, 'part')} at a time`,
      );
    }
    mapLines(lines, (line) => {
      const { id } = requireProduct(context, line.product_id);
      // An edit of a merged duplicate can give the kept product a supplier, but not overwrite its own.
      if (context.rows.getRow('product_suppliers', id)?.supplier_id)
        requireUnmergedProduct(context, line.product_id);
      const currentRow = findProductSupplier(context.rows, id);
      const { supplier_id = currentRow?.supplier_id ?? null } = command;
      const keptRow = currentRow?.supplier_id === supplier_id ? currentRow : undefined;
      const { part_number = keptRow?.part_number, pack_size = keptRow?.pack_size ?? null } = line;
      requireValid(validatePackSize(pack_size));
      context.rows.putRow('product_suppliers', {
        id,
        supplier_id,
        part_number: trimToNull(part_number),
        pack_size: line.pack_size ? convertPackSize(context.rows, pack_size, line.product_id, id) : pack_size,
      });
    });
  },

  describe({ supplier_id, lines }, rows) {
    const partCount = formatCount(lines.length, 'part');
    if (supplier_id === undefined) return `Edit the supplier details of ${partCount}`;
    return supplier_id === null
      ? `Remove the supplier of ${partCount}`
      : `Buy ${partCount} from ${describeSupplier(rows, supplier_id)}`;
  },
};
