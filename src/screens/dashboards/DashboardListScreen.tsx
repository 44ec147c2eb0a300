import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Skeleton } from '../../components/Skeleton';
import { t } from '../../i18n';
import { useLayout } from '../../theme/use-layout';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { DashboardNameSheet } from './DashboardNameSheet';
import { useDashboards } from './hooks/use-dashboards';
import type { DashboardsRoutes } from './routes';

type Props = NativeStackScreenProps<DashboardsRoutes, 'DashboardList'>;

export function DashboardListScreen({ navigation }: Props): ReactNode {
  const { isTablet } = useLayout();
  const { data: dashboards, error, refetch } = useDashboards();
  const [isCreating, setIsCreating] = useState(false);

  // On a tablet the sidebar is the list, so the first dashboard replaces this screen.
  const redirectId = isTablet && !isCreating ? dashboards?.[0]?.id : undefined;
  useFocusEffect(
    useCallback(() => {
      if (redirectId) {
        navigation.replace('Dashboard', { dashboardId: redirectId });
      }
    }, [navigation, redirectId]),
  );

  function openDashboard(dashboardId: string): void {
    navigation.navigate('Dashboard', { dashboardId });
  }

  function renderContent(): ReactNode {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (!dashboards || redirectId) {
      return <Skeleton lineCount={4} className="p-5" />;
    }
    if (dashboards.length === 0) {
      return (
        <EmptyState
          icon={LayoutDashboard}
          title={t('dashboards.noDashboards.title')}
          message={t('dashboards.noDashboards.message')}
          action={{
            label: t('dashboards.noDashboards.action'),
            onPress: () => setIsCreating(true),
          }}
        />
      );
    }
    return (
      <ScrollView contentContainerClassName="p-4">
        <ListSection>
          {dashboards.map(({ id, name, widgets }) => (
            <ListRow
              key={id}
              icon={LayoutDashboard}
              title={name}
              subtitle={t('dashboards.widgetCount', { count: widgets.length })}
              hasChevron
              onPress={() => openDashboard(id)}
            />
          ))}
        </ListSection>
      </ScrollView>
    );
  }

  const addButton = !isTablet && dashboards && (
    <Button
      variant="text"
      size="small"
      icon={Plus}
      isIconOnly
      label={t('dashboards.newDashboard')}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <WorkspaceScreen title={t('workspace.tabs.Dashboards')} actions={addButton}>
      {renderContent()}
      {isCreating && (
        <DashboardNameSheet
          onClose={() => setIsCreating(false)}
          onSaved={isTablet ? undefined : openDashboard}
        />
      )}
    </WorkspaceScreen>
  );
}
