import { findProductBins } from '../../ledger/bins';
import { getCurrentRow } from '../../rows/current-row';
import type { RowReader } from '../../rows/row-store';
import type { Bin } from '../../rows/stock';
import type { TemplateLine, VanTemplate } from '../../rows/templates';
import { convertLevels } from '../../rows/unit-conversion';

export interface ResolvedLines {
  /** By current product id. A product has one line per shelf. */
  linesByProductId: Map<string, TemplateLine[]>;
  /** The lines of archived products, which are not applied. */
  skippedLines: TemplateLine[];
}

/** What one line of a template means for one location. */
export interface PlannedLine {
  line: TemplateLine;
  /** The active bin that takes the line's levels. Undefined when the line adds a bin. */
  bin: Bin | undefined;
  changesLevels: boolean;
  isOnOtherShelf: boolean;
}

/** Follows merged products. Where that puts two lines at one address, the higher minimum takes precedence. */
export function resolveTemplateLines(rows: RowReader, template: VanTemplate): ResolvedLines {
  const linesByProductId = new Map<string, TemplateLine[]>();
  const skippedLines: TemplateLine[] = [];
  for (const savedLine of template.lines) {
    const product = getCurrentRow(rows, 'products', savedLine.product_id);
    if (!product || product.archived) {
      skippedLines.push(savedLine);
      continue;
    }
    const line = convertLevels(rows, savedLine, savedLine.product_id, product.id);
    const productLines = linesByProductId.get(product.id) ?? [];
    const duplicate = productLines.find(({ code }) => code === line.code);
    if (duplicate && duplicate.min_level >= line.min_level) continue;
    linesByProductId.set(product.id, [
      ...productLines.filter((other) => other !== duplicate),
      { ...line, product_id: product.id },
    ]);
  }
  return { linesByProductId, skippedLines };
}

/**
 * Pairs each line with the bin on its shelf, else with an unpaired bin on another shelf. Adding an empty bin
 * beside a stocked one would propose a restock of parts that the location already holds.
 */
function planProductLines(lines: TemplateLine[], bins: Bin[]): PlannedLine[] {
  const unpairedBins = bins.filter((bin) => !lines.some(({ code }) => code === bin.code));
  return lines.map((line) => {
    const bin = bins.find(({ code }) => code === line.code) ?? unpairedBins.shift();
    if (!bin) return { line, bin, changesLevels: false, isOnOtherShelf: false };
    const changesLevels = bin.min_level !== line.min_level || bin.max_level !== line.max_level;
    return { line, bin, changesLevels, isOnOtherShelf: bin.code !== line.code };
  });
}

/** Returns the lines in which the location differs from the template. The preview and the command share it. */
export function planTemplate(
  rows: RowReader,
  { linesByProductId }: ResolvedLines,
  locationId: string,
): PlannedLine[] {
  return Array.from(linesByProductId)
    .flatMap(([productId, lines]) => {
      const activeBins = findProductBins(rows, locationId, productId).filter((bin) => !bin.archived);
      return planProductLines(lines, activeBins);
    })
    .filter(({ bin, changesLevels, isOnOtherShelf }) => !bin || changesLevels || isOnOtherShelf);
}
