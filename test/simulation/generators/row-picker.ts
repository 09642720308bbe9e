const QUANTITIES = [1, 1, 1, 2, 2, 3, 5, 9, 0.1, 0.25];
const SHELF_CODES = ['A', 'b', 'C'];
const MAX_LINE_COUNT = 3;

/** The phone shows no row that the command could act on, so another kind is generated. */
export class NoCandidateError extends Error {}

const isActive = (row) => !row.archived;

/** Makes a user's choices from the rows of one phone's snapshot. */
export class RowPicker {
  constructor(random, snapshot) {
    Object.assign(this, { random, snapshot });
  }

  /** Sorted by id, because the order in which PostgreSQL returned the rows is not reproducible. */
  listRows(table, predicate = isActive) {
    return this.snapshot
      .listRows(table)
      .filter(predicate)
      .sort((left, right) => (left.id < right.id ? -1 : 1));
  }

  listOwnOpenRejections() {
    const { memberId } = this.snapshot.actor;
    return this.listRows('command_results', (row) => row.member_id === memberId && row.resolved_at === null);
  }

  pickCandidate(candidates) {
    if (candidates.length === 0) throw new NoCandidateError();
    return this.random.pickItem(candidates);
  }

  pickRow(table, predicate) {
    return this.pickCandidate(this.listRows(table, predicate));
  }

  /** Returns from one to `MAX_LINE_COUNT` distinct rows. */
  pickRows(table, predicate) {
    const rows = this.listRows(table, predicate);
    if (rows.length === 0) throw new NoCandidateError();
    return this.random.pickItems(rows, this.random.nextInteger(1, MAX_LINE_COUNT));
  }

  /** Returns active bins of one location. */
  pickLocationBins(predicate = isActive) {
    const { location_id } = this.pickRow('bins', predicate);
    return this.pickRows('bins', (bin) => bin.location_id === location_id && predicate(bin));
  }

  /** Returns lines that take stock from one location, never more than the phone shows. */
  pickSourceLines() {
    return this.pickLocationBins((bin) => bin.quantity > 0).map((bin) => ({
      bin_id: bin.id,
      qty: this.pickQuantity(bin.quantity),
    }));
  }

  pickQuantity(maximum = Infinity) {
    return Math.min(this.random.pickItem(QUANTITIES), maximum);
  }

  pickShelfCode() {
    return this.random.pickItem(SHELF_CODES);
  }

  pickOptionalShelfCode() {
    return this.random.nextBoolean(0.3) ? this.pickShelfCode() : null;
  }

  /** There are few, so that phones type the same ones. */
  pickJobNumber() {
    return this.pickCandidate(['WO-1', 'wo-1', 'WO-2', 'WO-3']);
  }

  /** There are few, so that some repeat. */
  pickSerialEntries(productId) {
    return this.random
      .pickItems(['SN-1', 'sn-1', 'SN-2', 'SN-3'], this.random.nextInteger(0, 2))
      .map((serial_number) => ({ product_id: productId, serial_number }));
  }

  pickName(prefix) {
    return `${prefix} ${this.random.nextInteger(1, 99)}`;
  }

  /** Answers "Was this already in the count?" for each of `binIds` whose last count found a variance. */
  pickAlreadyCountedLineIds(binIds) {
    return binIds
      .map((binId) => this.snapshot.getRow('bins', binId))
      .filter((bin) => bin.last_count_variance !== 0 && this.random.nextBoolean(0.4))
      .map((bin) => bin.last_count_line_id);
  }
}
