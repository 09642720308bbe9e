import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { ReadRequest, ReadResponse } from './messages';

export interface ReaderProcess {
  processId: number | undefined;
  isRunning(): boolean;
  /** Rejects if the process ends first. After `timeoutMs` the process is killed. One request at a time. */
  sendRequest(request: ReadRequest, timeoutMs: number): Promise<ReadResponse>;
  stop(): Promise<void>;
}

export function startReaderProcess(): ReaderProcess {
  const child = fork(new URL('main.ts', import.meta.url), {
    // `--import` resolves tsx from the working directory.
    cwd: new URL('.', import.meta.url),
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // An idle child does not keep the parent alive. During a request, the timeout's timer does.
  child.unref();
  child.channel?.unref();

  const exitError = new Promise<Error>((resolve) => {
    child.on('error', resolve);
    child.on('exit', (code, signal) => resolve(new Error(`The OCR process exited with ${signal ?? code}`)));
  });

  async function stop(): Promise<void> {
    child.ref();
    child.kill('SIGKILL');
    await exitError;
  }

  async function sendRequest(request: ReadRequest, timeoutMs: number): Promise<ReadResponse> {
    let timer: NodeJS.Timeout | undefined;
    const timeoutError = new Promise<Error>((resolve) => {
      timer = setTimeout(
        () => resolve(new Error(`The OCR process timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
    });
    try {
      child.send(request);
      const outcome = await Promise.race([once(child, 'message'), exitError, timeoutError]);
      if (outcome instanceof Error) throw outcome;
      return outcome[0] as ReadResponse;
    } catch (error) {
      await stop();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return { processId: child.pid, isRunning: () => child.connected && !child.killed, sendRequest, stop };
}
