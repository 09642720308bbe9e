import type { Action } from '@/data/hooks/use-action';
import { useDraftForm, type DraftIdentity } from '@/data/hooks/use-draft-form';
import { pickChangedFields } from '@/shared/changed-fields';
import { diffAssignments, type AssignmentEdits, type AssignmentOption } from './assignments';

interface Edits<Fields> {
  fields: Partial<Fields>;
  assignments: AssignmentEdits;
}

interface FormState<Fields> {
  fields: Fields;
  changedFields: Partial<Fields>;
  addedIds: string[];
  removedIds: string[];
}

interface AdminFormOptions<Fields> {
  draftKey: string;
  /** The current row's fields, or the defaults of a new one. */
  savedFields: Fields;
  assignmentOptions: AssignmentOption[];
  /** Returns why the fields cannot be submitted, or undefined. */
  validate: (fields: Fields) => string | undefined;
  onSubmit: (state: FormState<Fields>, draft: DraftIdentity) => Promise<void>;
}

export interface AdminForm<Fields> {
  fields: Fields;
  editFields: (fields: Partial<Fields>) => void;
  /** The props of an `AssignmentSection`. */
  assignments: {
    options: AssignmentOption[];
    edits: AssignmentEdits;
    onChange: (edits: AssignmentEdits) => void;
  };
  blockedReason: string | undefined;
  submit: Action<[]>;
  hasEdits: boolean;
  discardEdits: () => void;
}

const NO_EDITS = { fields: {}, assignments: {} };

function hasChanges({ changedFields, addedIds, removedIds }: FormState<object>): boolean {
  return Object.keys(changedFields).length + addedIds.length + removedIds.length > 0;
}

/** The form of a location or a member. Its draft holds only the edits, so an old draft reverts nobody's change. */
export function useAdminForm<Fields extends object>({
  draftKey,
  savedFields,
  assignmentOptions,
  validate,
  onSubmit,
}: AdminFormOptions<Fields>): AdminForm<Fields> {
  function applyEdits(edits: Edits<Fields>): FormState<Fields> {
    const fields = { ...savedFields, ...edits.fields };
    return {
      fields,
      changedFields: pickChangedFields(savedFields, fields),
      ...diffAssignments(assignmentOptions, edits.assignments),
    };
  }

  function validateEdits(edits: Edits<Fields>): string | undefined {
    const state = applyEdits(edits);
    return validate(state.fields) ?? (hasChanges(state) ? undefined : 'No changes to save');
  }

  const { values, setValue, submit } = useDraftForm<Edits<Fields>>({
    draftKey,
    createInitialValues: (savedEdits) => savedEdits ?? NO_EDITS,
    validate: validateEdits,
    onSubmit: (edits, draft) => onSubmit(applyEdits(edits), draft),
  });

  function discardEdits(): void {
    setValue('fields', {});
    setValue('assignments', {});
  }

  return {
    fields: applyEdits(values).fields,
    editFields: (fields) => setValue('fields', (editedFields) => ({ ...editedFields, ...fields })),
    assignments: {
      options: assignmentOptions,
      edits: values.assignments,
      onChange: (edits) => setValue('assignments', edits),
    },
    blockedReason: validateEdits(values),
    submit,
    hasEdits: hasChanges(applyEdits(values)),
    discardEdits,
  };
}
