import sharp from 'sharp';
import { readDocument } from '../read-document';
import { loadModels, type Models } from '../recognition/models';
import { enforceMemoryLimit } from './memory-limit';
import type { ReadRequest, ReadResponse } from './messages';

// Entry point of the child process. No image is read twice, so libvips' cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);
enforceMemoryLimit();
let models: Models | undefined;

async function loadModelsOnce(): Promise<Models> {
  return (models ??= await loadModels());
}

async function handleRequest({ files }: ReadRequest): Promise<ReadResponse> {
  try {
    return { reading: await readDocument(loadModelsOnce, files) };
  } catch (error) {
    return { errorMessage: error instanceof Error ? error.message : String(error) };
  }
}

process.on('message', (request: ReadRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
// The IPC channel closes however the parent ends, SIGKILL included.
process.on('disconnect', () => process.exit());
