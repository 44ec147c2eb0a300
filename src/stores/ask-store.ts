import { memoize, sortBy, unionBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { AskEntry } from '../ask/ask-entry';
import { AskHistory } from '../ask/ask-history';
import { buildAskRequest } from '../ask/build-ask-request';
import { convertAnswer, convertFailure } from '../ask/request-outcome';
import type { DatabaseSchema } from '../database/schema';
import { t } from '../i18n';
import type { Services } from '../services';
import { buildDatabaseKey, type DatabaseScope } from '../storage/local-records';
import { getAccountStore } from './account-store';
import {
  selectConversation,
  selectIsPending,
  type AskState,
  type Submission,
} from './ask-state';
import { defineStore } from './define-store';
import { getSettingsStore } from './settings-store';
import { getToastStore } from './toast-store';
import { getUsageStore } from './usage-store';

function createAskStore(
  services: Services,
  scope: DatabaseScope,
): StoreApi<AskState> {
  const { createId } = services;
  const history = new AskHistory(services.keyValueStorage, scope);
  const settingsStore = getSettingsStore(services);
  const { callApiWithBalance } = getAccountStore(services).getState();
  const { showToast } = getToastStore(services).getState();
  const { trackEvent } = getUsageStore(services).getState();

  function reportSaveFailure(): void {
    showToast(t('ask.history.saveFailed'), 'danger');
  }

  return createStore<AskState>((set, get) => {
    function findEntry(entryId: string): AskEntry | undefined {
      return get().entries.find(entry => entry.id === entryId);
    }

    function buildEntry(fields: Partial<AskEntry>): AskEntry {
      return {
        id: createId(),
        conversationId: get().conversationId,
        createdAt: new Date().toISOString(),
        status: 'pending',
        question: '',
        requestId: createId(),
        explanation: '',
        sql: '',
        ...fields,
      };
    }

    function addEntry(entry: AskEntry): void {
      set({ entries: [...get().entries, entry] });
      history.addEntry(entry).catch(reportSaveFailure);
    }

    function updateEntry(entryId: string, changes: Partial<AskEntry>): void {
      const oldEntry = findEntry(entryId);
      if (oldEntry) {
        const entry = { ...oldEntry, ...changes };
        set({
          entries: get().entries.map(item =>
            item === oldEntry ? entry : item,
          ),
        });
        history.updateEntry(entry).catch(reportSaveFailure);
      }
    }

    function buildSubmission(
      entry: AskEntry,
      schema: DatabaseSchema,
    ): Submission {
      const body =
        get().sentBodies[entry.requestId] ??
        buildAskRequest(entry, selectConversation(get()), schema);
      const sentTableCount = body.schema.tables.length;
      const tableCount = schema.tables.length;
      const partialSchema =
        sentTableCount < tableCount
          ? { sentTableCount, tableCount }
          : undefined;
      return { entry: { ...entry, partialSchema }, body };
    }

    async function sendSubmission({ entry, body }: Submission): Promise<void> {
      if (selectIsPending(get())) {
        return;
      }
      if (!settingsStore.getState().settings.isAiAllowed) {
        set({ awaitingConsent: { entry, body } });
        return;
      }
      if (findEntry(entry.id)) {
        updateEntry(entry.id, entry);
      } else {
        addEntry(entry);
      }
      set(({ draft, sentBodies }) => ({
        draft: draft.trim() === entry.question ? '' : draft,
        nextRequestId: createId(),
        sentBodies: { ...sentBodies, [body.requestId]: body },
      }));
      trackEvent('question_asked');
      const changes = await callApiWithBalance(client =>
        client.POST('/ask', { body }),
      ).then(convertAnswer, convertFailure);
      updateEntry(entry.id, changes);
    }

    return {
      entries: [],
      isHistoryLoaded: false,
      historyError: null,
      conversationId: createId(),
      draft: '',
      nextRequestId: createId(),
      sentBodies: {},
      awaitingConsent: null,

      async loadHistory() {
        const { entries, errors } = await history
          .readEntries()
          .catch(error => ({ entries: [], errors: [error] }));
        // An entry in memory is at least as new as its record.
        const allEntries = unionBy(get().entries, entries, entry => entry.id);
        set({
          entries: sortBy(allEntries, ['createdAt']),
          isHistoryLoaded: true,
          historyError: errors[0] ?? null,
        });
      },

      openConversation: (conversationId = createId()) =>
        set({ conversationId }),

      async deleteConversations(conversationIds) {
        const entryIds = get()
          .entries.filter(entry =>
            conversationIds.includes(entry.conversationId),
          )
          .map(entry => entry.id);
        try {
          await history.removeEntries(entryIds);
          set({
            entries: get().entries.filter(({ id }) => !entryIds.includes(id)),
          });
        } catch {
          showToast(t('ask.history.deleteFailed'), 'danger');
        }
      },

      setDraft: draft => set({ draft }),

      previewQuestion(question, schema) {
        const requestId = get().nextRequestId;
        return buildSubmission(
          buildEntry({ question: question.trim(), requestId }),
          schema,
        );
      },

      askQuestion: (question, schema) =>
        sendSubmission(get().previewQuestion(question, schema)),

      retryEntry(entry, schema) {
        const requestId =
          entry.error === 'retryExpired' ? createId() : entry.requestId;
        const pendingEntry: AskEntry = {
          ...entry,
          requestId,
          status: 'pending',
          error: undefined,
          retryAt: undefined,
        };
        return sendSubmission(buildSubmission(pendingEntry, schema));
      },

      repairEntry: ({ question }, repair, schema) =>
        sendSubmission(
          buildSubmission(buildEntry({ question, repair }), schema),
        ),

      async answerConsent(isAllowed) {
        const submission = get().awaitingConsent;
        set({ awaitingConsent: null });
        if (isAllowed && submission) {
          void settingsStore.getState().updateSettings({ isAiAllowed: true });
          await sendSubmission(submission);
        }
      },

      addStatement: sql => addEntry(buildEntry({ sql, status: 'ready' })),
      editSql: (entryId, sql) => updateEntry(entryId, { sql, status: 'ready' }),
      markAsRun: entryId => updateEntry(entryId, { status: 'ran' }),
    };
  });
}

interface AskStores {
  getAskStore(scope: DatabaseScope): StoreApi<AskState>;
}

/** Each database has its own store, so an answer that arrives after a switch stays where it was asked. */
export const [useAskStores, getAskStores] = defineStore<AskStores>(
  services => () => ({
    getAskStore: memoize(
      (scope: DatabaseScope) => createAskStore(services, scope),
      {
        getCacheKey: scope => buildDatabaseKey(scope, ''),
      },
    ),
  }),
);
