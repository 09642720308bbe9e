import { toTimestamp } from '@fti/domain/primitives/time';

/** The fields of commands and drafts that hold a timestamp from `DeviceClock`. */
const TIMESTAMP_FIELDS = ['occurred_at', 'counted_at'];

/** The device's timestamps after `afterMs` were wrong, and `shiftMs` must be added to them. */
export interface ClockCorrection {
  afterMs: number;
  shiftMs: number;
}

/** Returns a corrected copy of a command or a draft, or `value` itself when it has no wrong timestamp. */
export function correctTimestamps<Value>(value: Value, { afterMs, shiftMs }: ClockCorrection): Value {
  const json = JSON.stringify(value, (name, field: unknown) => {
    const timeMs = TIMESTAMP_FIELDS.includes(name) && typeof field === 'string' ? Date.parse(field) : NaN;
    return timeMs > afterMs ? toTimestamp(timeMs + shiftMs) : field;
  });
  return json === JSON.stringify(value) ? value : (JSON.parse(json) as Value);
}
