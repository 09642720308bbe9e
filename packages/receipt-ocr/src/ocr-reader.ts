import type { ReceiptReading } from '@fti/domain/receipts/reading';
import { startReaderProcess, type ReaderProcess } from './process/reader-process';

const DEFAULT_TIMEOUT_MS = 180_000;

export interface OcrReader {
  /**
   * `files` are the photos of one document in order, or one PDF. Rejects when they cannot be decoded, or pass the
   * limit of pages, time or memory. No text gives no lines.
   */
  readReceipt(files: readonly Uint8Array[]): Promise<ReceiptReading>;
  /** Returns the id of the child process, while there is one. */
  getProcessId(): number | undefined;
  close(): Promise<void>;
}

export interface OcrReaderOptions {
  /** The limit for one document, excluding its time in the queue. */
  timeoutMs?: number;
}

/**
 * Reads receipts one at a time in a child process, so that inference neither blocks the event loop nor takes
 * the server down with it. The process starts on the first read, and again after a crash or a timeout.
 */
export function createOcrReader({ timeoutMs = DEFAULT_TIMEOUT_MS }: OcrReaderOptions = {}): OcrReader {
  let readerProcess: ReaderProcess | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function readInProcess(files: readonly Uint8Array[]): Promise<ReceiptReading> {
    if (isClosed) throw new Error('The OCR reader is closed');
    if (!readerProcess?.isRunning()) readerProcess = startReaderProcess();
    const response = await readerProcess.sendRequest({ files }, timeoutMs);
    if ('errorMessage' in response) throw new Error(response.errorMessage);
    return response.reading;
  }

  return {
    readReceipt(files) {
      const reading = queueTail.then(() => readInProcess(files));
      queueTail = Promise.allSettled([reading]);
      return reading;
    },
    getProcessId: () => (readerProcess?.isRunning() ? readerProcess.processId : undefined),
    async close() {
      isClosed = true;
      await readerProcess?.stop();
    },
  };
}
