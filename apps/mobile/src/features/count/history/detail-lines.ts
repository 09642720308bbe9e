import { formatQuantity, formatSignedQuantity, subtractQuantities } from '@fti/domain/primitives/quantity';
import { formatDateTime } from '@fti/domain/primitives/time';
import { getCountLineState, type CountLine, type RecordedEntry } from '@fti/domain/rows/counts';
import { getMovementTypeLabel, type Movement } from '@fti/domain/rows/stock';
import type { CountDetail } from '@fti/domain/wire/counts';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';
import { compareVariances, describeBin, type VarianceLine } from '../variances';

/** `expected` is the book quantity when the count was recorded, and `variance` is what is still unexplained. */
export interface DetailLine extends VarianceLine {
  key: string;
  firstVariance: number;
  /** What happened to the line after Submit. */
  notes: string[];
}

function describeExplanation(snapshot: Snapshot, movement: Movement): string {
  const { type, reason, qty_delta, member_id, received_at } = movement;
  const label =
    type === 'count_adjust'
      ? 'An earlier count'
      : `${getMovementTypeLabel(type)}${reason ? ` (${reason})` : ''}`;
  return `${label} ${formatSignedQuantity(qty_delta)}, recorded ${formatDateTime(received_at)} by ${getMemberName(snapshot, member_id)}`;
}

function buildSubmittedLine(snapshot: Snapshot, entry: RecordedEntry, index: number): DetailLine {
  const variance = subtractQuantities(entry.counted, entry.system);
  return {
    ...describeBin(snapshot, entry.bin_id),
    key: String(index),
    counted: entry.counted,
    expected: entry.system,
    firstVariance: variance,
    variance,
    unitCost: entry.unit_cost,
    needsRecount: false,
    notes: [],
  };
}

function buildPostedLine(
  snapshot: Snapshot,
  line: CountLine,
  submitted: RecordedEntry | undefined,
): DetailLine {
  const notes = [];
  if (submitted) notes.push(`Submitted as ${formatQuantity(submitted.counted)}, then changed`);
  if (line.is_partial) notes.push('Not posted: counted without a bin that had been merged with it');
  else if (getCountLineState(line) === 'unposted')
    notes.push('Not posted: more went out afterwards than was counted');
  return {
    ...describeBin(snapshot, line.bin_id),
    key: line.id,
    counted: line.counted,
    expected: subtractQuantities(line.counted, line.first_variance),
    firstVariance: line.first_variance,
    variance: line.variance,
    unitCost: line.unit_cost,
    needsRecount: getCountLineState(line) === 'unposted',
    notes,
  };
}

function listConfirmedLines(snapshot: Snapshot, { count, lines, explanations }: CountDetail): DetailLine[] {
  const revisedEntries = new Map(count.revised_lines.map((entry) => [entry.bin_id, entry]));
  const postedLines = new Map(
    lines.map((line) => [line.id, buildPostedLine(snapshot, line, revisedEntries.get(line.bin_id))]),
  );
  for (const movement of explanations) {
    postedLines.get(movement.explained_line_id)?.notes.push(describeExplanation(snapshot, movement));
  }
  const confirmedBinIds = new Set(count.lines.map((entry) => entry.bin_id));
  const removedLines = count.revised_lines
    .filter((entry) => !confirmedBinIds.has(entry.bin_id))
    .map((entry, index) => ({
      ...buildSubmittedLine(snapshot, entry, index),
      needsRecount: true,
      notes: ['Not posted: submitted, then left out'],
    }));
  return [...postedLines.values(), ...removedLines];
}

/** Returns the count's lines, those that matched from the start last. */
export function listDetailLines(snapshot: Snapshot, detail: CountDetail): DetailLine[] {
  const lines =
    detail.count.confirmed_at === null
      ? detail.count.lines.map((entry, index) => buildSubmittedLine(snapshot, entry, index))
      : listConfirmedLines(snapshot, detail);
  const isPlainMatch = (line: DetailLine): boolean => line.variance === 0 && line.notes.length === 0;
  return lines.sort(
    (left, right) =>
      Number(isPlainMatch(left)) - Number(isPlainMatch(right)) || compareVariances(left, right),
  );
}
