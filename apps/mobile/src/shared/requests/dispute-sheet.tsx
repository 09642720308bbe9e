import type { ReceivedLine } from '@fti/domain/commands/handovers/answer-handover';
import { describePartQuantity } from '@fti/domain/orders/request-descriptions';
import { LIMITS } from '@fti/domain/primitives/limits';
import { subtractQuantities, sumQuantities } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Handover, HandoverLine } from '@/data/queries/handovers';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';

interface DisputeValues {
  /** By movement id. A line without an entry has arrived. */
  missingQuantities: Record<string, number>;
  note: string;
}

function markAllMissing(lines: HandoverLine[]): DisputeValues['missingQuantities'] {
  return Object.fromEntries(lines.map(({ movement_id, qty }) => [movement_id, qty]));
}

function createValues({ lines, answer }: Handover): DisputeValues {
  if (!answer?.missing_lines.length)
    return { missingQuantities: lines.length === 1 ? markAllMissing(lines) : {}, note: '' };
  const entries = lines.map(({ movement_id, product_id }) => {
    const missingLines = answer.missing_lines.filter((line) => line.product_id === product_id);
    return [movement_id, sumQuantities(missingLines.map(({ qty_missing }) => qty_missing))] as const;
  });
  return { missingQuantities: Object.fromEntries(entries), note: answer.note ?? '' };
}

/** A reversal may have lowered a line since the draft was saved. */
function getMissingQuantity(
  { missingQuantities }: DisputeValues,
  { movement_id, qty }: HandoverLine,
): number {
  return Math.min(missingQuantities[movement_id] ?? 0, qty);
}

function listMissingLines({ lines }: Handover, values: DisputeValues): HandoverLine[] {
  return lines.filter((line) => getMissingQuantity(values, line) > 0);
}

/** Spreads `missingQuantity` over the movements of `line`. */
function listShortMovements({ movements }: HandoverLine, missingQuantity: number): ReceivedLine[] {
  let remainingQuantity = missingQuantity;
  return movements.flatMap(({ id, qty }) => {
    const shortQuantity = Math.min(qty, remainingQuantity);
    remainingQuantity = subtractQuantities(remainingQuantity, shortQuantity);
    return shortQuantity > 0 ? { movement_id: id, qty_received: subtractQuantities(qty, shortQuantity) } : [];
  });
}

function validateDispute(handover: Handover, values: DisputeValues): string | undefined {
  return listMissingLines(handover, values).length === 0 ? 'Tick what is missing' : undefined;
}

interface MissingLineRowProps {
  line: HandoverLine;
  missingQuantity: number;
  onChange: (missingQuantity: number) => void;
}

function MissingLineRow({ line, missingQuantity, onChange }: MissingLineRowProps): ReactNode {
  const title = describePartQuantity(useSnapshot(), line.product_id, line.qty);
  return (
    <Column>
      <CheckboxRow
        title={title}
        isChecked={missingQuantity > 0}
        onChange={(isMissing) => onChange(isMissing ? line.qty : 0)}
      />
      {missingQuantity > 0 && line.qty !== 1 && (
        <ListRow
          title="Missing"
          trailing={<Stepper label={`Missing of ${title}`} value={missingQuantity} onChange={onChange} />}
        />
      )}
    </Column>
  );
}

export function DisputeSheet({ handover, onClose }: { handover: Handover; onClose: () => void }): ReactNode {
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const { values, setValue, submit } = useDraftForm<DisputeValues>({
    draftKey: `handover.${handover.id}`,
    createInitialValues: (savedValues) => savedValues ?? createValues(handover),
    validate: (submittedValues) => validateDispute(handover, submittedValues),
    async onSubmit(submittedValues, draft) {
      const lines = handover.lines.flatMap((line) =>
        listShortMovements(line, getMissingQuantity(submittedValues, line)),
      );
      await submitCommand(
        {
          kind: 'answer_handover',
          client_id: draft.clientId,
          movement_id: handover.movement.id,
          lines,
          note: submittedValues.note,
        },
        draft.key,
      );
      onClose();
      showToast({ message: 'Reported to the managers' });
    },
  });
  const missingCount = listMissingLines(handover, values).length;
  const footer = (
    <>
      <ErrorNotice message={submit.error} />
      <Button
        label={`Report ${formatCount(missingCount, 'part')} missing`}
        blockedReason={validateDispute(handover, values)}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Sheet title="What did you not get?" onClose={onClose} footer={footer}>
      <PagedRowGroup>
        {handover.lines.map((line) => (
          <MissingLineRow
            key={line.movement_id}
            line={line}
            missingQuantity={getMissingQuantity(values, line)}
            onChange={(quantity) =>
              setValue('missingQuantities', (current) => ({ ...current, [line.movement_id]: quantity }))
            }
          />
        ))}
      </PagedRowGroup>
      {handover.lines.length > 1 && (
        <Button
          label="I got none of it"
          variant="secondary"
          shape="compact"
          onPress={() => setValue('missingQuantities', markAllMissing(handover.lines))}
        />
      )}
      <TextField
        label="Note (optional)"
        value={values.note}
        onChangeText={(note) => setValue('note', note)}
        maxLength={LIMITS.noteLength}
      />
      <Text variant="detail" color="muted">
        The parts stay on your books until a manager settles this. Reporting costs no points.
      </Text>
    </Sheet>
  );
}
