import { describeReturnSupplier } from '@fti/domain/commands/returns/return-details';
import { formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate, formatTimestamp } from '@fti/domain/primitives/time';
import {
  calculateCreditedAmount,
  calculateLineValue,
  calculateReturnValue,
  calculateUncreditedAmount,
  findReturnSupplierName,
  getReturnStatus,
  type ReturnStatus,
} from '@fti/domain/returns/supplier-return';
import { describeLocation, describeProduct } from '@fti/domain/rows/descriptions';
import type { SupplierReturn } from '@fti/domain/rows/returns';
import type { RowReader } from '@fti/domain/rows/row-store';
import { appendUnit } from '@fti/domain/rows/unit-conversion';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { getMemberName } from '@/data/queries/members';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { StatisticStrip } from '@/ui/figure';
import { Row } from '@/ui/layout';
import { DetailRow, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { DetailFrame } from '@/ui/pane';
import { RowGroup, Section } from '@/ui/panel';
import { ScrollColumn } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CreditList } from './credit-list';
import { DetailsSheet } from './details-sheet';
import { renderReturnActions, UndoButton } from './return-actions';
import { NO_SUPPLIER_LABEL } from './return-entries';
import { ReturnBadges } from './return-row';

interface ReturnProps {
  supplierReturn: SupplierReturn;
}

const REMAINDER_LABELS: Partial<Record<ReturnStatus, string>> = { closed: 'Not credited', lost: 'Lost' };

function ReturnSummary({ supplierReturn }: ReturnProps): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const status = getReturnStatus(supplierReturn);
  const { closure } = supplierReturn;
  return (
    <>
      <Row wrap gap="xs">
        <ReturnBadges supplierReturn={supplierReturn} />
      </Row>
      <RowGroup>
        <StatisticStrip
          statistics={[
            { label: 'Cost', value: formatMoney(calculateReturnValue(supplierReturn), currency) },
            { label: 'Credited', value: formatMoney(calculateCreditedAmount(supplierReturn), currency) },
            {
              label: REMAINDER_LABELS[status] ?? 'Owed',
              value: formatMoney(calculateUncreditedAmount(supplierReturn), currency),
              color: 'accent',
            },
          ]}
        />
      </RowGroup>
      {closure && status in REMAINDER_LABELS && (
        <Notice
          tone="neutral"
          title={`${getMemberName(snapshot, closure.member_id)} closed this on ${formatDate(closure.closed_at)}`}
          message={
            status === 'lost'
              ? 'What was not credited is a loss of that day, in the score and in the Losses report.'
              : 'No more credit is expected. The difference is not a loss.'
          }
        />
      )}
    </>
  );
}

function ReturnLines({ rows, supplierReturn }: ReturnProps & { rows: RowReader }): ReactNode {
  const { currency } = useOrganization();
  return (
    <Section title="Parts">
      <RowGroup>
        {supplierReturn.lines.map((line, index) => (
          <ListRow
            key={index}
            title={describeProduct(rows, line.product_id)}
            subtitle={`${appendUnit(rows, line.product_id, formatQuantity(line.qty))} at ${formatUnitCost(line.unit_cost, currency)}`}
            trailing={<Text variant="label">{formatMoney(calculateLineValue(line), currency)}</Text>}
            onPress={() =>
              router.push(
                line.movement_id ? `/movements/${line.movement_id}` : `/products/${line.product_id}`,
              )
            }
          >
            {line.qty_reversed > 0 && <Badge label={`${formatQuantity(line.qty_reversed)} reversed`} />}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function ReturnFacts({ supplierReturn }: ReturnProps): ReactNode {
  const snapshot = useSnapshot();
  const [isEditing, setIsEditing] = useState(false);
  const { return_number, member_id, occurred_at, note } = supplierReturn;
  const editButton = snapshot.actor.role === 'manager' && (
    <Button label="Edit" variant="plain" shape="compact" onPress={() => setIsEditing(true)} />
  );
  return (
    <Section title="Details" action={editButton}>
      <RowGroup>
        <DetailRow
          label="Supplier"
          value={findReturnSupplierName(snapshot, supplierReturn) ?? NO_SUPPLIER_LABEL}
        />
        {return_number !== null && <DetailRow label="Return number" value={return_number} isCode />}
        <DetailRow label="By" value={getMemberName(snapshot, member_id)} />
        <DetailRow label="Returned" value={formatTimestamp(occurred_at)} />
        {note !== null && <DetailRow label="Note" value={note} />}
      </RowGroup>
      {isEditing && <DetailsSheet supplierReturn={supplierReturn} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

export function ReturnDetail({
  rows,
  supplierReturn,
  isPane,
}: ReturnProps & { rows: RowReader; isPane: boolean }): ReactNode {
  const { actor } = useSnapshot();
  return (
    <DetailFrame
      isPane={isPane}
      title={`Return to ${describeReturnSupplier(rows, supplierReturn)}`}
      subtitle={joinDetails(
        describeLocation(rows, supplierReturn.location_id),
        formatDate(supplierReturn.occurred_at),
      )}
      footer={actor.role === 'manager' && renderReturnActions(supplierReturn)}
    >
      <ScrollColumn>
        <ReturnSummary supplierReturn={supplierReturn} />
        <ReturnLines rows={rows} supplierReturn={supplierReturn} />
        <CreditList supplierReturn={supplierReturn} />
        <ReturnFacts supplierReturn={supplierReturn} />
        <UndoButton supplierReturn={supplierReturn} />
      </ScrollColumn>
    </DetailFrame>
  );
}
