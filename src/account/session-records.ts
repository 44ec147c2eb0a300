import { z } from 'zod';
import { hasApiErrorCode } from '../api/api-error';
import { requestApi } from '../api/request-api';
import type { ApiSchemas } from '../api/types';
import type { Services } from '../services';
import { readRecord, writeRecord } from '../storage/local-records';
import { decodeRecord, encodeRecord } from '../storage/record-format';

export type Account = ApiSchemas['AccountResponse'];

export interface AccountSession {
  token: string;
  account: Account;
}

const SESSION_KEY = 'account/session';
const BALANCE_KEY = 'account/balance';
const ENDED_SESSION_PREFIX = 'account/ended-session/';

const SESSION_FORMAT = {
  name: 'account-session',
  version: 1,
  schema: z.object({ token: z.string(), email: z.string() }),
};

/** Kept outside the keystore, where each write risks the token. */
const BALANCE_FORMAT = {
  name: 'credit-balance',
  version: 1,
  schema: z.number(),
};

function encodeSession({ token, account }: AccountSession): string {
  return encodeRecord(SESSION_FORMAT, { token, email: account.email });
}

/** Resolves to null if nobody is signed in. Rejects if the keystore or its record is unreadable. */
export async function loadSession(
  services: Services,
): Promise<AccountSession | null> {
  const [text, creditBalance] = await Promise.all([
    services.secureStorage.getItem('device', SESSION_KEY),
    // The balance is a cache, which the next response replaces.
    readRecord(services.keyValueStorage, BALANCE_FORMAT, BALANCE_KEY).catch(
      () => null,
    ),
  ]);
  if (text === null) {
    return null;
  }
  const { token, email } = decodeRecord(SESSION_FORMAT, text);
  return { token, account: { email, creditBalance: creditBalance ?? 0 } };
}

export async function saveSession(
  services: Services,
  session: AccountSession,
): Promise<void> {
  await services.secureStorage.setItem(
    'device',
    SESSION_KEY,
    encodeSession(session),
  );
  await cacheBalance(services, session.account.creditBalance);
}

/** Never rejects: the server holds the balance. */
export function cacheBalance(
  { keyValueStorage }: Services,
  creditBalance: number,
): Promise<void> {
  return writeRecord(
    keyValueStorage,
    BALANCE_FORMAT,
    BALANCE_KEY,
    creditBalance,
  ).catch(() => {});
}

export function removeSession({ secureStorage }: Services): Promise<void> {
  return secureStorage.removeItem('device', SESSION_KEY);
}

/** Keeps the token in the keystore until `revokeQueuedTokens` reaches the server. */
export function queueRevocation(
  { secureStorage, createId }: Services,
  session: AccountSession,
): Promise<void> {
  const key = ENDED_SESSION_PREFIX + createId();
  return secureStorage.setItem('device', key, encodeSession(session));
}

async function revokeToken(services: Services, key: string): Promise<void> {
  const text = await services.secureStorage.getItem('device', key);
  if (text === null) {
    return;
  }
  const { token } = decodeRecord(SESSION_FORMAT, text);
  try {
    await requestApi(services, client => client.POST('/auth/sign-out'), {
      token,
    });
  } catch (error) {
    if (!hasApiErrorCode(error, 'unauthorized')) {
      throw error;
    }
  }
  await services.secureStorage.removeItem('device', key);
}

/** Never rejects: a token that was not revoked stays queued for the next call. */
export async function revokeQueuedTokens(services: Services): Promise<void> {
  const keys = await services.secureStorage.listKeys('device').catch(() => []);
  await Promise.allSettled(
    keys
      .filter(key => key.startsWith(ENDED_SESSION_PREFIX))
      .map(key => revokeToken(services, key)),
  );
}
