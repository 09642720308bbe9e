import { buildIssue } from './commands';
import { applyMovement } from './movement-commands';

export function markSerialized({ manager }, product_id) {
  return manager.applyCommand({ kind: 'update_product', product_id, is_serialized: true });
}

/** Creates a bin of 5 serialized water heaters. */
export async function createHeaterBin(organization, fields = {}) {
  const bin = await organization.createBin({ name: 'Water heater', unit_cost: 600, ...fields });
  await markSerialized(organization, bin.product_id);
  return bin;
}

export function buildSerialEntries({ product_id }, ...serialNumbers) {
  return serialNumbers.map((serial_number) => ({ product_id, serial_number }));
}

/** Issues `qty` from `bin` to the organization's property as the van's technician. Returns the movement. */
export function issueUnits(organization, bin, qty, serialNumbers, fields = {}) {
  const command = buildIssue(bin, qty, {
    property_id: organization.propertyId,
    serial_numbers: buildSerialEntries(bin, ...serialNumbers),
    ...fields,
  });
  const member =
    bin.location_id === organization.otherVanId ? organization.otherTechnician : organization.technician;
  return applyMovement(organization, bin, command, member);
}

/** Returns the stored serial numbers of the whole organization, sorted. */
export async function readSerialNumbers(organization) {
  const rows = await organization.findRows('serial_numbers', { is_removed: false });
  return rows.map((row) => row.serial_number).sort();
}
