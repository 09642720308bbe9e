import { joinDetails } from '@fti/domain/primitives/text';
import { formatTimestamp } from '@fti/domain/primitives/time';
import type { BillingDetail } from '@fti/domain/wire/billing';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { OnlineCommandButton } from '@/shared/online-command';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { describeInvoice } from './billing-text';
import { LineActions } from './line-actions';
import { LineTable } from './line-table';

interface BillSheetProps {
  bill: BillingDetail['bills'][number];
  onClose: () => void;
}

export function BillSheet({ bill, onClose }: BillSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const { id, job_number, lines, member_id, billed_at, undone_by, undone_at } = bill;
  const describeEvent = (memberId: string, time: string): string =>
    joinDetails(getMemberName(snapshot, memberId), formatTimestamp(time));
  const footer = (
    <>
      <LineActions lines={lines} downloadQuery={{ bill_id: id, job_number: job_number ?? undefined }} />
      {undone_at === null && (
        <OnlineCommandButton
          command={{ kind: 'undo_bill', bill_id: id }}
          icon={Undo2}
          label="Mark unbilled"
          message="These parts go back on To bill. The invoice in your invoicing system does not change."
          successMessage="The parts are back on To bill"
          onSuccess={onClose}
        />
      )}
    </>
  );
  return (
    <Sheet title={describeInvoice(bill.invoice_number)} footer={footer} onClose={onClose}>
      <RowGroup>
        <ListRow title="Marked billed" subtitle={describeEvent(member_id, billed_at)} />
        {undone_by !== null && undone_at !== null && (
          <ListRow title="Undone" subtitle={describeEvent(undone_by, undone_at)} />
        )}
      </RowGroup>
      <LineTable lines={lines} onLeave={onClose} />
    </Sheet>
  );
}
