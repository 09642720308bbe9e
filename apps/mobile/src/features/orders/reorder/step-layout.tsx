import type { ReactElement, ReactNode } from 'react';
import { DataTable, type TableColumn } from '@/ui/data-table';
import { Column } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Pane } from '@/ui/pane';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useIsDesk } from '@/ui/theme';
import { VirtualList } from '@/ui/virtual-list';
import { StepBar, type ReorderStep } from './step-bar';

interface StepLayoutProps<Item> {
  step: ReorderStep;
  /** Beside the lines at desk size, and above them on a phone. */
  controls: ReactNode;
  /** One keyed row for each order, under `controls`. */
  orderRows?: ReactElement[];
  footer: ReactNode;
  label: string;
  items: Item[];
  getKey: (item: Item) => string;
  empty: ReactElement;
  /** For desk size. */
  columns: TableColumn<Item>[];
  onPressItem?: (item: Item) => void;
  /** For a phone, where consecutive items share their heading. */
  getHeading: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** The step's sheets. */
  children: ReactNode;
}

export function StepLayout<Item>({
  step,
  controls,
  orderRows = [],
  footer,
  getHeading,
  renderRow,
  children,
  ...table
}: StepLayoutProps<Item>): ReactNode {
  const isDesk = useIsDesk();
  const headings = table.items.map(getHeading);
  const content = isDesk ? (
    <SplitView
      list={
        <Pane footer={footer}>
          <StepBar step={step} />
          <VirtualList
            items={orderRows}
            getKey={(row) => String(row.key)}
            renderItem={(row) => row}
            header={
              <Column padding="lg" gap="lg">
                {controls}
              </Column>
            }
            empty={<></>}
          />
        </Pane>
      }
      detail={<DataTable {...table} />}
    />
  ) : (
    <>
      <StepBar step={step} />
      <VirtualList
        items={table.items.map((item, index) => ({
          item,
          startsSection: headings[index] !== headings[index - 1],
        }))}
        getKey={({ item }) => table.getKey(item)}
        header={
          <Column padding="md" gap="lg">
            {controls}
            {orderRows.length > 0 && <PagedRowGroup>{orderRows}</PagedRowGroup>}
          </Column>
        }
        renderItem={({ item, startsSection }) => (
          <>
            {startsSection && <ListHeading title={getHeading(item)} />}
            {renderRow(item)}
          </>
        )}
        empty={table.empty}
      />
    </>
  );
  return (
    <Screen isWide layout="fill" title="Reorder" footer={!isDesk && footer}>
      {content}
      {children}
    </Screen>
  );
}
