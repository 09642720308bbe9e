import { useForm, useSelector } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { correctTimestamps } from '../replica/clock-correction';
import { useAction, type Action } from './use-action';
import { useClient } from './use-client';

/** Pass `clientId` as the command's `client_id`, and `key` as the draft key of `submitCommand`. */
export interface DraftIdentity {
  key: string;
  clientId: string;
}

export interface DraftFormOptions<Values> {
  /** Read once. Remount the form to change it. */
  draftKey: string;
  createInitialValues: (savedValues: Values | undefined) => Values;
  /** Returns why the values cannot be submitted, or undefined. */
  validate: (values: Values) => string | undefined;
  onSubmit: (values: Values, draft: DraftIdentity) => Promise<void>;
}

export interface DraftForm<Values> {
  values: Values;
  setValue: <Name extends keyof Values>(
    name: Name,
    value: Values[Name] | ((current: Values[Name]) => Values[Name]),
  ) => void;
  /** Replaces every value and deletes the saved draft. The next edit saves a new one. */
  resetValues: (values: Values) => void;
  /** The draft that the form found when it opened. */
  savedValues: Values | undefined;
  draft: DraftIdentity;
  submit: Action<[]>;
  discardDraft: () => Promise<void>;
}

/** A TanStack form whose values are saved on every change, so they survive navigation and restarts. */
export function useDraftForm<Values extends object>(options: DraftFormOptions<Values>): DraftForm<Values> {
  const { replica, platform } = useClient();
  const [{ draft, savedValues }] = useState(() => {
    const savedDraft = replica.drafts.getDraft(options.draftKey);
    return {
      draft: { key: options.draftKey, clientId: savedDraft?.clientId ?? platform.generateId() },
      // A draft from an earlier version lacks the fields that were added since.
      savedValues: savedDraft && {
        ...options.createInitialValues(undefined),
        ...(savedDraft.values as Values),
      },
    };
  });
  const [defaultValues, setDefaultValues] = useState(() => options.createInitialValues(savedValues));
  const form = useForm({
    defaultValues,
    // Stock can change without an edit to the form, so an earlier validation error must not block a retry.
    canSubmitWhenInvalid: true,
    validators: { onSubmit: ({ value }) => options.validate(value) },
    onSubmit: ({ value }) => options.onSubmit(value, draft),
  });
  const values = useSelector(form.store, (state) => state.values);

  useEffect(() => {
    if (values === defaultValues) return;
    // A failed save keeps the draft in memory. Submitting reports the storage error if it persists.
    replica.drafts.saveDraft(draft.key, { clientId: draft.clientId, values }).catch(() => undefined);
  }, [replica, draft, values, defaultValues]);

  const setValue = form.setFieldValue as DraftForm<Values>['setValue'];

  useEffect(() => {
    const { lastCorrection } = replica.clock;
    return lastCorrection.subscribe(() => {
      const correction = lastCorrection.getValue();
      const currentValues = form.state.values;
      const correctedValues = correction ? correctTimestamps(currentValues, correction) : currentValues;
      if (correctedValues === currentValues) return;
      for (const name in correctedValues) setValue(name, correctedValues[name]);
    });
  }, [replica, form, setValue]);

  const discardDraft = (): Promise<void> => replica.drafts.saveDraft(draft.key, undefined);

  function resetValues(newValues: Values): void {
    setDefaultValues(newValues);
    form.reset(newValues);
    // The draft leaves memory even if the storage refuses the deletion.
    discardDraft().catch(() => undefined);
  }

  const submit = useAction(() => form.handleSubmit());
  return { values, setValue, resetValues, savedValues, draft, submit, discardDraft };
}
