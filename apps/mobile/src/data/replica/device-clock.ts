import { toTimestamp, type Clock, type Timestamp } from '@fti/domain/primitives/time';

/** Estimates the server's time from the device's clock and the last pull. */
export class DeviceClock {
  private offsetMs = 0;
  private lastTimeMs = 0;

  constructor(private readonly clock: Clock) {}

  calibrate(serverTime: Timestamp, offsetMs: number): void {
    this.offsetMs = offsetMs;
    this.lastTimeMs = Date.parse(serverTime);
  }

  /** Returns a time later than both the previous result and the last pull, even if the clock was set back. */
  getTimestamp(): Timestamp {
    this.lastTimeMs = Math.max(this.clock.now().getTime() + this.offsetMs, this.lastTimeMs + 1);
    return toTimestamp(this.lastTimeMs);
  }
}
