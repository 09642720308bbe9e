import type { ImportKind } from '@fti/domain/wire/import-fields';
import type { ExportRow } from './columns';

const VALVE: ExportRow = {
  sku: 'EXAMPLE-1',
  name: 'Example: 3/4 in. ball valve',
  barcode: '012345678905',
  unit: 'each',
  unit_cost: 11.4,
  sell_price: 24.5,
  off_catalog: 'No',
};
const TUBING: ExportRow = {
  sku: 'EXAMPLE-2',
  name: 'Example: 1/2 in. PEX tubing',
  unit: 'ft',
  unit_cost: 0.385,
  off_catalog: 'No',
};
const VAN: ExportRow = { location: 'Van 1', location_kind: 'Van' };

export const TEMPLATE_ROWS: Record<ImportKind, ExportRow[]> = {
  catalog: [VALVE, TUBING],
  bins: [
    { ...VAN, ...VALVE, shelf: 'A1', quantity: 6, min: 2, max: 8 },
    { ...VAN, ...TUBING, shelf: 'B2', quantity: 87.5, min: 50, max: 200 },
  ],
  properties: [{ label: 'Example: Unit 12', address: '100 Main Street, Springfield' }],
  jobs: [
    {
      job_number: 'EXAMPLE-1',
      customer: 'Example: Ana Ruiz',
      address: '100 Main Street, Springfield',
      job_date: '2027-01-31',
    },
  ],
};
