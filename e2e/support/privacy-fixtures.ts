import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { startFlaskServer } from '../../dev/flask-server';
import { startModelServer } from '../../dev/model-server';
import { findFreePort } from '../../dev/system';
import { test as baseTest } from './connection-fixtures';

function dumpDatabase(name) {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///postgres');
  url.pathname = name;
  return execFileSync('pg_dump', [url.href], { encoding: 'utf8' });
}

/** Runs in the page. Omits the entries that stand in for the keystore. */
function readKeyValueStorage() {
  return JSON.stringify(
    Object.entries(localStorage).filter(
      ([key]) => !key.startsWith('keystore:'),
    ),
  );
}

export const test = baseTest.extend({
  /**
   * Points the app at a Flask server of its own, whose real OpenAI client calls a local server.
   * That server answers with each entry of `modelReplies` in turn.
   */
  recorder: async ({ page, stack }, provide) => {
    const outputs = {
      apiRequests: '',
      openAiRequests: '',
      serverLog: '',
      appLog: '',
    };
    const modelReplies = [];
    const calledRoutes = new Set();
    const databaseName = `rowbeam_privacy_${randomUUID().slice(0, 8)}`;
    const modelServer = await startModelServer(async requestBody => {
      outputs.openAiRequests += requestBody;
      return modelReplies.shift();
    });
    const api = await startFlaskServer(await findFreePort(), {
      serverArguments: ['--temporary', '--database', databaseName],
      environment: modelServer.environment,
      onOutput: text => (outputs.serverLog += text),
    });
    stack.apiUrl = api.url;

    page.on('console', message => (outputs.appLog += message.text()));
    await page.route('**/api/**', async route => {
      const request = route.request();
      const path = request.url().replace(`${stack.previewUrl}/api`, '');
      outputs.apiRequests += JSON.stringify([
        path,
        request.headers(),
        request.postData(),
      ]);
      const response = await route.fetch({ url: api.url + path });
      await route.fulfill({ response });
      calledRoutes.add(`${request.method()} ${path}`);
    });

    await provide({
      modelReplies,
      calledRoutes,
      readOutputs: async () => ({
        ...outputs,
        postgresDump: dumpDatabase(databaseName),
        keyValueStorage: await page.evaluate(readKeyValueStorage),
      }),
    });
    await api.stop();
    await modelServer.stop();
  },
});
