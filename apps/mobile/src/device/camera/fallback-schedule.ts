import type { CameraRead } from './camera-read';

/** The delay before each consecutive fallback decode. After the last, none runs until a code is read. */
const FALLBACK_DELAYS_MS = [1500, 1500, 3000, 6000, 9000, 9000];

/**
 * Runs `decode`, one call at a time, until `signal` aborts. Returns a function to call whenever the live preview
 * reads a code, which restarts the schedule.
 */
export function scheduleFallbackDecodes(
  decode: () => Promise<string[]>,
  onRead: (read: CameraRead) => void,
  signal: AbortSignal,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let missCount = 0;
  let isDecoding = false;

  function scheduleDecode(): void {
    clearTimeout(timer);
    const delayMs = FALLBACK_DELAYS_MS[missCount];
    if (delayMs === undefined || isDecoding || signal.aborted) return;
    timer = setTimeout(() => void runDecode(), delayMs);
  }

  async function runDecode(): Promise<void> {
    isDecoding = true;
    // A still fails while the camera is interrupted or stopping. That counts as a miss.
    const codes = await decode().catch(() => []);
    isDecoding = false;
    missCount = codes.length > 0 ? 0 : missCount + 1;
    if (!signal.aborted) onRead({ codes, isFallback: true });
    scheduleDecode();
  }

  function restartSchedule(): void {
    missCount = 0;
    scheduleDecode();
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  scheduleDecode();
  return restartSchedule;
}
