import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/ui/button';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Pane } from '@/ui/pane';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';

export interface OrdersFrame {
  title: string;
  subtitle?: string;
  /** The filters, above everything else. */
  bar?: ReactNode;
  /** The selected record. At desk size it replaces the table. */
  selection?: ReactNode;
  onCloseSelection?: () => void;
}

/** The lines of all the listed orders. */
export interface LineTable<Item> {
  label: string;
  items: Item[];
  getKey: (item: Item) => string;
  /** For desk size. */
  columns: TableColumn<Item>[];
  onPressItem?: (item: Item) => void;
  /** For a phone, where consecutive items share their heading. */
  getHeading: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

interface OrdersLayoutProps<Item> extends OrdersFrame {
  controls?: ReactNode;
  /** One keyed row for each order, under `controls`. */
  rows: ReactElement[];
  rowsFooter?: ReactElement;
  table?: LineTable<Item>;
  /** Shown when `table` has no items or, without a table, when there are no `rows`. */
  empty: ReactElement;
  footer?: ReactNode;
  /** Sheets. */
  children?: ReactNode;
}

const NO_SELECTION_STATE = (
  <EmptyState icon={ShoppingCart} title="Choose an order" message="Its parts appear here." />
);

/** Orders beside their lines at desk size, and above them on a phone. */
export function OrdersLayout<Item>(props: OrdersLayoutProps<Item>): ReactNode {
  const { controls, rows, table, empty, footer } = props;
  const isDesk = useIsDesk();
  const isStacked = table !== undefined && !isDesk;
  const header = (
    <Column padding="md" gap="lg">
      {controls}
      {isStacked && rows.length > 0 && <PagedRowGroup>{rows}</PagedRowGroup>}
    </Column>
  );
  const headings = isStacked ? table.items.map(table.getHeading) : [];
  const list = isStacked ? (
    <VirtualList
      items={table.items.map((item, index) => ({ item, isFirst: headings[index] !== headings[index - 1] }))}
      getKey={({ item }) => table.getKey(item)}
      header={header}
      renderItem={({ item, isFirst }) => (
        <>
          {isFirst && <ListHeading title={table.getHeading(item)} />}
          {table.renderRow(item)}
        </>
      )}
      empty={empty}
    />
  ) : (
    <VirtualList
      items={rows}
      getKey={(row) => String(row.key)}
      renderItem={(row) => row}
      header={controls ? header : undefined}
      footer={props.rowsFooter}
      empty={table ? <></> : empty}
    />
  );
  const paneFooter =
    table && props.selection && props.onCloseSelection ? (
      <Button label="Back to all parts" variant="secondary" onPress={props.onCloseSelection} />
    ) : (
      footer
    );
  return (
    <Screen isWide layout="fill" title={props.title} subtitle={props.subtitle} footer={!isDesk && footer}>
      {props.bar}
      <SplitView
        list={isDesk ? <Pane footer={paneFooter}>{list}</Pane> : list}
        detail={props.selection ?? (table ? <DataTable {...table} empty={empty} /> : NO_SELECTION_STATE)}
        onClose={props.onCloseSelection}
      />
      {props.children}
    </Screen>
  );
}
