import type { Clock } from '@fti/domain/primitives/time';
import { Duration, type DurationLike } from 'luxon';

/** A clock that moves only when told to, for tests and for the demo's history. */
export class ManualClock implements Clock {
  constructor(private time: Date) {}

  now(): Date {
    return this.time;
  }

  setTime(time: Date): void {
    this.time = time;
  }

  advanceTime(duration: DurationLike): void {
    this.time = new Date(this.time.getTime() + Duration.fromDurationLike(duration).toMillis());
  }
}
