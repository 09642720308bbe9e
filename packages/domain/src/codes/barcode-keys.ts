/** A longer pause starts a new burst. It allows for the stalls of a Bluetooth link. */
const MAX_KEY_GAP_MS = 100;
/** Scanners send a key every 1 to 30 ms. A fast typist averages over 70. */
const MAX_MEAN_KEY_GAP_MS = 45;
const MIN_CODE_LENGTH = 3;
const TERMINATOR_KEYS = ['Enter', 'Tab'];

export type KeyMeaning =
  /** A character that may be part of a scan, which is not known until the terminator. */
  | { kind: 'firstCharacter' | 'nextCharacter' }
  | { kind: 'scan'; code: string }
  /** The second key of a terminator such as CR LF. */
  | { kind: 'scanSuffix' }
  | { kind: 'other' };

/** Tells a keyboard scanner from a person: a scan is a fast burst of characters that ends in Enter or Tab. */
export class ScanKeyDetector {
  private burst = '';
  private burstStartMs = 0;
  private lastKeyMs = -Infinity;
  private lastScanMs = -Infinity;

  /** `key` is a `KeyboardEvent.key`. `timeMs` must be when it was pressed, not when it is handled. */
  classifyKey(key: string, timeMs: number): KeyMeaning {
    if (timeMs - this.lastKeyMs > MAX_KEY_GAP_MS) this.burst = '';
    if (TERMINATOR_KEYS.includes(key)) return this.endBurst(timeMs);
    if (key.length !== 1) return { kind: 'other' };
    const isFirst = this.burst === '';
    if (isFirst) this.burstStartMs = timeMs;
    this.burst += key;
    this.lastKeyMs = timeMs;
    return { kind: isFirst ? 'firstCharacter' : 'nextCharacter' };
  }

  private endBurst(timeMs: number): KeyMeaning {
    const code = this.burst;
    this.burst = '';
    if (code === '' && timeMs - this.lastScanMs <= MAX_KEY_GAP_MS) return { kind: 'scanSuffix' };
    const meanGapMs = (timeMs - this.burstStartMs) / code.length;
    if (code.length < MIN_CODE_LENGTH || meanGapMs > MAX_MEAN_KEY_GAP_MS) return { kind: 'other' };
    this.lastScanMs = timeMs;
    return { kind: 'scan', code };
  }
}
