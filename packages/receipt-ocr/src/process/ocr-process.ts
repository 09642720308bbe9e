import sharp from 'sharp';
import { readReceipt } from '../read-receipt';
import { loadModels } from '../recognition/models';
import type { ReadRequest, ReadResponse } from './messages';

// Entry point of the child process. No image is read twice, so libvips' cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);
const modelsPromise = loadModels();

async function handleRequest({ files }: ReadRequest): Promise<ReadResponse> {
  // A load failure is left unhandled: it ends this process, and the next request starts a new one.
  const models = await modelsPromise;
  try {
    return { reading: await readReceipt(models, files[0] ?? new Uint8Array()) };
  } catch (error) {
    return { errorMessage: error instanceof Error ? error.message : String(error) };
  }
}

process.on('message', (request: ReadRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
// The IPC channel closes however the parent ends, SIGKILL included.
process.on('disconnect', () => process.exit());
