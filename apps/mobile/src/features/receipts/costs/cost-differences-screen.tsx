import type { ResolveCostDifferencesPayload } from '@fti/domain/commands/receipts/resolve-cost-differences';
import { formatUnitCost } from '@fti/domain/primitives/money';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { formatDate } from '@fti/domain/primitives/time';
import { listCostDifferences, type CostDifference } from '@fti/domain/receipts/cost-differences';
import { RETENTION_DAYS } from '@fti/domain/rows/tables';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useAction } from '@/data/hooks/use-action';
import { useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { useIdSet } from '@/shared/use-id-set';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { useIsDesk } from '@/ui/theme';
import { useShowToast } from '@/ui/toast';
import { VirtualList } from '@/ui/virtual-list';

type Resolution = ResolveCostDifferencesPayload['resolution'];

const NO_DIFFERENCES_STATE = (
  <EmptyState
    icon={CircleCheck}
    title="No cost differences"
    message={`A part shows here for ${RETENTION_DAYS} days when a receipt or an invoice paid another price than its catalog cost.`}
  />
);

function ChangeBadge({ difference: { product, unitCost } }: { difference: CostDifference }): ReactNode {
  if (product.unit_cost === 0) return <Badge label="Unpriced" />;
  const percent = Math.round((unitCost / product.unit_cost - 1) * 100);
  const isHigher = unitCost > product.unit_cost;
  const sizeText = percent === 0 ? 'Under 1%' : `${Math.abs(percent)}%`;
  return (
    <Badge label={`${sizeText} ${isHigher ? 'more' : 'less'}`} tone={isHigher ? 'warning' : 'success'} />
  );
}

interface DifferenceRowProps {
  difference: CostDifference;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onResolve: (resolution: Resolution) => void;
}

function DifferenceRow({ difference, isSelected, onSelect, onResolve }: DifferenceRowProps): ReactNode {
  const { product, line, unitCost } = difference;
  const { currency } = useOrganization();
  const isDesk = useIsDesk();
  const receipt = useSnapshot().getRow('receipts', line.receipt_id);
  const Stack = isDesk ? Row : Column;
  const priceText = `Paid ${formatUnitCost(unitCost, currency)}, catalog ${formatUnitCost(product.unit_cost, currency)}`;
  return (
    <Panel flush>
      <Stack role="group" aria-label={product.name} gap="none">
        <Column fill={isDesk}>
          <CheckboxRow
            title={product.name}
            subtitle={joinDetails(
              priceText,
              receipt?.vendor_text,
              line.closed_at && formatDate(line.closed_at),
            )}
            trailing={<ChangeBadge difference={difference} />}
            isChecked={isSelected}
            onChange={onSelect}
          />
        </Column>
        <Row padding="sm" justify="flex-end" wrap={!isDesk}>
          <Button
            shape="compact"
            label="Receipt"
            variant="plain"
            onPress={() => router.push(`/receipts/${line.receipt_id}`)}
          />
          <Button shape="compact" label="Dismiss" variant="plain" onPress={() => onResolve('dismiss')} />
          <Button
            shape="compact"
            label="Update cost"
            variant="secondary"
            onPress={() => onResolve('update')}
          />
        </Row>
      </Stack>
    </Panel>
  );
}

export function CostDifferencesScreen(): ReactNode {
  const snapshot = useSnapshot();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const selection = useIdSet();
  const differences = listCostDifferences(snapshot, snapshot.listRows('receipt_lines'));
  const lineIds = differences.map(({ line }) => line.id);
  const selectedIds = lineIds.filter((id) => selection.ids.has(id));
  const resolve = useAction(async (receipt_line_ids: string[], resolution: Resolution) => {
    await submitCommand({ kind: 'resolve_cost_differences', receipt_line_ids, resolution });
    const costCount = formatCount(receipt_line_ids.length, 'cost');
    showToast({ message: resolution === 'update' ? `Updated ${costCount}` : `Kept ${costCount}` });
  });
  const footer = differences.length > 0 && (
    <>
      <ErrorNotice message={resolve.error} />
      <Row>
        {selectedIds.length > 0 && (
          <Button
            fill
            label={`Dismiss ${selectedIds.length}`}
            variant="secondary"
            onPress={() => resolve.run(selectedIds, 'dismiss')}
          />
        )}
        <Button
          fill
          label={`Update ${formatCount(selectedIds.length, 'cost')}`}
          blockedReason={selectedIds.length === 0 ? 'Tick parts to update several' : undefined}
          onPress={() => resolve.run(selectedIds, 'update')}
        />
      </Row>
    </>
  );
  return (
    <Screen isWide title="Cost differences" layout="fill" footer={footer}>
      {differences.length > 1 && (
        <>
          <CheckboxRow
            title={`All ${differences.length} parts`}
            isChecked={selectedIds.length === differences.length}
            onChange={(isChecked) => selection.setIncluded(lineIds, isChecked)}
          />
          <Divider />
        </>
      )}
      <VirtualList
        items={differences}
        getKey={({ line }) => line.id}
        renderItem={(difference) => (
          <DifferenceRow
            difference={difference}
            isSelected={selection.ids.has(difference.line.id)}
            onSelect={(isSelected) => selection.setIncluded([difference.line.id], isSelected)}
            onResolve={(resolution) => resolve.run([difference.line.id], resolution)}
          />
        )}
        empty={NO_DIFFERENCES_STATE}
      />
    </Screen>
  );
}
