import Big from 'big.js';
import { ALL_DAYS } from '../../support/reports';
import { VENDORS } from './random-history';

// Calculates every report forward from the movements, sharing no code with the server. A fact is a pair of keys
// and measures, and a report sums the facts that have equal keys.

export function identifyVendor(vendorText) {
  return Object.keys(VENDORS).find((vendor) => vendorText?.toLowerCase().includes(vendor)) ?? null;
}

function sumValues(values) {
  return values.reduce((total, value) => total.plus(value), new Big(0));
}

export class ReportModel {
  /** `costs` is the result of `generateHistory`. */
  static async load(organization, timeZone, costs) {
    const model = Object.assign(new ReportModel(), {
      costs,
      dateFormat: new Intl.DateTimeFormat('en-CA', { timeZone }),
    });
    for (const table of [
      'movements',
      'issues',
      'products',
      'properties',
      'receipts',
      'count_lines',
      'orders',
      'order_lines',
      'supplier_returns',
    ]) {
      model[table] = new Map((await organization.findRows(table)).map((row) => [row.id, row]));
    }
    return model;
  }

  getLocalDate(timestamp) {
    return this.dateFormat.format(new Date(timestamp));
  }

  getCurrentId(table, id) {
    const replacementId = this[table].get(id)?.replaced_by;
    return replacementId ? this.getCurrentId(table, replacementId) : id;
  }

  toCurrentUnit(productId, quantity) {
    const { replaced_by, conversion } = this.products.get(productId);
    if (!replaced_by) return quantity.toNumber();
    return this.toCurrentUnit(
      replaced_by,
      quantity.times(conversion?.replacement_qty ?? 1).div(conversion?.qty ?? 1),
    );
  }

  /** Returns the movements whose local date passes `includesDate`, with `value`, and current `keys` and `delta`. */
  listMovements(includesDate) {
    return Array.from(this.movements.values())
      .filter((movement) => includesDate(this.getLocalDate(movement.occurred_at)))
      .map((movement) => {
        const issue = this.issues.get(movement.issue_id);
        const keys = {
          location_id: movement.location_id,
          product_id: this.getCurrentId('products', movement.product_id),
          property_id: this.getCurrentId('properties', issue?.property_id ?? null),
          job_number: issue?.job_number ?? null,
          vendor: identifyVendor(this.receipts.get(movement.receipt_id)?.vendor_text),
        };
        const delta = this.toCurrentUnit(movement.product_id, new Big(movement.qty_delta));
        return { ...movement, keys, delta, value: new Big(movement.qty_delta).times(movement.unit_cost) };
      });
  }

  listPeriodMovements({ from, to }, ...types) {
    const movements = this.listMovements((date) => date >= from && date <= to);
    return movements.filter(({ type }) => types.length === 0 || types.includes(type));
  }

  listStockFacts(includesDate) {
    const costs = this.costs.filter(
      ({ changed_at }) => !changed_at || includesDate(this.getLocalDate(changed_at)),
    );
    return this.listMovements(includesDate).map(({ keys, product_id, qty_delta, delta }) => {
      const { unit_cost } = costs.findLast((cost) => cost.product_id === product_id);
      return [keys, { quantity: delta, value: new Big(qty_delta).times(unit_cost) }];
    });
  }

  /** A reversal counts on the day of its adjustment. */
  listLossFacts({ from, to }) {
    const allMovements = Array.from(this.movements.values());
    const getOriginal = (movement) => this.movements.get(movement.reverses_movement_id) ?? movement;
    const adjustments = this.listPeriodMovements(ALL_DAYS, 'adjust', 'count_adjust').filter((movement) => {
      const date = this.getLocalDate(getOriginal(movement).occurred_at);
      return date >= from && date <= to;
    });
    return adjustments.map((movement) => {
      const { keys, delta, value, count_line_id } = movement;
      const original = getOriginal(movement);
      const { member_id } = this.count_lines.get(count_line_id) ?? original;
      const recordMovements = count_line_id
        ? allMovements.filter(
            (other) => other.type === 'count_adjust' && other.count_line_id === count_line_id,
          )
        : [original];
      const measures = sumValues(recordMovements.map((other) => other.qty_delta)).lt(0)
        ? { lost_quantity: -delta, lost_value: value.neg() }
        : { found_quantity: delta, found_value: value };
      return [
        { ...keys, member_id, reason: original.reason },
        { ...measures, net_loss_value: value.neg() },
      ];
    });
  }

  getOrder({ order_line_id }) {
    return this.orders.get(this.order_lines.get(order_line_id)?.order_id);
  }

