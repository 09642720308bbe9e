import { useLocalSearchParams } from 'expo-router';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm, type DraftForm } from '@/data/hooks/use-draft-form';
import { useRejectedCommand } from '@/data/hooks/use-rejected-command';
import type { Snapshot } from '@/data/replica/snapshot';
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
  const productId = bin?.product_id ?? params.product;
  const isNewLine = productId !== undefined && !values.lines.some((line) => line.productId === productId);
  return {
    ...values,
    locationId: bin?.location_id ?? snapshot.getRow('locations', values.locationId)?.id ?? defaultLocationId,
    lines: isNewLine ? [{ productId, binId: bin?.id ?? null, qty: 1 }, ...values.lines] : values.lines,
  };
}

export function useIssueForm(defaultLocationId: string): DraftForm<IssueValues> {
  const client = useClient();
  const snapshot = useSnapshot();
  const showToast = useShowToast();
  const params = useLocalSearchParams<IssueParams>();
  const rejected = useRejectedCommand('issue', params.replaces);
  return useDraftForm<IssueValues>({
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
      await client.queueCommands(
        [{ kind: 'issue', ...envelope, ...toIssuePayload(snapshot, values) }],
        draft.key,
      );
      navigateHome();
      showToast({ message: `Issued ${summarizeIssue(snapshot, values)}` });
    },
  });
}
