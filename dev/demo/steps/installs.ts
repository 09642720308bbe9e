import type { CommandBody } from '@fti/domain/commands/registry';
import { deriveBinId, deriveId } from '@fti/domain/primitives/ids';
import type { KitLine } from '@fti/domain/rows/kits';
import type { Bin } from '@fti/domain/rows/stock';
import { DEMO_PRODUCTS } from '../catalog';
import { DEMO_MANAGER, DEMO_PROPERTIES, DEMO_VANS, DEMO_WAREHOUSE, type DemoLocation } from '../company';
import { HISTORY_DAYS, pushCommands, queryRows, type DemoContext, type DemoStep } from '../demo-context';

/** The first is that of the demo's technician. */
const [VAN = DEMO_WAREHOUSE, OTHER_VAN = DEMO_WAREHOUSE] = DEMO_VANS.filter(({ name }) =>
  ['Van 1', 'Van 6'].includes(name),
);
const HEATER_ID = deriveId('demo-product', 'water heater');
const HEATER_SHELF = 'FLOOR';
const HEATER_STOCK = 4;

/** By `daysAgo`. One install still lacks its serial number, and the last is not billed yet. */
const INSTALLS: Partial<Record<number, { van: DemoLocation; propertyIndex: number; serialNumber?: string }>> =
  {
    26: { van: OTHER_VAN, propertyIndex: 0, serialNumber: 'Q412601873' },
    17: { van: OTHER_VAN, propertyIndex: 3, serialNumber: 'Q412602214' },
    9: { van: OTHER_VAN, propertyIndex: 7, serialNumber: 'Q422600561' },
    3: { van: VAN, propertyIndex: 10 },
    2: { van: OTHER_VAN, propertyIndex: 5, serialNumber: 'Q422601904' },
  };

function buildKitLines(quantitiesBySku: Record<string, number>): KitLine[] {
  return DEMO_PRODUCTS.flatMap(({ sku, product_id }) => {
    const qty = quantitiesBySku[sku];
    return qty === undefined ? [] : { product_id, qty };
  });
}

const HEATER_FITTINGS = buildKitLines({
  'WH-XT-10': 1,
  'WH-30': 1,
  'BR-UN-20': 2,
  'BR-NP-20': 2,
  'VL-BL-20': 1,
  'CU-EL-20': 2,
  'CU-TE-20': 1,
  'CU-CP-20': 2,
  'CU-MA-20': 2,
  'HG-ST-20': 4,
  'GS-CN-20': 1,
  'GS-VL-10': 1,
  'GS-NP-20': 2,
  'GS-EL-10': 1,
});

const KITS: Record<string, KitLine[]> = {
  'Water heater install': [{ product_id: HEATER_ID, qty: 1 }, ...HEATER_FITTINGS],
  'Toilet rebuild': buildKitLines({ 'TL-10': 1, 'TL-20': 1, 'TL-50': 1, 'SL-TL-20': 1, 'VL-AS-10': 1 }),
  'A/C tune-up': buildKitLines({ 'CAP-D-40': 1, 'CON-1-20': 1, 'FLT-8-30': 1 }),
};

async function addHeaterAndKits(context: DemoContext): Promise<void> {
  const product_id = HEATER_ID;
  const heater = { product_id, name: '50 gal. gas water heater', sku: 'WH-50G', unit_cost: 640 };
  await pushCommands(context, DEMO_MANAGER, [
    { kind: 'create_product', ...heater, off_catalog: false },
    { kind: 'update_product', product_id, is_serialized: true },
    ...[VAN, OTHER_VAN].map(({ id }): CommandBody => ({
      kind: 'set_bins',
      location_id: id,
      lines: [{ product_id, code: HEATER_SHELF, opening_qty: HEATER_STOCK }],
    })),
    ...Object.entries(KITS).map(([name, lines]): CommandBody => ({
      kind: 'create_kit',
      kit_id: deriveId('demo-kit', name),
      name,
      lines,
    })),
  ]);
}

/** Takes from the warehouse what the van lacks for one install, so that the kit can be issued as it is. */
async function topUpFittings(context: DemoContext): Promise<void> {
  const bins = await queryRows<Bin>(
    context,
    'select * from bins where location_id = any ($1) and not archived',
    [[VAN.id, DEMO_WAREHOUSE.id]],
  );
  const lines = HEATER_FITTINGS.flatMap(({ product_id, qty }) => {
    const findBin = (locationId: string): Bin | undefined =>
      bins.find((bin) => bin.product_id === product_id && bin.location_id === locationId);
    const missingQuantity = Math.ceil(qty - (findBin(VAN.id)?.quantity ?? 0));
    const source = findBin(DEMO_WAREHOUSE.id);
    return source && missingQuantity > 0 && source.quantity >= missingQuantity
      ? { bin_id: source.id, qty: missingQuantity }
      : [];
  });
  if (lines.length > 0)
    await pushCommands(context, DEMO_MANAGER, [{ kind: 'transfer', to_location_id: VAN.id, lines }]);
}

export const addInstalls: DemoStep = async (context, daysAgo) => {
  if (daysAgo === HISTORY_DAYS) await addHeaterAndKits(context);
  if (daysAgo === 1) await topUpFittings(context);
  const install = INSTALLS[daysAgo];
  if (!install) return;
  await pushCommands(context, install.van.member, [
    {
      kind: 'issue',
      property_id: DEMO_PROPERTIES[install.propertyIndex]?.property_id ?? null,
      job_number: `WO-${4400 - daysAgo}`,
      lines: [{ bin_id: deriveBinId(install.van.id, HEATER_SHELF, HEATER_ID), qty: 1 }],
      serial_numbers: install.serialNumber
        ? [{ product_id: HEATER_ID, serial_number: install.serialNumber }]
        : [],
    },
  ]);
};
