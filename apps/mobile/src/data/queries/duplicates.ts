import { joinDetails } from '@fti/domain/primitives/text';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Tables } from '@fti/domain/rows/tables';
import { findDuplicateProperties } from '@fti/domain/search/duplicate-properties';
import { findDuplicateProducts, findDuplicateSuppliers, type Duplicate } from '@fti/domain/search/duplicates';
import type { Snapshot } from '../replica/snapshot';

/** The identifying fields of a form. `id` is the row that it edits. */
export type DuplicateQuery = { id?: string } & (
  | { table: 'products'; name?: string; sku?: string; barcode: string }
  | { table: 'properties'; label: string; address_text: string }
  | { table: 'suppliers'; name: string; email: string }
);

export interface DuplicateView extends Pick<Duplicate<unknown>, 'field'> {
  id: string;
  title: string;
  subtitle: string;
  isArchived: boolean;
}

function toDuplicateView(
  { row, field }: Duplicate<{ id: string; archived: boolean }>,
  title: string,
  detail: string,
): DuplicateView {
  return {
    id: row.id,
    field,
    title,
    subtitle: joinDetails(detail, row.archived && 'Archived'),
    isArchived: row.archived,
  };
}

/** Replaces each merged row with the one that stands for it now. */
function followMerges<Table extends 'products' | 'properties'>(
  snapshot: Snapshot,
  table: Table,
  duplicates: Duplicate<Tables[Table]>[],
): Duplicate<Tables[Table]>[] {
  const duplicatesById = new Map<string, Duplicate<Tables[Table]>>();
  for (const duplicate of duplicates) {
    const row = getCurrentRow(snapshot, table, duplicate.row.id) ?? duplicate.row;
    duplicatesById.set(row.id, { ...duplicate, row });
  }
  return Array.from(duplicatesById.values());
}

/** A blank field matches nothing, so an edit is not warned about what the row already shared with another. */
function omitUnchanged(value: string | undefined, savedValue: string | null | undefined): string {
  return value === savedValue ? '' : (value ?? '');
}

function listMatchingViews(snapshot: Snapshot, query: DuplicateQuery): DuplicateView[] {
  const { id = '' } = query;
  switch (query.table) {
    case 'products': {
      const product = snapshot.getRow('products', id);
      const duplicates = findDuplicateProducts(snapshot.listRows('products'), {
        name: omitUnchanged(query.name, product?.name),
        sku: omitUnchanged(query.sku, product?.sku),
        barcode: omitUnchanged(query.barcode, product?.barcode),
      });
      return followMerges(snapshot, 'products', duplicates).map((duplicate) =>
        toDuplicateView(duplicate, duplicate.row.name, duplicate.row.sku),
      );
    }
    case 'properties': {
      const property = snapshot.getRow('properties', id);
      if (query.label === property?.label && query.address_text === property.address_text) return [];
      const duplicates = findDuplicateProperties(snapshot.listRows('properties'), query);
      return followMerges(snapshot, 'properties', duplicates).map((duplicate) =>
        toDuplicateView(duplicate, duplicate.row.label, duplicate.row.address_text),
      );
    }
    case 'suppliers': {
      const supplier = snapshot.getRow('suppliers', id);
      return findDuplicateSuppliers(snapshot.listRows('suppliers'), {
        name: omitUnchanged(query.name, supplier?.name),
        email: omitUnchanged(query.email, supplier?.email),
      }).map((duplicate) => toDuplicateView(duplicate, duplicate.row.name, duplicate.row.email));
    }
  }
}

/** Returns the other rows that saving the form would duplicate. Archived ones count only when no active one does. */
export function listDuplicates(snapshot: Snapshot, query: DuplicateQuery): DuplicateView[] {
  const views = listMatchingViews(snapshot, query).filter(({ id }) => id !== query.id);
  const activeViews = views.filter(({ isArchived }) => !isArchived);
  return activeViews.length > 0 ? activeViews : views;
}
