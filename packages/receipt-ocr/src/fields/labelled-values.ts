import type { Phrase, PrintedRow } from '../layout/printed-rows';
import { getGap } from '../text-box';

const MAX_RIGHT_GAP_TEXT_HEIGHTS = 12;
const MAX_DROP_TEXT_HEIGHTS = 2.6;
const NUMBER_SIGN = String.raw`(?:(?:NUMBER|NUM|NBR|NO|ID)(?![A-Z])|#)`;

/**
 * Compiles labels such as "CUSTOMER PO #?", in which "#" stands for any spelling of "number". A label starts a
 * phrase or follows another field's value, and the rest of the phrase is captured.
 */
export function compileLabels(...labels: string[]): RegExp[] {
  return labels.map((label) => {
    const source = label.replaceAll('#', NUMBER_SIGN).replaceAll(' ', String.raw`[\s./]*`);
    return new RegExp(
      String.raw`(?:^|(?<=\d\S* ))(?:${source})(?![A-Z]|-\d)(?<mark>[\s.:#]*)(?<rest>.*)`,
      'i',
    );
  });
}

function findPhraseBelow(label: Phrase, rowsBelow: PrintedRow[]): Phrase | undefined {
  return rowsBelow
    .filter(({ y }) => y - label.y < MAX_DROP_TEXT_HEIGHTS * label.height)
    .map(({ phrases }) =>
      phrases
        .filter((phrase) => getGap(phrase, label) < 0)
        .sort((first, second) => getGap(first, label) - getGap(second, label))
        .at(0),
    )
    .find(Boolean);
}

/** Lists the texts that may be the value of each occurrence of `pattern`: after it, beside it and below it. */
function listValueTexts(rows: PrintedRow[], pattern: RegExp): string[] {
  return rows.flatMap(({ phrases }, rowIndex) =>
    phrases.flatMap((phrase, index) => {
      const { mark = '', rest } = pattern.exec(phrase.text)?.groups ?? {};
      if (rest === undefined) return [];
      const hasColon = mark.includes(':');
      if (rest !== '') return hasColon || mark.includes('#') || /^\S*\d/.test(rest) ? [rest] : [];
      const next = phrases[index + 1];
      const isBeside = next && getGap(phrase, next) < MAX_RIGHT_GAP_TEXT_HEIGHTS * phrase.height;
      const beside = isBeside && (hasColon || /^([A-Z]+ )?\S*\d\S*$/i.test(next.text)) ? next : undefined;
      const below = findPhraseBelow(phrase, rows.slice(rowIndex + 1, rowIndex + 4));
      // In a column of labels, the text below is the next label.
      const values = hasColon && !/\d/.test(below?.text ?? '') ? [beside] : [beside, below];
      return values.flatMap((value) => (value && !/^\D*:/.test(value.text) ? [value.text] : []));
    }),
  );
}

/** Returns the first value that `parse` accepts, trying `labels` in order. */
export function findLabelledValue(
  rows: PrintedRow[],
  labels: RegExp[],
  parse: (text: string) => string | undefined,
): string | undefined {
  for (const label of labels) {
    const value = listValueTexts(rows, label).map(parse).find(Boolean);
    if (value) return value;
  }
  return undefined;
}
