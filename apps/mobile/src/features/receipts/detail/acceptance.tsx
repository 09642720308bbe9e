import { joinDetails } from '@fti/domain/primitives/text';
import { formatDateTime } from '@fti/domain/primitives/time';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import type { Receipt } from '@fti/domain/rows/receipts';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { getMemberName } from '@/data/queries/members';
import { Divider } from '@/ui/layout';
import { DetailRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { ReceiptHeading } from '../receipt-heading';
import { findRejectedAcceptance } from '../rejected-acceptance';
import { FlagNotice } from './flag-notice';
import { SecondAcceptanceNotice } from './second-acceptance-notice';

/** The heading of an accepted receipt or document, with the problems of its acceptance. */
export function AcceptedHeading({ receipt }: { receipt: Receipt }): ReactNode {
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const rejected = findRejectedAcceptance(snapshot, receipt);
  const setVendor = useAction((vendor_text: string | null) =>
    submitCommand({ kind: 'set_receipt_vendor', receipt_id: receipt.id, vendor_text }),
  );
  return (
    <>
      <ReceiptHeading receipt={receipt} onVendorChange={setVendor.run} />
      <ErrorNotice message={setVendor.error} />
      {rejected && <SecondAcceptanceNotice receipt={receipt} {...rejected} />}
      {snapshot.actor.role === 'manager' &&
        receipt.flags.map((flag) => <FlagNotice key={flag.other_id} receipt={receipt} flag={flag} />)}
    </>
  );
}

/** The job that the acceptance charged, and who accepted it under `label`. */
export function AcceptanceRows({ receipt, label }: { receipt: Receipt; label: string }): ReactNode {
  const snapshot = useSnapshot();
  const property = getCurrentRow(snapshot, 'properties', receipt.property_id ?? '');
  const acceptance = joinDetails(
    receipt.accepted_by && getMemberName(snapshot, receipt.accepted_by),
    receipt.accepted_at && formatDateTime(receipt.accepted_at),
  );
  return (
    <>
      {property && (
        <>
          <DetailRow label="Used on" value={joinDetails(property.label, property.address_text)} />
          <Divider />
        </>
      )}
      <DetailRow label={label} value={acceptance} />
    </>
  );
}
