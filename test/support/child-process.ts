import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { vi } from 'vitest';

const STARTUP_TIMEOUT_MS = 60_000;

export const runProgram = promisify(execFile);

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A long-running child in a process group of its own. `output` collects its stdout and stderr. */
export class ChildProcess {
  output = '';
  stdout = '';

  constructor(command, args, options) {
    this.child = spawn(command, args, { ...options, detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
    this.processId = this.child.pid;
    for (const stream of [this.child.stdout, this.child.stderr])
      stream.on('data', (chunk) => (this.output += chunk));
    this.child.stdout.on('data', (chunk) => (this.stdout += chunk));
    /** Resolves to the exit code, or to the name of the terminating signal. */
    this.exitStatus = once(this.child, 'close').then(([code, signal]) => code ?? signal);
  }

  isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Signals only the child itself, and returns its exit status. */
  sendSignal(signal) {
    this.child.kill(signal);
    return this.exitStatus;
  }

  /** Sends SIGKILL to the child's process group. */
  kill() {
    if (this.isRunning()) process.kill(-this.processId, 'SIGKILL');
    return this.exitStatus;
  }

  async waitForOutput(text) {
    await vi.waitUntil(() => this.output.includes(text) || !this.isRunning(), STARTUP_TIMEOUT_MS);
    if (!this.isRunning())
      throw new Error(`The process exited instead of printing "${text}":\n${this.output}`);
  }
}
