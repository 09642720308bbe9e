import { getCurrentBin, getLedgerBin } from '@fti/domain/ledger/bin-links';
import { addQuantities } from '@fti/domain/primitives/quantity';
import { formatCount } from '@fti/domain/primitives/text';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { RowReader } from '@fti/domain/rows/row-store';
import { convertQuantity } from '@fti/domain/rows/unit-conversion';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useClient, useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { RecordShortageButton } from '@/shared/stock/record-shortage-button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { DelayedButton } from '@/ui/delayed-button';
import { EmptyState } from '@/ui/empty-state';
import { StatisticStrip } from '@/ui/figure';
import { Column } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { QuantitySheet } from '@/ui/quantity-sheet';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { DiscardButton } from './discard-button';
import { ReviewCauses, type ReviewCausesProps } from './review-causes';
import { listReviewLines, reviseEntry } from './review-lines';
import type { CountForm } from './use-count-form';
import { VarianceRow } from './variance-row';
import { summarizeVariances, type VarianceLine } from './variances';

function getConfirmLabel({ values, canBeOpeningStock }: CountForm, lines: VarianceLine[]): string {
  if (values.isOpeningStock && canBeOpeningStock) return 'Confirm opening stock';
  const adjustmentCount = lines.filter((line) => line.variance !== 0 && !line.needsRecount).length;
  return adjustmentCount === 0 ? 'Confirm count' : `Confirm ${formatCount(adjustmentCount, 'adjustment')}`;
}

function ReviewHeader({ form, lines, onRevise }: ReviewCausesProps): ReactNode {
  const { currency } = useOrganization();
  const recountCount = lines.filter((line) => line.needsRecount).length;
  return (
    <Column padding="lg" gap="md">
      <RowGroup>
        <StatisticStrip statistics={summarizeVariances(lines, currency)} />
        {form.canBeOpeningStock && (
          <CheckboxRow
            title="This is opening stock"
            subtitle="The first count here can be received instead of adjusted, so it costs no points."
            isChecked={form.values.isOpeningStock}
            onChange={(isChecked) => form.setValue('isOpeningStock', isChecked)}
          />
        )}
      </RowGroup>
      {recountCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(recountCount, 'bin needs', 'bins need')} a recount`}
          message="More has gone out since than you counted. The stock there stays as it is until it is counted again."
        />
      )}
      <ReviewCauses form={form} lines={lines} onRevise={onRevise} />
      <Text variant="detail" color="muted">
        Tap a bin to recount. Managers see both counts.
      </Text>
    </Column>
  );
}

/** Returns what the books hold now, in the unit of `binId`, which may have been replaced. */
function calculateCurrentQuantity(rows: RowReader, binId: string): number {
  const { quantity, product_id } = getCurrentBin(rows, binId);
  return convertQuantity(rows, quantity, product_id, getLedgerBin(rows, binId).product_id);
}

export function ReviewStep({ form }: { form: CountForm }): ReactNode {
  const { location, values, setValue, submittedCount, confirm } = form;
  const { clock } = useClient().replica;
  const snapshot = useSnapshot();
  const [recountLine, setRecountLine] = useState<VarianceLine>();
  const lines = useMemo(
    () => listReviewLines(snapshot, values.entries, submittedCount),
    [snapshot, values.entries, submittedCount],
  );

  function reviseLine(binId: string, counted: number, recountedAt?: Timestamp): void {
    setValue('entries', (entries) => reviseEntry(snapshot, entries, { binId, counted, recountedAt }));
  }

  function renderLine(line: VarianceLine): ReactElement {
    const isShortage = line.variance < 0 && !line.needsRecount && !values.isOpeningStock;
    return (
      <>
        <VarianceRow line={line} onPress={() => setRecountLine(line)} />
        {isShortage && <RecordShortageButton binId={line.binId} quantity={-line.variance} />}
      </>
    );
  }

  const footer = (
    <>
      <ErrorNotice message={confirm.error ?? form.confirmAndOpen.error} />
      <DelayedButton label={getConfirmLabel(form, lines)} onPress={confirm.run} />
    </>
  );
  return (
    <Screen
      title="Variances"
      subtitle={location.name}
      layout="fill"
      headerAction={<DiscardButton form={form} />}
      footer={footer}
    >
      <VirtualList
        items={lines}
        getKey={(line) => line.binId}
        header={<ReviewHeader form={form} lines={lines} onRevise={reviseLine} />}
        renderItem={renderLine}
        empty={
          <EmptyState
            icon={ClipboardList}
            title="The counted bins are not available"
            message="Abandon this count and start a new one."
          />
        }
      />
      {recountLine && (
        <QuantitySheet
          title={`Recount ${recountLine.productName}`}
          value={Math.max(
            addQuantities(calculateCurrentQuantity(snapshot, recountLine.binId), recountLine.variance),
            0,
          )}
          allowsZero
          onSubmit={(counted) => reviseLine(recountLine.binId, counted, clock.getTimestamp())}
          onClose={() => setRecountLine(undefined)}
        />
      )}
    </Screen>
  );
}
