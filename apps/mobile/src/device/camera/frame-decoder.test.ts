import { normalizeBarcode } from '@fti/domain/codes/barcode';
import { encodeShelfLabel } from '@fti/domain/codes/shelf-label';
import bwipjs from 'bwip-js';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readFrame } from '../../../../../dev/evaluate/kinds/barcodes';
import { decodeEnhancedFrame, decodeFrame } from './frame-decoder';

const GTIN = '00042100005264';
const SHELF_LABEL = encodeShelfLabel('0b7e4c52-91af-4d3e-8a60-5f2c1d9e7b34', 'A1');

function drawBarcode(bcid, text) {
  return bwipjs.toBuffer({ bcid, text, scale: 3, padding: 20, backgroundcolor: 'FFFFFF' });
}

async function drawBlurredFrame(sigma) {
  return readFrame(
    await sharp(await drawBarcode('upca', '042100005264'))
      .blur(sigma)
      .toBuffer(),
  );
}

test.for([
  ['upca', '042100005264', GTIN],
  ['upce', '04252614', GTIN],
  ['ean13', '2001234567893', '02001234567893'],
  ['ean8', '20123451', '00000020123451'],
  ['itf14', GTIN, GTIN],
  ['code39', 'TRAP-15', 'TRAP-15'],
  ['qrcode', SHELF_LABEL, SHELF_LABEL],
  ['qrcode', `https://example.com/01/${GTIN}/21/9`, GTIN],
  ['datamatrix', 'TRAP-15', 'TRAP-15'],
  ['gs1-128', `(01)${GTIN}(10)L7`, GTIN],
  ['gs1datamatrix', `(10)L7(01)${GTIN}`, GTIN],
])('one pass reads %s %s', async ([symbology, text, expected]) => {
  const codes = await decodeFrame(await readFrame(await drawBarcode(symbology, text)));

  expect(codes.map(normalizeBarcode)).toEqual([expected]);
});

test('one pass reads Code 128 in its own case', async () => {
  expect(await decodeFrame(await readFrame(await drawBarcode('code128', 'Trap-15')))).toEqual(['Trap-15']);
});

test('the fallback decode reads a blurred label that one pass cannot', async () => {
  const frame = await drawBlurredFrame(1.9);

  expect(await decodeFrame(frame)).toEqual([]);
  expect((await decodeEnhancedFrame(frame)).map(normalizeBarcode)).toEqual([GTIN]);
});

test.for([decodeFrame, decodeEnhancedFrame])('%o ignores a code outside the visible part', async (decode) => {
  const labels = await Promise.all(['BIN-1', 'BIN-2', 'BIN-3'].map((text) => drawBarcode('code128', text)));
  const frame = await readFrame(
    await sharp(labels, { join: { across: 1 } })
      .png()
      .toBuffer(),
  );

  expect(await decode(frame, { width: frame.width, height: frame.height / 3 })).toEqual(['BIN-2']);
});

test('the fallback decode gives nothing for an illegible label', async () => {
  expect(await decodeEnhancedFrame(await drawBlurredFrame(6))).toEqual([]);
});
