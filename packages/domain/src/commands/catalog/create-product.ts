import type { Actor } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireAccess, requireText, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { LIMITS } from '../../primitives/limits';
import { validateUnitCost, validateUnitPrice } from '../../primitives/money';
import { trimToNull } from '../../primitives/text';
import type { Product } from '../../rows/catalog';
import type { RowReader } from '../../rows/row-store';
import { normalizeNicknames } from './nicknames';

export const DEFAULT_UNIT = 'each';
const GENERATED_SKU_MIN_DIGITS = 6;
const SKU_PREFIXES = { catalog: 'P', offCatalog: 'OC' };

export interface CreateProductPayload {
  product_id: string;
  name: string;
  /** Generated when absent. Only managers choose one. */
  sku?: string | null;
  /** Whether the device knew no other part with `sku`. If one has taken it since, this part's gets a suffix. */
  is_sku_unused?: boolean;
  barcode?: string | null;
  unit?: string;
  unit_cost: number;
  /** Only managers set one. */
  sell_price?: number | null;
  /** Only managers give them. */
  nicknames?: string[];
  /** Technicians create only off-catalog products. */
  off_catalog: boolean;
}

function getIdDigits(productId: string): string {
  return productId.replace(/-/g, '').toUpperCase();
}

/** Returns the shortest unused prefix of the id's digits, so generated SKUs cannot collide. */
function generateSku(rows: RowReader, productId: string, prefix: string): string {
  const digits = getIdDigits(productId);
  const buildSku = (digitCount: number): string =>
    `${prefix.slice(0, LIMITS.codeLength - digitCount - 1)}-${digits.slice(0, digitCount)}`;
  for (let digitCount = GENERATED_SKU_MIN_DIGITS; digitCount < digits.length; digitCount++) {
    const sku = buildSku(digitCount);
    if (rows.findRows('products', { sku }).length === 0) return sku;
  }
  return buildSku(digits.length);
}

export function hasGeneratedSku({ id, sku }: Pick<Product, 'id' | 'sku'>): boolean {
  const [, digits = ''] = sku.split('-');
  return digits.length >= GENERATED_SKU_MIN_DIGITS && getIdDigits(id).startsWith(digits);
}

/** Returns the SKU without the suffix that it got for being in use. A generated SKU is returned whole. */
export function getTypedSku({ id, sku }: Pick<Product, 'id' | 'sku'>): string {
  const [, prefix = '', digits = ''] = /^(.+)-([0-9A-F]+)$/.exec(sku) ?? [];
  const hasSuffix = digits.length >= GENERATED_SKU_MIN_DIGITS && getIdDigits(id).startsWith(digits);
  return hasSuffix && !Object.values(SKU_PREFIXES).includes(prefix) ? prefix : sku;
}

export function requireUnusedSku(rows: RowReader, sku: string): void {
  const [owner] = rows.findRows('products', { sku });
  if (owner) throw new Rejection('conflict', `SKU ${sku} already belongs to ${owner.name}`);
}

function chooseSku(rows: RowReader, command: CreateProductPayload): string {
  const { product_id, off_catalog, is_sku_unused } = command;
  const sku = trimToNull(command.sku);
  if (sku === null)
    return generateSku(rows, product_id, SKU_PREFIXES[off_catalog ? 'offCatalog' : 'catalog']);
  if (!is_sku_unused) requireUnusedSku(rows, sku);
  return rows.findRows('products', { sku }).length === 0 ? sku : generateSku(rows, product_id, sku);
}

/** Returns what `technician_barcodes` gains when `actor` adds `barcode`. */
export function toTechnicianBarcodes(actor: Actor, barcode: string | null): Product['technician_barcodes'] {
  return actor.role === 'manager' || barcode === null ? [] : [{ barcode, member_id: actor.memberId }];
}

export const createProduct: CommandDefinition<CreateProductPayload> = {
  access: 'member',
  needsConnection: false,

  prepare(command, rows) {
    const sku = trimToNull(command.sku);
    if (sku === null) return {};
    // After a double tap, `rows` already holds this part.
    return { is_sku_unused: rows.findRows('products', { sku }).every(({ id }) => id === command.product_id) };
  },

  decide(command, context) {
    const { rows } = context;
    const sku = trimToNull(command.sku);
    const barcode = trimToNull(command.barcode);
    const { sell_price = null, nicknames = [] } = command;
    if (!command.off_catalog || sku !== null || sell_price !== null || nicknames.length > 0)
      requireAccess(context, 'manager');
    const name = requireText(command.name, 'Enter a name for the part');
    requireValid(validateUnitCost(command.unit_cost));
    if (sell_price !== null) requireValid(validateUnitPrice(sell_price));
    if (rows.getRow('products', command.product_id))
      throw new Rejection('conflict', 'That part already exists');
    rows.putRow('products', {
      id: command.product_id,
      sku: chooseSku(rows, command),
      name,
      barcode,
      extra_barcodes: [],
      technician_barcodes: toTechnicianBarcodes(context.actor, barcode),
      unit: trimToNull(command.unit) ?? DEFAULT_UNIT,
      unit_cost: command.unit_cost,
      cost_changed_at: null,
      sell_price,
      is_serialized: false,
      nicknames: normalizeNicknames(nicknames),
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
