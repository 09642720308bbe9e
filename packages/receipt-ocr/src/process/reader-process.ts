import { fork } from 'node:child_process';
import { once } from 'node:events';
import { MAX_RESIDENT_MEGABYTES, MEMORY_LIMIT_SIGNAL } from './memory-limit';
import type { ReadRequest, ReadResponse } from './messages';

const IS_COMPILED = import.meta.url.endsWith('.js');

export interface ReaderProcess {
  processId: number | undefined;
  isRunning(): boolean;
  /** Rejects if the process ends first. After `timeoutMs` the process is killed. One request at a time. */
  sendRequest(request: ReadRequest, timeoutMs: number): Promise<ReadResponse>;
  stop(): Promise<void>;
}

function describeExit(cause: unknown): string {
  return cause === MEMORY_LIMIT_SIGNAL
    ? `The OCR process needed more than ${MAX_RESIDENT_MEGABYTES} MB`
    : `The OCR process exited with ${String(cause)}`;
}

export function startReaderProcess(): ReaderProcess {
  const child = fork(new URL(IS_COMPILED ? 'ocr-process.js' : 'ocr-process.ts', import.meta.url), {
    // `--import` resolves tsx from the working directory.
    cwd: new URL('.', import.meta.url),
    execArgv: IS_COMPILED ? [] : ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // An idle child does not keep the parent alive. During a request, the timeout's timer does.
  child.unref();
  child.channel?.unref();

  // The abort reason is the first failure, so a timeout is not reported as the exit that it causes.
  const failure = new AbortController();
  const exitPromise = once(child, 'exit').then(
    ([code, signal]) => failure.abort(new Error(describeExit(signal ?? code))),
    (error) => failure.abort(error),
  );

  async function stop(): Promise<void> {
    child.ref();
    child.kill('SIGKILL');
    await exitPromise;
  }

  async function sendRequest(request: ReadRequest, timeoutMs: number): Promise<ReadResponse> {
    const timer = setTimeout(
      () => failure.abort(new Error(`The OCR process timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    try {
      child.send(request);
      const [response] = (await once(child, 'message', { signal: failure.signal })) as [ReadResponse];
      return response;
    } catch {
      await stop();
      throw failure.signal.reason;
    } finally {
      clearTimeout(timer);
    }
  }

  return { processId: child.pid, isRunning: () => !failure.signal.aborted, sendRequest, stop };
}
