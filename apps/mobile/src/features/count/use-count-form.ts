import { hasCountedBin } from '@fti/domain/commands/counts/count-coverage';
import { validateEntryCount } from '@fti/domain/commands/counts/count-entries';
import type { Command } from '@fti/domain/commands/registry';
import { deriveId } from '@fti/domain/primitives/ids';
import { formatCount } from '@fti/domain/primitives/text';
import type { CycleCount } from '@fti/domain/rows/counts';
import type { Location } from '@fti/domain/rows/locations';
import type { Bin } from '@fti/domain/rows/stock';
import { router } from 'expo-router';
import type { CommandInput } from '@/data/client';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { buildCountDraftKey } from '@/data/queries/counts';
import { navigateBack } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import { createCountValues, toBinReference, toCountEntries, type CountValues } from './count-values';

export type RejectedCount = Extract<Command, { kind: 'count' }>;

export interface CountForm extends Pick<DraftForm<CountValues>, 'values' | 'setValue' | 'discardDraft'> {
  location: Location;
  step: CountValues['step'];
  /** The recorded count. Undefined before Submit, and after a rejected Submit. */
  submittedCount: CycleCount | undefined;
  canBeOpeningStock: boolean;
  submit: Action<[]>;
  confirm: Action<[]>;
  /** Confirms the count, then opens the screen at `href`. */
  confirmAndOpen: Action<[href: string]>;
  /** Starts a count of just these bins. */
  startWithBins: (bins: Bin[]) => void;
}

export function useCountForm(location: Location, rejected: RejectedCount | undefined): CountForm {
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const form = useDraftForm<CountValues>({
    draftKey: buildCountDraftKey(rejected?.client_id ?? location.id),
    createInitialValues: (savedValues) => savedValues ?? createCountValues(snapshot, rejected),
    validate: ({ entries }) => validateEntryCount(Object.keys(entries).length),
    onSubmit: confirmCount,
  });
  const { values, setValue, draft, discardDraft } = form;
  const cycleCountId: string = rejected?.cycle_count_id ?? deriveId(draft.clientId, 'submit');
  const submittedCount = snapshot.getRow('cycle_counts', cycleCountId);
  const canBeOpeningStock = snapshot.actor.role === 'manager' && !hasCountedBin(snapshot, location.id);

  async function submitCount(): Promise<void> {
    const binCommands = values.extraBins
      .filter(({ id }) => id in values.entries && !snapshot.getRow('bins', id))
      .map(({ id, code, product_id }): CommandInput => {
        const client_id = deriveId(draft.clientId, id);
        return { kind: 'add_bin', client_id, location_id: location.id, code, product_id };
      });
    const lines = toCountEntries(snapshot, values.entries);
    await submitCommand([
      ...binCommands,
      { kind: 'submit_count', client_id: cycleCountId, location_id: location.id, lines },
    ]);
    setValue('step', 'review');
  }

  async function confirmCount({ entries, isOpeningStock }: CountValues): Promise<void> {
    const lines = toCountEntries(snapshot, entries);
    const command: CommandInput = {
      kind: 'count',
      client_id: draft.clientId,
      replaces_client_id: rejected?.client_id,
      cycle_count_id: cycleCountId,
      location_id: location.id,
      is_opening_stock: isOpeningStock && canBeOpeningStock,
      lines,
    };
    await submitCommand(command, draft.key);
    navigateBack();
    showToast({ message: `Counted ${formatCount(lines.length, 'bin')} in ${location.name}` });
  }

  function startWithBins(bins: Bin[]): void {
    setValue('shelfCodes', []);
    setValue('extraBins', bins.map(toBinReference));
    setValue('step', 'entry');
  }

  // The app can be killed after Submit is queued and before the draft's step is saved.
  const isSubmitted = submittedCount !== undefined || rejected?.cycle_count_id !== undefined;
  return {
    location,
    values,
    setValue,
    discardDraft,
    step: isSubmitted ? 'review' : values.step,
    submittedCount,
    canBeOpeningStock,
    submit: useAction(submitCount),
    confirm: form.submit,
    confirmAndOpen: useAction((href: string) => confirmCount(values).then(() => router.push(href))),
    startWithBins,
  };
}
