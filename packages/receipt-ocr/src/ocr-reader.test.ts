import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildPrintedReceipt, drawReceipt } from '../../../dev/draw-receipt';
import { createOcrReader } from './ocr-reader';

const receipt = buildPrintedReceipt('BIRCHWOOD SUPPLY', [
  { description: '1/2 IN PEX ELBOW', qty: 2, unit_cost: 3.49, code: '012345678905' },
  { description: 'BRASS BALL VALVE', qty: 1, unit_cost: 12.5, code: null },
]);
const photo = await drawReceipt(receipt);
const blankPhoto = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
  .png()
  .toBuffer();

const reader = createOcrReader();
afterAll(() => reader.close());

describe('photos', () => {
  test.each([
    ['an upright', sharp(photo)],
    ['a clockwise sideways', sharp(photo).rotate(90)],
    ['a counterclockwise sideways', sharp(photo).rotate(270)],
    ['an upside-down', sharp(photo).rotate(180)],
    ['a tilted', sharp(photo).rotate(17, { background: '#555' })],
    ['a dim', sharp(photo).linear(0.12, 8)],
  ])('reads %s photo', async (_name, pipeline) => {
    expect(await reader.readReceipt([await pipeline.toBuffer()])).toEqual(receipt);
  });

  test('returns no lines for a photo without text', async () => {
    expect(await reader.readReceipt([blankPhoto])).toMatchObject({ vendor_text: null, lines: [] });
  });

  test('rejects a file that is not an image', async () => {
    await expect(reader.readReceipt([Buffer.from('plain text')])).rejects.toThrow('unsupported image format');
  });

  test('rejects a truncated image', async () => {
    await expect(reader.readReceipt([photo.subarray(0, photo.length / 2)])).rejects.toThrow(/premature end/i);
  });
});

describe('child process', () => {
  test('does not start before the first read', () => {
    expect(createOcrReader().getProcessId()).toBeUndefined();
  });

  test('gives each of several concurrent reads its own result', async () => {
    const readings = await Promise.all([reader.readReceipt([photo]), reader.readReceipt([blankPhoto])]);
    expect(readings.map(({ lines }) => lines.length)).toEqual([2, 0]);
  });

  test('restarts after a crash, which fails only the read in progress', async () => {
    await reader.readReceipt([blankPhoto]);
    const interruptedRead = reader.readReceipt([photo]);
    const queuedRead = reader.readReceipt([photo]);
    process.kill(reader.getProcessId(), 'SIGKILL');
    await expect(interruptedRead).rejects.toThrow();
    expect(await queuedRead).toEqual(receipt);
  });

  test('is killed when a read times out', async () => {
    const timedReader = createOcrReader({ timeoutMs: 1 });
    await expect(timedReader.readReceipt([photo])).rejects.toThrow('timed out after 1 ms');
    expect(timedReader.getProcessId()).toBeUndefined();
  });

  test('is not restarted after close', async () => {
    const closedReader = createOcrReader();
    await closedReader.close();
    await expect(closedReader.readReceipt([photo])).rejects.toThrow('closed');
  });

  test('exits when a parent outside the project directory is killed', async () => {
    const script = `
      const { createOcrReader } = await import('${new URL('ocr-reader.ts', import.meta.url)}');
      await createOcrReader().readReceipt([Buffer.from('${blankPhoto.toString('hex')}', 'hex')]);
      process.kill(process.pid, 'SIGKILL');`;
    const loaderUrl = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
    const parent = spawn(process.execPath, ['--import', loaderUrl, '--input-type=module', '--eval', script], {
      cwd: tmpdir(),
    });
    onTestFinished(() => void parent.kill());
    // The OCR process inherits stderr, so 'close' is emitted only after both processes have exited.
    expect(await once(parent, 'close')).toEqual([null, 'SIGKILL']);
  });
});
