import {
  findFocusedRoute,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { SidebarItem } from '../../components/SidebarItem';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { DashboardNameSheet } from './DashboardNameSheet';
import { useDashboards } from './hooks/use-dashboards';
import type { DashboardsRoutes } from './routes';

export function DashboardsSidebar(): ReactNode {
  const navigation = useNavigation();
  const params: Partial<DashboardsRoutes['Dashboard']> | undefined =
    useNavigationState(state => findFocusedRoute(state)?.params);
  const { data: dashboards } = useDashboards();
  const [isCreating, setIsCreating] = useState(false);

  function openDashboard(dashboardId: string): void {
    navigation.navigate('Workspace', {
      screen: 'Dashboards',
      params: { screen: 'Dashboard', params: { dashboardId } },
    });
  }

  // The screen beside the sidebar shows the loading and error states.
  if (!dashboards) {
    return null;
  }
  return (
    <ScrollView contentContainerClassName="py-1">
      <SectionLabel label={t('workspace.tabs.Dashboards')} />
      {dashboards.map(({ id, name, widgets }) => (
        <SidebarItem
          key={id}
          label={name}
          isSelected={id === params?.dashboardId}
          onPress={() => openDashboard(id)}
          accessory={
            <Text
              aria-label={t('dashboards.widgetCount', {
                count: widgets.length,
              })}
              variant="footnote"
              tone="muted"
              className="tabular-nums"
            >
              {widgets.length}
            </Text>
          }
        />
      ))}
      <Button
        variant="text"
        icon={Plus}
        label={t('dashboards.newDashboard')}
        onPress={() => setIsCreating(true)}
        className="-ml-1.5 self-start"
      />
      {isCreating && (
        <DashboardNameSheet
          onClose={() => setIsCreating(false)}
          onSaved={openDashboard}
        />
      )}
    </ScrollView>
  );
}
