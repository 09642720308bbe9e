import { validateLevels } from '@fti/domain/commands/bins/set-bins';
import { parseOptionalDecimal } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { LEVEL_LABELS, LEVEL_NAMES, type LevelTexts } from './level-edits';

interface SetAllSheetProps {
  binCount: number;
  onConfirm: (texts: LevelTexts) => void;
  onClose: () => void;
}

export function SetAllSheet({ binCount, onConfirm, onClose }: SetAllSheetProps): ReactNode {
  const [texts, setTexts] = useState({ min_level: '', max_level: '' });
  const filledEntries = Object.entries(texts).filter(([, text]) => text.trim() !== '');
  const error = validateLevels({
    min_level: parseOptionalDecimal(texts.min_level) ?? 0,
    max_level: parseOptionalDecimal(texts.max_level),
  });
  const footer = (
    <Button
      label={`Set ${formatCount(binCount, 'bin')}`}
      blockedReason={filledEntries.length === 0 ? 'Enter a minimum or a maximum' : error}
      onPress={() => {
        onConfirm(Object.fromEntries(filledEntries));
        onClose();
      }}
    />
  );
  return (
    <Sheet title="Set all levels" footer={footer} onClose={onClose}>
      <Row align="flex-start" gap="md">
        {LEVEL_NAMES.map((name) => (
          <Column key={name} fill>
            <TextField
              label={LEVEL_LABELS[name]}
              placeholder="No change"
              inputMode="decimal"
              autoFocus={name === 'min_level'}
              value={texts[name]}
              onChangeText={(text) => setTexts({ ...texts, [name]: text })}
            />
          </Column>
        ))}
      </Row>
      <Text variant="detail" color="muted">
        This fills in every bin that matches the filter. You can check them before you save.
      </Text>
    </Sheet>
  );
}
