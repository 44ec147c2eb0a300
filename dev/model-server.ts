import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { listenOnPort } from './system';

interface ModelServer {
  /** Makes the API's OpenAI client call this server. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

/** Answers in the format of OpenAI's Responses API with the SQL that `generateSql` returns for the request body. */
export async function startModelServer(
  generateSql: (requestBody: string) => Promise<string>,
): Promise<ModelServer> {
  const server = http.createServer(async (request, response) => {
    const sql = await generateSql(await readText(request));
    const text = JSON.stringify({ sql, explanation: 'A scripted answer.' });
    response.setHeader('Content-Type', 'application/json').end(
      JSON.stringify({
        status: 'completed',
        output: [{ type: 'message', content: [{ type: 'output_text', text }] }],
      }),
    );
  });
  const port = await listenOnPort(server);
  return {
    environment: {
      OPENAI_API_KEY: 'local',
      OPENAI_BASE_URL: `http://127.0.0.1:${port}/v1`,
    },
    stop: async () => server.close().closeAllConnections(),
  };
}
