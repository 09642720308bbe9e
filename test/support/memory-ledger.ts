import { decideCommand } from '@fti/domain/commands/registry';
import { SYSTEM_ACTOR } from '@fti/domain/decision/context';
import { postReplacement } from '@fti/domain/ledger/post-replacement';
import { deriveBinId, deriveId } from '@fti/domain/primitives/ids';
import { addDuration } from '@fti/domain/primitives/time';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import { RowStore } from '@fti/domain/rows/row-store';
import { buildAdjust, buildCount } from './commands';
import { getCountLineId } from './ledger-model';

const ACTOR = { ...SYSTEM_ACTOR, isAdmin: true };
const LOCATION_ID = deriveId('location');

function toTime(minute) {
  return addDuration('2027-03-01T15:00:00.000Z', { minutes: minute });
}

function buildOptions(minute) {
  return { actor: ACTOR, occurredAt: toTime(minute), receivedAt: toTime(60), isPrediction: false };
}

/** Runs the events of `ledger-model.ts` through the domain's ledger, on rows in memory. Each bin has its own product. */
export class MemoryLedger {
  rows = new RowStore();

  constructor({ openingQuantities, unitCost }) {
    const setUp = (command) =>
      this.applyCommand(command, { clientId: deriveId(JSON.stringify(command)), minute: 0 });
    const location_id = LOCATION_ID;
    setUp({
      kind: 'create_location',
      location_id,
      name: 'Van',
      location_kind: 'van',
      assigned_member_ids: [],
    });
    this.binIds = openingQuantities.map((opening_qty, index) => {
      const product_id = deriveId('product', index);
      setUp({
        kind: 'create_product',
        product_id,
        name: `Part ${index}`,
        unit_cost: unitCost,
        off_catalog: false,
      });
      setUp({ kind: 'set_bins', location_id, lines: [{ product_id, code: 'A', opening_qty }] });
      return deriveBinId(location_id, 'A', product_id);
    });
  }

  getBin(index) {
    return this.rows.getRow('bins', this.binIds[index]);
  }

  /** Returns whether the event was accepted. */
  applyEvent(event) {
    const bin = this.getBin(event.binIndex);
    if (event.kind === 'adjust') return this.applyCommand(buildAdjust(bin, event.qtyDelta), event);
    if (event.kind === 'count')
      return this.applyCommand(buildCount(bin, event.counted, toTime(event.minute)), event);
    if (event.kind === 'cost') this.changeCost(bin, event);
    else this.replaceBin(bin, event);
    return true;
  }

  applyCommand(command, { clientId, minute }) {
    const envelope = { client_id: clientId, occurred_at: toTime(minute) };
    const { changes } = decideCommand({ ...command, ...envelope }, this.rows, buildOptions(minute));
    if (changes) this.rows.putAllRows(changes);
    return changes !== undefined;
  }

  changeCost({ product_id }, { clientId, minute, unitCost }) {
    const product = this.rows.getRow('products', product_id);
    this.rows.putRow('cost_changes', {
      id: clientId,
      product_id,
      previous_unit_cost: product.unit_cost,
      unit_cost: unitCost,
      changed_at: toTime(minute),
    });
    this.rows.putRow('products', { ...product, unit_cost: unitCost, cost_changed_at: toTime(minute) });
  }

  replaceBin(bin, { clientId, minute, replacementIndex }) {
    const rows = new RowOverlay(this.rows);
    postReplacement(
      { ...buildOptions(minute), rows, clientId, alreadyCounted: new Map() },
      bin,
      this.binIds[replacementIndex],
      'merged',
    );
    this.rows.putAllRows(rows.changes);
  }

  isUnpostedCount(event) {
    return this.rows.getRow('count_lines', getCountLineId(event))?.needs_recount === true;
  }

  /** Returns the state in the shape that `replayInTimeOrder` does. */
  readState(events) {
    const adjustments = {};
    for (const event of events) {
      const line = this.rows.getRow('count_lines', getCountLineId(event));
      const [movement] = this.rows.findRows('movements', { type: 'adjust', client_id: event.clientId });
      if (line) adjustments[event.clientId] = { qtyDelta: line.variance, unitCost: line.unit_cost };
      if (movement)
        adjustments[event.clientId] = { qtyDelta: movement.qty_delta, unitCost: movement.unit_cost };
    }
    return { quantities: this.binIds.map((_id, index) => this.getBin(index).quantity), adjustments };
  }
}
