import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';

export function DashboardsNavigator(): ReactNode {
  return (
    <WorkspaceScreen title={t('workspace.tabs.Dashboards')}>
      {null}
    </WorkspaceScreen>
  );
}
