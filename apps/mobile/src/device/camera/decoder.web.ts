import { startDecoderWorker } from './decoder-client';

/** Loads the decoder while there is a connection. A failure is retried, and reported, when the camera opens. */
export function prepareDecoder(): void {
  startDecoderWorker().catch(() => undefined);
}
