import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { PrerequisiteError, stopProcess, waitUntilReady } from './system';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export interface FlaskOptions {
  /** Extra options for `python -m dev`. */
  serverArguments?: string[];
  environment?: Record<string, string>;
  /** Receives what the server prints once it is ready. */
  onOutput?: (text: string) => void;
}

/** Migrates and starts the development API on 127.0.0.1. */
export async function startFlaskServer(
  port: number,
  { serverArguments = [], environment, onOutput }: FlaskOptions,
): Promise<{ url: string; stop: () => Promise<void> }> {
  if (!existsSync(PYTHON_PATH)) {
    throw new PrerequisiteError(
      "Install the server's packages: poetry -C server install",
    );
  }
  const child = spawn(
    PYTHON_PATH,
    ['-u', '-m', 'dev', '--port', String(port), ...serverArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
    },
  );
  let startupOutput = '';
  let handleOutput: FlaskOptions['onOutput'] = text => (startupOutput += text);
  for (const output of [child.stdout, child.stderr]) {
    output.setEncoding('utf8').on('data', text => handleOutput?.(text));
  }
  const url = `http://127.0.0.1:${port}`;
  try {
    await waitUntilReady(child, () => fetch(`${url}/health`));
  } catch (cause) {
    throw new PrerequisiteError(startupOutput.trim(), { cause });
  }
  handleOutput = onOutput;
  return { url, stop: () => stopProcess(child) };
}

/** Creates an account on the development API, or sets its balance. Returns a session token. */
export async function createDevAccount(
  apiUrl: string,
  email: string,
  creditBalance: number,
): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/accounts`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, creditBalance }),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/accounts returned status=${response.status}`);
  }
  return (await response.json()).token;
}
