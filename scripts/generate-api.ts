/**
 * Generates the server's OpenAPI file and the app's API types from the Flask routes.
 * With `--check`, writes nothing and fails if either file is out of date.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

function generateSpec(): string {
  return execFileSync(
    'poetry',
    ['run', 'flask', '--app', 'rowbeam.api:create_api', 'spec'],
    { cwd: path.join(ROOT_DIRECTORY, 'server'), encoding: 'utf8' },
  );
}

async function generateTypes(spec: string): Promise<string> {
  const nodes = await openapiTS(spec, { defaultNonNullable: false });
  return COMMENT_HEADER + astToString(nodes);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const spec = generateSpec();
  const contentByFile = {
    'server/openapi.json': spec,
    'src/api/schema.d.ts': await generateTypes(spec),
  };

  for (const [file, content] of Object.entries(contentByFile)) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    if (!values.check) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${file} is out of date. Run "npm run generate:api".`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
