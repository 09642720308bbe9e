/** The log of one run. The same seed produces the same `lines`. */
export class Trace {
  lines = [];
  eventCounts = new Map();

  constructor(clock, onLine) {
    Object.assign(this, { clock, onLine });
  }

  recordEvent(eventName, ...details) {
    const line = [this.clock.now().toISOString(), eventName, ...details].join(' ');
    this.lines.push(line);
    this.eventCounts.set(eventName, (this.eventCounts.get(eventName) ?? 0) + 1);
    this.onLine?.(line);
  }
}
