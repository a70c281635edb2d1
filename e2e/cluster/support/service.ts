import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createConnection } from 'node:net';
import { expect } from '@playwright/test';

export async function isPortOpen(port) {
  const connection = createConnection(port, '127.0.0.1');
  const isOpen = await once(connection, 'connect').then(
    () => true,
    () => false,
  );
  connection.destroy();
  return isOpen;
}

export function waitUntil(predicate, message) {
  return expect.poll(predicate, { message, intervals: [100], timeout: 120_000 }).toBeTruthy();
}

/** A child process in a process group of its own, so that a signal also reaches its workers. */
export class Service {
  /** Everything written to stdout and stderr, across restarts. */
  output = '';
  private child;

  constructor(private readonly options) {}

  get isRunning() {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Does nothing to a service that is running. */
  async start() {
    if (this.isRunning) return;
    const { command, env, isReady } = this.options;
    this.child = spawn(`exec ${command}`, { cwd: 'server', env, shell: true, detached: true });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
    await waitUntil(async () => !this.isRunning || (await isReady(this)), `${command} is ready`);
    if (!this.isRunning) throw new Error(`${command} exited at start-up:\n${this.output}`);
  }

  async kill() {
    if (!this.isRunning) return;
    process.kill(-this.child.pid, 'SIGKILL');
    await once(this.child, 'close');
  }

  /** Asks for a graceful shutdown, and resolves to the exit code. */
  async terminate() {
    this.child.kill('SIGTERM');
    const [exitCode] = await once(this.child, 'close');
    return exitCode;
  }
}
