import type { Duplex } from 'stream';

export const KEEPALIVE_INTERVAL_MS = 7000;
const MAX_INACTIVE_INTERVAL_COUNT = 4;
const IDENTIFICATION_LINE = /^SSH-[\d.]+-(\S+).*\r?\n/m;

/**
 * Calls `onTimeout` 21 to 28 s after the last received byte.
 * ssh2 counts only keepalive replies, which queue behind a large result on a slow link.
 */
export function monitorInactivity(socket: Duplex, onTimeout: () => void): void {
  let inactiveIntervalCount = 0;
  const interval = setInterval(() => {
    inactiveIntervalCount += 1;
    if (inactiveIntervalCount === MAX_INACTIVE_INTERVAL_COUNT) {
      onTimeout();
    }
  }, KEEPALIVE_INTERVAL_MS);
  socket.on('data', () => {
    inactiveIntervalCount = 0;
  });
  socket.once('close', () => clearInterval(interval));
}

/** Reports the server's software, which ssh2 does not expose, or null for a binary protocol such as MySQL's. */
export function readServerSoftware(
  socket: Duplex,
  onResult: (serverSoftware: string | null) => void,
): void {
  let text = '';
  socket.on('data', function appendChunk(chunk: Buffer): void {
    text += chunk.toString('latin1');
    const serverSoftware = IDENTIFICATION_LINE.exec(text)?.[1];
    if (serverSoftware || text.includes('\0')) {
      socket.removeListener('data', appendChunk);
      onResult(serverSoftware ?? null);
    }
  });
}
