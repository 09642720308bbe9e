import { isValidGtin, normalizeBarcode } from '@fti/domain/barcode';

/** A code counts again only after it has been out of view this long. */
const RESCAN_GAP_MS = 1500;
/** Second looks are seconds apart, so a gap between them does not mean that the label left the view. */
const SECOND_LOOK_RESCAN_GAP_MS = 10_000;
/** How long an unknown code waits for a known one on the same label to be read. */
const UNKNOWN_CODE_DELAY_MS = 800;
/** A longer interval between reads is a stall, which says nothing about what was in view. */
const MAX_READ_INTERVAL_MS = 500;

/** Returns an id for what `code` stands for, or undefined when it is unknown. */
type IdentifyCode = (code: string) => string | undefined;

interface Sighting {
  code: string;
  targetId: string | undefined;
  firstSeenMs: number;
  lastSeenMs: number;
  wasSecondLook: boolean;
  isHandled: boolean;
}

/** Turns the camera's stream of reads into scans: one for each time that a label comes into view. */
export class CameraReadFilter {
  private readonly sightings = new Map<string, Sighting>();
  private lastReadMs = 0;
  /** The clock of the sightings. It skips stalls. */
  private observedMs = 0;

  /** Returns those of `codes` that are new scans. Call it for empty reads too. */
  selectScans(codes: string[], isSecondLook: boolean, timeMs: number, identifyCode: IdentifyCode): string[] {
    this.observedMs += Math.min(timeMs - this.lastReadMs, MAX_READ_INTERVAL_MS);
    this.lastReadMs = timeMs;
    const nowMs = this.observedMs;
    const currentSightings = codes.map((code) =>
      this.recordSighting(code, isSecondLook, nowMs, identifyCode),
    );
    const visibleSightings = Array.from(this.sightings.values()).filter((sighting) =>
      isInView(sighting, isSecondLook, nowMs),
    );
    const knownSightings = visibleSightings.filter(({ targetId }) => targetId !== undefined);
    const unknownSightings = currentSightings.filter(({ targetId }) => targetId === undefined);
    const scans: string[] = [];

    for (const sighting of knownSightings.filter(({ isHandled }) => !isHandled)) {
      // A label may carry both a UPC and the SKU of one part.
      const isRepeat = knownSightings.some(
        (other) => other.isHandled && other.targetId === sighting.targetId,
      );
      if (!isRepeat) scans.push(sighting.code);
      sighting.isHandled = true;
    }

    for (const sighting of unknownSightings.filter(({ isHandled }) => !isHandled).sort(compareGtinFirst)) {
      const sharesLabel = visibleSightings.some(
        (other) => other.isHandled && other.lastSeenMs >= sighting.firstSeenMs,
      );
      const hasWaited = isSecondLook || nowMs - sighting.firstSeenMs >= UNKNOWN_CODE_DELAY_MS;
      if (hasWaited && !sharesLabel) scans.push(sighting.code);
      sighting.isHandled = hasWaited || sharesLabel;
    }
    return scans;
  }

  private recordSighting(
    code: string,
    isSecondLook: boolean,
    nowMs: number,
    identifyCode: IdentifyCode,
  ): Sighting {
    const key = normalizeBarcode(code);
    const previous = this.sightings.get(key);
    const origin =
      previous && isInView(previous, isSecondLook, nowMs)
        ? previous
        : { code, targetId: identifyCode(code), firstSeenMs: nowMs, isHandled: false };
    const sighting = { ...origin, lastSeenMs: nowMs, wasSecondLook: isSecondLook };
    this.sightings.set(key, sighting);
    return sighting;
  }
}

function isInView(sighting: Sighting, isSecondLook: boolean, nowMs: number): boolean {
  const gapMs = isSecondLook || sighting.wasSecondLook ? SECOND_LOOK_RESCAN_GAP_MS : RESCAN_GAP_MS;
  return nowMs - sighting.lastSeenMs < gapMs;
}

/** Of a label's unknown codes, a GTIN names the part. The others are usually serial or lot numbers. */
function compareGtinFirst(left: Sighting, right: Sighting): number {
  const hasGtin = ({ code }: Sighting): boolean => isValidGtin(normalizeBarcode(code));
  return Number(hasGtin(right)) - Number(hasGtin(left));
}
