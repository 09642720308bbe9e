import { normalizeShelfCode } from '../codes/shelf-code';
import { validateQuantity, type QuantityRule } from '../primitives/quantity';
import { trimToNull } from '../primitives/text';
import type { Product, Property } from '../rows/catalog';
import { getCurrentRow } from '../rows/current-row';
import type { Location } from '../rows/locations';
import type { Bin, Movement } from '../rows/stock';
import type { Tables } from '../rows/tables';
import type { Actor, CommandContext } from './context';
import type { Access } from './definition';
import { Rejection } from './rejection';

export const NO_LINES_MESSAGE = 'Add at least one part';

/** Throws an `invalid` rejection when a validator returned a `message`. */
export function requireValid(message: string | undefined): void {
  if (message !== undefined) throw new Rejection('invalid', message);
}

export function requireQuantity(quantity: number, rule: QuantityRule): void {
  requireValid(validateQuantity(quantity, rule));
}

/** Returns `text` trimmed, or rejects with `message` when it is blank. */
export function requireText(text: string | null | undefined, message: string): string {
  const trimmedText = trimToNull(text);
  if (trimmedText === null) throw new Rejection('invalid', message);
  return trimmedText;
}

export function requireShelfCode(text: string): string {
  return requireText(normalizeShelfCode(text), 'Enter a shelf');
}

export function requireLines(lines: readonly unknown[], message = NO_LINES_MESSAGE): void {
  if (lines.length === 0) throw new Rejection('invalid', message);
}

/** Rejects with `message` when two of `lines` have the same value in `column`. */
export function requireDistinctLines<Line>(
  lines: readonly Line[],
  column: keyof Line,
  message: string,
): void {
  if (new Set(lines.map((line) => line[column])).size < lines.length) throw new Rejection('invalid', message);
}

export function hasAccess(actor: Actor, access: Access): boolean {
  if (access === 'admin') return actor.isAdmin;
  return access === 'member' || actor.role === 'manager';
}

export function requireAccess({ actor }: CommandContext, access: Access): void {
  if (hasAccess(actor, access)) return;
  throw new Rejection('forbidden', `Only ${access === 'admin' ? 'an admin' : 'a manager'} can do this`);
}

export function canAccessLocation(actor: Actor, location: Location): boolean {
  if (actor.role === 'manager' || actor.isAssignmentWaived) return true;
  return location.assigned_member_ids.includes(actor.memberId);
}

/** Returns undefined both for an unknown location and for one that the actor cannot access. */
export function findAccessibleLocation(
  { rows, actor }: CommandContext,
  locationId: string,
): Location | undefined {
  const location = rows.getRow('locations', locationId);
  return location && canAccessLocation(actor, location) ? location : undefined;
}

export function requireLocation(context: CommandContext, locationId: string): Location {
  const location = findAccessibleLocation(context, locationId);
  if (!location) throw new Rejection('location_unavailable', 'That location is not assigned to you');
  return location;
}

/** Returns undefined both for an unknown row and for one in a location that the actor cannot access. */
export function findAccessibleRow<
  Table extends 'issues' | 'movements' | 'orders' | 'receipts' | 'supplier_returns',
>(context: CommandContext, table: Table, id: string): Tables[Table] | undefined {
  const row = context.rows.getRow(table, id);
  return row && findAccessibleLocation(context, row.location_id) ? row : undefined;
}

/** Returns the bin as named, replaced or not. An unknown bin and an unassigned one get the same rejection. */
export function requireBin({ rows, actor }: CommandContext, binId: string): Bin {
  const bin = rows.getRow('bins', binId);
  const location = bin && rows.getRow('locations', bin.location_id);
  // The product is read before the check so that the server loads it in the same round as the location.
  const product = bin && rows.getRow('products', bin.product_id);
  if (!location || !product || !canAccessLocation(actor, location)) {
    throw new Rejection('location_unavailable', 'That bin is not in a location assigned to you');
  }
  return bin;
}

/** Like `requireBin`, but returns the bin that holds the stock now. */
export function requireCurrentBin(context: CommandContext, binId: string): Bin {
  const bin = requireBin(context, binId);
  return bin.replaced_by === null ? bin : requireCurrentBin(context, bin.replaced_by);
}

export function requireProduct({ rows }: CommandContext, productId: string): Product {
  const product = getCurrentRow(rows, 'products', productId);
  if (!product) throw new Rejection('not_found', 'That part is not in the catalog');
  return product;
}

export function requireMovement(movement: Movement | undefined): Movement {
  if (!movement) throw new Rejection('not_found', 'That movement was not found');
  return movement;
}

export function requireProperty({ rows }: CommandContext, propertyId: string): Property {
  const property = getCurrentRow(rows, 'properties', propertyId);
  if (!property) throw new Rejection('not_found', 'That property was not found');
  return property;
}

/**
 * Like `lines.map`, but visits every line before it throws the first rejection. The server thereby learns
 * all the rows that a command reads in one pass, and loads them in one query instead of one per line.
 */
export function mapLines<Line, Result>(
  lines: readonly Line[],
  decideLine: (line: Line, index: number) => Result,
): Result[] {
  const results: Result[] = [];
  let firstRejection: Rejection | undefined;
  for (const [index, line] of lines.entries()) {
    try {
      results.push(decideLine(line, index));
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      firstRejection ??= error;
    }
  }
  if (firstRejection) throw firstRejection;
  return results;
}
