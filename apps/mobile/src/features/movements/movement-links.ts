import { getPairedMovement } from '@fti/domain/commands/corrections/reverse-movement';
import { deriveHandoverId, isHandoverMovement } from '@fti/domain/commands/handovers/handover-lines';
import { describeReturnSupplier } from '@fti/domain/commands/returns/return-details';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Movement } from '@fti/domain/rows/stock';
import { appendUnit } from '@fti/domain/rows/unit-conversion';
import { buildInvestigationHref } from '@fti/domain/wire/investigation-link';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import ShelvingUnit from 'lucide-react-native/icons/shelving-unit';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { describeOtherSide } from '@/shared/stock/movement-descriptions';
import type { Glyph } from '@/ui/icon';

interface MovementLink {
  icon: Glyph;
  title: string;
  subtitle?: string;
  /** Absent when the member cannot open the record. */
  href?: string;
}

type LinkBuilder = (rows: RowReader, movement: Movement) => MovementLink | undefined;

const buildIssueLink: LinkBuilder = (rows, { issue_id }) => {
  if (issue_id === null) return undefined;
  const property = getCurrentRow(rows, 'properties', rows.getRow('issues', issue_id)?.property_id ?? '');
  return {
    icon: MapPin,
    title: property ? `Issue to ${property.label}` : 'The whole issue',
    subtitle: property?.address_text,
    href: `/issues/${issue_id}`,
  };
};

const buildTransferLink: LinkBuilder = (rows, movement) => {
  if (movement.transfer_group === null) return undefined;
  const pairedMovement = getPairedMovement(rows, movement);
  return {
    icon: ArrowLeftRight,
    title: `${movement.type === 'transfer_out' ? 'Into' : 'Out of'} ${describeOtherSide(rows, movement)}`,
    subtitle: 'The other side of this transfer',
    href: pairedMovement && `/movements/${pairedMovement.id}`,
  };
};

const buildOrderLink: LinkBuilder = (rows, { order_line_id }) => {
  const line = rows.getRow('order_lines', order_line_id ?? '');
  if (!line) return undefined;
  return {
    icon: PackageCheck,
    title: 'Order',
    subtitle: joinDetails(
      `${formatQuantity(line.qty_received)} of ${formatQuantity(line.qty_ordered)} received`,
      line.qty_written_off > 0 && `${formatQuantity(line.qty_written_off)} written off`,
    ),
    href: `/orders/${line.order_id}`,
  };
};

const buildReceiptLink: LinkBuilder = (rows, { receipt_id }) => {
  if (receipt_id === null) return undefined;
  return {
    icon: ReceiptText,
    title: 'Receipt',
    subtitle: rows.getRow('receipts', receipt_id)?.vendor_text ?? undefined,
    href: `/receipts/${receipt_id}`,
  };
};

const buildReturnLink: LinkBuilder = (rows, { supplier_return_id }) => {
  if (!supplier_return_id) return undefined;
  return {
    icon: Undo2,
    title: `Return to ${describeReturnSupplier(rows, rows.getRow('supplier_returns', supplier_return_id))}`,
    subtitle: 'The whole return, and its credit',
    href: `/returns/${supplier_return_id}`,
  };
};

const buildCountLink: LinkBuilder = (rows, { count_line_id }) => {
  const line = rows.getRow('count_lines', count_line_id ?? '');
  if (!line) return undefined;
  return {
    icon: ClipboardList,
    title: 'Cycle count',
    subtitle: `Counted ${appendUnit(rows, line.product_id, formatQuantity(line.counted))}`,
    href: `/counts/${line.cycle_count_id}`,
  };
};

const buildBinLink: LinkBuilder = (rows, { bin_id }) => {
  const bin = rows.getRow('bins', bin_id);
  if (!bin) return undefined;
  return {
    icon: ShelvingUnit,
    title: `Bin ${bin.code}`,
    subtitle: describeLocation(rows, bin.location_id),
    href: `/bins/${bin.id}`,
  };
};

const buildBalanceLink: LinkBuilder = (_rows, { bin_id }) => ({
  icon: History,
  title: 'Running balance',
  subtitle: 'Every movement of this bin',
  href: buildInvestigationHref({ bin_id }),
});

/** Lets a technician answer a handover that has left their Home. */
const buildHandoverLink: LinkBuilder = (rows, movement) => {
  const location = rows.getRow('locations', movement.location_id);
  const isHandedOver =
    location?.kind !== 'warehouse' && !location?.assigned_member_ids.includes(movement.member_id);
  if (!isHandedOver || !isHandoverMovement(movement)) return undefined;
  return {
    icon: PackageOpen,
    title: 'Handover',
    subtitle: 'Say whether you got this',
    href: `/handovers?selected=${deriveHandoverId(movement)}`,
  };
};

const LINK_BUILDERS = [
  buildIssueLink,
  buildTransferLink,
  buildOrderLink,
  buildReceiptLink,
  buildReturnLink,
  buildCountLink,
  buildBinLink,
];

/** Returns the records that `movement` belongs to. */
export function listMovementLinks(rows: RowReader, movement: Movement, isManager: boolean): MovementLink[] {
  const builders = [...LINK_BUILDERS, isManager ? buildBalanceLink : buildHandoverLink];
  return builders.flatMap((buildLink) => buildLink(rows, movement) ?? []);
}
