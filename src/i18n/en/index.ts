import { account } from './account';
import { ask } from './ask';
import { charts } from './charts';
import { common } from './common';
import { connections } from './connections';
import { dashboards } from './dashboards';
import { erd } from './erd';
import { errors } from './errors';
import { grid } from './grid';
import { settings } from './settings';
import { tables } from './tables';
import { workspace } from './workspace';

export const en = {
  account,
  ask,
  charts,
  common,
  connections,
  dashboards,
  erd,
  errors,
  grid,
  settings,
  tables,
  workspace,
};
