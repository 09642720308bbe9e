import { sortByText } from '@fti/domain/primitives/text';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { SelectRowContext } from './list-contexts';
import { getSingleStyle } from './single-style';
import { Text } from './text';
import { useColors } from './theme';
import { SIZE, SPACE } from './tokens';
import { Touchable } from './touchable';
import { setSortOrder, useSortOrder, type SortOrder } from './use-sort-order';
import { VirtualList } from './virtual-list';

export interface TableColumn<Item> {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  weight?: number;
  /** Aligns right. */
  isNumeric?: boolean;
  /** The header is only a label. */
  isUnsortable?: boolean;
  /** The sort key, which is also the cell's text unless `render` is given. */
  getValue: (item: Item) => string | number;
  render?: (item: Item) => ReactNode;
}

interface DataTableProps<Item> {
  label: string;
  columns: TableColumn<Item>[];
  items: readonly Item[];
  getKey: (item: Item) => string;
  empty: ReactElement;
  onPressItem?: (item: Item) => void;
  selectedKey?: string;
  /** The caller has already put `items` in the order of `useSortOrder`, for example on the server. */
  isPresorted?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: SIZE.compactTarget, paddingHorizontal: SPACE.sm },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minWidth: 0,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  numericCell: { justifyContent: 'flex-end' },
});

function getCellStyle({
  weight = 1,
  isNumeric,
}: Pick<TableColumn<never>, 'weight' | 'isNumeric'>): StyleProp<ViewStyle> {
  return [styles.cell, getSingleStyle('flex', weight), isNumeric && styles.numericCell];
}

function sortItems<Item>(
  items: readonly Item[],
  column: TableColumn<Item>,
  direction: SortOrder['direction'],
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  if (items.some((item) => typeof column.getValue(item) === 'string'))
    return sortByText(items, (item) => String(column.getValue(item)), sign);
  return items
    .map((item) => ({ item, value: Number(column.getValue(item)) }))
    .sort((left, right) => sign * (left.value - right.value))
    .map(({ item }) => item);
}

function TableCell<Item>({ column, item }: { column: TableColumn<Item>; item: Item }): ReactNode {
  const content = column.render ? column.render(item) : String(column.getValue(item));
  return (
    <View role="cell" style={getCellStyle(column)}>
      {typeof content === 'string' ? (
        <Text variant="detail" numberOfLines={2}>
          {content}
        </Text>
      ) : (
        content
      )}
    </View>
  );
}

/** A sortable table with a fixed header, for desk size. It fills its parent. */
export function DataTable<Item>({
  label,
  columns,
  items,
  getKey,
  empty,
  onPressItem,
  selectedKey,
  isPresorted,
}: DataTableProps<Item>): ReactNode {
  const colors = useColors();
  const onSelectRow = useContext(SelectRowContext);
  const sortOrder = useSortOrder();
  const sortColumn = columns.find((column) => column.title === sortOrder?.title);
  const sortedItems = useMemo(
    () =>
      sortColumn && sortOrder && !isPresorted ? sortItems(items, sortColumn, sortOrder.direction) : items,
    [items, sortColumn, sortOrder, isPresorted],
  );
  if (items.length === 0) return empty;

  function renderHeaderCell(column: TableColumn<Item>): ReactElement {
    const direction = column === sortColumn ? sortOrder?.direction : undefined;
    const toggleOrder = (): void =>
      setSortOrder({
        title: column.title,
        direction: direction === 'ascending' ? 'descending' : 'ascending',
      });
    return (
      <Touchable
        key={column.title}
        role="columnheader"
        aria-sort={direction}
        disabled={column.isUnsortable}
        onPress={toggleOrder}
        style={getCellStyle(column)}
      >
        <Text
          variant="overline"
          color={direction ? 'accent' : 'muted'}
          align={column.isNumeric ? 'right' : 'left'}
        >
          {column.title}
        </Text>
        {direction && (
          <Icon glyph={direction === 'ascending' ? ArrowUp : ArrowDown} color="accent" size="smallIcon" />
        )}
      </Touchable>
    );
  }

  function renderRow(item: Item): ReactElement {
    const style = [
      styles.row,
      { backgroundColor: getKey(item) === selectedKey ? colors.accentSoft : colors.surface },
    ];
    const cells = columns.map((column) => <TableCell key={column.title} column={column} item={item} />);
    if (!onPressItem)
      return (
        <View role="row" tabIndex={0} style={style}>
          {cells}
        </View>
      );
    const pressRow = (): void => {
      onSelectRow?.();
      onPressItem(item);
    };
    return (
      <Touchable role="row" onPress={pressRow} style={style}>
        {cells}
      </Touchable>
    );
  }

  return (
    <Column fill role="table" aria-label={label}>
      <View role="row" style={[styles.row, { backgroundColor: colors.surfaceRaised }]}>
        {columns.map(renderHeaderCell)}
      </View>
      <VirtualList items={sortedItems} getKey={getKey} renderItem={renderRow} empty={empty} />
    </Column>
  );
}
