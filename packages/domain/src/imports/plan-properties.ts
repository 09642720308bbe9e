import { LIMITS } from '../primitives/limits';
import type { Property } from '../rows/catalog';
import type { ImportRecord } from '../wire/import-fields';
import { buildAddress, getStreet } from './address';
import { buildMatchKey } from './cells';
import { MultiMap } from './multi-map';
import { deriveImportedId, describeChange, skipRow, type PlanningContext, type RowDecision } from './plan';

interface PropertyEntry {
  record: ImportRecord;
  label: string;
  address: string;
}

function buildEntry(record: ImportRecord): PropertyEntry {
  return { record, label: record.label ?? getStreet(record), address: buildAddress(record) };
}

/** "Unit 4B" exists in many buildings, so another house number means another property. */
function isSameBuilding(previousAddress: string, address: string): boolean {
  const getHouseNumber = (text: string): string | undefined => /\d+/.exec(text)?.[0];
  return previousAddress === '' || getHouseNumber(previousAddress) === getHouseNumber(address);
}

function buildKey(label: string, address: string): string {
  return `${buildMatchKey(label)}\n${buildMatchKey(address)}`;
}

export function planProperties({ records, existingData, plan }: PlanningContext): void {
  const entries = records.map(buildEntry);
  const properties = existingData.properties.filter(({ id }) => !existingData.undoneIds.has(id));
  const existingIds = new Set(properties.map((property) => property.id));
  const existingKeys = new Set(properties.map((property) => buildKey(property.label, property.address_text)));
  const propertiesByLabel = new MultiMap<Property>();
  for (const property of properties) propertiesByLabel.addValue(buildMatchKey(property.label), property);
  const entriesByLabel = new MultiMap<PropertyEntry>();
  for (const entry of entries) entriesByLabel.addValue(buildMatchKey(entry.label), entry);
  const firstRows = new Map<string, number>();

  /** Returns the property whose address the entry corrects. Its label must be unique, here and in the file. */
  function findCorrectedProperty({ label, address }: PropertyEntry): Property | undefined {
    const labelKey = buildMatchKey(label);
    if (entriesByLabel.getValues(labelKey).length > 1) return undefined;
    const [property, otherProperty] = propertiesByLabel
      .getValues(labelKey)
      .filter(({ archived }) => !archived);
    return property && !otherProperty && isSameBuilding(property.address_text, address)
      ? property
      : undefined;
  }

  function planEntry(entry: PropertyEntry): RowDecision {
    const { record, label, address } = entry;
    if (label === '') return skipRow('Has no label or address');
    if (address.length > LIMITS.nameLength)
      return skipRow(`The address is longer than ${LIMITS.nameLength} characters`);
    const key = buildKey(label, address);
    if (firstRows.has(key)) return skipRow(`Repeats row ${firstRows.get(key)}`);
    firstRows.set(key, record.row);
    const isKnownLabel = propertiesByLabel.getValues(buildMatchKey(label)).length > 0;
    if (existingKeys.has(key) || (isKnownLabel && address === '')) return { outcome: 'unchanged' };

    const property = findCorrectedProperty(entry);
    if (property) {
      plan.addCommand(record, { kind: 'update_property', property_id: property.id, address_text: address });
      return {
        outcome: 'changed',
        title: label,
        describe: () => describeChange('Address', property.address_text, address),
      };
    }
    if (isKnownLabel)
      plan.addRowWarning(
        record,
        'A property at another address has this label. Merge them if they are the same.',
      );
    const fields = {
      property_id: deriveImportedId('properties', key, existingIds),
      label,
      address_text: address,
    };
    if (existingData.undoneIds.has(fields.property_id))
      plan.addCommand(record, { kind: 'update_property', ...fields, archived: false });
    else plan.addCommand(record, { kind: 'create_property', ...fields });
    return { outcome: 'created', title: label, describe: () => address || 'No address' };
  }

  for (const entry of entries) plan.addDecision(entry.record, planEntry(entry));
}
