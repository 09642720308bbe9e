import { normalizeJobNumber } from '@fti/domain/jobs/job';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { DraftStore } from '@/data/replica/draft-store';
import type { Snapshot } from '@/data/replica/snapshot';
import { undoIssue } from '@/data/undo-issue';
import { ensureStockLine } from '@/shared/stock/stock-lines';
import { useStockForm, type StockForm } from '@/shared/stock/use-stock-form';
import { useUndoToast } from '@/shared/stock/use-undo-toast';
import { navigateBack, navigateHome } from '@/ui/navigation';
import { chooseDraftKey, listIssueDrafts } from './issue-drafts';
import {
  createIssueValues,
  listIssueEntries,
  summarizeIssue,
  toIssuePayload,
  validateIssue,
  type IssueValues,
} from './issue-values';

/**
 * `product` or `bin` starts the issue with that part. `missing` is the quantity that a count found missing
 * from `bin`. `replaces` reopens a rejected issue. `job` and `property` start or continue the issue for a job, and
 * `draft` is the key of another unconfirmed issue.
 */
type IssueParams = Partial<
  Record<'product' | 'bin' | 'missing' | 'replaces' | 'job' | 'property' | 'draft', string>
>;

function applyParams(
  snapshot: Snapshot,
  values: IssueValues,
  params: IssueParams,
  defaultLocationId: string,
): IssueValues {
  const bin = getCurrentRow(snapshot, 'bins', params.bin ?? '');
  const qty = Number(params.missing);
  const lines = ensureStockLine(values.lines, bin, params.product);
  // A draft without parts must not keep a named part from opening where it is stocked.
  const keepsLocation = params.product === undefined || values.lines.length > 0;
  const draftLocation = keepsLocation ? snapshot.getRow('locations', values.locationId) : undefined;
  const jobNumber = values.lines.length === 0 && normalizeJobNumber(params.job);
  const property = getCurrentRow(snapshot, 'properties', params.property ?? '')?.id ?? null;
  return {
    ...values,
    ...(jobNumber && { jobNumber, property, note: '', serialNumbers: [] }),
    locationId: bin?.location_id ?? draftLocation?.id ?? defaultLocationId,
    lines: qty > 0 ? lines.map((line) => (line.binId === bin?.id ? { ...line, qty } : line)) : lines,
  };
}

function buildDraftKey(
  drafts: DraftStore,
  { bin, missing, job, draft }: IssueParams,
  rejectedClientId: string | undefined,
): string {
  if (rejectedClientId) return `issue.${rejectedClientId}`;
  if (missing) return `issue.missing.${bin}`;
  return (
    listIssueDrafts(drafts).find(({ key }) => key === draft)?.key ??
    chooseDraftKey(drafts, normalizeJobNumber(job))
  );
}

export function useIssueForm(defaultLocationId: string): StockForm<IssueValues> {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showUndoToast = useUndoToast();
  const params = useLocalSearchParams<IssueParams>();
  const rejected = useRejectedCommand('issue', params.replaces);
  const [draftKey] = useState(() => buildDraftKey(client.replica.drafts, params, rejected?.client_id));

  const form = useStockForm<IssueValues>({
    draftKey,
    createInitialValues: (savedValues) =>
      applyParams(
        snapshot,
        savedValues ?? createIssueValues(snapshot, defaultLocationId, rejected),
        params,
        defaultLocationId,
      ),
    listEntries: (values) => listIssueEntries(snapshot, values),
    conflictsWithDraft: () => !params.missing && (params.product ?? params.bin) !== undefined,
    validate: (values) => validateIssue(snapshot, values),
    async onSubmit(values, draft) {
      const envelope = { client_id: draft.clientId, replaces_client_id: rejected?.client_id };
      await submitCommand(
        {
          kind: 'issue',
          ...envelope,
          ...toIssuePayload(snapshot, values),
        },
        draft.key,
      );
      if (params.missing) navigateBack();
      else navigateHome();
      const undo = {
        perform: () => undoIssue(client, draft.clientId),
        successMessage: 'Issue undone. The parts are back in stock.',
      };
      // A resent issue may be older than a count or the free day. Correct asks and warns about those.
      showUndoToast(`Issued ${summarizeIssue(snapshot, values)}`, rejected ? undefined : undo);
    },
  });
  // Clearing would only bring back the route's job.
  return params.job && form.values.lines.length === 0 ? { ...form, clearForm: undefined } : form;
}
