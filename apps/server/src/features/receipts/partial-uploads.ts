import { randomUUID } from 'node:crypto';
import { constants, mkdir, open, readdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PHOTO_LIMITS } from '@fti/domain/receipts/photo';
import { Duration } from 'luxon';
import type { ServerConfig } from '../../infrastructure/runtime/config';
import { ignoreMissingFile } from './photo-files';

// A concurrent request or the cleanup job can delete a partial upload at any time.

const RETENTION_MS = Duration.fromObject({ days: 7 }).toMillis();

interface PartialUploadKey {
  orgId: string;
  memberId: string;
  photoId: string;
}

/** An upload of which all `size` bytes have arrived. */
export interface UploadedFile {
  path: string;
  size: number;
}

export class IncompleteUploadError extends Error {}

function getRootDirectory({ dataDirectory }: ServerConfig): string {
  return join(dataDirectory, 'partial-uploads');
}

/** Lists the files below `directory`, most recently written first. */
async function listFiles(directory: string): Promise<{ path: string; modifiedAtMs: number }[]> {
  const files = [];
  for (const name of (await readdir(directory, { recursive: true }).catch(ignoreMissingFile)) ?? []) {
    const path = join(directory, name);
    const stats = await stat(path).catch(ignoreMissingFile);
    if (stats?.isFile()) files.push({ path, modifiedAtMs: stats.mtimeMs });
  }
  return files.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);
}

/** Makes room for one more partial upload in a member's `directory`. */
async function prepareDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  const excessFiles = (await listFiles(directory)).slice(PHOTO_LIMITS.partialUploadsPerMember - 1);
  for (const { path } of excessFiles) await deletePartialUpload(path);
}

/** The file at this path holds the bytes that have arrived, from the first one on and without gaps. */
export function getPartialUploadPath(config: ServerConfig, key: PartialUploadKey): string {
  return join(getRootDirectory(config), key.orgId, key.memberId, key.photoId);
}

/**
 * Writes `chunk` at `offset` unless that would leave a gap, and returns the file's size. A repeated or concurrent
 * chunk writes the same bytes at the same position, so no lock is needed.
 */
export async function writeChunk(path: string, offset: number, chunk: Buffer): Promise<number> {
  if (!(await stat(path).catch(ignoreMissingFile))) await prepareDirectory(dirname(path));
  const file = await open(path, constants.O_WRONLY | constants.O_CREAT);
  try {
    const { size } = await file.stat();
    if (offset > size) return size;
    const { bytesWritten } = await file.write(chunk, 0, chunk.length, offset);
    await file.datasync();
    return Math.max(size, offset + bytesWritten);
  } finally {
    await file.close();
  }
}

/** Returns a new path for the file of one multipart request. */
export async function createMultipartPath(config: ServerConfig): Promise<string> {
  await mkdir(getRootDirectory(config), { recursive: true });
  return join(getRootDirectory(config), randomUUID());
}

/** Throws an `IncompleteUploadError` if the file has been deleted, or started again, since it was whole. */
export async function readUploadedFile({ path, size }: UploadedFile): Promise<Buffer> {
  const file = await readFile(path).catch(ignoreMissingFile);
  if (!file || file.length < size) throw new IncompleteUploadError(`${path} no longer has ${size} bytes`);
  return file;
}

export function deletePartialUpload(path: string): Promise<void> {
  return rm(path, { force: true });
}

/** Deletes the partial uploads that no chunk has reached for `RETENTION_MS`, by the clock that dates files. */
export async function deleteAbandonedUploads(config: ServerConfig): Promise<void> {
  for (const { path, modifiedAtMs } of await listFiles(getRootDirectory(config))) {
    if (Date.now() - modifiedAtMs > RETENTION_MS) await deletePartialUpload(path);
  }
}
