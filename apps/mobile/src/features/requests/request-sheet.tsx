import { isUnsentOrder } from '@fti/domain/orders/delivery';
import { isOpenRequest, type PartRequest } from '@fti/domain/orders/part-requests';
import { describeRequestedPart } from '@fti/domain/orders/request-descriptions';
import { LIMITS } from '@fti/domain/primitives/limits';
import { formatQuantity, sumQuantities } from '@fti/domain/primitives/quantity';
import { formatDateTime } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import type { RequestOutcome } from '@fti/domain/rows/part-requests';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { getMemberName } from '@/data/queries/members';
import type { Snapshot } from '@/data/replica/snapshot';
import { RequestBadges } from '@/shared/requests/request-row';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { DetailRow, ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';

interface RequestSheetProps {
  request: PartRequest;
  onClose: () => void;
}

const OUTCOME_TEXTS: Record<RequestOutcome, { label: string; toast: string }> = {
  cancelled: { label: 'Cancel request', toast: 'Cancelled the request' },
  declined: { label: 'Decline request', toast: 'Declined the request' },
};

function CloseRequestSheet({
  request,
  outcome,
  onClose,
}: RequestSheetProps & { outcome: RequestOutcome }): ReactNode {
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const order = useSnapshot().getRow('orders', request.line.order_id);
  const [note, setNote] = useState('');
  const { label, toast } = OUTCOME_TEXTS[outcome];
  const { run, error } = useAction(async () => {
    const { id: request_id, line, productId: product_id } = request;
    await submitCommand({
      kind: 'close_request',
      request_id,
      location_id: line.location_id,
      product_id,
      outcome,
      note,
    });
    onClose();
    showToast({ message: toast });
  });
  return (
    <Sheet
      title={`${label}?`}
      onClose={onClose}
      footer={<Button label={label} variant="danger" onPress={run} />}
    >
      <Text>
        {order && isUnsentOrder(order)
          ? 'What was added for it leaves the order.'
          : "The supplier's order stays as it is."}
      </Text>
      <TextField
        label="Reason (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
      />
      <ErrorNotice message={error} />
    </Sheet>
  );
}

function describeStockElsewhere(snapshot: Snapshot, { productId, line }: PartRequest): string {
  const bins = snapshot
    .findRows('bins', { product_id: productId })
    .filter((bin) => bin.location_id !== line.location_id);
  const quantity = sumQuantities(bins.map((bin) => bin.quantity));
  return quantity > 0 ? `${formatQuantity(quantity)} in other locations` : 'No other location has it';
}

export function RequestSheet({ request, onClose }: RequestSheetProps): ReactNode {
  const snapshot = useSnapshot();
  const [outcome, setOutcome] = useState<RequestOutcome>();
  const isManager = snapshot.actor.role === 'manager';
  const { line, productId, job_number, reason } = request;

  function openScreen(href: string): void {
    onClose();
    router.push(href);
  }

  if (outcome)
    return <CloseRequestSheet request={request} outcome={outcome} onClose={() => setOutcome(undefined)} />;
  const footer = isOpenRequest(request) && (
    <>
      <Row align="stretch">
        <Button fill label="No longer needed" variant="secondary" onPress={() => setOutcome('cancelled')} />
        {isManager && <Button fill label="Decline" variant="danger" onPress={() => setOutcome('declined')} />}
      </Row>
      <Button
        label="Open its order"
        variant={isManager ? 'primary' : 'secondary'}
        onPress={() => openScreen(`/orders/${line.order_id}`)}
      />
    </>
  );
  return (
    <Sheet title="Request" onClose={onClose} footer={footer}>
      <RowGroup>
        <ListRow
          title={describeRequestedPart(snapshot, request)}
          subtitle={isManager ? describeStockElsewhere(snapshot, request) : undefined}
          onPress={() => openScreen(`/products/${productId}`)}
        >
          <RequestBadges request={request} />
        </ListRow>
        {reason !== null && <DetailRow label="Reason" value={reason} />}
        <DetailRow label="For" value={describeLocation(snapshot, line.location_id)} />
        {job_number !== null && <DetailRow label="Job" value={job_number} isCode />}
        <DetailRow label="Asked by" value={getMemberName(snapshot, request.member_id)} />
        <DetailRow label="When" value={formatDateTime(request.requested_at)} />
      </RowGroup>
    </Sheet>
  );
}
