import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  findExecutable,
  findFreePort,
  stopProcess,
  waitUntilReady,
} from '../system';

const runFile = promisify(execFile);

export type Engine = 'mariadb' | 'mysql';

export interface DatabaseServerOptions {
  port?: number;
  /** Extra command-line options, such as `--ssl-cert=...`. */
  serverArguments?: string[];
}

/** A temporary server on 127.0.0.1 whose `root` account has no password. */
export interface DatabaseServer {
  engine: Engine;
  port: number;
  restart(): Promise<void>;
  /** Stops the server and deletes its data directory. */
  stop(): Promise<void>;
}

/** MariaDB, plus MySQL if `MYSQLD_PATH` names its server. */
export function listEngines(): Engine[] {
  return process.env.MYSQLD_PATH ? ['mariadb', 'mysql'] : ['mariadb'];
}

/** Runs a script as `root` through the `mariadb` client. Returns tab-separated rows without a header. */
export async function runSqlScript(
  server: { port: number },
  script: string,
  database?: string,
): Promise<string> {
  const execution = runFile(
    findExecutable(['mariadb'], 'MariaDB'),
    [
      '--no-defaults',
      '--host=127.0.0.1',
      `--port=${server.port}`,
      '--user=root',
      '--default-character-set=utf8mb4',
      '--batch',
      '--skip-column-names',
      ...(database ? [`--database=${database}`] : []),
    ],
    { maxBuffer: Infinity },
  );
  // A client that exits early breaks the pipe; its exit status reports the cause.
  execution.child.stdin?.on('error', () => {}).end(script);
  return (await execution).stdout.replace(/\n$/, '');
}

/** Creates the system tables and returns the path of the server's executable. */
async function initializeDataDirectory(
  engine: Engine,
  commonArguments: string[],
): Promise<string> {
  if (engine === 'mysql') {
    const executable =
      process.env.MYSQLD_PATH ?? findExecutable(['mysqld'], 'MySQL');
    await runFile(executable, [...commonArguments, '--initialize-insecure']);
    return executable;
  }
  const executable = findExecutable(['mariadbd'], 'MariaDB');
  await runFile(findExecutable(['mariadb-install-db'], 'MariaDB'), [
    ...commonArguments,
    '--auth-root-authentication-method=normal',
    '--skip-test-db',
  ]);
  return executable;
}

export async function startDatabaseServer(
  engine: Engine,
  options: DatabaseServerOptions = {},
): Promise<DatabaseServer> {
  const directory = await mkdtemp(path.join(os.tmpdir(), `rowbeam-${engine}-`));
  const logPath = path.join(directory, 'error.log');
  const commonArguments = [
    '--no-defaults',
    `--datadir=${path.join(directory, 'data')}`,
    `--tmpdir=${directory}`,
    '--innodb-flush-method=nosync',
    ...(process.getuid?.() === 0 ? ['--user=root'] : []),
  ];
  const executable = await initializeDataDirectory(engine, commonArguments);
  const port = options.port ?? (await findFreePort());

  async function spawnServer(): Promise<ChildProcess> {
    const server = spawn(
      executable,
      [
        ...commonArguments,
        '--bind-address=127.0.0.1',
        `--port=${port}`,
        `--socket=${path.join(directory, 'socket')}`,
        `--log-error=${logPath}`,
        '--innodb-flush-log-at-trx-commit=0',
        '--character-set-server=utf8mb4',
        ...(engine === 'mysql' ? ['--mysqlx=OFF', '--skip-log-bin'] : []),
        ...(options.serverArguments ?? []),
      ],
      { stdio: 'ignore' },
    );
    try {
      await waitUntilReady(server, () => runSqlScript({ port }, 'SELECT 1'));
    } catch (cause) {
      const log = await readFile(logPath, 'utf8');
      throw new Error(`${engine} did not start on port=${port}:\n${log}`, {
        cause,
      });
    }
    return server;
  }

  let child = await spawnServer();
  return {
    engine,
    port,
    async restart() {
      await stopProcess(child);
      child = await spawnServer();
    },
    async stop() {
      await stopProcess(child, 'SIGKILL');
      await rm(directory, { recursive: true, force: true });
    },
  };
}
