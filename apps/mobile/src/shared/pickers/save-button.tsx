import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { useMemo, useState, type ReactNode } from 'react';
import { useTablesSnapshot } from '@/data/hooks/use-client';
import { listDuplicates, type DuplicateQuery } from '@/data/queries/duplicates';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useDelayedValue } from '@/ui/use-delayed-value';
import { PickerSheet } from './picker-sheet';

const NOUNS: Record<DuplicateQuery['table'], string> = {
  products: 'part',
  properties: 'property',
  suppliers: 'supplier',
};

interface SaveButtonProps {
  label: string;
  /** Replaces `label` while there is a duplicate. */
  overrideLabel?: string;
  duplicateQuery: DuplicateQuery;
  /** What to offer for the existing row: to use it in place of the new one, or to open it. */
  duplicateAction?: { verb: 'Use' | 'Open'; onSelect: (id: string) => void };
  onSave: () => void;
}

/**
 * A form's Save, which first warns of rows that it would duplicate. Commands accept duplicates, because two offline
 * devices may create the same row. While it warns, no button is primary, so Enter presses none.
 */
export function SaveButton({
  label,
  overrideLabel = 'Save anyway',
  duplicateQuery,
  duplicateAction,
  onSave,
}: SaveButtonProps): ReactNode {
  const snapshot = useTablesSnapshot([duplicateQuery.table]);
  const delayedQuery = useDelayedValue(duplicateQuery);
  const duplicates = useMemo(() => listDuplicates(snapshot, delayedQuery), [snapshot, delayedQuery]);
  const [isPicking, setIsPicking] = useState(false);
  const [duplicate, ...otherDuplicates] = duplicates;

  /** Enter can arrive before the warning about the last keystroke is drawn. */
  function saveUnlessDuplicate(): void {
    if (delayedQuery === duplicateQuery || listDuplicates(snapshot, duplicateQuery).length === 0) onSave();
  }

  if (!duplicate) return <Button label={label} onPress={saveUnlessDuplicate} />;

  const noun = NOUNS[duplicateQuery.table];
  const hasSeveral = otherDuplicates.length > 0;
  const isUsable = !duplicate.isArchived || duplicateAction?.verb === 'Open';
  return (
    <>
      <Notice
        tone="warning"
        title={`A ${noun} already has this ${duplicate.field}`}
        message={joinDetails(
          duplicate.title,
          duplicate.subtitle,
          hasSeveral && `and ${formatCount(otherDuplicates.length, 'other')}`,
          !isUsable && 'A manager can restore it',
        )}
      />
      <Row align="stretch">
        <Button fill label={overrideLabel} variant="secondary" onPress={onSave} />
        {duplicateAction && isUsable && (
          <Button
            fill
            label={`${duplicateAction.verb} ${hasSeveral ? 'one of them' : 'that one'}`}
            variant="secondary"
            onPress={() => (hasSeveral ? setIsPicking(true) : duplicateAction.onSelect(duplicate.id))}
          />
        )}
      </Row>
      {duplicateAction && isPicking && (
        <PickerSheet
          title={`Which ${noun}?`}
          options={duplicates.map(({ id, title, subtitle }) => ({ id, title, subtitle }))}
          onSelect={duplicateAction.onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
