import { toTimestamp } from '@fti/domain/primitives/time';

/** The fields of commands and drafts that hold a timestamp from `DeviceClock`. */
const TIMESTAMP_FIELDS = ['occurred_at', 'counted_at'];

/** The device's timestamps after `afterMs` were wrong, and `shiftMs` must be added to them. */
interface ClockShift {
  afterMs: number;
  shiftMs: number;
}

/** Its shifts add up. */
export type ClockCorrection = ClockShift[];

/** Returns a corrected copy of a command or a draft, or `value` itself when it has no wrong timestamp. */
export function correctTimestamps<Value>(value: Value, correction: ClockCorrection): Value {
  const json = JSON.stringify(value, (name, field: unknown) => {
    const timeMs = TIMESTAMP_FIELDS.includes(name) && typeof field === 'string' ? Date.parse(field) : NaN;
    const shifts = correction.filter(({ afterMs }) => timeMs > afterMs);
    return shifts.length > 0
      ? toTimestamp(shifts.reduce((sumMs, { shiftMs }) => sumMs + shiftMs, timeMs))
      : field;
  });
  return json === JSON.stringify(value) ? value : (JSON.parse(json) as Value);
}
