import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ShelfTag } from '@/ui/badge';
import { ActionKeypad } from '@/ui/keypad';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { CountBin } from './count-bins';
import type { CountEntryState } from './use-count-entry';

const ARROW_KEY_OFFSETS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

interface SelectedBinProps {
  bin: CountBin;
  entry: CountEntryState;
}

/** Repeats the selected row above the keypad, because the list may be scrolled away from it. */
export function EntryReadout({ bin, entry }: SelectedBinProps): ReactNode {
  return (
    <Row aria-live="polite">
      <ShelfTag code={bin.code} />
      <Column fill>
        <Text variant="caption" color={entry.error ? 'danger' : 'text'} numberOfLines={2}>
          {entry.error ?? bin.product.name}
        </Text>
      </Column>
      <Text variant="quantity" color={entry.text ? 'accent' : 'muted'}>
        {entry.text || '–'}
      </Text>
    </Row>
  );
}

export function EntryKeypad({ entry, onFind }: { entry: CountEntryState; onFind: () => void }): ReactNode {
  return (
    <ActionKeypad
      onKeyPress={entry.pressKey}
      actions={[
        { label: 'Done', icon: Check, onPress: () => entry.selectBin(undefined) },
        { label: 'Find bin', icon: Search, onPress: onFind },
        { label: 'Next', icon: ArrowDown, onPress: entry.selectNextBin, isPrimary: true },
      ]}
    />
  );
}

/** Takes the keypad's place at desk size. */
export function EntryField({ bin, entry }: SelectedBinProps): ReactNode {
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  function moveSelection(key: string): void {
    const offset = ARROW_KEY_OFFSETS[key];
    const adjacentBin = offset === undefined ? undefined : entry.bins[entry.bins.indexOf(bin) + offset];
    if (adjacentBin) entry.selectBin(adjacentBin.id);
  }

  return (
    <TextField
      // Enter and a click on a row both blur the field. Remounting focuses it and selects its text.
      key={`${bin.id}:${invalidSubmitCount}`}
      label={`${bin.product.name} on ${bin.code}`}
      hint="Enter goes to the next blank bin. The arrow keys move up and down."
      placeholder="Not counted"
      value={entry.text}
      error={entry.error}
      onChangeText={entry.changeText}
      onKeyPress={({ nativeEvent }) => moveSelection(nativeEvent.key)}
      onSubmitEditing={
        entry.error ? () => setInvalidSubmitCount(invalidSubmitCount + 1) : entry.selectNextBin
      }
      inputMode="decimal"
      autoFocus
      selectTextOnFocus
    />
  );
}
