import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { DocumentFormat } from '@fti/domain/receipts/document-file';
import type { ServerConfig } from '../../infrastructure/runtime/config';

/** Identifies one photo of a receipt. It is also the payload of the reading job. */
export interface PhotoKey {
  org_id: string;
  receipt_id: string;
  photo_id: string;
}

export function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

function getPhotoDirectory({ dataDirectory }: ServerConfig, orgId: string): string {
  return join(dataDirectory, 'receipts', orgId);
}

function getPathPrefix(config: ServerConfig, key: PhotoKey): string {
  return join(getPhotoDirectory(config, key.org_id), `${key.receipt_id}.${key.photo_id}`);
}

export function getPhotoPath(config: ServerConfig, key: PhotoKey, pageNumber = 1): string {
  return `${getPathPrefix(config, key)}${pageNumber === 1 ? '' : `.${pageNumber}`}.jpg`;
}

export function getPdfPath(config: ServerConfig, key: PhotoKey): string {
  return `${getPathPrefix(config, key)}.pdf`;
}

/** Returns the paths of what was uploaded: the PDF, or each photo in order. */
export function listSourcePaths(config: ServerConfig, key: PhotoKey, format: DocumentFormat): string[] {
  return format.is_pdf
    ? [getPdfPath(config, key)]
    : Array.from({ length: format.page_count }, (_, index) => getPhotoPath(config, key, index + 1));
}

export async function listPhotoFileNames(config: ServerConfig, orgId: string): Promise<Set<string>> {
  return new Set(await readdir(getPhotoDirectory(config, orgId)).catch(ignoreMissingFile));
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot fsync a directory.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Writes `photo` to `path` atomically and durably, unless the file exists. Returns whether it was written. */
export async function writePhotoFile(path: string, photo: Buffer): Promise<boolean> {
  if (existsSync(path)) return false;
  const directory = dirname(path);
  const isNewDirectory = (await mkdir(directory, { recursive: true })) !== undefined;
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, photo, { flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  await syncDirectory(directory);
  if (isNewDirectory) await syncDirectory(dirname(directory));
  return true;
}
