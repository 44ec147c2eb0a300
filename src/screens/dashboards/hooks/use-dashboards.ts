import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Dashboard } from '../../../dashboards/dashboard';
import type { DashboardChange } from '../../../dashboards/dashboard-changes';
import {
  buildDashboardsKey,
  loadDashboards,
  saveChange,
} from '../../../dashboards/dashboard-repository';
import { t } from '../../../i18n';
import { useServices } from '../../../stores/services-context';
import { useToastStore } from '../../../stores/toast-store';
import { useDatabaseScope } from '../../workspace/use-open-workspace';

/** The dashboards of the open database, in the order of their creation. */
export function useDashboards(): UseQueryResult<Dashboard[]> {
  const { keyValueStorage } = useServices();
  const scope = useDatabaseScope();
  return useQuery({
    queryKey: [buildDashboardsKey(scope)],
    queryFn: () => loadDashboards(keyValueStorage, scope),
    staleTime: Infinity,
  });
}

/**
 * Stores a change, then shows it in `useDashboards`. A failure changes nothing.
 * If `errorDisplay` is inline, the caller shows the failure.
 */
export function useSaveChange(
  errorDisplay: 'toast' | 'inline',
): UseMutationResult<Dashboard[], Error, DashboardChange> {
  const { keyValueStorage } = useServices();
  const scope = useDatabaseScope();
  const queryClient = useQueryClient();
  const showToast = useToastStore(state => state.showToast);
  return useMutation({
    mutationFn: change => saveChange(keyValueStorage, scope, change),
    onSuccess: dashboards =>
      queryClient.setQueryData([buildDashboardsKey(scope)], dashboards),
    onError() {
      if (errorDisplay === 'toast') {
        showToast(t('dashboards.saveFailed.toast'), 'danger');
      }
    },
  });
}