  getFlow(movement) {
    const { type, transfer_group, paired_movement_id, location_id } = movement;
    if (transfer_group) {
      const otherLocationId = this.movements.get(paired_movement_id)?.location_id ?? location_id;
      return otherLocationId === location_id ? 'other' : 'transferred';
    }
    if (type === 'issue') return 'used';
    if (type === 'adjust' || type === 'count_adjust') return 'lost';
    if (movement.supplier_return_id) return 'returned';
    return movement.reason === 'opening stock' || this.getOrder(movement)?.is_opening_stock
      ? 'opening_stock'
      : 'bought';
  }

  listSpendFacts({ from, to }) {
    const isInPeriod = (time) => this.getLocalDate(time) >= from && this.getLocalDate(time) <= to;
    const buildKeys = ({ id, location_id, vendor_text, reference, supplier_name }) => ({
      location_id,
      document_id: id,
      supplier: identifyVendor(vendor_text ?? reference ?? supplier_name),
    });
    const purchaseFacts = this.listPeriodMovements({ from, to }, 'receive', 'receipt_scan')
      .filter((movement) => this.getFlow(movement) === 'bought')
      .map(({ value, ...movement }) => [
        buildKeys(this.receipts.get(movement.receipt_id) ?? this.getOrder(movement)),
        { value, [movement.receipt_id ? 'receipt_value' : 'order_value']: value },
      ]);
    const creditFacts = Array.from(this.supplier_returns.values()).flatMap((supplierReturn) =>
      supplierReturn.credits
        .filter(({ credited_at }) => isInPeriod(credited_at))
        .map(({ amount }) => [buildKeys(supplierReturn), { value: -amount, credit_value: amount }]),
    );
    const openOrderFacts = Array.from(this.order_lines.values()).flatMap((line) => {
      const order = this.orders.get(line.order_id);
      const quantity = new Big(line.qty_ordered).minus(line.qty_received).minus(line.qty_written_off);
      const isCounted = !line.removed && order.sent_at && isInPeriod(order.sent_at);
      return isCounted ? [[buildKeys(order), { open_order_value: quantity.times(line.unit_cost) }]] : [];
    });
    return [...purchaseFacts, ...creditFacts, ...openOrderFacts];
  }

  listReconciliationFacts(period) {
    const openingFacts = this.listStockFacts((date) => date < period.from).map(
      ([keys, { quantity, value }]) => [
        keys,
        { opening: quantity, opening_value: value, revaluation: value.neg() },
      ],
    );
    const flowFacts = this.listPeriodMovements(period).map(({ keys, delta, value, ...movement }) => [
      keys,
      {
        [this.getFlow(movement)]: delta,
        [`${this.getFlow(movement)}_value`]: value,
        ...(delta > 0 ? { in: delta, in_value: value } : { out: -delta, out_value: value.neg() }),
        revaluation: value.neg(),
      },
    ]);
    const closingFacts = this.listStockFacts((date) => date <= period.to).map(
      ([keys, { quantity, value }]) => [
        keys,
        { closing: quantity, closing_value: value, revaluation: value },
      ],
    );
    return [...openingFacts, ...flowFacts, ...closingFacts];
  }

  /** Returns the facts of each report, by its name. */
  listFactsByReport(period) {
    return {
      usage: this.listPeriodMovements(period, 'issue').map(({ keys, delta, value }) => [
        keys,
        { quantity: -delta, value: value.neg() },
      ]),
      'stock-value': this.listStockFacts((date) => date <= period.to),
      losses: this.listLossFacts(period),
      spend: this.listSpendFacts(period),
      purchases: this.listPeriodMovements(period, 'receipt_scan').map(
        ({ keys, receipt_id, delta, value }) => [
          { ...keys, receipt_id },
          { quantity: delta, value },
        ],
      ),
      reconciliation: this.listReconciliationFacts(period),
    };
  }
}

/** Returns one row per distinct `keyNames`, without the rows whose measures are all 0. */
export function sumFacts(facts, keyNames, measureNames) {
  const groups = new Map();
  for (const fact of facts) {
    const groupKey = JSON.stringify(keyNames.map((name) => [name, fact[0][name]]));
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), fact]);
  }
  const calculateMeasure = (group, name) =>
    name === 'receipt_count'
      ? new Set(group.map(([keys]) => keys.receipt_id)).size
      : sumValues(group.map(([, measures]) => measures[name] ?? 0)).toNumber();
  return Array.from(groups, ([groupKey, group]) =>
    Object.fromEntries([
      ...JSON.parse(groupKey),
      ...measureNames.map((name) => [name, calculateMeasure(group, name)]),
    ]),
  ).filter((row) => measureNames.some((name) => row[name] !== 0));
}
