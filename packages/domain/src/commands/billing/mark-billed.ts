import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import {
  mapLines,
  requireDistinctLines,
  requireLines,
  requireProduct,
  requireProperty,
  requireQuantity,
  requireValid,
} from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { getBillingTarget, isSameTarget } from '../../jobs/charges';
import { findJob, getOrBuildJob, normalizeJobNumber } from '../../jobs/job';
import {
  calculateAmount,
  calculateUnitCost,
  calculateValue,
  sumValues,
  validateUnitCost,
  validateUnitPrice,
} from '../../primitives/money';
import { deriveId } from '../../primitives/ids';
import { LIMITS } from '../../primitives/limits';
import { trimToNull } from '../../primitives/text';
import type { BillingTarget, BillLine, Charge, SeenCharge } from '../../rows/billing';
import type { RowReader } from '../../rows/row-store';
import { convertExactly } from '../../rows/unit-conversion';

/** A line that the manager saw. Charges that arrived since are in no line, so they stay unbilled. */
export interface SeenLine {
  product_id: string;
  unit_price: number;
  serial_numbers: string[];
  charges: SeenCharge[];
}

export interface MarkBilledPayload extends BillingTarget {
  invoice_number: string | null;
  lines: SeenLine[];
}

function describeEarlierBill(rows: RowReader, billId: string): string {
  const bill = rows.getRow('bills', billId);
  const memberName = (bill && rows.getRow('members', bill.member_id)?.display_name) ?? 'Someone';
  const invoiceText = bill?.invoice_number ? ` on invoice ${bill.invoice_number}` : '';
  return `${memberName} has already marked these parts billed${invoiceText}`;
}

/**
 * A restored backup can lack a charge until its phone resends the issue, but the invoice exists. Returns a copy to
 * bill instead, and stores its opposite, which the resent charge then cancels.
 */
function recreateCharge(context: CommandContext, target: BillingTarget, seenCharge: SeenCharge): Charge {
  const { rows, clientId, receivedAt } = context;
  requireQuantity(seenCharge.qty, 'nonZero');
  requireValid(validateUnitCost(seenCharge.unit_cost));
  const fields = {
    ...seenCharge,
    ...target,
    location_id: null,
    serial_numbers: [],
    created_at: receivedAt,
    bill_id: null,
    unit_price: null,
  };
  rows.putRow('charges', {
    ...fields,
    id: deriveId(clientId, 'opposite', seenCharge.id),
    qty: -seenCharge.qty,
  });
  return { ...fields, id: deriveId(clientId, 'copy', seenCharge.id) };
}

function requireUnbilledCharge(
  context: CommandContext,
  target: BillingTarget,
  seenCharge: SeenCharge,
): Charge {
  const { rows } = context;
  const charge = rows.getRow('charges', seenCharge.id);
  if (charge?.qty !== seenCharge.qty || !isSameTarget(rows, charge, target)) {
    if (context.isInteractive)
      throw new Rejection('conflict', 'The parts of this job have changed. Check them again.');
    return recreateCharge(context, target, seenCharge);
  }
  if (charge.bill_id !== null) throw new Rejection('conflict', describeEarlierBill(rows, charge.bill_id));
  return charge;
}

/** Marks the charges of `line` as billed, and returns their sum in the unit of its product. */
function billLine(context: CommandContext, target: BillingTarget, line: SeenLine): BillLine {
  const { rows, clientId } = context;
  const { product_id, unit_price, serial_numbers } = line;
  const product = rows.getRow('products', product_id);
  const charges = mapLines(line.charges, (seenCharge) => {
    const charge = requireUnbilledCharge(context, target, seenCharge);
    if (requireProduct(context, charge.product_id).id !== requireProduct(context, product_id).id)
      throw new Rejection('invalid', 'A line holds more than one part');
    const chargePrice = convertExactly(rows, unit_price, charge.product_id, product_id);
    return rows.putRow('charges', { ...charge, bill_id: clientId, unit_price: chargePrice });
  });
  if (!product) throw new Rejection('not_found', 'That part is not in the catalog');
  const quantities = charges.map((charge) => convertExactly(rows, charge.qty, charge.product_id, product_id));
  const qty = sumValues(quantities).round(2).toNumber();
  const cost = sumValues(charges.map((charge) => calculateValue(charge.qty, charge.unit_cost)));
  return {
    product_id,
    sku: product.sku,
    name: product.name,
    unit: product.unit,
    qty,
    unit_cost: qty === 0 ? 0 : calculateUnitCost(cost.toNumber(), qty),
    cost: cost.round(2).toNumber(),
    unit_price,
    amount: calculateAmount(qty, unit_price),
    serial_numbers,
  };
}

export const markBilled: CommandDefinition<MarkBilledPayload> = {
  access: 'manager',
  needsConnection: true,

  decide(command, context) {
    const { rows, clientId } = context;
    const target = getBillingTarget({ ...command, job_number: normalizeJobNumber(command.job_number) });
    if (!target) throw new Rejection('invalid', 'Choose a job or a property');
    for (const line of command.lines) requireValid(validateUnitPrice(line.unit_price, LIMITS.markedUpPrice));
    requireDistinctLines(
      command.lines.flatMap((line) => line.charges),
      'id',
      'A part is listed twice',
    );
    const lines = mapLines(command.lines, (line) => billLine(context, target, line)).filter(
      ({ qty }) => qty !== 0,
    );
    requireLines(lines, 'There is nothing to bill');
    if (target.property_id !== null) requireProperty(context, target.property_id);
    if (target.job_number !== null && !findJob(rows, target.job_number))
      rows.putRow('jobs', getOrBuildJob(context, target.job_number));
    rows.putRow('bills', {
      id: clientId,
      ...target,
      invoice_number: trimToNull(command.invoice_number),
      lines,
      charge_ids: rows.changes.findRows('charges', { bill_id: clientId }).map(({ id }) => id),
      member_id: context.actor.memberId,
      billed_at: context.occurredAt,
      undone_by: null,
      undone_at: null,
    });
  },

  describe({ job_number, property_id, invoice_number }, rows) {
    const propertyLabel = rows.getRow('properties', property_id ?? '')?.label ?? 'a property';
    const targetText = job_number ? `job ${job_number}` : propertyLabel;
    return `Mark ${targetText} billed${invoice_number ? ` on invoice ${invoice_number}` : ''}`;
  },
};
