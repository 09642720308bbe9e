import type { BinSettings } from '@fti/domain/commands/bins/set-bins';
import { DEMO_PRODUCTS, type DemoProduct } from './catalog';
import {
  DEMO_CLERK,
  DEMO_MANAGER,
  DEMO_PROPERTIES,
  DEMO_VANS,
  DEMO_WAREHOUSE,
  type DemoLocation,
} from './company';
import { pushCommands, type DemoContext } from './demo-context';

const FAMILIES_PER_SHELF = 2;
const SHELVES_PER_RACK = 4;
const WAREHOUSE_STOCK_FACTOR = 8;

function getVanMinimum({ unit, unit_cost }: DemoProduct): number {
  if (unit === 'ft' || unit_cost < 0.6) return 25;
  if (unit_cost < 4) return 4;
  return unit_cost < 20 ? 2 : 1;
}

function buildBinSettings(location: DemoLocation): BinSettings[] {
  const products = DEMO_PRODUCTS.filter((product) => location.trades.includes(product.trade));
  const firstFamilyIndex = products[0]?.familyIndex ?? 0;
  return products.map((product) => {
    const shelfIndex = Math.floor((product.familyIndex - firstFamilyIndex) / FAMILIES_PER_SHELF);
    const rack = String.fromCharCode('A'.charCodeAt(0) + Math.floor(shelfIndex / SHELVES_PER_RACK));
    const minimum = getVanMinimum(product) * (location.kind === 'warehouse' ? WAREHOUSE_STOCK_FACTOR : 1);
    return {
      product_id: product.product_id,
      code: `${rack}${(shelfIndex % SHELVES_PER_RACK) + 1}`,
      min_level: minimum,
      max_level: minimum * 3,
      opening_qty: minimum * 3,
    };
  });
}

/** Creates the catalog, the properties and the locations with their opening stock. */
export async function setUpCompany(context: DemoContext): Promise<void> {
  await pushCommands(
    context,
    DEMO_MANAGER,
    DEMO_PRODUCTS.map((product) => ({ kind: 'create_product', ...product, off_catalog: false })),
  );
  await pushCommands(
    context,
    DEMO_MANAGER,
    DEMO_PROPERTIES.map((property) => ({ kind: 'create_property', ...property })),
  );
  for (const location of [DEMO_WAREHOUSE, ...DEMO_VANS]) {
    const { id: location_id, name, kind, member } = location;
    const assigned_member_ids = kind === 'warehouse' ? [member.id, DEMO_CLERK.id] : [member.id];
    await pushCommands(context, DEMO_MANAGER, [
      { kind: 'create_location', location_id, name, location_kind: kind, assigned_member_ids },
      { kind: 'set_bins', location_id, lines: buildBinSettings(location) },
    ]);
  }
}
