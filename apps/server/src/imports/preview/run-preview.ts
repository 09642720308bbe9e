import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { createBusyError, HttpError } from '../../http/http-error';
import {
  MAX_HEAP_MEGABYTES,
  OUT_OF_MEMORY_MESSAGE,
  type PreviewRequest,
  type PreviewResponse,
  type PreviewResult,
} from './messages';

const MAX_CONCURRENT_PREVIEWS = 2;
const MAX_WAITING_PREVIEWS = 20;
const PREVIEW_TIMEOUT_MS = 120_000;

const enqueuePreview = pLimit(MAX_CONCURRENT_PREVIEWS);

async function runPreviewProcess(request: PreviewRequest): Promise<PreviewResponse> {
  const child = fork(new URL('main.ts', import.meta.url), {
    // `--import` resolves tsx from the working directory.
    cwd: new URL('.', import.meta.url),
    execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: PREVIEW_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  try {
    return await new Promise<PreviewResponse>((resolve, reject) => {
      child.once('message', resolve);
      child.on('error', reject);
      // The heap limit and the timeout both end the process with a signal.
      child.once('exit', (code, signal) => {
        if (signal) resolve({ refusal: OUT_OF_MEMORY_MESSAGE });
        else reject(new Error(`The preview process exited with code ${code}`));
      });
      child.send(request);
    });
  } finally {
    child.kill('SIGKILL');
  }
}

/**
 * Reads and plans a file in a process of its own. A large file therefore never blocks this event loop, and a
 * hostile one exhausts only that process's memory.
 */
export async function runPreview(request: PreviewRequest): Promise<PreviewResult> {
  if (enqueuePreview.pendingCount >= MAX_WAITING_PREVIEWS) throw createBusyError();
  const response = await enqueuePreview(runPreviewProcess, request);
  if ('refusal' in response) throw new HttpError(422, 'unreadable_file', response.refusal);
  return response;
}
