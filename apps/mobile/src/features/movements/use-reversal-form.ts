import { getUnreversedQuantity } from '@fti/domain/commands/corrections/opposite-movement';
import {
  getPairedMovement,
  validateReversal,
  validateReversible,
  type ReversalReason,
} from '@fti/domain/commands/corrections/reverse-movement';
import { describeShortage } from '@fti/domain/ledger/post-movement';
import { addQuantities, formatQuantity } from '@fti/domain/primitives/quantity';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin, Movement } from '@fti/domain/rows/stock';
import { useIsOffline } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm, type DraftIdentity } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { useCountQuestions, type CountQuestionState } from '@/shared/stock/count-questions';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import { buildOppositeChange, type OppositeChange } from './opposite-change';

interface ReversalValues {
  qty: number;
  /** The unreversed quantity when the form opened. */
  seen_qty: number;
  reason: ReversalReason | null;
  note: string;
}

export interface BinOutcome {
  bin: Bin;
  resultingQuantity: number;
}

interface ReversalForm extends DraftForm<ReversalValues>, Pick<CountQuestionState, 'questions'> {
  outcomes: BinOutcome[];
  blockedReason: string | undefined;
}

function listBinOutcomes(changes: OppositeChange[], alreadyCountedLineIds: string[]): BinOutcome[] {
  return changes.flatMap(({ bin, qtyDelta }) => {
    if (!bin) return [];
    const isAlreadyCounted = alreadyCountedLineIds.includes(bin.last_count_line_id ?? '');
    return {
      bin,
      resultingQuantity: isAlreadyCounted ? bin.quantity : addQuantities(bin.quantity, qtyDelta),
    };
  });
}

function validateValues(
  rows: RowReader,
  movement: Movement,
  { reason, ...values }: ReversalValues,
): string | undefined {
  if (reason === null) return validateReversible(rows, movement) ?? 'Choose a reason';
  return validateReversal(rows, movement, { ...values, reason });
}

export function useReversalForm(rows: RowReader, movement: Movement): ReversalForm {
  const isOffline = useIsOffline();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const unreversedQuantity = getUnreversedQuantity(rows, movement);
  const form = useDraftForm<ReversalValues>({
    draftKey: `reverse.${movement.id}`,
    // A draft from before another reversal may be that very reversal, whose reply was lost.
    createInitialValues: (savedValues) =>
      savedValues?.seen_qty === unreversedQuantity
        ? savedValues
        : { qty: unreversedQuantity, seen_qty: unreversedQuantity, reason: null, note: '' },
    validate: (values) => validateValues(rows, movement, values),
    onSubmit: sendReversal,
  });
  const changes = [movement, getPairedMovement(rows, movement)].flatMap((leg) =>
    leg ? buildOppositeChange(rows, leg, form.values.qty) : [],
  );
  const countState = useCountQuestions(changes.filter((change) => change.isCountedSince));
  const outcomes = listBinOutcomes(changes, countState.alreadyCountedLineIds);
  const shortBin = outcomes.find(({ resultingQuantity }) => resultingQuantity < 0)?.bin;

  async function sendReversal(values: ReversalValues, draft: DraftIdentity): Promise<void> {
    await submitCommand(
      {
        kind: 'reverse_movement',
        movement_id: movement.id,
        ...values,
        reason: values.reason ?? 'other',
        already_counted_line_ids: countState.alreadyCountedLineIds,
      },
      draft.key,
    );
    navigateBack();
    showToast({ message: `Reversed ${formatQuantity(values.qty)}` });
  }

  const invalidReason =
    validateValues(rows, movement, form.values) ??
    countState.blockedReason ??
    (shortBin && describeShortage(shortBin.quantity));
  return {
    ...form,
    outcomes,
    questions: countState.questions,
    blockedReason: isOffline ? 'Needs a connection' : invalidReason,
  };
}
