import type { SetBinLevelsPayload } from '@fti/domain/commands/bins/set-bin-levels';
import { validateLevels } from '@fti/domain/commands/bins/set-bins';
import { formatQuantity, parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import type { Bin } from '@fti/domain/rows/stock';

export const LEVEL_NAMES = ['min_level', 'max_level'] as const;
export type LevelName = (typeof LEVEL_NAMES)[number];

export const LEVEL_LABELS: Record<LevelName, string> = { min_level: 'Minimum', max_level: 'Maximum' };

/** The levels of one bin as typed. An absent level has not been edited. */
export type LevelTexts = Partial<Record<LevelName, string>>;

/** By bin id. */
export type LevelEdits = Record<string, LevelTexts>;

export function getLevelText(bin: Bin, texts: LevelTexts | undefined, name: LevelName): string {
  const savedLevel = bin[name];
  return texts?.[name] ?? (savedLevel === null ? '' : formatQuantity(savedLevel));
}

/** Returns only the levels that differ from the bin's. A blank minimum is 0, and a blank maximum is none. */
export function parseChangedLevels(bin: Bin, texts: LevelTexts | undefined): Partial<Pick<Bin, LevelName>> {
  const min_level = parseOptionalDecimal(getLevelText(bin, texts, 'min_level')) ?? 0;
  const max_level = parseOptionalDecimal(getLevelText(bin, texts, 'max_level'));
  return {
    ...(min_level !== bin.min_level && { min_level }),
    ...(max_level !== bin.max_level && { max_level }),
  };
}

export function validateLevelTexts(bin: Bin, texts: LevelTexts | undefined): string | undefined {
  return validateLevels({ ...bin, ...parseChangedLevels(bin, texts) });
}

export function buildLevelLines(bins: Bin[], edits: LevelEdits): SetBinLevelsPayload['lines'] {
  return bins.flatMap((bin) => {
    if (!edits[bin.id]) return [];
    const changedLevels = parseChangedLevels(bin, edits[bin.id]);
    return Object.keys(changedLevels).length > 0 ? [{ bin_id: bin.id, ...changedLevels }] : [];
  });
}

export function mergeLevelTexts(edits: LevelEdits, binIds: string[], texts: LevelTexts): LevelEdits {
  return { ...edits, ...Object.fromEntries(binIds.map((id) => [id, { ...edits[id], ...texts }])) };
}
