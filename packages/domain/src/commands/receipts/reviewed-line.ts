import { validateUnitCost } from '../../primitives/money';
import { validateQuantity } from '../../primitives/quantity';
import { convertToStockUnits, isReturnLine } from '../../receipts/receipt';

/** One line of a receipt, as its reviewer left it. */
export interface ReviewedLine {
  description: string;
  /** The wording as it was read, before any edit. Absent on a line entered by hand. */
  printed_description?: string | null;
  code?: string | null;
  qty: number;
  unit_cost: number;
  pack_quantity: number;
  /** Null on an accepted line makes it a new off-catalog product. */
  product_id: string | null;
  /** False leaves the line out. */
  accepted: boolean;
  /** Whether an accepted line is also issued, when the command has a `property_id`. */
  issued: boolean;
  /** The most stock units to issue. A resend has it when the rejected acceptance was corrected. */
  issued_qty?: number;
  /** The product's shelf as the device knew it. The command's `shelf_code` overrides it. */
  usual_shelf_code?: string;
}

/** Returns the message for the user, or undefined when `line` is valid. */
export function validateReviewedLine(line: ReviewedLine): string | undefined {
  const storageMessage =
    validateQuantity(line.qty, 'nonZero') ??
    validateUnitCost(line.unit_cost) ??
    validateQuantity(line.pack_quantity, 'positive') ??
    (line.issued_qty === undefined ? undefined : validateQuantity(line.issued_qty, 'positive'));
  if (storageMessage !== undefined || !line.accepted) return storageMessage;
  if (isReturnLine(line)) return 'A return cannot add stock';
  if (line.description.trim() === '') return 'Enter a description for the part';
  return validateQuantity(convertToStockUnits(line).qty, 'positive');
}
