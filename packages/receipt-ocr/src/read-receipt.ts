import type { ReceiptReading } from '@fti/domain/receipts/reading';
import { parseReceipt } from './parsing/parse-receipt';
import type { Models } from './recognition/models';
import { preparePage } from './recognition/prepare-page';
import { recognizeText } from './recognition/recognize-text';
import { recognizeSlantedLogo } from './recognition/slanted-logo';

/** Reads a photo in the calling process, whose event loop it blocks during each inference. */
export async function readReceipt(models: Models, image: Uint8Array): Promise<ReceiptReading> {
  const page = await preparePage(models, image);
  if (!page) return parseReceipt([]);
  const reading = parseReceipt(await recognizeText(models, page));
  return { ...reading, vendor_text: reading.vendor_text ?? (await recognizeSlantedLogo(models, page.image)) };
}
