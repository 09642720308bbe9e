export const EXPORT_KINDS = ['catalog', 'bins', 'properties'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const IMPORT_KINDS = [...EXPORT_KINDS, 'jobs'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_KIND_LABELS: Record<ImportKind, string> = {
  catalog: 'Catalog',
  bins: 'Bins',
  properties: 'Properties',
  jobs: 'Jobs',
};

/** Exports and templates use these labels as their headers. */
export const FIELD_LABELS = {
  sku: 'SKU',
  name: 'Name',
  barcode: 'Barcode',
  unit: 'Unit',
  unit_cost: 'Unit cost',
  cost_date: 'Date of cost',
  sell_price: 'Sell price',
  supplier: 'Supplier',
  supplier_email: 'Supplier email',
  supplier_part_number: 'Supplier part number',
  pack_size: 'Pack size',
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
  job_number: 'Job number',
  customer: 'Customer',
  job_date: 'Date',
  technicians: 'Technicians',
  job_status: 'Status',
} as const;
export type ImportField = keyof typeof FIELD_LABELS;

export const MONEY_FIELDS = ['unit_cost', 'sell_price'] as const;
export const NUMBER_FIELDS = [...MONEY_FIELDS, 'quantity', 'min', 'max', 'pack_size'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type TextField = Exclude<ImportField, NumberField>;

export function isNumberField(field: ImportField): field is NumberField {
  return NUMBER_FIELDS.some((numberField) => numberField === field);
}

export const SUPPLIER_FIELDS = ['supplier', 'supplier_email', 'supplier_part_number', 'pack_size'] as const;

const ADDRESS_FIELDS = ['address', 'address_line_2', 'city', 'region', 'postal_code'] as const;

export const KIND_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  catalog: [
    'sku',
    'name',
    'barcode',
    'unit',
    'unit_cost',
    'cost_date',
    'sell_price',
    'item_type',
    'off_catalog',
    ...SUPPLIER_FIELDS,
  ],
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
    'cost_date',
    'item_type',
    'location_kind',
    ...SUPPLIER_FIELDS,
  ],
  properties: ['label', ...ADDRESS_FIELDS],
  jobs: ['job_number', 'customer', ...ADDRESS_FIELDS, 'job_date', 'technicians', 'job_status'],
};

/** A row needs one of these to say what it describes. They cannot have one value for the whole file. */
export const IDENTITY_FIELDS: readonly TextField[] = [
  'name',
  'sku',
  'barcode',
  'job_number',
  'label',
  'address',
];

/** The values of one row. A blank or unreadable cell is absent. */
export interface ImportRecord extends Partial<Record<TextField, string> & Record<NumberField, number>> {
  row: number;
  /** The fields whose cell is blank, where that may mean that somebody cleared a saved value. */
  blank_fields?: ImportField[];
}
