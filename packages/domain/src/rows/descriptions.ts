import { formatQuantity } from '../primitives/quantity';
import type { RowReader } from './row-store';

export function describeProduct(rows: RowReader, productId: string): string {
  return rows.getRow('products', productId)?.name ?? 'a part';
}

export function describeBinProduct(rows: RowReader, binId: string): string {
  const bin = rows.getRow('bins', binId);
  return bin ? describeProduct(rows, bin.product_id) : 'a part';
}

export function describeProperty(rows: RowReader, propertyId: string): string {
  return rows.getRow('properties', propertyId)?.label ?? 'a property';
}

export function describeLocation(rows: RowReader, locationId: string): string {
  return rows.getRow('locations', locationId)?.name ?? 'a location';
}

type DescribedLine = { bin_id?: string; product_id?: string; qty: number };

/** For example "2 × 1/2 in. PEX elbow". */
export function describeBinLine(rows: RowReader, { bin_id = '', product_id, qty }: DescribedLine): string {
  const name = product_id ? describeProduct(rows, product_id) : describeBinProduct(rows, bin_id);
  return `${formatQuantity(qty)} × ${name}`;
}

/** For example "2 × 1/2 in. PEX elbow and 3 more". */
export function describeBinLines(rows: RowReader, lines: readonly DescribedLine[]): string {
  const [firstLine] = lines;
  if (!firstLine) return 'no parts';
  const description = describeBinLine(rows, firstLine);
  return lines.length === 1 ? description : `${description} and ${lines.length - 1} more`;
}

export function describeOrder(rows: RowReader, orderId: string): string {
  const order = rows.getRow('orders', orderId);
  return order ? `the order for ${describeLocation(rows, order.location_id)}` : 'an order';
}

export function describeSupplier(rows: RowReader, supplierId: string): string {
  return rows.getRow('suppliers', supplierId)?.name ?? 'a supplier';
}

export function describeTemplate(rows: RowReader, templateId: string): string {
  const template = rows.getRow('van_templates', templateId);
  return template ? `the template ${template.name}` : 'a template';
}
