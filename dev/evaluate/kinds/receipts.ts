import { readFile } from 'node:fs/promises';
import { createOcrReader } from '@fti/receipt-ocr/ocr-reader';

/** Yields the reading of each photo, or the error for one that cannot be read. */
export async function* evaluateFiles(paths: string[]): AsyncIterable<object> {
  const reader = createOcrReader();
  try {
    for (const file of paths) {
      try {
        yield { file, ...(await reader.readReceipt([await readFile(file)])) };
      } catch (error) {
        yield { file, error: String(error) };
      }
    }
  } finally {
    await reader.close();
  }
}
