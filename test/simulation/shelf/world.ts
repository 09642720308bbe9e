export const CATALOG_COST = 2;
export const OPENING_QUANTITY = 12;

/** What is really on the shelves, and what was really spent. It knows nothing of commands or of the books. */
export class World {
  /** `{ id, locationId, productId, quantity }`. `id` is that of the shelf's bin. */
  shelves = [];
  costsByPropertyId = new Map();
  spentAmount = 0;
  returnedAmount = 0;
  /** `{ shelf, time, deviceTime }` for each time that somebody counted a shelf. */
  counts = [];

  constructor(clock) {
    this.clock = clock;
  }

  /** Changes each shelf by its quantity, and returns the event that people then record. */
  moveParts(...changes) {
    for (const [shelf, qtyDelta] of changes) shelf.quantity += qtyDelta;
    return { time: this.clock.now().toISOString(), shelves: changes.map(([shelf]) => shelf) };
  }

  chargeJob(propertyId, amount) {
    this.costsByPropertyId.set(propertyId, (this.costsByPropertyId.get(propertyId) ?? 0) + amount);
  }

  /** `deviceTime` is what the counter's phone took the time to be. Returns the quantity on the shelf. */
  countShelf(shelf, deviceTime) {
    this.counts.push({ shelf, deviceTime, time: this.clock.now().toISOString() });
    return shelf.quantity;
  }

  wasCountedSince(event) {
    return this.counts.some(({ shelf, time }) => event.shelves.includes(shelf) && time > event.time);
  }

  /** The truthful answer to "Was this already in that count?". */
  wasInCount(event, { counted_at }) {
    return event.time < (this.counts.find(({ deviceTime }) => deviceTime === counted_at)?.time ?? counted_at);
  }
}
