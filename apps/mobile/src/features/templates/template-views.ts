import { compareText, formatCount } from '@fti/domain/primitives/text';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { TemplateLine, VanTemplate } from '@fti/domain/rows/templates';
import type { Snapshot } from '@/data/replica/snapshot';

export function listTemplates(snapshot: Snapshot): VanTemplate[] {
  return snapshot
    .findRows('van_templates', { status: 'active' })
    .sort((left, right) => compareText(left.name, right.name));
}

export function getTemplate(snapshot: Snapshot, templateId: string): VanTemplate | undefined {
  const template = snapshot.getRow('van_templates', templateId);
  return template?.status === 'active' ? template : undefined;
}

/** Adds the current product to each item, and sorts by shelf and product name. */
export function joinLineProducts<Item extends { line: TemplateLine }>(
  snapshot: Snapshot,
  items: Item[],
): (Item & { product: Product })[] {
  return items
    .flatMap((item) => {
      const product = getCurrentRow(snapshot, 'products', item.line.product_id);
      return product ? [{ ...item, product }] : [];
    })
    .sort(
      (left, right) =>
        compareText(left.line.code, right.line.code) || compareText(left.product.name, right.product.name),
    );
}

export function getLineKey({ line }: { line: TemplateLine }): string {
  return `${line.product_id} ${line.code}`;
}

/** For example "120 bins on 12 shelves". */
export function describeLines(lines: TemplateLine[]): string {
  const shelfCount = new Set(lines.map((line) => line.code)).size;
  return `${formatCount(lines.length, 'bin')} on ${formatCount(shelfCount, 'shelf', 'shelves')}`;
}
