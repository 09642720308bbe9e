// Each test's phone has a temporary directory as its storage.
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { afterAll, beforeEach } from '@jest/globals';
import { defineExpoModule } from '../support/native-registry';

const MIME_TYPES = { '.jpg': 'image/jpeg', '.csv': 'text/csv', '.pdf': 'application/pdf' };

const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'inventory-phone-'));

/** The paths of the app's `document`, `cache` and `database` directories. */
export const directories = {};

beforeEach(() => {
  for (const name of ['document', 'cache', 'database'])
    directories[name] = fs.mkdtempSync(join(rootDirectory, `${name}-`));
});

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

/** Writes a file as the camera and the pickers do, and returns its URI. */
export function writeCacheFile(bytes, extension) {
  const path = join(directories.cache, `${randomUUID()}${extension}`);
  fs.writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

export function readFileAtUri(uri) {
  return fs.readFileSync(fileURLToPath(uri));
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  validatePath() {}
}

defineExpoModule('FileSystem', () => ({
  documentDirectory: `${pathToFileURL(directories.document).href}/`,
  cacheDirectory: `${pathToFileURL(directories.cache).href}/`,

  FileSystemFile: class extends FileSystemPath {
    get size() {
      return this.exists ? fs.statSync(this.path).size : 0;
    }

    get type() {
      return MIME_TYPES[extname(this.path)] ?? '';
    }

    create({ overwrite } = {}) {
      fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }

    write(content) {
      fs.writeFileSync(this.path, content);
    }

    bytesSync() {
      return new Uint8Array(fs.readFileSync(this.path));
    }

    async bytes() {
      return this.bytesSync();
    }

    delete() {
      fs.rmSync(this.path);
    }
  },

  FileSystemDirectory: class extends FileSystemPath {
    create({ intermediates, idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates === true });
    }

    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  },
}));
