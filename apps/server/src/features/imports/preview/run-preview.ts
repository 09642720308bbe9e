import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { HttpError } from '../../../infrastructure/http/http-error';
import { createBoundedQueue } from '../../../infrastructure/runtime/bounded-queue';
import { resolveChildScript } from '../../../infrastructure/runtime/child-script';
import {
  OUT_OF_MEMORY_MESSAGE,
  type PreviewRequest,
  type PreviewResponse,
  type PreviewResult,
} from './messages';

const PREVIEW_TIMEOUT_MS = 4 * 60_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const MAX_HEAP_MEGABYTES = 560;
/** A process that has grown past this is not reused, so its memory returns to the system. */
const MAX_IDLE_RESIDENT_BYTES = 300 * 1024 * 1024;

const enqueuePreview = createBoundedQueue({ maxRunning: 2, maxWaiting: 20 });
let busyProcessCount = 0;
/** Starting a process takes longer than most previews, so one is kept while someone is importing. */
let idleProcess: { child: ChildProcess; timer: NodeJS.Timeout } | undefined;

function startProcess(): ChildProcess {
  const { path, execArgv } = resolveChildScript('preview-process', import.meta.url);
  const child = fork(path, {
    execArgv: [...execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  child.unref();
  child.channel?.unref();
  // `sendRequest` reports errors. Without a listener, one from an idle process would end the server.
  child.on('error', () => undefined);
  return child;
}

function takeIdleProcess(): ChildProcess | undefined {
  const child = idleProcess?.child;
  clearTimeout(idleProcess?.timer);
  idleProcess = undefined;
  return child?.connected ? child : undefined;
}

function keepIdleProcess(child: ChildProcess): void {
  const timer = setTimeout(() => takeIdleProcess()?.kill('SIGKILL'), IDLE_TIMEOUT_MS).unref();
  idleProcess = { child, timer };
}

/** Starts a process ahead of an expected upload. */
export function warmPreviewProcess(): void {
  if (!idleProcess && busyProcessCount === 0) keepIdleProcess(startProcess());
}

async function sendRequest(child: ChildProcess, request: PreviewRequest): Promise<PreviewResponse> {
  const timer = setTimeout(() => child.kill('SIGKILL'), PREVIEW_TIMEOUT_MS);
  const listenerController = new AbortController();
  try {
    child.send(request);
    return await Promise.race([
      once(child, 'message', listenerController).then(([response]) => response as PreviewResponse),
      once(child, 'exit', listenerController).then(() => {
        // The heap limit and the timeout both end the process with a signal.
        if (child.signalCode) return { refusal: OUT_OF_MEMORY_MESSAGE };
        throw new Error(`The preview process exited with code ${child.exitCode}`);
      }),
    ]);
  } finally {
    clearTimeout(timer);
    listenerController.abort();
  }
}

async function runInProcess(request: PreviewRequest): Promise<PreviewResponse> {
  const child = takeIdleProcess() ?? startProcess();
  let isReusable = false;
  busyProcessCount++;
  try {
    const response = await sendRequest(child, request);
    isReusable = 'residentBytes' in response && response.residentBytes < MAX_IDLE_RESIDENT_BYTES;
    return response;
  } finally {
    busyProcessCount--;
    if (isReusable && !idleProcess) keepIdleProcess(child);
    else child.kill('SIGKILL');
  }
}

/**
 * Reads and plans a file in a process of its own. A large file therefore never blocks this event loop, and a
 * malicious one exhausts only that process's memory.
 */
export async function runPreview(request: PreviewRequest): Promise<PreviewResult> {
  const response = await enqueuePreview(() => runInProcess(request));
  if ('refusal' in response) throw new HttpError(422, 'unreadable_file', response.refusal);
  return response;
}
