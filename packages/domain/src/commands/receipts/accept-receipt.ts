import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { mapLines, requireText } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { normalizeJobNumber } from '../../jobs/job';
import { getUsualShelfCode } from '../../ledger/bins';
import { formatCount, trimToNull } from '../../primitives/text';
import { putReceipt } from '../../receipts/fingerprint';
import { DUPLICATE_REASON, listReceiptLines } from '../../receipts/receipt';
import { requireReceipt } from '../../receipts/receipt-guard';
import { getSupplierOrderId } from '../../receipts/supplier-orders';
import type { Property } from '../../rows/catalog';
import { getCurrentRow } from '../../rows/current-row';
import type { Receipt } from '../../rows/receipts';
import type { RowReader } from '../../rows/row-store';
import type { SerialEntry } from '../../rows/serial-numbers';
import { getSameUnitProduct } from '../../rows/unit-conversion';
import { backdateReceipt } from '../corrections/backdate-arrivals';
import { replaceDeliveries } from '../corrections/replace-deliveries';
import { fillRequests } from '../orders/request-fills';
import {
  buildStoredLine,
  closeReceipt,
  describeAcceptedBy,
  isOpenToReview,
  type ReviewPayload,
} from './close-receipt';
import { checkDuplicates, requireOriginal, type DuplicateAnswer } from './duplicate-check';
import { issuePurchases, type StockedLine } from './issue-purchases';
import { resolveLineProducts } from './line-product';
import {
  backdateDeliveries,
  checkOrders,
  listPurchases,
  settleOrders,
  type OrderAnswer,
  type OrderPair,
} from './order-check';
import { postPurchase } from './post-purchase';
import { validateReviewedLine, type ReviewedLine } from './reviewed-line';

export interface AcceptReceiptPayload extends ReviewPayload {
  /** When absent, each product goes to its existing bin. */
  shelf_code?: string | null;
  /** "Used on this job": the `issued` lines are issued to this property. */
  property_id?: string | null;
  job_number?: string | null;
  serial_numbers?: SerialEntry[];
  /** Required when no line is accepted. */
  reason?: string | null;
  /** The answer to `findDuplicateQuestion`. `same` closes the receipt and adds nothing. */
  duplicate_answer?: DuplicateAnswer;
  /** The answers to `listOrderQuestions`. Absent when the app cannot ask them. */
  order_answers?: OrderAnswer[];
}

export function isIssuedLine(line: ReviewedLine, propertyId: string | null | undefined): boolean {
  return Boolean(propertyId) && line.accepted && line.issued;
}

/** Says who accepted `receipt` first, and what `command` would have charged that nobody has. */
function describeEarlierAcceptance(rows: RowReader, receipt: Receipt, command: AcceptReceiptPayload): string {
  const message = describeAcceptedBy(rows, receipt);
  const findProperty = (id: string | null | undefined): Property | undefined =>
    id ? getCurrentRow(rows, 'properties', id) : undefined;
  const property =
    command.lines.some((line) => isIssuedLine(line, command.property_id)) &&
    findProperty(command.property_id);
  const chargedProperty = findProperty(receipt.property_id);
  if (!property || property.id === chargedProperty?.id) return message;
  return `${message}${chargedProperty ? ` for ${chargedProperty.label}` : ''}, so ${property.label} was not charged`;
}

/** An invoice that came with an order's goods is still checked against that order. Anything else is now a receipt. */
function buildDocumentFields(
  rows: RowReader,
  { document_kind }: Receipt,
  [firstPair]: OrderPair[],
): Partial<Receipt> {
  if (document_kind !== 'invoice') return { document_kind: 'receipt' };
  const order = firstPair && rows.getRow('orders', firstPair.right.line.order_id);
  return order ? { supplier_order_id: getSupplierOrderId(order), invoice_status: 'unchecked' } : {};
}

