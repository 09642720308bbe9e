export const IMPORT_KINDS = ['catalog', 'bins', 'properties'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_KIND_LABELS: Record<ImportKind, string> = {
  catalog: 'Catalog',
  bins: 'Bins',
  properties: 'Properties',
};

/** Exports and templates use these labels as their headers. */
export const FIELD_LABELS = {
  sku: 'SKU',
  name: 'Name',
  barcode: 'Barcode',
  unit: 'Unit',
  unit_cost: 'Unit cost',
  off_catalog: 'Off-catalog',
  item_type: 'Part or service',
  location: 'Location',
  location_kind: 'Location type',
  shelf: 'Shelf',
  quantity: 'Quantity',
  min: 'Minimum',
  max: 'Maximum',
  label: 'Label',
  address: 'Address',
  address_line_2: 'Address line 2',
  city: 'City',
  region: 'State',
  postal_code: 'Postal code',
} as const;
export type ImportField = keyof typeof FIELD_LABELS;

export const NUMBER_FIELDS = ['unit_cost', 'quantity', 'min', 'max'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type TextField = Exclude<ImportField, NumberField>;

export function isNumberField(field: ImportField): field is NumberField {
  return NUMBER_FIELDS.some((numberField) => numberField === field);
}

export const KIND_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  catalog: ['sku', 'name', 'barcode', 'unit', 'unit_cost', 'item_type', 'off_catalog'],
  bins: [
    'location',
    'shelf',
    'sku',
    'name',
    'quantity',
    'min',
    'max',
    'barcode',
    'unit',
    'unit_cost',
    'item_type',
    'location_kind',
  ],
  properties: ['label', 'address', 'address_line_2', 'city', 'region', 'postal_code'],
};

/** A row needs one of these to say what it describes. They cannot have one value for the whole file. */
export const IDENTITY_FIELDS: readonly TextField[] = ['name', 'sku', 'barcode', 'label', 'address'];

/** The values of one row. A blank or unreadable cell is absent. */
export type ImportRecord = { row: number } & Partial<Record<TextField, string> & Record<NumberField, number>>;
