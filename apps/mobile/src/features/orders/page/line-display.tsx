import { formatMoney, sumAmounts } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { ReactElement, ReactNode } from 'react';
import { useOrganization } from '@/data/hooks/use-client';
import { hasOpenRequests, LineRequestBadges } from '@/shared/requests/line-request-badges';
import { useIdSet } from '@/shared/use-id-set';
import { Badge } from '@/ui/badge';
import { CheckboxRow } from '@/ui/checkbox-row';
import type { TableColumn } from '@/ui/data-table';
import { Figure } from '@/ui/figure';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { TwoLineCell } from '@/ui/two-line-cell';
import type { LineTable } from '../orders-layout';
import { FlaggedRow, StaleLineNotice } from '../stale-lines';
import { usePackRounding } from '../use-pack-rounding';
import type { WaitingLine } from '../waiting-lines';

function describeQuantity({ line, product, qty }: WaitingLine): string {
  const quantity = `${formatQuantity(qty)} ${product.unit}`;
  return qty === line.qty_ordered ? quantity : `${formatQuantity(line.qty_ordered)} → ${quantity}`;
}

function buildLineColumns(
  currency: string,
  getDetail: (line: WaitingLine) => string,
): TableColumn<WaitingLine>[] {
  return [
    { title: 'For', weight: 1.2, getValue: (line) => line.locationName },
    {
      title: 'Part',
      weight: 3.6,
      getValue: (line) => line.product.name,
      render: (line) => (
        <Column fill gap="xs">
          <Row>
            <TwoLineCell text={line.product.name} detail={getDetail(line)} />
          </Row>
          {hasOpenRequests(line.line) && (
            <Row wrap gap="xs">
              <LineRequestBadges line={line.line} />
            </Row>
          )}
          {line.staleLine && <StaleLineNotice key={line.line.id} staleLine={line.staleLine} />}
        </Column>
      ),
    },
    {
      title: 'Order',
      weight: 1.6,
      isNumeric: true,
      getValue: (line) => line.qty,
      render: (line) => <TwoLineCell text={describeQuantity(line)} detail={line.packs} align="right" />,
    },
    {
      title: 'Cost',
      weight: 1.1,
      isNumeric: true,
      getValue: (line) => line.amount,
      render: (line) => (line.product.unit_cost === 0 ? 'Not priced' : formatMoney(line.amount, currency)),
    },
  ];
}

interface WaitingLineRowProps {
  item: WaitingLine;
  subtitle: string;
  onPress: () => void;
}

function WaitingLineRow({
  item: { line, product, qty, packs, staleLine },
  ...rowProps
}: WaitingLineRowProps): ReactNode {
  return (
    <FlaggedRow staleLine={staleLine}>
      <ListRow
        {...rowProps}
        title={product.name}
        trailing={<Figure value={formatQuantity(qty)} label={product.unit} />}
      >
        {hasOpenRequests(line) && <LineRequestBadges line={line} />}
        {packs !== undefined && <Badge label={packs} />}
        {qty !== line.qty_ordered && (
          <Badge label={`Up from ${formatQuantity(line.qty_ordered)}`} tone="accent" />
        )}
      </ListRow>
    </FlaggedRow>
  );
}

interface LineTableOptions extends Pick<LineTable<WaitingLine>, 'label' | 'items' | 'getHeading'> {
  getDetail: (line: WaitingLine) => string;
  /** On a phone. Defaults to `getDetail`. */
  getSubtitle?: (line: WaitingLine) => string;
  onPressItem: (line: WaitingLine) => void;
}

export function useLineTable({
  getDetail,
  getSubtitle = getDetail,
  ...table
}: LineTableOptions): LineTable<WaitingLine> {
  return {
    ...table,
    getKey: ({ line }) => line.id,
    columns: buildLineColumns(useOrganization().currency, getDetail),
    renderRow: (item) => (
      <WaitingLineRow item={item} subtitle={getSubtitle(item)} onPress={() => table.onPressItem(item)} />
    ),
  };
}

interface LineSelection {
  /** Every line, with the quantity to order. */
  allLines: WaitingLine[];
  /** Those of the checked groups. */
  lines: WaitingLine[];
  roundingCheckbox: ReactNode;
  /** Returns the checkbox that includes or excludes the groups of `groupLines`. */
  renderCheckbox: (groupLines: WaitingLine[], title: string, subtitle?: string) => ReactElement;
}

/** Lets the user choose proposals or suppliers, which start checked. A line without a group id is never rounded. */
export function useLineSelection(
  exactLines: WaitingLine[],
  getGroupId: (line: WaitingLine) => string | undefined,
): LineSelection {
  const { currency } = useOrganization();
  const exclusions = useIdSet();
  const isIncluded = (line: WaitingLine): boolean => !exclusions.ids.has(getGroupId(line) ?? '');
  const rounding = usePackRounding(exactLines, (line) => getGroupId(line) !== undefined && isIncluded(line));
  return {
    allLines: rounding.lines,
    lines: rounding.lines.filter(isIncluded),
    roundingCheckbox: rounding.checkbox,
    renderCheckbox: (groupLines, title, subtitle) => (
      <CheckboxRow
        key={`${title}:${groupLines[0]?.line.id}`}
        title={title}
        subtitle={subtitle}
        trailing={<Text variant="label">{formatMoney(sumAmounts(groupLines), currency)}</Text>}
        isChecked={groupLines.every(isIncluded)}
        onChange={(isChecked) =>
          exclusions.setIncluded(
            groupLines.flatMap((line) => getGroupId(line) ?? []),
            !isChecked,
          )
        }
      />
    ),
  };
}
