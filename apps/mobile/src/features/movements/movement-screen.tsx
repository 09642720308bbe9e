import { validateReversible } from '@fti/domain/commands/corrections/reverse-movement';
import { isAdjustment } from '@fti/domain/commands/reviews/review-movement';
import { calculateValue, formatMoney, formatUnitCost } from '@fti/domain/primitives/money';
import { describeLocation, describeProduct } from '@fti/domain/rows/descriptions';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Movement } from '@fti/domain/rows/stock';
import { router, useLocalSearchParams } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useIsOffline, useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useHistoryRecord } from '@/data/hooks/use-history-record';
import { listMovementEntries, toMovementEntry, type MovementEntry } from '@/data/queries/movements';
import { describeMovedQuantity, describeMovement } from '@/shared/stock/movement-descriptions';
import { MovementSection, renderMovementBadges } from '@/shared/stock/movement-list';
import { Button } from '@/ui/button';
import { StatisticStrip } from '@/ui/figure';
import { Row } from '@/ui/layout';
import { DetailRow, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { DetailFrame } from '@/ui/pane';
import { RowGroup, Section } from '@/ui/panel';
import { QueryState } from '@/ui/query-state';
import { ScrollColumn } from '@/ui/screen';
import { CorrectButton } from './correct-button';
import { listMovementLinks } from './movement-links';
import { RecordFacts } from './record-facts';
import { ReviewButton, ReviewNotice } from './review';
import { UnavailableRecordScreen } from './unavailable-record-screen';

function MovementSummary({ rows, entry }: { rows: RowReader; entry: MovementEntry }): ReactNode {
  const { currency } = useOrganization();
  const { product_id, qty_delta, unit_cost } = entry.movement;
  return (
    <RowGroup>
      <ListRow
        title={describeProduct(rows, product_id)}
        subtitle={describeMovement(rows, entry)}
        onPress={() => router.push(`/products/${product_id}`)}
      >
        {renderMovementBadges(entry)}
      </ListRow>
      <StatisticStrip
        statistics={[
          { label: 'Quantity', value: describeMovedQuantity(rows, entry.movement), color: 'accent' },
          { label: 'Value', value: formatMoney(calculateValue(Math.abs(qty_delta), unit_cost), currency) },
        ]}
      />
      <DetailRow label="Unit cost" value={formatUnitCost(unit_cost, currency)} />
    </RowGroup>
  );
}

function RelatedMovements({ rows, movement }: { rows: RowReader; movement: Movement }): ReactNode {
  const isIssue = movement.type === 'issue';
  const getEntries = (id: string | null): MovementEntry[] => {
    const linkedMovement = id === null ? undefined : rows.getRow('movements', id);
    return linkedMovement ? [toMovementEntry(rows, linkedMovement)] : [];
  };
  const offsetEntries = listMovementEntries(rows, { offsets_movement_id: movement.id });
  return (
    <>
      <MovementSection
        title={isIssue ? 'Corrects' : 'Reverses'}
        entries={getEntries(movement.reverses_movement_id)}
      />
      <MovementSection
        title={isIssue ? 'Corrected by' : 'Reversed by'}
        entries={listMovementEntries(rows, { reverses_movement_id: movement.id })}
      />
      {(movement.offsets_movement_id !== null || offsetEntries.length > 0) && (
        <Notice
          tone="accent"
          title="The bin did not change"
          message="These parts moved before a count but were recorded after it. The count already included them, so only its variance was updated."
        />
      )}
      <MovementSection title="The late entry" entries={getEntries(movement.offsets_movement_id)} />
      <MovementSection title="Already counted" entries={offsetEntries} />
    </>
  );
}

function ReverseButton({ movement, isSecondary }: { movement: Movement; isSecondary: boolean }): ReactNode {
  return (
    <Button
      fill
      label="Reverse"
      icon={isSecondary ? undefined : Undo}
      variant={isSecondary ? 'secondary' : 'primary'}
      blockedReason={useIsOffline() ? 'Reversing needs a connection' : undefined}
      onPress={() => router.push(`/movements/${movement.id}/reverse`)}
    />
  );
}

function renderActions(rows: RowReader, { movement, issue }: MovementEntry, isManager: boolean): ReactNode {
  if (issue && !issue.undone_at) return <CorrectButton issue={issue} />;
  const canReverse = isManager && validateReversible(rows, movement) === undefined;
  const canReview = isManager && isAdjustment(movement) && !rows.getRow('movement_reviews', movement.id);
  if (!canReverse && !canReview) return null;
  return (
    <Row>
      {canReverse && <ReverseButton movement={movement} isSecondary={canReview} />}
      {canReview && <ReviewButton rows={rows} movement={movement} />}
    </Row>
  );
}

function MovementDetail({
  rows,
  movement,
  isPane,
}: {
  rows: RowReader;
  movement: Movement;
  isPane: boolean;
}): ReactNode {
  const isManager = useSnapshot().actor.role === 'manager';
  const entry = toMovementEntry(rows, movement);
  return (
    <DetailFrame
      isPane={isPane}
      title="Movement"
      subtitle={describeLocation(rows, movement.location_id)}
      footer={renderActions(rows, entry, isManager)}
    >
      <ScrollColumn>
        <ReviewNotice rows={rows} movement={movement} />
        <MovementSummary rows={rows} entry={entry} />
        <RecordFacts record={movement} jobNumber={entry.issue?.job_number} isSynced={movement.synced} />
        <RelatedMovements rows={rows} movement={movement} />
        <Section title="Linked records">
          <RowGroup>
            {listMovementLinks(rows, movement, isManager).map(({ href, ...link }) => (
              <ListRow key={link.title} {...link} onPress={href ? () => router.push(href) : undefined} />
            ))}
          </RowGroup>
        </Section>
      </ScrollColumn>
    </DetailFrame>
  );
}

/** A movement beside a table. */
export function MovementPane({ id }: { id: string }): ReactNode {
  const { record: movement, rows, query } = useHistoryRecord('movements', id);
  if (movement) return <MovementDetail rows={rows} movement={movement} isPane />;
  const error = query.data ? 'It was not found. Choose another one.' : query.error;
  return <QueryState subject="the movement" error={error} onRetry={query.refetch} />;
}

export function MovementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: movement, rows, query } = useHistoryRecord('movements', id);
  if (!movement) return <UnavailableRecordScreen subject="movement" query={query} />;
  return <MovementDetail rows={rows} movement={movement} isPane={false} />;
}
