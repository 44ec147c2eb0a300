import { createSignedInServices, TEST_EMAIL } from '../../test/api-services';
import { SAMPLE_TABLES } from '../../test/fakes/sample-schema';
import { getAskStores } from './ask-store';
import { getSettingsStore } from './settings-store';
import { getToastStore } from './toast-store';

const SCOPE = { connectionId: 'harbor', database: 'shop' };
const SCHEMA = {
  database: 'shop',
  fetchedAt: '2027-01-08T09:00:00.000Z',
  tables: SAMPLE_TABLES,
};
let api;
let services;

function getState() {
  return getAskStores(services).getState().getAskStore(SCOPE).getState();
}

function listSentBodies() {
  return api.getRequests('POST /ask').map(request => request.body);
}

beforeEach(async () => {
  ({ api, services } = await createSignedInServices({
    settings: { isAiAllowed: true },
  }));
  api.answerQuestion = () => ({ sql: 'SELECT 1', explanation: 'One.' });
});

it('sends one request for two calls in the same tick', async () => {
  await Promise.all([
    getState().askQuestion('Count', SCHEMA),
    getState().askQuestion('Count', SCHEMA),
  ]);

  expect(listSentBodies()).toHaveLength(1);
});

it('adds a late answer to the conversation in which it was asked', async () => {
  const { conversationId } = getState();
  const request = getState().askQuestion('Count', SCHEMA);

  getState().openConversation();
  await request;

  expect(getState().entries).toMatchObject([
    { conversationId, sql: 'SELECT 1' },
  ]);
});

it('discards a late answer to a deleted conversation', async () => {
  const request = getState().askQuestion('Count', SCHEMA);

  await getState().deleteConversations([getState().conversationId]);
  await request;
  await getState().loadHistory();

  expect(getState().entries).toEqual([]);
});

it('keeps an entry pending when the history is reloaded during its request', async () => {
  const sendResponse = api.delayNextResponse('POST /ask');
  const request = getState().askQuestion('Count', SCHEMA);

  await getState().loadHistory();

  expect(getState().entries).toMatchObject([{ status: 'pending' }]);
  sendResponse();
  await request;
});

it('retries a lost answer for free, even after the schema changed', async () => {
  api.interceptNextRequest('POST /ask', runRoute => {
    runRoute();
    return null;
  });
  await getState().askQuestion('Count', SCHEMA);

  await getState().retryEntry(getState().entries[0], {
    ...SCHEMA,
    tables: SAMPLE_TABLES.slice(1),
  });

  expect(getState().entries).toMatchObject([{ status: 'ready' }]);
  expect(api.getAccount(TEST_EMAIL).creditBalance).toBe(2);
});

it('asks under a new requestId once the free retries have ended', async () => {
  api.failNextRequest('POST /ask', 'retry_limit_reached');
  await getState().askQuestion('Count', SCHEMA);

  await getState().retryEntry(getState().entries[0], SCHEMA);

  const [firstBody, secondBody] = listSentBodies();
  expect(secondBody.requestId).not.toBe(firstBody.requestId);
});

it('holds a retry back after the permission was withdrawn', async () => {
  api.failNextRequest('POST /ask', 'model_timeout');
  await getState().askQuestion('Count', SCHEMA);
  await getSettingsStore(services)
    .getState()
    .updateSettings({ isAiAllowed: false });

  await getState().retryEntry(getState().entries[0], SCHEMA);

  expect(listSentBodies()).toHaveLength(1);
  expect(getState().awaitingConsent.body.question).toBe('Count');
});

it('keeps an answer that cannot be stored, and says so', async () => {
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk is full'));

  await getState().askQuestion('Count', SCHEMA);

  expect(getState().entries).toMatchObject([{ sql: 'SELECT 1' }]);
  expect(getToastStore(services).getState().toast.message).toBe(
    'Couldn’t save to history',
  );
});

it('keeps a conversation that cannot be deleted, and says so', async () => {
  getState().addStatement('SELECT 1');
  jest
    .spyOn(services.keyValueStorage, 'removeItems')
    .mockRejectedValue(new Error('Disk is full'));

  await getState().deleteConversations([getState().conversationId]);

  expect(getState().entries).toHaveLength(1);
  expect(getToastStore(services).getState().toast.message).toBe(
    'Couldn’t delete from history',
  );
});
