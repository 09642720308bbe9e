import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';

const compressBytes = promisify(deflate);
const decompressBytes = promisify(inflate);

/** Rejects once the consumer has stopped, which ends the producer. */
type PageWriter<Row> = (rows: Row[]) => Promise<void>;

/** The file is unlinked at once, so closing it or a crash leaves nothing behind. */
async function openTemporaryFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `inventory-report-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

/**
 * Yields the rows that `produceRows` writes, through a temporary file. The producer never waits for the consumer,
 * so its transaction ends however slow the client is, and only a page at a time is in memory.
 */
export async function* spoolRows<Row>(
  produceRows: (writePage: PageWriter<Row>) => Promise<void>,
): AsyncGenerator<Row, void> {
  const file = await openTemporaryFile();
  const pageSizes = new PassThrough({ objectMode: true });
  const production = produceRows(async (rows) => {
    if (pageSizes.destroyed) throw new Error('The consumer of the spooled rows has stopped');
    const page = await compressBytes(JSON.stringify(rows), { level: constants.Z_BEST_SPEED });
    await file.appendFile(page);
    pageSizes.write(page.length);
  }).then(
    () => pageSizes.end(),
    (error: unknown) => pageSizes.destroy(error as Error),
  );
  try {
    let position = 0;
    for await (const byteCount of pageSizes as AsyncIterable<number>) {
      const { buffer } = await file.read({ buffer: Buffer.alloc(byteCount), position });
      position += byteCount;
      yield* JSON.parse((await decompressBytes(buffer)).toString()) as Row[];
    }
  } finally {
    await production;
    await file.close();
  }
}
