import { groupByKey, type Group } from '../primitives/group-by-key';
import type { Timestamp } from '../primitives/time';
import type { RowReader } from '../rows/row-store';
import { SCORE_WINDOW_DAYS } from '../score/window';
import { compareAttentionItems } from './attention';
import { describeAttentionItem, type Description } from './attention-descriptions';
import { sumItemValues, type AttentionItem, type AttentionKind } from './attention-item';
import { UNSYNCED_AFTER_DAYS } from './thresholds';

interface EntryFields extends Pick<AttentionItem, 'kind' | 'value'>, Omit<Description, 'href'> {
  key: string;
}

export type LinkEntry = EntryFields & { href: string };
export type GroupEntry = EntryFields & { entries: LinkEntry[] };
export type AttentionEntry = LinkEntry | GroupEntry;

/** These kinds can apply to every van or part at once, so several of one kind share a row. */
const GROUP_TEXTS: Partial<Record<AttentionKind, { titleSuffix: string; subtitle: string }>> = {
  flagged_receipts: { titleSuffix: 'purchases may be recorded twice', subtitle: 'Both records added stock' },
  unsynced_van: { titleSuffix: 'vans have not synced', subtitle: `No sync in ${UNSYNCED_AFTER_DAYS} days` },
  uncounted_van: { titleSuffix: 'vans need a count', subtitle: `No full count in ${SCORE_WINDOW_DAYS} days` },
  duplicate_part: { titleSuffix: 'likely duplicate parts', subtitle: 'Same barcode, SKU or name' },
  duplicate_property: { titleSuffix: 'likely duplicate properties', subtitle: 'Same label and address' },
};

function collapseEntries(entries: Group<LinkEntry>): AttentionEntry[] {
  const { kind } = entries[0];
  const texts = GROUP_TEXTS[kind];
  if (!texts || entries.length === 1) return entries;
  const title = `${entries.length.toLocaleString()} ${texts.titleSuffix}`;
  return [{ key: kind, kind, title, subtitle: texts.subtitle, value: sumItemValues(entries), entries }];
}

/** Words `items` as rows, in the order of `compareAttentionItems`. `timeZone` defaults to the device's. */
export function listAttentionEntries(
  rows: RowReader,
  items: AttentionItem[],
  now: Timestamp,
  timeZone = 'default',
): AttentionEntry[] {
  const entries = items.map((item): LinkEntry => {
    const { kind, value, recordId } = item;
    return { key: `${kind}.${recordId}`, kind, value, ...describeAttentionItem(rows, item, now, timeZone) };
  });
  return groupByKey(entries, (entry) => entry.kind)
    .flatMap(collapseEntries)
    .sort(compareAttentionItems);
}
