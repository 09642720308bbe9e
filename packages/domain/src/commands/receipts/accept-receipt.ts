import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { findAccessibleRow, mapLines, requireText, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getOrCreateBin, getUsualShelfCode } from '../../ledger/bins';
import { postMovement } from '../../ledger/post-movement';
import { formatCount, trimToNull } from '../../primitives/text';
import { getLaterTimestamp } from '../../primitives/time';
import {
  buildLineKeys,
  convertToStockUnits,
  listReceiptLines,
  MAX_RECEIPT_LINES,
} from '../../receipts/receipt';
import type { Receipt } from '../../rows/receipts';
import type { Movement } from '../../rows/stock';
import { issue } from '../stock/issue';
import { getLineProductId, getOrCreateLineProduct, recordAliases } from './line-product';
import { validateReviewedLine, type ReviewedLine } from './reviewed-line';

/** It carries the whole review, so it also applies to a restored server that has not read the photo again. */
export interface AcceptReceiptPayload {
  receipt_id: string;
  /** Defaults to the vendor that was read. */
  vendor_text?: string | null;
  /** When absent, each product goes to its existing bin. */
  shelf_code?: string | null;
  /** "Used on this job": the `issued` lines are issued to this property. */
  property_id?: string | null;
  /** Required when no line is accepted. */
  reason?: string | null;
  /** In printed order, left-out lines included, then the lines entered by hand. */
  lines: ReviewedLine[];
}

interface PostedLine {
  line: ReviewedLine;
  /** Undefined for a line that was left out. */
  movement: Movement | undefined;
}

export function isIssuedLine(line: ReviewedLine, propertyId: string | null | undefined): boolean {
  return Boolean(propertyId) && line.accepted && line.issued;
}

/** An unknown receipt and one of an unassigned location get the same rejection. */
function requireOpenReceipt(context: CommandContext, receiptId: string): Receipt {
  const receipt = findAccessibleRow(context, 'receipts', receiptId);
  if (!receipt) {
    throw new Rejection('location_unavailable', 'That receipt is not in a location assigned to you');
  }
  if (receipt.status === 'accepted') throw new Rejection('conflict', 'That receipt was already accepted');
  return receipt;
}

function postLine(
  context: CommandContext,
  command: AcceptReceiptPayload,
  { location_id, vendor_text }: Receipt,
  line: ReviewedLine,
  lineIndex: number,
): Movement {
  const product = getOrCreateLineProduct(context, vendor_text, line);
  recordAliases(context, vendor_text, line, product.id);
  const product_id = getLineProductId(vendor_text, line);
  const chosenCode = trimToNull(command.shelf_code);
  const bin = getOrCreateBin(context, {
    location_id,
    product_id,
    code: chosenCode ?? line.usual_shelf_code,
    isUsualShelf: chosenCode === null,
  });
  const { qty, unit_cost } = convertToStockUnits(line);
  const isIssuedImmediately = isIssuedLine(line, command.property_id);
  return postMovement(context, {
    key: `receipt:${lineIndex}`,
    type: 'receipt_scan',
    bin_id: bin.id,
    qty_delta: qty,
    unit_cost,
    receipt_id: command.receipt_id,
    product_id,
    isIssuedImmediately,
  });
}

/** Returns the id of the property that lines were issued to, or null when none was issued. */
function issueLines(context: CommandContext, propertyId: string | null, lines: PostedLine[]): string | null {
  const issuedLines = lines.flatMap(({ line, movement }) =>
    movement && isIssuedLine(line, propertyId) ? [{ bin_id: movement.bin_id, qty: movement.qty_delta }] : [],
  );
  if (issuedLines.length === 0) return null;
  issue.decide({ property_id: propertyId, lines: issuedLines }, context);
  return propertyId;
}

/** Overwrites the lines that were read with the reviewed ones. Any beyond those are closed as left out. */
function closeLines({ rows }: CommandContext, receipt: Receipt, lines: PostedLine[]): void {
  for (const line of listReceiptLines(rows, receipt)) {
    rows.putRow('receipt_lines', { ...line, closed_at: receipt.accepted_at });
  }
  for (const [index, { line, movement }] of lines.entries()) {
    rows.putRow('receipt_lines', {
      ...buildLineKeys(receipt, index),
      description: line.description.trim(),
      code: trimToNull(line.code),
      qty: line.qty,
      unit_cost: line.unit_cost,
      pack_quantity: line.pack_quantity,
      product_id: movement?.product_id ?? null,
      match_source: null,
      suggested_product_ids: [],
      accepted: line.accepted,
      issued: isIssuedLine(line, receipt.property_id),
      closed_at: receipt.accepted_at,
    });
  }
}

export const acceptReceipt: CommandDefinition<AcceptReceiptPayload> = {
  access: 'member',
  needsConnection: false,

  prepare(command, rows) {
    const receipt = rows.getRow('receipts', command.receipt_id);
    if (!receipt) return {};
    const { vendor_text = receipt.vendor_text } = command;
    return {
      lines: command.lines.map((line) => ({
        ...line,
        usual_shelf_code: getUsualShelfCode(rows, receipt.location_id, getLineProductId(vendor_text, line)),
      })),
    };
  },

  decide(command, context) {
    const openReceipt = requireOpenReceipt(context, command.receipt_id);
    if (command.lines.length > MAX_RECEIPT_LINES) {
      throw new Rejection('invalid', `A receipt can have at most ${MAX_RECEIPT_LINES} lines`);
    }
    const hasAcceptedLine = command.lines.some((line) => line.accepted);
    const reason = hasAcceptedLine ? null : requireText(command.reason, 'Say why this receipt adds no parts');
    const { vendor_text = openReceipt.vendor_text } = command;
    const receipt = { ...openReceipt, vendor_text: trimToNull(vendor_text) };
    const postedLines = mapLines(command.lines, (line, index): PostedLine => {
      requireValid(validateReviewedLine(line));
      return { line, movement: line.accepted ? postLine(context, command, receipt, line, index) : undefined };
    });
    const propertyId = issueLines(context, command.property_id ?? null, postedLines);
    const acceptedReceipt = context.rows.putRow('receipts', {
      ...receipt,
      status: 'accepted',
      property_id: propertyId,
      accepted_at: getLaterTimestamp(context.occurredAt, receipt.uploaded_at),
      accepted_by: context.actor.memberId,
      no_lines_reason: reason,
    });
    closeLines(context, acceptedReceipt, postedLines);
  },

  describe({ vendor_text, lines }) {
    const lineCount = lines.filter((line) => line.accepted).length;
    return `Accept a receipt${vendor_text ? ` from ${vendor_text}` : ''} with ${formatCount(lineCount, 'line')}`;
  },
};
