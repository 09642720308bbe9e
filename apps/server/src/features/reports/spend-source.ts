import { DUPLICATE_REASON } from '@fti/domain/receipts/receipt';
import { MISSING_VALUE } from '@fti/domain/wire/history';
import { MOVEMENT_FLOW_SQL } from '../history/movement-flow';
import { buildVendorGroupSql, buildVendorNameSql } from '../history/vendor-group';
import {
  buildLocationCondition,
  buildPeriodCondition,
  MOVEMENT_SCOPE,
  type ReportSource,
} from './report-source';

// Each of the next queries selects `location_id`, `document_type`, `document_id`, `measure` and `amount`.

// An invoice replaces its order's delivery in the ledger, so the ledger holds each purchase once. What a return took
// out is left to its credits. A reversal from before returns were recorded stands for its credit.
const PURCHASES_SQL = `
  select purchase.location_id, case when receipt_id is null then 'order' else 'receipt' end as document_type,
    coalesce(receipt_id, order_lines.order_id) as document_id,
    case when flow = 'returned' then 'credit' when receipt_id is null then 'order' else 'receipt' end as measure,
    sum(case when flow = 'returned' then -value else value end) as amount
  from (
    select location_id, receipt_id, order_line_id, qty_delta * unit_cost as value, ${MOVEMENT_FLOW_SQL} as flow
    from movements
    where type in ('receive', 'receipt_scan') and supplier_return_id is null and ${MOVEMENT_SCOPE} offset 0
  ) purchase
  left join order_lines on order_lines.id = order_line_id
  where flow <> 'opening_stock'
  group by 1, 2, 3, 4`;

const OPEN_ORDERS_SQL = `
  select orders.location_id, 'order', orders.id, 'open_order',
    sum((qty_ordered - qty_received - qty_written_off) * coalesce(order_lines.unit_cost, products.unit_cost))
  from orders
  join order_lines on order_id = orders.id and not removed and order_lines.closed_at is null
  join products on products.id = product_id
  where status in ('sent', 'partially_received') and ${buildPeriodCondition('sent_at')} and ${buildLocationCondition('orders')}
  group by orders.location_id, orders.id`;

/** A credit that names an accepted receipt has the earlier of their two days, so naming it moves nothing between months. */
const CREDITS_CTE = `credits as materialized (
  select supplier_returns.location_id, supplier_returns.id as return_id, receipt_id, amount,
    least((select accepted_at from receipts where id = receipt_id), credited_at) as credited_at
  from supplier_returns,
    jsonb_to_recordset(credits) as credit (amount numeric, receipt_id uuid, credited_at timestamptz, replaced_by uuid)
  where replaced_by is null)`;

const RETURN_CREDITS_SQL = `
  select location_id, 'return', return_id, 'credit', amount from credits
  where ${buildPeriodCondition('credited_at')} and ${buildLocationCondition('credits')}`;

// A receipt refunds its negative lines. A credit memo credits all of its lines, or its total when a fee makes that less.
const REFUND_RECEIPTS_SQL = `
  select receipts.*, case document_kind
      when 'credit_memo' then least(nullif(abs(line_sum), 0), nullif(abs(total), 0)) else -negative_sum end as amount
  from receipts left join (
    select receipt_id, photo_id, sum(round(qty * unit_cost, 2)) as line_sum,
      sum(round(qty * unit_cost, 2)) filter (where qty < 0) as negative_sum
    from receipt_lines where receipt_id in (select receipt_id from receipt_lines where qty < 0) group by 1, 2
  ) sums on sums.receipt_id = receipts.id and sums.photo_id = receipts.photo_id
  where status = 'accepted' and case document_kind
    when 'credit_memo' then no_lines_reason is null
    else negative_sum < 0 and no_lines_reason is distinct from '${DUPLICATE_REASON}' end`;

// A refund is a credit as far as no return's credit names its receipt. Nobody is asked whether a receipt that adds no
// parts was sent twice, so those with one vendor, number, printed date and amount count once.
const REFUNDS_SQL = `
  select location_id, 'receipt', id, 'credit', greatest(amount - named_amount, 0)
  from (
    select id, location_id, accepted_at, amount, coalesce(sum(named_amount) over paper, 0) as named_amount,
      row_number() over (paper order by accepted_at, id) as copy_number
    from (${REFUND_RECEIPTS_SQL}) refund_receipts
    left join (select receipt_id, sum(amount) as named_amount from credits group by 1) named on receipt_id = id
    window paper as (
      partition by ${buildVendorGroupSql('vendor_text')}, invoice_number, coalesce(purchase_date::text, id::text), amount)
  ) refund
  where copy_number = 1 and ${buildPeriodCondition('accepted_at')} and ${buildLocationCondition('refund')}`;

