import type { TableName, Tables } from './tables';

/**
 * The value of each column that a migration added to an existing synced table. A row that a device pulled before
 * that migration reads with these values until it is pulled again.
 */
export const ADDED_COLUMNS: { [Table in TableName]?: Partial<Tables[Table]> } = {
  bins: { count_variances: [], archived_with_product: null, was_merged: null },
  command_results: { amends_client_id: null, original_occurred_at: null, reduced_at: null },
  count_lines: { is_partial: false },
  locations: { shares_stock: false, custodian_ids: [], changed_hands_at: null },
  movements: { uncounted_until: null, supplier_return_id: null },
  issues: { lacks_serial_numbers: false },
  order_lines: { unit_cost: null, basis: null, original_bin_id: null, requests: null },
  pick_lines: { urgent_qty: 0 },
  products: {
    distinct_from_ids: [],
    conversion: null,
    technician_barcodes: [],
    sell_price: null,
    is_serialized: false,
    nicknames: [],
  },
  properties: { distinct_from_ids: [] },
  receipt_lines: {
    order_links: [],
    movement_ids: [],
    qty_reversed: 0,
    qty_unposted: 0,
    is_cost_dismissed: false,
  },
  receipts: {
    photo_digest: null,
    job_number: null,
    purchase_date: null,
    duplicate_of: null,
    separate_ids: [],
    flags: [],
    is_photo_missing: false,
    page_count: 1,
    is_pdf: false,
    document_kind: 'receipt',
    invoice_number: null,
    po_number: null,
    printed_order: null,
    printed_job: null,
    supplier_order_id: null,
    invoice_status: null,
    invoice_decision: null,
  },
};
