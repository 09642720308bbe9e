import { findProductSupplier } from '@fti/domain/orders/product-suppliers';
import { groupByKey } from '@fti/domain/primitives/group-by-key';
import { compareText } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import type { ProductSupplier, Supplier } from '@fti/domain/rows/purchasing';
import { sortProductsBySku } from '@/data/queries/products';
import type { Snapshot } from '@/data/replica/snapshot';

export interface SuppliedPart {
  product: Product;
  productSupplier: ProductSupplier | undefined;
  supplier: Supplier | undefined;
}

/** One supplier's parts, all parts, or those that cannot be ordered from anyone. */
export interface PartGroup {
  id: string;
  title: string;
  supplier?: Supplier;
  parts: SuppliedPart[];
}

/** The tables that `listPartGroups` reads. */
export const PART_GROUP_TABLES = ['products', 'product_suppliers', 'suppliers'] as const;

/** Returns "All parts", "No supplier", then the suppliers by name with the archived ones last. */
export function listPartGroups(snapshot: Snapshot): PartGroup[] {
  const parts = sortProductsBySku(snapshot.listRows('products'))
    .filter((product) => !product.archived)
    .map((product): SuppliedPart => {
      const productSupplier = findProductSupplier(snapshot, product.id);
      return {
        product,
        productSupplier,
        supplier: snapshot.getRow('suppliers', productSupplier?.supplier_id ?? ''),
      };
    });
  const partsBySupplierId = new Map(
    groupByKey(parts, ({ supplier }) => supplier?.id ?? '').map((group) => [group[0].supplier?.id, group]),
  );
  const supplierGroups = snapshot
    .listRows('suppliers')
    .slice()
    .sort(
      (left, right) => Number(left.archived) - Number(right.archived) || compareText(left.name, right.name),
    )
    .map((supplier) => ({
      id: supplier.id,
      title: supplier.name,
      supplier,
      parts: partsBySupplierId.get(supplier.id) ?? [],
    }));
  return [
    { id: 'all', title: 'All parts', parts },
    {
      id: 'none',
      title: 'No supplier',
      parts: parts.filter(({ supplier }) => !supplier || supplier.archived),
    },
    ...supplierGroups,
  ];
}
