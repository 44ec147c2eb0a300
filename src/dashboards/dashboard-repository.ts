import { Mutex } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  buildDatabaseKey,
  readRecord,
  writeRecord,
  type DatabaseScope,
} from '../storage/local-records';
import type { RecordFormat } from '../storage/record-format';
import { dashboardSchema, type Dashboard } from './dashboard';
import { applyChange, type DashboardChange } from './dashboard-changes';

/** One record holds a database's dashboards with their widgets, so every change is one atomic write. */
const DASHBOARDS_FORMAT: RecordFormat<Dashboard[]> = {
  name: 'dashboards',
  version: 1,
  schema: z.array(dashboardSchema),
};

const saveMutex = new Mutex();

export function buildDashboardsKey(scope: DatabaseScope): string {
  return buildDatabaseKey(scope, 'dashboards');
}

export async function loadDashboards(
  storage: KeyValueStorage,
  scope: DatabaseScope,
): Promise<Dashboard[]> {
  const key = buildDashboardsKey(scope);
  return (await readRecord(storage, DASHBOARDS_FORMAT, key)) ?? [];
}

/** Applies `change` to the stored dashboards and returns them. Concurrent calls run one after another. */
export async function saveChange(
  storage: KeyValueStorage,
  scope: DatabaseScope,
  change: DashboardChange,
): Promise<Dashboard[]> {
  await saveMutex.acquire();
  try {
    const key = buildDashboardsKey(scope);
    const dashboards = applyChange(
      await loadDashboards(storage, scope),
      change,
    );
    await writeRecord(storage, DASHBOARDS_FORMAT, key, dashboards);
    return dashboards;
  } finally {
    saveMutex.release();
  }
}
