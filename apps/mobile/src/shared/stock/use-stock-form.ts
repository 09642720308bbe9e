import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useDraftForm, type DraftForm, type DraftFormOptions } from '@/data/hooks/use-draft-form';
import { toastAtom } from '@/ui/toast';
import type { StockLine } from './stock-lines';

interface StockFormOptions<Values> extends DraftFormOptions<Values> {
  /** Returns one line of text for each thing that the user has entered. A blank form has none. */
  listEntries: (values: Values) => string[];
  /** Whether the route starts something other than the saved draft, for example by naming a part. */
  conflictsWithDraft: (savedValues: Values) => boolean;
}

export interface DraftPrompt {
  entries: string[];
  continueDraft: () => void;
  replaceDraft: () => void;
}

export interface StockForm<Values> extends DraftForm<Values> {
  /** Set until the user says what becomes of a saved draft that the route conflicts with. */
  draftPrompt: DraftPrompt | undefined;
  /** Undefined while the form is blank. */
  clearForm: (() => void) | undefined;
}

/** The draft of a form that takes parts from a location. */
export function useStockForm<Values extends { lines: StockLine[] }>(
  options: StockFormOptions<Values>,
): StockForm<Values> {
  const { createInitialValues, listEntries, conflictsWithDraft } = options;
  const form = useDraftForm(options);
  const { savedValues, resetValues } = form;
  const [savedEntries, setSavedEntries] = useState(() =>
    savedValues && conflictsWithDraft(savedValues) ? listEntries(savedValues) : [],
  );

  // The previous command's Undo would seem to belong to this one.
  const setToast = useSetAtom(toastAtom);
  useEffect(() => setToast((toast) => (toast?.action ? undefined : toast)), [setToast]);

  const draftPrompt: DraftPrompt = {
    entries: savedEntries,
    continueDraft: () => setSavedEntries([]),
    replaceDraft() {
      resetValues(createInitialValues(undefined));
      setSavedEntries([]);
    },
  };
  const clearForm = (): void => resetValues({ ...createInitialValues(undefined), lines: [] });
  return {
    ...form,
    draftPrompt: savedEntries.length > 0 ? draftPrompt : undefined,
    clearForm: listEntries(form.values).length > 0 ? clearForm : undefined,
  };
}
