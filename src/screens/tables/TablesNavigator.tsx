import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';

export function TablesNavigator(): ReactNode {
  return (
    <WorkspaceScreen title={t('workspace.tabs.Tables')}>{null}</WorkspaceScreen>
  );
}
