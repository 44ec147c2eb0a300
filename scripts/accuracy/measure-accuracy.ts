import { randomUUID } from 'node:crypto';
import createClient from 'openapi-fetch';
import { startDatabaseServer } from '../../dev/database/database-server';
import { createSampleDatabase } from '../../dev/database/sample-database';
import { createDevAccount, startFlaskServer } from '../../dev/flask-server';
import { buildRootConnection, openNodeSession } from '../../dev/node-session';
import { findFreePort, type RegisterCleanup } from '../../dev/system';
import type { paths } from '../../src/api/schema';
import type { AskEntry } from '../../src/ask/ask-entry';
import { buildAskRequest } from '../../src/ask/build-ask-request';
import type { DatabaseSession } from '../../src/database/database-session';
import { loadSchema } from '../../src/database/load-schema';
import { checkStatement } from '../../src/sql/check-statement';
import { containsResult } from './compare-results';
import questions from './questions.json';

interface ScoredAnswer {
  question: string;
  /** The model's SQL, or why there is none. */
  answer: string;
  isCorrect: boolean;
}

function buildEntry(question: string): AskEntry {
  const id = randomUUID();
  return {
    id,
    conversationId: id,
    requestId: id,
    createdAt: new Date().toISOString(),
    status: 'pending',
    question,
    explanation: '',
    sql: '',
  };
}

async function checkAnswer(
  session: DatabaseSession,
  sql: string,
  { expectedSql, isOrdered }: (typeof questions)[number],
): Promise<boolean> {
  const expected = await session.runUserRead(expectedSql);
  const statement = checkStatement(sql, session.server);
  if (statement.kind !== 'read') {
    return false;
  }
  return session.runUserRead(statement.sql).then(
    actual => containsResult(actual.rows, expected.rows, isOrdered),
    () => false,
  );
}

/** Sends each question along the app's path: request builder, Flask, the model, the check and the sample database. */
export async function measureAccuracy(
  environment: Record<string, string>,
  registerCleanup: RegisterCleanup,
): Promise<ScoredAnswer[]> {
  const api = await startFlaskServer(await findFreePort(), {
    serverArguments: ['--temporary'],
    environment,
  });
  registerCleanup(api.stop);
  const server = await startDatabaseServer('mariadb');
  registerCleanup(server.stop);
  await createSampleDatabase(server, 'shop');
  const session = await openNodeSession(
    buildRootConnection(server, { database: 'shop' }),
  );
  registerCleanup(session.close);
  const schema = await loadSchema(session, 'shop');
  const client = createClient<paths>({ baseUrl: api.url });

  const scoredAnswers: ScoredAnswer[] = [];
  for (const [index, labelledQuestion] of questions.entries()) {
    const { question } = labelledQuestion;
    // One account per question stays below the per-account rate limit.
    const token = await createDevAccount(
      api.url,
      `accuracy${index}@rowbeam.test`,
      1,
    );
    const { data, error } = await client.POST('/ask', {
      headers: { Authorization: `Bearer ${token}` },
      body: buildAskRequest(buildEntry(question), [], schema),
    });
    if (!data) {
      throw new Error(
        `POST /ask failed with code=${error?.code}, so no score was measured`,
      );
    }
    scoredAnswers.push({
      question,
      answer: data.sql ?? data.explanation,
      isCorrect:
        data.sql !== null &&
        (await checkAnswer(session, data.sql, labelledQuestion)),
    });
  }
  return scoredAnswers;
}
