import { hasGtin, normalizeBarcode } from '@fti/domain/codes/barcode';

/** A code counts again only after it has been out of view this long. */
const RESCAN_GAP_MS = 1500;
/** Fallback decodes are seconds apart, so a gap between them does not mean that the label left the view. */
const FALLBACK_RESCAN_GAP_MS = 10_000;
/** How long an unknown code waits for a known one on the same label to be read. */
const UNKNOWN_CODE_DELAY_MS = 800;
/** A longer interval between reads is a stall or a pause, which says nothing about what was in view. */
const MAX_READ_INTERVAL_MS = 500;

/** Returns an id for what `code` stands for, or undefined when it is unknown. */
type IdentifyCode = (code: string) => string | undefined;

interface Detection {
  code: string;
  targetId: string | undefined;
  firstSeenMs: number;
  lastSeenMs: number;
  wasFallback: boolean;
  isHandled: boolean;
}

/** Turns the camera's stream of reads into scans: one for each time that a label comes into view. */
export class CameraReadFilter {
  private readonly detections = new Map<string, Detection>();
  private lastReadMs = 0;
  /** The clock of the detections. It skips stalls. */
  private observedMs = 0;

  /** Returns those of `codes` that are new scans. Call it for empty reads too. */
  selectScans(codes: string[], isFallback: boolean, timeMs: number, identifyCode: IdentifyCode): string[] {
    this.observedMs += Math.min(timeMs - this.lastReadMs, MAX_READ_INTERVAL_MS);
    this.lastReadMs = timeMs;
    const nowMs = this.observedMs;
    const currentDetections = codes.map((code) =>
      this.recordDetection(code, isFallback, nowMs, identifyCode),
    );
    const visibleDetections = Array.from(this.detections.values()).filter((detection) =>
      isInView(detection, isFallback, nowMs),
    );
    const knownDetections = visibleDetections.filter(({ targetId }) => targetId !== undefined);
    const unknownDetections = currentDetections.filter(({ targetId }) => targetId === undefined);
    const scans: string[] = [];

    for (const detection of knownDetections.filter(({ isHandled }) => !isHandled)) {
      // A label may carry both a UPC and the SKU of one part.
      const isRepeat = knownDetections.some(
        (other) => other.isHandled && other.targetId === detection.targetId,
      );
      if (!isRepeat) scans.push(detection.code);
      detection.isHandled = true;
    }

    for (const detection of unknownDetections.filter(({ isHandled }) => !isHandled).sort(compareGtinFirst)) {
      const sharesLabel = visibleDetections.some(
        (other) => other.isHandled && other.lastSeenMs >= detection.firstSeenMs,
      );
      const hasWaited = isFallback || nowMs - detection.firstSeenMs >= UNKNOWN_CODE_DELAY_MS;
      if (hasWaited && !sharesLabel) scans.push(detection.code);
      detection.isHandled = hasWaited || sharesLabel;
    }
    return scans;
  }

  private recordDetection(
    code: string,
    isFallback: boolean,
    nowMs: number,
    identifyCode: IdentifyCode,
  ): Detection {
    const key = normalizeBarcode(code);
    const previous = this.detections.get(key);
    const origin =
      previous && isInView(previous, isFallback, nowMs)
        ? previous
        : { code, targetId: identifyCode(code), firstSeenMs: nowMs, isHandled: false };
    const detection = { ...origin, lastSeenMs: nowMs, wasFallback: isFallback };
    this.detections.set(key, detection);
    return detection;
  }
}

function isInView(detection: Detection, isFallback: boolean, nowMs: number): boolean {
  const gapMs = isFallback || detection.wasFallback ? FALLBACK_RESCAN_GAP_MS : RESCAN_GAP_MS;
  return nowMs - detection.lastSeenMs < gapMs;
}

/** Of a label's unknown codes, a GTIN names the part. The others are usually serial or lot numbers. */
function compareGtinFirst(left: Detection, right: Detection): number {
  return Number(hasGtin(right.code)) - Number(hasGtin(left.code));
}
