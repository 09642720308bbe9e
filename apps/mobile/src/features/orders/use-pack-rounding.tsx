import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatCount } from '@fti/domain/primitives/text';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { CheckboxRow } from '@/ui/checkbox-row';
import { RowGroup } from '@/ui/panel';
import { isRoundedLine, roundUpLine, type WaitingLine } from './waiting-lines';

/** Returns the checkbox that rounds the included lines up to whole packs, and `exactLines` with the chosen quantities. */
export function usePackRounding(
  exactLines: WaitingLine[],
  isIncluded: (line: WaitingLine) => boolean = () => true,
): { lines: WaitingLine[]; checkbox: ReactNode } {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const [isChecked, setIsChecked] = useState(false);
  const roundedLines = exactLines.map((line) => (isIncluded(line) ? roundUpLine(snapshot, line) : line));
  const changedCount = roundedLines.filter(isRoundedLine).length;
  if (changedCount === 0) return { lines: exactLines, checkbox: null };
  const addedCost = formatMoney(sumAmounts(roundedLines) - sumAmounts(exactLines), currency);
  const checkbox = (
    <RowGroup>
      <CheckboxRow
        title="Round up to whole packs"
        subtitle={`Changes ${formatCount(changedCount, 'line')} and adds ${addedCost}`}
        isChecked={isChecked}
        onChange={setIsChecked}
      />
    </RowGroup>
  );
  return { lines: isChecked ? roundedLines : exactLines, checkbox };
}
