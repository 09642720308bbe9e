import { describeCommand, type Command, type CommandKind } from '@fti/domain/commands/registry';
import { hasBinLines, type BinLinesCommand } from '@fti/domain/commands/rejections/amendments';
import type { CommandInput } from '@/data/client';
import type { RejectedChange } from '@/data/queries/rejections';
import type { Snapshot } from '@/data/replica/snapshot';
import { reopenLines, type ReopenedLines } from '@/shared/stock/reopen-lines';
import { describeLineShortage, toBinLines, toStockLines } from '@/shared/stock/stock-lines';
import { describeRejectedSupply, describeShortageCause } from './shortage-cause';

/** The form that reopens a rejected command of each kind, given `?replaces=<client_id>`. */
const EDIT_ROUTES: Partial<Record<CommandKind, string>> = {
  adjust: '/adjust',
  issue: '/issue',
  transfer: '/transfer',
  return_to_supplier: '/return',
  count: '/count',
  correct_issue: '/issues/correct',
  receive_order: '/receive',
  accept_receipt: '/receipts',
};

const REASSIGNMENT_MESSAGE = 'If it was reassigned after you did this, a manager can apply it for you.';

/** What the author of a rejected change is told, and what they can do besides discarding it. */
export interface RejectionAdvice {
  title: string;
  problems: { title: string; message?: string }[];
  /** The replacement that one tap sends. */
  resend?: { label: string; command: CommandInput };
  /** The address of the form that reopens the change. */
  editHref?: string;
}

function buildReplacement(command: Command, withheld_bin_ids?: string[]): CommandInput {
  return { ...command, client_id: undefined, replaces_client_id: command.client_id, withheld_bin_ids };
}

/** Compares the lines with the current stock, since the stored reason covers one line and may be outdated. */
function buildShortageAdvice(
  snapshot: Snapshot,
  command: BinLinesCommand,
  { locationId, lines }: ReopenedLines,
  earlierChanges: RejectedChange[],
): RejectionAdvice {
  const shortLines = lines.filter(({ isShort }) => isShort);
  const shortProductIds = new Set(shortLines.map(({ product }) => product.id));
  const withheldLines = command.lines.filter((line) =>
    toStockLines(snapshot, [line]).some(({ productId }) => shortProductIds.has(productId)),
  );
  const sendableLines = toBinLines(lines);
  const title = describeCommand({ ...command, lines: [...withheldLines, ...sendableLines] }, snapshot);
  const replacement = buildReplacement(
    { ...command, lines: sendableLines },
    withheldLines.map(({ bin_id }) => bin_id),
  );
  if (shortLines.length === 0) {
    const problem = {
      title: 'There was not enough on hand',
      message: 'There is enough now, so you can send it as it is.',
    };
    return { title, problems: [problem], resend: { label: 'Send again', command: replacement } };
  }
  const otherCount = lines.length - shortLines.length;
  return {
    title,
    problems: shortLines.map((line) => ({
      title: describeLineShortage(line, lines.length),
      message: describeShortageCause(snapshot, line, {
        locationId,
        lastPullAt: command.not_before,
        earlierChanges,
      }),
    })),
    resend:
      otherCount === 0
        ? undefined
        : { label: `Send the other ${otherCount === 1 ? 'part' : otherCount}`, command: replacement },
  };
}

/** Returns the location of a count, receipt or delivery, as far as the device knows it. */
function findLocationId(snapshot: Snapshot, command: Command | undefined): string | undefined {
  if (command?.kind === 'accept_receipt' || command?.kind === 'attach_document')
    return snapshot.getRow('receipts', command.receipt_id)?.location_id;
  if (command?.kind === 'receive_order') return snapshot.getRow('orders', command.order_id)?.location_id;
  return command?.kind === 'count' ? command.location_id : undefined;
}

/** Names the rejected receipt that was to create a part of `command`. Until it has, a form would leave that part out. */
function describeUncreatedPart(
  snapshot: Snapshot,
  command: Command,
  earlierChanges: RejectedChange[],
): string | undefined {
  if (!hasBinLines(command)) return undefined;
  const productId = command.lines.find(
    ({ product_id }) => product_id && !snapshot.getRow('products', product_id),
  )?.product_id;
  return (
    productId &&
    describeRejectedSupply(snapshot, productId, { locationId: command.location_id ?? '', earlierChanges })
  );
}

/** `earlierChanges` are the member's open rejections from before `change`. */
export function buildRejectionAdvice(
  snapshot: Snapshot,
  { result, command, description: title }: RejectedChange,
  earlierChanges: RejectedChange[],
): RejectionAdvice {
  const reopenedLines = hasBinLines(command) ? reopenLines(snapshot, command) : undefined;
  // With its own location still assigned, a transfer can get another destination, and a count can drop a bin.
  const locationId = reopenedLines?.locationId ?? findLocationId(snapshot, command);
  const isUnassigned =
    result.code === 'location_unavailable' && !snapshot.getRow('locations', locationId ?? '');
  const problems = [
    { title: result.reason ?? 'Rejected', message: isUnassigned ? REASSIGNMENT_MESSAGE : undefined },
  ];
  const correctsMissingIssue =
    command?.kind === 'correct_issue' && !isUnassigned && !snapshot.getRow('issues', command.issue_id);
  if (!command || result.code === 'already_resolved' || correctsMissingIssue) return { title, problems };

  const uncreatedPartText = describeUncreatedPart(snapshot, command, earlierChanges);
  if (uncreatedPartText)
    return { title, problems: [{ title: 'A part is not in the catalog yet', message: uncreatedPartText }] };

  const editRoute = isUnassigned ? undefined : EDIT_ROUTES[command.kind];
  const editHref = editRoute && `${editRoute}?replaces=${result.id}`;
  if (result.code === 'insufficient_stock' && hasBinLines(command) && reopenedLines) {
    return { ...buildShortageAdvice(snapshot, command, reopenedLines, earlierChanges), editHref };
  }
  const resend = editHref ? undefined : { label: 'Send again', command: buildReplacement(command) };
  return { title, problems, resend, editHref };
}
