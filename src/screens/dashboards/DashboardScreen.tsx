import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactNode } from 'react';
import { DashboardView } from './components/DashboardView';
import { useDashboards } from './hooks/use-dashboards';
import type { DashboardsRoutes } from './routes';

type Props = NativeStackScreenProps<DashboardsRoutes, 'Dashboard'>;

export function DashboardScreen({ navigation, route }: Props): ReactNode {
  const { data: dashboards, isPending } = useDashboards();
  const dashboard = dashboards?.find(
    ({ id }) => id === route.params.dashboardId,
  );
  const isDeleted = !isPending && !dashboard;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.popTo('DashboardList');
      }
    }, [isDeleted, navigation]),
  );

  return (
    dashboard && (
      <DashboardView
        key={dashboard.id}
        dashboard={dashboard}
        onBack={() => navigation.popTo('DashboardList')}
      />
    )
  );
}
