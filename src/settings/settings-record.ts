import { z } from 'zod';
import type { KeyValueStorage } from '../storage/key-value-storage';
import { readRecord, writeRecord } from '../storage/local-records';

export const THEMES = ['system', 'dark', 'light'] as const;

const SETTINGS_KEY = 'settings';

const SETTINGS_FORMAT = {
  name: 'settings',
  version: 1,
  schema: z.object({
    theme: z.enum(THEMES),
    isAppLockEnabled: z.boolean(),
    /** The user has agreed to send questions and table structure to OpenAI. */
    isAiAllowed: z.boolean(),
    isUsageShared: z.boolean(),
  }),
};

export type Settings = z.infer<typeof SETTINGS_FORMAT.schema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  isAppLockEnabled: false,
  isAiAllowed: false,
  isUsageShared: false,
};

/** In force while the stored record is unreadable: the app is locked and nothing is shared. */
export const STRICTEST_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  isAppLockEnabled: true,
};

export async function readSettings(
  storage: KeyValueStorage,
): Promise<Settings> {
  const settings = await readRecord(storage, SETTINGS_FORMAT, SETTINGS_KEY);
  return settings ?? DEFAULT_SETTINGS;
}

export function writeSettings(
  storage: KeyValueStorage,
  settings: Settings,
): Promise<void> {
  return writeRecord(storage, SETTINGS_FORMAT, SETTINGS_KEY, settings);
}
