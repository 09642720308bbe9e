import { useLocalSearchParams } from 'expo-router';
import { describeError } from '@/data/errors';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { Snapshot } from '@/data/replica/snapshot';
import { undoIssue } from '@/data/undo-issue';
import { useCountQuestions, type CountQuestionState } from '@/shared/stock/count-questions';
import { ensureStockLine, resolveStockLines } from '@/shared/stock/stock-lines';
import { navigateHome } from '@/ui/navigation';
import { useShowToast } from '@/ui/toast';
import {
  createIssueValues,
  summarizeIssue,
  toIssuePayload,
  validateIssue,
  type IssueValues,
} from './issue-values';

/** `product` or `bin` starts the issue with that part. `replaces` reopens a rejected issue. */
type IssueParams = Partial<Record<'product' | 'bin' | 'replaces', string>>;

function applyParams(
  snapshot: Snapshot,
  values: IssueValues,
  params: IssueParams,
  defaultLocationId: string,
): IssueValues {
  const bin = snapshot.getRow('bins', params.bin ?? '');
  return {
    ...values,
    locationId: bin?.location_id ?? snapshot.getRow('locations', values.locationId)?.id ?? defaultLocationId,
    lines: ensureStockLine(values.lines, bin, params.product),
  };
}

export function useIssueForm(
  defaultLocationId: string,
): DraftForm<IssueValues> & { countQuestions: CountQuestionState } {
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

  const form = useDraftForm<IssueValues>({
    draftKey: rejected ? `issue.${rejected.client_id}` : 'issue',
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
          already_counted_line_ids: countQuestions.alreadyCountedLineIds,
        },
        draft.key,
      );
      navigateHome();
      showToast({
        message: `Issued ${summarizeIssue(snapshot, values)}`,
        action: { label: 'Undo', onPress: () => handleUndo(draft.clientId) },
      });
    },
  });
  // The parts of a rejected issue left the van earlier, so a count may have found them missing since.
  const resentLines = rejected ? resolveStockLines(snapshot, form.values.locationId, form.values.lines) : [];
  const countQuestions: CountQuestionState = useCountQuestions(
    resentLines
      .filter(({ bin }) => (bin?.last_counted_at ?? '') > (rejected?.occurred_at ?? ''))
      .map(({ bin, line }) => ({ bin, qtyDelta: -line.qty })),
  );
  return { ...form, countQuestions };
}
