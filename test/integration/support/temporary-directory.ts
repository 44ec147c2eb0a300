import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => {
  directories.forEach(directory => rmSync(directory, { recursive: true }));
});

/** Creates a directory that is deleted after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'rowbeam-test-'));
  directories.push(directory);
  return directory;
}
