import { FREE_REDUCTION_HOURS } from '@fti/domain/commands/corrections/correct-issue';
import { listIssuedQuantities } from '@fti/domain/commands/corrections/issue-lines';
import { calculateValue, formatMoney, sumValues } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import { describeLocation } from '@fti/domain/rows/descriptions';
import { POINTS_PER_ISSUE } from '@fti/domain/score/penalties';
import { getExpiryTime } from '@fti/domain/score/window';
import { listSerialNumbers } from '@fti/domain/serial-numbers/serial-entries';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useHistoryRecord } from '@/data/hooks/use-history-record';
import { listMovementEntries, listNamedIssueLines, type NamedIssueLine } from '@/data/queries/movements';
import { SaveKitButton } from '@/shared/kits/save-kit-button';
import { SerialNumberRows } from '@/shared/serial-numbers/serial-number-section';
import { MovementSection } from '@/shared/stock/movement-list';
import { PendingBadge } from '@/ui/badge';
import { Figure } from '@/ui/figure';
import { DetailRow, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { CorrectButton } from './correct-button';
import { PropertySection } from './property-section';
import { RecordFacts } from './record-facts';
import { UnavailableRecordScreen } from './unavailable-record-screen';

function IssuedParts({ lines, isPending }: { lines: NamedIssueLine[]; isPending: boolean }): ReactNode {
  const snapshot = useSnapshot();
  const { currency } = useOrganization();
  const valuedLines = lines.map((line) => ({
    ...line,
    value: calculateValue(line.issuedQuantity, line.movement.unit_cost),
  }));
  return (
    <Section title="Parts" action={isPending && <PendingBadge />}>
      <RowGroup>
        {valuedLines.map(({ movement, productName, issuedQuantity, value }) => (
          <ListRow
            key={movement.id}
            title={productName}
            subtitle={joinDetails(
              formatMoney(value, currency),
              issuedQuantity < -movement.qty_delta && `lowered from ${formatQuantity(-movement.qty_delta)}`,
            )}
            trailing={
              <Figure
                value={formatQuantity(issuedQuantity)}
                label={snapshot.getRow('products', movement.product_id)?.unit ?? ''}
              />
            }
            onPress={() => router.push(`/movements/${movement.id}`)}
          />
        ))}
        <DetailRow
          label="Total"
          value={formatMoney(sumValues(valuedLines.map(({ value }) => value)), currency)}
        />
      </RowGroup>
    </Section>
  );
}

export function IssueDetailScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: issue, rows, query } = useHistoryRecord('issues', id);
  if (!issue) return <UnavailableRecordScreen subject="issue" query={query} />;
  const lines = listNamedIssueLines(rows, id);
  const quantities = listIssuedQuantities(rows, id);
  const openProperty = (): void => router.push(`/properties/${issue.property_id}`);
  return (
    <Screen
      title="Issue"
      subtitle={describeLocation(rows, issue.location_id)}
      footer={!issue.undone_at && <CorrectButton issue={issue} />}
    >
      {issue.undone_at && (
        <Notice tone="neutral" title="This issue was undone" message="Every part went back into stock." />
      )}
      {issue.late_reduction_at && (
        <Notice
          tone="warning"
          title={`Lowered after more than ${FREE_REDUCTION_HOURS} hours`}
          message={`That costs ${POINTS_PER_ISSUE} points until ${formatDate(getExpiryTime(issue.late_reduction_at))}.`}
        />
      )}
      {(issue.property_id !== null || !issue.undone_at) && (
        <PropertySection
          propertyId={issue.property_id}
          onPress={issue.property_id === null ? undefined : openProperty}
        />
      )}
      <IssuedParts lines={lines} isPending={snapshot.isPending('issues', id)} />
      <SerialNumberRows
        quantities={quantities}
        entries={listSerialNumbers(rows, id)}
        onPress={() => router.push(`/issues/correct?issue=${id}&edit=serials`)}
      />
      <RecordFacts
        record={issue}
        jobNumber={issue.job_number}
        isSynced={lines.every(({ movement }) => movement.synced)}
      />
      <MovementSection
        title="Corrections"
        entries={listMovementEntries(rows, { issue_id: id }).filter(
          ({ movement }) => movement.reverses_movement_id,
        )}
      />
      {!issue.undone_at && <SaveKitButton quantities={quantities} />}
    </Screen>
  );
}
