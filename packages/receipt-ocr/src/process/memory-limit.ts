import { Worker } from 'node:worker_threads';

export const MAX_RESIDENT_MEGABYTES = 1500;
/** Tells the parent why the process ended. */
export const MEMORY_LIMIT_SIGNAL = 'SIGUSR2';

/** Ends this process above the limit. A thread watches, since decoding a stream blocks the main one. */
export function enforceMemoryLimit(): void {
  const source = `setInterval(() => {
    if (process.memoryUsage.rss() > ${MAX_RESIDENT_MEGABYTES}e6) process.kill(process.pid, '${MEMORY_LIMIT_SIGNAL}');
  }, 100)`;
  new Worker(source, { eval: true, execArgv: [] }).unref();
}
