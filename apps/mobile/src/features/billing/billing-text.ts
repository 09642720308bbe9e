import { FORMULA_PATTERN } from '@fti/domain/primitives/formula-escape';
import { collapseSpaces } from '@fti/domain/primitives/text';
import type { BillingTarget, BillLine } from '@fti/domain/rows/billing';
import type { PropertyNames } from '@fti/domain/wire/billing';

export const NO_JOB_NUMBER = 'No job number';

export function getTargetKey({ job_number, property_id }: BillingTarget): string {
  return job_number === null ? `property:${property_id}` : `job:${job_number}`;
}

export function describeTarget({
  job_number,
  property_label,
}: Pick<BillingTarget, 'job_number'> & PropertyNames): string {
  return job_number === null ? (property_label ?? NO_JOB_NUMBER) : `Job ${job_number}`;
}

export function describeInvoice(invoiceNumber: string | null): string {
  return invoiceNumber === null ? 'No invoice number' : `Invoice ${invoiceNumber}`;
}

/** Keeps `text` in one cell, and from being evaluated there. */
function toTextCell(text: string): string {
  const cell = collapseSpaces(text);
  return FORMULA_PATTERN.test(cell) || cell.startsWith('"') ? `'${cell}` : cell;
}

/** Returns tab-separated rows for an invoice, so without costs. */
export function formatInvoiceLines(lines: BillLine[]): string {
  return lines
    .map(({ sku, name, qty, unit_price, amount, serial_numbers }) => {
      const description = serial_numbers.length > 0 ? `${name} (serial ${serial_numbers.join(', ')})` : name;
      return [toTextCell(sku), toTextCell(description), qty, unit_price, amount.toFixed(2)].join('\t');
    })
    .join('\n');
}
