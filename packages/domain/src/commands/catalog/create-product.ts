import type { Actor } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireAccess, requireText, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { validateUnitCost } from '../../primitives/money';
import { trimToNull } from '../../primitives/text';
import type { Product } from '../../rows/catalog';
import type { RowReader } from '../../rows/row-store';

export const DEFAULT_UNIT = 'each';
const GENERATED_SKU_MIN_DIGITS = 6;

export interface CreateProductPayload {
  product_id: string;
  name: string;
  /** Generated when absent. Only managers choose one. */
  sku?: string | null;
  barcode?: string | null;
  unit?: string;
  unit_cost: number;
  /** Technicians create only off-catalog products. */
  off_catalog: boolean;
}

function getIdDigits(productId: string): string {
  return productId.replace(/-/g, '').toUpperCase();
}

/** Returns the shortest unused prefix of the id's digits, so generated SKUs cannot collide. */
function generateSku(rows: RowReader, productId: string, prefix: string): string {
  const digits = getIdDigits(productId);
  for (let digitCount = GENERATED_SKU_MIN_DIGITS; digitCount < digits.length; digitCount++) {
    const sku = `${prefix}-${digits.slice(0, digitCount)}`;
    if (rows.findRows('products', { sku }).length === 0) return sku;
  }
  return `${prefix}-${digits}`;
}

export function hasGeneratedSku({ id, sku }: Pick<Product, 'id' | 'sku'>): boolean {
  const [, digits = ''] = sku.split('-');
  return digits.length >= GENERATED_SKU_MIN_DIGITS && getIdDigits(id).startsWith(digits);
}

export function requireUnusedSku(rows: RowReader, sku: string): void {
  const [owner] = rows.findRows('products', { sku });
  if (owner) throw new Rejection('conflict', `SKU ${sku} already belongs to ${owner.name}`);
}

/** Returns what `technician_barcodes` gains when `actor` adds `barcode`. */
export function toTechnicianBarcodes(actor: Actor, barcode: string | null): Product['technician_barcodes'] {
  return actor.role === 'manager' || barcode === null ? [] : [{ barcode, member_id: actor.memberId }];
}

export const createProduct: CommandDefinition<CreateProductPayload> = {
  access: 'member',
  needsConnection: false,

  decide(command, context) {
    const { rows } = context;
    const sku = trimToNull(command.sku);
    const barcode = trimToNull(command.barcode);
    if (!command.off_catalog || sku !== null) requireAccess(context, 'manager');
    const name = requireText(command.name, 'Enter a name for the part');
    requireValid(validateUnitCost(command.unit_cost));
    if (rows.getRow('products', command.product_id))
      throw new Rejection('conflict', 'That part already exists');
    if (sku !== null) requireUnusedSku(rows, sku);
    rows.putRow('products', {
      id: command.product_id,
      sku: sku ?? generateSku(rows, command.product_id, command.off_catalog ? 'OC' : 'P'),
      name,
      barcode,
      extra_barcodes: [],
      technician_barcodes: toTechnicianBarcodes(context.actor, barcode),
      unit: trimToNull(command.unit) ?? DEFAULT_UNIT,
      unit_cost: command.unit_cost,
      cost_changed_at: null,
      off_catalog: command.off_catalog,
      created_by: context.actor.memberId,
      distinct_from_ids: [],
      archived: false,
      replaced_by: null,
      conversion: null,
    });
  },

  describe: (command) => `Create the part ${command.name}`,
};
