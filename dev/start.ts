import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { DEV_PORTS, EMPTY_PREVIEW_PORT } from './ports';
import { createCleanupList, startStack } from './stack';
import {
  PrerequisiteError,
  requireFreePort,
  stopProcess,
  waitUntilReady,
} from './system';

const { registerCleanup, runCleanups } = createCleanupList();
let isExiting = false;

async function exitProcess(exitCode: number): Promise<void> {
  if (!isExiting) {
    isExiting = true;
    await runCleanups();
    process.exit(exitCode);
  }
}

async function startMetro(): Promise<void> {
  const metro = spawn(
    'react-native',
    ['start', '--no-interactive', '--port', String(DEV_PORTS.metro)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  registerCleanup(() => stopProcess(metro));
  await waitUntilReady(metro, () =>
    fetch(`http://127.0.0.1:${DEV_PORTS.metro}/status`),
  );
}

async function main(): Promise<void> {
  const { empty: isEmpty } = parseArgs({
    options: { empty: { type: 'boolean', default: false } },
  }).values;
  const ports = {
    ...DEV_PORTS,
    preview: isEmpty ? EMPTY_PREVIEW_PORT : DEV_PORTS.preview,
  };
  await Promise.all(Object.values(ports).map(requireFreePort));

  const { previewUrl, apiUrl, sampleConnection } = await startStack(
    {
      ports,
      isEmpty,
      previewMode: 'watch',
      flask: { onOutput: text => process.stdout.write(text) },
    },
    registerCleanup,
  );
  await startMetro();

  console.log(`
Rowbeam is running. Press Ctrl-C to stop.

  Preview     ${previewUrl}
  Test login  demo@rowbeam.test (3 credits). Its sign-in code is printed here.
  Questions   "top 5 customers by revenue"; more in server/dev/sample_questions.json
  API         ${apiUrl}
  Sample      MariaDB on 127.0.0.1:${ports.database}, SSH on 127.0.0.1:${ports.ssh}
              Both take user ${sampleConnection.username} with password ${sampleConnection.password}.
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => exitProcess(0));
}

main().catch(error => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  return exitProcess(1);
});
