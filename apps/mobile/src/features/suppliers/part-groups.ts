import { findProductSupplier } from '@fti/domain/orders/product-suppliers';
import type { Product } from '@fti/domain/rows/catalog';
import type { ProductSupplier, Supplier } from '@fti/domain/rows/purchasing';
import { compareText } from '@fti/domain/text';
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

/** Returns "All parts", "No supplier", then the suppliers by name with the archived ones last. */
export function listPartGroups(snapshot: Snapshot): PartGroup[] {
  const parts = snapshot
    .listRows('products')
    .filter((product) => !product.archived)
    .sort((left, right) => compareText(left.sku, right.sku))
    .map((product): SuppliedPart => {
      const productSupplier = findProductSupplier(snapshot, product.id);
      return {
        product,
        productSupplier,
        supplier: snapshot.getRow('suppliers', productSupplier?.supplier_id ?? ''),
      };
    });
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
      parts: parts.filter((part) => part.supplier?.id === supplier.id),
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
