import { getUnreversedQuantity } from '@fti/domain/commands/corrections/opposite-movement';
import {
  getPairedMovement,
  validateReversal,
  validateReversible,
  type ReversalReason,
} from '@fti/domain/commands/corrections/reverse-movement';
import { calculateTakeableQuantity } from '@fti/domain/ledger/count-questions';
import { describeShortage } from '@fti/domain/ledger/post-movement';
import { formatQuantity, subtractQuantities } from '@fti/domain/primitives/quantity';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Bin, Movement } from '@fti/domain/rows/stock';
import type { Client, CommandInput } from '@/data/client';
import { predictTrialChanges } from '@/data/count-answers';
import { useClient, useIsOffline } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm, type DraftIdentity } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';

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
  /** Whether the reversal is dated before a count, which has already found it. */
  isOffsetByCount: boolean;
}

interface ReversalForm extends DraftForm<ReversalValues> {
  outcomes: BinOutcome[];
  blockedReason: string | undefined;
}

function buildReversal(movement: Movement, values: ReversalValues): CommandInput {
  return {
    kind: 'reverse_movement',
    movement_id: movement.id,
    ...values,
    reason: values.reason ?? 'mistake',
  };
}

function listBinOutcomes(
  client: Client,
  rows: RowReader,
  movement: Movement,
  values: ReversalValues,
): BinOutcome[] {
  // The preview does not wait for a note that the reason requires.
  const command = client.buildCommand(buildReversal(movement, { ...values, note: 'Preview' }));
  const changes = predictTrialChanges(rows, [command], client.replica.snapshot.getValue().actor);
  return [movement, getPairedMovement(rows, movement)].flatMap((leg) => {
    const bin = leg && getCurrentRow(rows, 'bins', leg.bin_id);
    if (!bin) return [];
    const offsets = changes.findRows('movements', { type: 'count_adjust', location_id: bin.location_id });
    return {
      bin,
      resultingQuantity: (changes.getRow('bins', bin.id) ?? bin).quantity,
      isOffsetByCount: offsets.length > 0,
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
  const client = useClient();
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
  const outcomes = listBinOutcomes(client, rows, movement, form.values);
  const shortBin = outcomes.find(
    ({ bin, resultingQuantity }) =>
      subtractQuantities(bin.quantity, resultingQuantity) > calculateTakeableQuantity(rows, bin),
  )?.bin;

  async function sendReversal(values: ReversalValues, draft: DraftIdentity): Promise<void> {
    await submitCommand(buildReversal(movement, values), draft.key, rows);
    navigateBack();
    showToast({ message: `Reversed ${formatQuantity(values.qty)}` });
  }

  const invalidReason =
    validateValues(rows, movement, form.values) ?? (shortBin && describeShortage(shortBin.quantity));
  return {
    ...form,
    outcomes,
    blockedReason: isOffline ? 'Needs a connection' : invalidReason,
  };
}
