import { formatMoney, sumValues } from '@fti/domain/primitives/money';
import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { calculateProductStock, type ProductStock } from '@fti/domain/rows/product-stock';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useClient, useOrganization, useSnapshot } from '@/data/hooks/use-client';
import { predictCommand } from '@/data/replica/prediction';
import { describeUnitCost } from '@/shared/stock/stock-descriptions';
import { DetailRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/panel';
import { formatChange } from './change-descriptions';

type StockedProduct = Product & ProductStock;

interface StockEffect {
  before: StockedProduct[];
  after: StockedProduct;
}

/** Predicts what `command` does to the stock of `products`, which it leaves as one part, or why it is refused. */
export function useStockEffect(
  command: CommandInput | undefined,
  products: [Product, ...Product[]],
): { effect?: StockEffect; refusal?: string } {
  const client = useClient();
  const snapshot = useSnapshot();
  if (!command) return {};
  const predictedRows = new RowOverlay(snapshot);
  const rejection = predictCommand(predictedRows, client.buildCommand(command), snapshot.actor);
  if (rejection) return { refusal: rejection.message };
  const addStock = (rows: RowReader, product: Product): StockedProduct => {
    const currentProduct = getCurrentRow(rows, 'products', product.id) ?? product;
    return { ...currentProduct, ...calculateProductStock(rows, currentProduct) };
  };
  return {
    effect: {
      before: products.map((product) => addStock(snapshot, product)),
      after: addStock(predictedRows, products[0]),
    },
  };
}

/** Shows stock, cost and value before and after. It renders nothing without an `effect`. */
export function StockEffectSummary({ effect }: { effect: StockEffect | undefined }): ReactNode {
  const { currency } = useOrganization();
  if (!effect) return null;
  const { before, after } = effect;
  const describeStock = ({ quantity, unit }: StockedProduct): string => `${formatQuantity(quantity)} ${unit}`;
  const describeCost = (product: Product): string => describeUnitCost(product, currency);
  const previousValue = sumValues(before.map(({ value }) => value));
  const valueChange = previousValue.neg().plus(after.value).round(2);
  return (
    <>
      <RowGroup>
        <DetailRow
          label="On hand"
          value={formatChange(before.map(describeStock).join(' + '), describeStock(after))}
        />
        <DetailRow
          label="Unit cost"
          value={formatChange(
            Array.from(new Set(before.map(describeCost))).join(' and '),
            describeCost(after),
          )}
        />
        <DetailRow
          label="Stock value"
          value={formatChange(formatMoney(previousValue, currency), formatMoney(after.value, currency))}
        />
      </RowGroup>
      {!valueChange.eq(0) && (
        <Notice
          tone="warning"
          title={`Stock value ${valueChange.lt(0) ? 'falls' : 'rises'} by ${formatMoney(valueChange.abs(), currency)}`}
          message="The part's changes will show your name. Past movements keep the cost they had."
        />
      )}
    </>
  );
}