/** Adds the accepted lines to stock, settles their orders and charges the job. Returns the updated receipt. */
function postReceipt(context: CommandContext, receipt: Receipt, command: AcceptReceiptPayload): Receipt {
  const { rows } = context;
  const { lines, property_id = null, job_number, serial_numbers } = command;
  const purchases = listPurchases(rows, receipt.vendor_text, lines);
  const duplicates = checkDuplicates(context, receipt, lines, command.duplicate_answer === 'separate');
  const orders = checkOrders(context, receipt, purchases, command.order_answers);
  const issuedLines = mapLines(purchases, (purchase): StockedLine[] => {
    const { lineIndex } = purchase;
    const isIssued = isIssuedLine(purchase.line, property_id);
    const { binLots, movementIds, orderLinks, unorderedMovement } = postPurchase(context, purchase, {
      receipt,
      lineIndex,
      isIssued,
      shelfCode: trimToNull(command.shelf_code),
      orderPairs: orders.pairs,
    });
    if (unorderedMovement)
      fillRequests(context, unorderedMovement, {
        jobNumber: isIssued ? normalizeJobNumber(job_number) : null,
      });
    const line = rows.putRow('receipt_lines', {
      ...buildStoredLine(receipt, purchase.line, lineIndex),
      accepted: true,
      product_id: getSameUnitProduct(rows, purchase.product_id)?.id ?? purchase.product_id,
      movement_ids: movementIds,
      order_links: orderLinks,
    });
    return isIssued ? [{ line, binLots, issuedQuantity: purchase.line.issued_qty }] : [];
  }).flat();
  settleOrders(context, orders.pairs);
  backdateDeliveries(
    context,
    orders.pairs.filter(({ left }) => !isIssuedLine(left.line, property_id)),
  );
  const chargedPropertyId = issuedLines.length > 0 ? property_id : null;
  if (chargedPropertyId !== null)
    issuePurchases(context, { property_id, job_number, serial_numbers }, issuedLines);
  for (const line of listReceiptLines(rows, receipt)) replaceDeliveries(context, line, line.order_links);
  return {
    ...receipt,
    ...buildDocumentFields(rows, receipt, orders.pairs),
    property_id: chargedPropertyId,
    flags: [...duplicates.flags, ...orders.flags],
    separate_ids: [...duplicates.separate_ids, ...orders.separate_ids],
  };
}

export const acceptReceipt: CommandDefinition<AcceptReceiptPayload> = {
  access: 'member',
  needsConnection: ({ is_correction = false }) => is_correction,

  prepare(command, rows) {
    const receipt = rows.getRow('receipts', command.receipt_id);
    if (!receipt || command.lines.some(validateReviewedLine)) return {};
    const { vendor_text = receipt.vendor_text } = command;
    return {
      lines: resolveLineProducts(rows, vendor_text, command.lines).map(({ line, productId }) => ({
        ...line,
        usual_shelf_code: getUsualShelfCode(rows, receipt.location_id, productId),
      })),
    };
  },

  decide(command, context) {
    const { rows } = context;
    const { lines } = command;
    const openReceipt = requireReceipt(context, command.receipt_id);
    if (!isOpenToReview(context, openReceipt, command)) {
      throw new Rejection('conflict', describeEarlierAcceptance(rows, openReceipt, command));
    }
    const receipt = closeReceipt(context, openReceipt, command);
    if (command.duplicate_answer === 'same') {
      const original = requireOriginal(context, receipt, lines);
      if (original?.location_id === receipt.location_id) backdateReceipt(context, original);
      putReceipt(rows, { ...receipt, no_lines_reason: DUPLICATE_REASON });
    } else if (lines.some((line) => line.accepted)) {
      putReceipt(rows, postReceipt(context, receipt, command));
    } else {
      putReceipt(rows, {
        ...receipt,
        no_lines_reason: requireText(command.reason, 'Say why this receipt adds no parts'),
      });
    }
  },

  describe({ vendor_text, lines, duplicate_answer }) {
    const subject = `a receipt${vendor_text ? ` from ${vendor_text}` : ''}`;
    if (duplicate_answer === 'same') return `Close ${subject} as sent twice`;
    return `Accept ${subject} with ${formatCount(lines.filter((line) => line.accepted).length, 'line')}`;
  },
};
