import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

/** A missing prerequisite. Commands print its one-line message without a stack trace. */
export class PrerequisiteError extends Error {}

/** Also searches /usr/sbin, where Debian installs servers outside a normal user's PATH. */
export function findExecutable(names: string[], product: string): string {
  const directories = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    '/usr/sbin',
  ];
  const executable = names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
  if (!executable) {
    throw new PrerequisiteError(
      `Install ${product}: ${names[0]} is not on PATH.`,
    );
  }
  return executable;
}

/** Listens on 127.0.0.1 and returns the port. With `port` 0, the system chooses one. */
export async function listenOnPort(
  server: net.Server,
  port = 0,
): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as net.AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = net.createServer();
  const port = await listenOnPort(server);
  await once(server.close(), 'close');
  return port;
}

export async function requireFreePort(port: number): Promise<void> {
  const server = net.createServer();
  await listenOnPort(server, port).catch(cause => {
    throw new PrerequisiteError(
      `Port ${port} is in use. Stop the program that listens on it.`,
      { cause },
    );
  });
  await once(server.close(), 'close');
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Repeats `checkReady` until it resolves. Rejects if `child` exits or `timeoutMs` passes. */
export async function waitUntilReady(
  child: ChildProcess,
  checkReady: () => Promise<unknown>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      await checkReady();
      return;
    } catch (cause) {
      if (hasExited(child) || Date.now() > deadline) {
        await stopProcess(child);
        throw new Error(
          `${child.spawnfile} did not become ready: exitCode=${child.exitCode} timeoutMs=${timeoutMs}`,
          { cause },
        );
      }
      await delay(100);
    }
  }
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}

/** Adds a function to run when the development stack stops. */
export type RegisterCleanup = (cleanup: () => Promise<unknown>) => void;
