import { updateProperty } from '../../commands/catalog/update-property';
import { saveJob } from '../../commands/jobs/save-job';
import { archiveLocation } from '../../commands/locations/archive-location';
import { updateSupplier } from '../../commands/suppliers/edit-supplier';
import { requireAccess } from '../../decision/guards';
import { isSameSchedule } from '../../jobs/visits';
import type { RowReader } from '../../rows/row-store';
import type { JournalEntry, RowChange } from '../journal';
import { describeChange } from '../plan';
import { hasValues, leaveRow, reverseWith, type Reversal } from './reversal';
import { reverseBin } from './reverse-bin';
import { reverseProduct, reverseProductSupplier } from './reverse-product';

function reverseProperty(rows: RowReader, { id, before, after }: RowChange<'properties'>): Reversal {
  const property = rows.getRow('properties', id);
  const isInUse =
    before === null &&
    (['issues', 'jobs'] as const).some((table) => rows.findRows(table, { property_id: id }).length > 0);
  if (!property || property.replaced_by) return leaveRow('The property was merged since');
  if (before !== null) {
    if (property.address_text !== after.address_text)
      return leaveRow('Address was changed since, so it stays');
    return reverseWith(describeChange('Address', after.address_text, before.address_text), (context) =>
      updateProperty.decide({ property_id: id, address_text: before.address_text }, context),
    );
  }
  if (property.archived) return leaveRow();
  if (isInUse || !hasValues(property, after) || rows.findRows('properties', { replaced_by: id }).length > 0)
    return leaveRow('The property was used or edited since, so it stays');
  return reverseWith('Property archived', (context) =>
    updateProperty.decide({ property_id: id, archived: true }, context),
  );
}

/** A job cannot be deleted, so one that the import created loses its property and visits, unless it has parts. */
function reverseJob(rows: RowReader, { id, before, after }: RowChange<'jobs'>): Reversal {
  const job = rows.getRow('jobs', id);
  if (job?.property_id !== after.property_id || !isSameSchedule(job.visits, after.visits))
    return leaveRow('The job was changed since, so it stays');
  if (before === null && job.parts_changed_at !== null) return leaveRow('The job has parts, so it stays');
  const { property_id, visits } = before ?? { property_id: null, visits: [] };
  return reverseWith(before ? 'Property and visits restored' : 'Property and visits removed', (context) =>
    saveJob.decide({ job_number: job.number, property_id, visits, requires_date: true }, context),
  );
}

/** An import only creates locations. */
function reverseLocation(rows: RowReader, { id, after }: RowChange<'locations'>): Reversal {
  const location = rows.getRow('locations', id);
  const hasBins = rows.findRows('bins', { location_id: id }).some((bin) => !bin.archived);
  if (!location || location.archived) return leaveRow();
  if (hasBins || location.assigned_member_ids.length > 0 || !hasValues(location, after))
    return leaveRow(`The location ${location.name} is in use, so it stays`);
  return reverseWith(`Location ${location.name} archived`, (context) => {
    requireAccess(context, archiveLocation.access);
    archiveLocation.decide({ location_id: id }, context);
  });
}

/** An import only creates suppliers. */
function reverseSupplier(rows: RowReader, { id, after }: RowChange<'suppliers'>): Reversal {
  const supplier = rows.getRow('suppliers', id);
  const hasProducts = rows.findRows('product_suppliers', { supplier_id: id }).length > 0;
  if (!supplier || supplier.archived) return leaveRow();
  if (hasProducts || !hasValues(supplier, after))
    return leaveRow(`The supplier ${supplier.name} is in use, so it stays`);
  return reverseWith(`Supplier ${supplier.name} archived`, (context) =>
    updateSupplier.decide({ supplier_id: id, archived: true }, context),
  );
}

export function reverseEntry(rows: RowReader, entry: JournalEntry): Reversal {
  switch (entry.table) {
    case 'bins':
      return reverseBin(rows, entry);
    case 'jobs':
      return reverseJob(rows, entry);
    case 'locations':
      return reverseLocation(rows, entry);
    case 'product_suppliers':
      return reverseProductSupplier(rows, entry);
    case 'products':
      return reverseProduct(rows, entry);
    case 'properties':
      return reverseProperty(rows, entry);
    case 'suppliers':
      return reverseSupplier(rows, entry);
  }
}
