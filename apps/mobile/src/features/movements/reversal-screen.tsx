import { REVERSAL_REASONS, type ReversalReason } from '@fti/domain/commands/corrections/reverse-movement';
import { listJobReversals } from '@fti/domain/commands/corrections/reverse-purchase';
import { LIMITS } from '@fti/domain/primitives/limits';
import { calculateValue, formatMoney, sumValues } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { isPurchaseMovement } from '@fti/domain/returns/reversals';
import { describeLocation, describeProduct, describeProperty } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import { OPENING_STOCK_REASON, RETURNED_REASON, type Movement } from '@fti/domain/rows/stock';
import { appendUnit } from '@fti/domain/rows/unit-conversion';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { useHistoryRecord } from '@/data/hooks/use-history-record';
import { toMovementEntry } from '@/data/queries/movements';
import { getMovementNoun } from '@/shared/stock/movement-descriptions';
import { MovementRow } from '@/shared/stock/movement-list';
import { ShelfTag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { UnavailableRecordScreen } from './unavailable-record-screen';
import { useReversalForm, type BinOutcome } from './use-reversal-form';

const REASON_LABELS: Record<ReversalReason, string> = {
  mistake: 'Mistake',
  'returned to supplier': 'Returned',
  other: 'Other',
};

interface ReversalProps {
  rows: RowReader;
  movement: Movement;
}

function listReasonOptions(movement: Movement): ChoiceOption<ReversalReason>[] {
  const isPurchase = isPurchaseMovement(movement);
  return REVERSAL_REASONS.filter((reason) => isPurchase || reason !== RETURNED_REASON).map((reason) => ({
    value: reason,
    label: REASON_LABELS[reason],
  }));
}

function describeSideEffect(
  { type, order_line_id, supplier_return_id, reason }: Movement,
  outcomes: BinOutcome[],
): string {
  if (supplier_return_id) return 'No credit is owed for the reversed part any more.';
  if (type === 'adjust' && outcomes.some(({ isOffsetByCount }) => isOffsetByCount)) {
    return "This bin has been counted since, so the reversal changes that count's variance and not the stock.";
  }
  if (type === 'adjust') return 'The reversed part stops counting against the score.';
  if (order_line_id !== null && reason !== OPENING_STOCK_REASON) {
    return 'The order reopens until these are received again or written off.';
  }
  return 'The original stays in the history, linked to its reversal.';
}

function BinOutcomes({ rows, movement, outcomes }: ReversalProps & { outcomes: BinOutcome[] }): ReactNode {
  return (
    <Section title="Stock after reversing">
      <RowGroup>
        {outcomes.map(({ bin, resultingQuantity }) => (
          <ListRow
            key={bin.id}
            leading={<ShelfTag code={bin.code} />}
            title={describeLocation(rows, bin.location_id)}
            subtitle={`${appendUnit(rows, bin.product_id, formatQuantity(bin.quantity))} now`}
            trailing={
              <Text variant="quantity" color={resultingQuantity < 0 ? 'danger' : 'text'}>
                {formatQuantity(resultingQuantity)}
              </Text>
            }
          />
        ))}
      </RowGroup>
      {outcomes.some(({ resultingQuantity }) => resultingQuantity < 0) ? (
        <Notice
          tone="warning"
          title="Some of these have left the bin"
          message="Reverse fewer, or first correct the issue or transfer that took them."
        />
      ) : (
        <Text variant="detail" color="muted">
          {describeSideEffect(movement, outcomes)}
        </Text>
      )}
    </Section>
  );
}

function JobCreditNotice({ rows, movement, qty }: ReversalProps & { qty: number }): ReactNode {
  const { currency } = useOrganization();
  const lots = listJobReversals(rows, movement, qty);
  const propertyId = rows.getRow('issues', lots[0]?.movement.issue_id ?? '')?.property_id;
  if (!propertyId) return null;
  const value = sumValues(lots.map((lot) => calculateValue(lot.qty, lot.movement.unit_cost)));
  return (
    <Notice
      tone="neutral"
      title={`${describeProperty(rows, propertyId)} is credited ${formatMoney(value, currency)}`}
      message="These were bought for that job, so they come off it and not out of stock."
    />
  );
}

function ReversalForm({ rows, movement }: ReversalProps): ReactNode {
  const { values, setValue, submit, outcomes, blockedReason } = useReversalForm(rows, movement);
  const requiresNote = values.reason === 'other';
  const noteField = (
    <TextField
      label={requiresNote ? 'What happened?' : 'Note (optional)'}
      value={values.note}
      onChangeText={(note) => setValue('note', note)}
      maxLength={LIMITS.noteLength}
    />
  );
  const footer = (
    <>
      <HiddenWhileTyping>
        <Row justify="space-between">
          <Text variant="label">How many?</Text>
          <Stepper
            label={describeProduct(rows, movement.product_id)}
            value={values.qty}
            isInvalid={values.qty > values.seen_qty}
            onChange={(qty) => setValue('qty', qty)}
          />
        </Row>
        <Choice
          label="Reason"
          options={listReasonOptions(movement)}
          value={values.reason}
          onChange={(reason) => setValue('reason', reason)}
        />
      </HiddenWhileTyping>
      {requiresNote && noteField}
      <ErrorNotice message={submit.error} />
      <Button
        isIrreversible
        label={`Reverse ${appendUnit(rows, movement.product_id, formatQuantity(values.qty))}`}
        blockedReason={submit.isRunning ? undefined : blockedReason}
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen
      title="Reverse"
      subtitle={joinDetails(getMovementNoun(rows, movement), describeLocation(rows, movement.location_id))}
      footer={footer}
    >
      <RowGroup>
        <MovementRow entry={toMovementEntry(rows, movement)} />
      </RowGroup>
      <BinOutcomes rows={rows} movement={movement} outcomes={outcomes} />
      <JobCreditNotice rows={rows} movement={movement} qty={values.qty} />
      {values.reason === RETURNED_REASON && (
        <Notice
          tone="neutral"
          title="This goes under Credits owed"
          message="Reversing records the return, so do not also enter it with Return to supplier."
        />
      )}
      {!requiresNote && noteField}
    </Screen>
  );
}

export function ReversalScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, rows, query } = useHistoryRecord('movements', id);
  // The device may hold the movement but not another manager's reversal of it, so the form waits for the server.
  const isLoading = !query.data && !query.error;
  if (!record || isLoading) return <UnavailableRecordScreen subject="movement" query={query} />;
  return <ReversalForm key={id} rows={rows} movement={record} />;
}
