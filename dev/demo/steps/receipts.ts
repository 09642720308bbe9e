import { deriveId } from '@fti/domain/primitives/ids';
import type { MatchedReading } from '@fti/domain/receipts/match-reading';
import type { ReadLine } from '@fti/domain/receipts/reading';
import { isReturnLine } from '@fti/domain/receipts/receipt';
import type { ReceiptLine } from '@fti/domain/rows/receipts';
import { matchToCatalog } from '@fti/server/features/receipts/match-to-catalog';
import { calculateDigest } from '@fti/server/features/receipts/normalize-document';
import { getPhotoPath, writePhotoFile, type PhotoKey } from '@fti/server/features/receipts/photo-files';
import { EMPTY_READING, recordReading } from '@fti/server/features/receipts/reading-state';
import { recordUpload } from '@fti/server/features/receipts/store-upload';
import sharp from 'sharp';
import { buildPrintedReceipt, drawReceipt } from '../../draw-receipt';
import { DEMO_PRODUCTS } from '../catalog';
import { DEMO_ORGANIZATION, DEMO_PROPERTIES, DEMO_VANS, type DemoLocation } from '../company';
import { getCaller, pushCommands, queryRows, type DemoContext, type DemoStep } from '../demo-context';

interface Purchase {
  vendor: string;
  lines: ReadLine[];
}

interface DemoReceipt extends Purchase {
  vanName: string;
  uploadDaysAgo: number;
  /** Absent for a receipt that is still open. */
  acceptDaysAgo?: number;
  isBlurred?: boolean;
  propertyLabel?: string;
}

const LUNCH_LINE: ReadLine = { description: 'TURKEY SANDWICH', qty: 1, unit_cost: 6.49 };

function getBarcode(sku: string): string | undefined {
  return DEMO_PRODUCTS.find((product) => product.sku === sku)?.barcode;
}

const FITTINGS: Purchase = {
  vendor: 'Northside Hardware',
  lines: [
    { description: '1/2 PUSH CPLG', code: getBarcode('PF-CP-10'), qty: 2, unit_cost: 7.98 },
    { description: 'TOILET WAX RING', qty: 2, unit_cost: 4.2 },
    { description: 'SINK STRAINER CHROME', code: '482079900014', qty: 1, unit_cost: 11.48 },
  ],
};
const DISPOSAL: Purchase = {
  vendor: 'Summit Plumbing Supply',
  lines: [
    { description: 'GARBAGE DISPOSAL', code: 'GD5500', qty: 1, unit_cost: 109 },
    { description: 'DISPOSAL CORD KIT', code: 'CK3100', qty: 1, unit_cost: 14.75 },
  ],
};
const SUNDRIES: Purchase = {
  vendor: 'Builders Corner',
  lines: [{ description: 'SILICONE CAULK CLEAR', code: '731204', qty: 3, unit_cost: 8.28 }, LUNCH_LINE],
};
/** One line of each kind that the review screen handles. */
const MIXED_BASKET: Purchase = {
  vendor: 'Northside Hardware',
  lines: [
    { description: '3/4 BALL VLV FP', code: getBarcode('VL-BL-20'), qty: 2, unit_cost: 15.97 },
    { description: '1/2 COPPER ELBOW BULK', qty: 6, unit_cost: 1.12 },
    { description: 'ESCUTCHEON CHROME 10PK', code: '482079900021', qty: 1, unit_cost: 12.9 },
    LUNCH_LINE,
    { description: 'HACKSAW BLADE', qty: -1, unit_cost: 3.99 },
  ],
};

const DEMO_RECEIPTS: DemoReceipt[] = [
  { ...FITTINGS, vanName: 'Van 1', uploadDaysAgo: 21, acceptDaysAgo: 21 },
  { ...SUNDRIES, vanName: 'Van 3', uploadDaysAgo: 17, acceptDaysAgo: 12 },
  { ...SUNDRIES, vanName: 'Van 2', uploadDaysAgo: 11, acceptDaysAgo: 11 },
  { ...DISPOSAL, vanName: 'Van 1', uploadDaysAgo: 8, acceptDaysAgo: 8, propertyLabel: 'Lopez house' },
  { ...FITTINGS, vanName: 'Van 6', uploadDaysAgo: 6, acceptDaysAgo: 5 },
  { ...SUNDRIES, vanName: 'Van 4', uploadDaysAgo: 5, isBlurred: true },
  { ...FITTINGS, vanName: 'Van 3', uploadDaysAgo: 4 },
  { ...MIXED_BASKET, vanName: 'Van 1', uploadDaysAgo: 1 },
  { ...SUNDRIES, vanName: 'Van 1', uploadDaysAgo: 1, isBlurred: true },
];

async function createPhoto(
  context: DemoContext,
  receipt: DemoReceipt,
): Promise<{ photo: Buffer; reading: MatchedReading }> {
  const purchase_date = context.clock.now().toISOString().slice(0, 10);
  const printedReceipt = { ...buildPrintedReceipt(receipt.vendor, receipt.lines), purchase_date };
  const photo = await drawReceipt(printedReceipt);
  if (receipt.isBlurred) return { photo: await sharp(photo).blur(12).toBuffer(), reading: EMPTY_READING };
  return {
    photo,
    reading: await matchToCatalog(context.services.database, DEMO_ORGANIZATION.id, printedReceipt),
  };
}

/** The known reading is recorded with the upload, so the queued job finds nothing left to read. */
async function uploadReceipt(
  context: DemoContext,
  van: DemoLocation,
  receipt: DemoReceipt,
  receiptId: string,
): Promise<void> {
  const { config, database } = context.services;
  const key: PhotoKey = { org_id: DEMO_ORGANIZATION.id, receipt_id: receiptId, photo_id: receiptId };
  const { photo, reading } = await createPhoto(context, receipt);
  await writePhotoFile(getPhotoPath(config, key), photo);
  context.clock.advanceTime({ minutes: 3 });
  await database.write(getCaller(context, van.member), async (transaction) => {
    await recordUpload(
      transaction,
      { ...key, location_id: van.id },
      { digest: calculateDigest(photo), pageCount: 1, pages: [photo] },
    );
    await recordReading(transaction, key, reading);
  });
}

async function acceptReceipt(
  context: DemoContext,
  van: DemoLocation,
  receipt: DemoReceipt,
  receiptId: string,
): Promise<void> {
  const storedLines = await queryRows<ReceiptLine>(
    context,
    'select * from receipt_lines where receipt_id = $1 order by line_index',
    [receiptId],
  );
  const lines = storedLines.map((line) => ({
    ...line,
    printed_description: line.description,
    accepted: !isReturnLine(line) && line.description !== LUNCH_LINE.description,
    issued: true,
  }));
  const property_id = DEMO_PROPERTIES.find(({ label }) => label === receipt.propertyLabel)?.property_id;
  await pushCommands(context, van.member, [
    { kind: 'accept_receipt', receipt_id: receiptId, property_id, lines },
  ]);
}

export const addReceipts: DemoStep = async (context, daysAgo) => {
  for (const [index, receipt] of DEMO_RECEIPTS.entries()) {
    const van = DEMO_VANS.find(({ name }) => name === receipt.vanName);
    if (!van) throw new Error(`No demo van is named ${receipt.vanName}`);
    const receiptId = deriveId('demo-receipt', index);
    if (receipt.uploadDaysAgo === daysAgo) await uploadReceipt(context, van, receipt, receiptId);
    if (receipt.acceptDaysAgo === daysAgo) await acceptReceipt(context, van, receipt, receiptId);
  }
};
