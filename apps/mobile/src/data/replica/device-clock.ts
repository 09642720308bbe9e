import { toTimestamp, type Timestamp } from '@fti/domain/primitives/time';
import { Observable } from '../observable';
import type { Platform } from '../platform';
import type { LocalStore } from '../storage/local-store';
import type { StagedWrite } from '../storage/write-queue';
import type { ClockCorrection } from './clock-correction';
import type { ClockReading } from './download';

const CLOCK_DOCUMENT_ID = 'clock';
/** Smaller differences between two clocks are drift or timer precision. */
const TOLERANCE_MS = 5000;

/**
 * Two consecutive timestamps between which the wall clock and the uptime advanced by different amounts. Either the
 * wall clock was changed, or the device slept, or the app was not running.
 */
interface ClockGap {
  /** The timestamp before the gap. */
  startMs: number;
  /** The wall clock's advance minus the uptime's. */
  jumpMs: number;
}

interface ClockState {
  /** The server's time minus the wall clock's. */
  offsetMs: number;
  /** The server's time at the last pull. */
  calibratedAtMs: number;
  lastTimestampMs: number;
  /** Since the last pull. */
  gaps: ClockGap[];
}

type Calibration = Pick<ClockReading, 'serverTime' | 'clockOffsetMs'>;

function createClockState({ serverTime, clockOffsetMs }: Calibration): ClockState {
  const timeMs = Date.parse(serverTime);
  return { offsetMs: clockOffsetMs, calibratedAtMs: timeMs, lastTimestampMs: timeMs, gaps: [] };
}

/**
 * Attributes a clock that is ahead by `errorMs` to the smallest gap that is long enough, or else to the longest gaps
 * in turn. Any gap can have put it behind. `gaps` are sorted by `jumpMs`.
 */
function attributeError(errorMs: number, gaps: ClockGap[], calibratedAtMs: number): ClockCorrection {
  const sufficientGap = gaps.find(({ jumpMs }) => errorMs < 0 || jumpMs >= errorMs - TOLERANCE_MS);
  const longestGap = gaps.at(-1);
  if (sufficientGap || !longestGap || longestGap.jumpMs < 0)
    return [{ afterMs: sufficientGap?.startMs ?? calibratedAtMs, shiftMs: -errorMs }];
  return [
    { afterMs: longestGap.startMs, shiftMs: -longestGap.jumpMs },
    ...attributeError(errorMs - longestGap.jumpMs, gaps.slice(0, -1), calibratedAtMs),
  ];
}

/** Estimates the server's time from the last pull, the wall clock and the uptime. */
export class DeviceClock {
  /** Open forms apply each correction to the timestamps that they hold. */
  readonly lastCorrection = new Observable<ClockCorrection | undefined>(undefined);
  private state: ClockState = { offsetMs: 0, calibratedAtMs: 0, lastTimestampMs: 0, gaps: [] };
  /** The estimated time minus the uptime, at the last reading. */
  private uptimeOffsetMs = 0;

  constructor(private readonly platform: Pick<Platform, 'clock' | 'getUptimeMs'>) {}

  async load(store: LocalStore, lastPull: Calibration | undefined): Promise<void> {
    const state = (await store.readDocuments<ClockState>('sync_state')).get(CLOCK_DOCUMENT_ID);
    this.setState(state ?? (lastPull ? createClockState(lastPull) : this.state));
  }

  /** Returns the estimated time without recording a timestamp. It is never before the last one. */
  getTimeMs(): number {
    return Math.max(this.platform.clock.now().getTime() + this.state.offsetMs, this.state.lastTimestampMs);
  }

  /** Returns a time later than both the previous result and the last pull. */
  getTimestamp(): Timestamp {
    const { state } = this;
    const wallMs = this.platform.clock.now().getTime();
    const uptimeMs = this.platform.getUptimeMs();
    const jumpMs = Math.round(wallMs + state.offsetMs - (uptimeMs + this.uptimeOffsetMs));
    if (Math.abs(jumpMs) > TOLERANCE_MS) state.gaps.push({ startMs: state.lastTimestampMs, jumpMs });
    // A jump forward may be sleep, which only the next pull can tell. A jump back is always a changed clock.
    if (jumpMs < -TOLERANCE_MS) state.offsetMs -= jumpMs;
    this.uptimeOffsetMs = wallMs + state.offsetMs - uptimeMs;
    state.lastTimestampMs = Math.max(wallMs + state.offsetMs, state.lastTimestampMs + 1);
    return toTimestamp(state.lastTimestampMs);
  }

  /** Returns how the timestamps since the previous pull must change, if the reading shows that the clock was wrong. */
  findCorrection({ clockOffsetMs, requestDurationMs }: ClockReading): ClockCorrection | undefined {
    const { state } = this;
    if (state.calibratedAtMs === 0) return undefined;
    this.getTimestamp();
    const errorMs = state.offsetMs - clockOffsetMs;
    // The server read its clock at some point of the request.
    if (errorMs >= -TOLERANCE_MS && errorMs <= requestDurationMs) return undefined;
    const gaps = state.gaps.slice().sort((left, right) => left.jumpMs - right.jumpMs);
    return attributeError(errorMs, gaps, state.calibratedAtMs);
  }

  /** Store this with every timestamp, so that the gaps around it outlast a restart. */
  stageState(): StagedWrite {
    return {
      documents: [{ table: 'sync_state', id: CLOCK_DOCUMENT_ID, value: this.state }],
      updateMemory: () => undefined,
    };
  }

  stageCalibration(calibration: Calibration): StagedWrite {
    const state = createClockState(calibration);
    return {
      documents: [{ table: 'sync_state', id: CLOCK_DOCUMENT_ID, value: state }],
      updateMemory: () => this.setState(state),
    };
  }

  private setState(state: ClockState): void {
    this.state = state;
    this.uptimeOffsetMs = state.lastTimestampMs - this.platform.getUptimeMs();
  }
}
