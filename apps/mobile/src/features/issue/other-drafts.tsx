import { joinDetails } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactNode } from 'react';
import { useClient, useSnapshot } from '@/data/hooks/use-client';
import { describeStockLine, resolveStockLines } from '@/shared/stock/stock-lines';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { listIssueDrafts } from './issue-drafts';

/** Leads to the unconfirmed issues other than the one at `draftKey`. */
export function OtherDrafts({ draftKey }: { draftKey: string }): ReactNode {
  const snapshot = useSnapshot();
  const { drafts } = useClient().replica;
  const [otherDrafts] = useState(() => listIssueDrafts(drafts).filter(({ key }) => key !== draftKey));
  if (otherDrafts.length === 0) return null;
  return (
    <RowGroup>
      {otherDrafts.map(({ key, values: { jobNumber, locationId = '', lines } }) => (
        <ListRow
          key={key}
          hasShortSubtitle
          icon={FilePen}
          title={joinDetails('Unfinished issue', jobNumber && `Job ${jobNumber}`)}
          subtitle={resolveStockLines(snapshot, locationId, lines).map(describeStockLine).join(', ')}
          onPress={() => router.replace(`/issue?draft=${key}`)}
        />
      ))}
    </RowGroup>
  );
}