/** The purchase order that each invoice belongs to, by receipt id. */
const INVOICED_ORDERS_SQL = `
  select distinct on (receipt_id) receipt_id, purchase_order_id
  from receipt_lines join orders on orders.id = (order_links -> 0 ->> 'order_id')::uuid
  where order_links <> '[]' and purchase_order_id is not null order by receipt_id, line_index`;

/**
 * Adds each document's name and day, and its supplier's id or else the text that names its supplier. The orders of
 * one purchase order become one document.
 */
const ENTRIES_CTE = `entries as materialized (
  select entry.location_id, measure, amount, coalesce(orders.purchase_order_id, document_id) as document_id,
    case when orders.purchase_order_id is null then document_type else 'purchase_order' end as document_type,
    coalesce(purchase_orders.supplier_id, supplier_returns.supplier_id) as supplier_id,
    coalesce(orders.reference, vendor_text, supplier_returns.supplier_name) as supplier_text,
    case document_type
      when 'order' then coalesce(purchase_orders.number, 'Order')
      when 'receipt' then concat_ws(' ',
        overlay(replace(document_kind, '_', ' ') placing upper(left(document_kind, 1)) from 1),
        invoice_number, 'for ' || purchase_orders.number)
      else concat_ws(' ', 'Return', return_number)
    end as document,
    to_char(
      coalesce(uploaded_at, supplier_returns.occurred_at, purchase_orders.created_at, orders.sent_at, orders.created_at)
        at time zone (select time_zone from organizations),
      'YYYY-MM-DD') as document_date
  from (${[PURCHASES_SQL, OPEN_ORDERS_SQL, RETURN_CREDITS_SQL, REFUNDS_SQL].join(' union all ')}) entry
  left join orders on document_type = 'order' and orders.id = document_id
  left join receipts on document_type = 'receipt' and receipts.id = document_id
  left join supplier_returns on document_type = 'return' and supplier_returns.id = document_id
  left join (${INVOICED_ORDERS_SQL}) invoiced on invoiced.receipt_id = receipts.id
  left join purchase_orders on purchase_orders.id = coalesce(orders.purchase_order_id, invoiced.purchase_order_id, receipts.supplier_order_id))`;

/** A shorter name, such as "Ace", starts too many others. */
const MIN_PREFIX_LENGTH = 5;

// Text names a supplier when the two are spelled alike, or when exactly one supplier's name starts it or starts with
// it: "FERGUSON ENTERPRISES #12" and "Ferguson". Other text is named by its most frequent spelling.
const SPELLINGS_CTE = `
  supplier_keys as materialized (select name, ${buildVendorGroupSql('name')} as name_key from suppliers),
  spellings as materialized (
    select supplier_text, coalesce(
      (select min(name) from supplier_keys where name_key = text_key),
      (select min(name) from supplier_keys
       where least(length(name_key), length(text_key)) >= ${MIN_PREFIX_LENGTH}
         and (starts_with(text_key, name_key) or starts_with(name_key, text_key))
       having count(*) = 1),
      first_value(${buildVendorNameSql('supplier_text')}) over (
        partition by text_key order by entry_count desc, supplier_text collate "C" desc)
    ) as name
    from (
      select supplier_text, ${buildVendorGroupSql('supplier_text')} as text_key, count(*) as entry_count
      from entries where supplier_id is null and supplier_text is not null group by 1
    ) texts)`;

function buildMeasureSum(measure: string): string {
  return `sum(amount) filter (where measure = '${measure}')`;
}

export const SPEND_SOURCE: ReportSource = {
  factsSql: `
    with ${CREDITS_CTE}, ${ENTRIES_CTE}, ${SPELLINGS_CTE}
    select * from (
      select coalesce(suppliers.name, spellings.name) as supplier, location_id,
        document_id, document_type, document, document_date, measure, amount
      from entries left join suppliers on suppliers.id = supplier_id left join spellings using (supplier_text)
    ) named_entries
    where $4::text is null or coalesce(supplier, '${MISSING_VALUE}') = $4`,
  aggregates: {
    order_value: buildMeasureSum('order'),
    receipt_value: buildMeasureSum('receipt'),
    credit_value: buildMeasureSum('credit'),
    value: "sum(case measure when 'credit' then -amount when 'open_order' then 0 else amount end)",
    open_order_value: buildMeasureSum('open_order'),
  },
};
