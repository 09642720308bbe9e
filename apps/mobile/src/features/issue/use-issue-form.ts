import { getCurrentRow } from '@fti/domain/rows/current-row';
import { useLocalSearchParams } from 'expo-router';
import { describeError } from '@/data/errors';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { undoIssue } from '@/data/undo-issue';
import { ensureStockLine } from '@/shared/stock/stock-lines';
import { navigateBack, navigateHome } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import {
  createIssueValues,
  summarizeIssue,
  toIssuePayload,
  validateIssue,
  type IssueValues,
} from './issue-values';

/**
 * `product` or `bin` starts the issue with that part. `missing` is the quantity that a count found missing
 * from `bin`. `replaces` reopens a rejected issue.
 */
type IssueParams = Partial<Record<'product' | 'bin' | 'missing' | 'replaces', string>>;

function applyParams(
  snapshot: Snapshot,
  values: IssueValues,
  params: IssueParams,
  defaultLocationId: string,
): IssueValues {
  const bin = getCurrentRow(snapshot, 'bins', params.bin ?? '');
  const qty = Number(params.missing);
  const lines = ensureStockLine(values.lines, bin, params.product);
  return {
    ...values,
    locationId: bin?.location_id ?? snapshot.getRow('locations', values.locationId)?.id ?? defaultLocationId,
    lines: qty > 0 ? lines.map((line) => (line.binId === bin?.id ? { ...line, qty } : line)) : lines,
  };
}

function buildDraftKey({ bin, missing }: IssueParams, rejectedClientId: string | undefined): string {
  if (rejectedClientId) return `issue.${rejectedClientId}`;
  return missing ? `issue.missing.${bin}` : 'issue';
}

export function useIssueForm(defaultLocationId: string): DraftForm<IssueValues> {
  const client = useClient();
  const submitCommand = useSubmitCommand();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const params = useLocalSearchParams<IssueParams>();
  const rejected = useRejectedCommand('issue', params.replaces);

  /** Runs after the screen is gone, so it reports through the toast. */
  function handleUndo(issueId: string): void {
    undoIssue(client, issueId).then(
      () => showToast({ message: 'Issue undone. The parts are back in stock.' }),
      (error: unknown) => showToast({ message: `Not undone: ${describeError(error)}`, isError: true }),
    );
  }

  return useDraftForm<IssueValues>({
    draftKey: buildDraftKey(params, rejected?.client_id),
    createInitialValues: (savedValues) =>
      applyParams(
        snapshot,
        savedValues ?? createIssueValues(snapshot, defaultLocationId, rejected),
        params,
        defaultLocationId,
      ),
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
      showToast({
        message: `Issued ${summarizeIssue(snapshot, values)}`,
        action: { label: 'Undo', onPress: () => handleUndo(draft.clientId) },
      });
    },
  });
}
