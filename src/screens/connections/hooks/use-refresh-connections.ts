import { useMutation } from '@tanstack/react-query';
import { useConnectionsStore } from '../../../stores/connections-store';

export function useRefreshConnections(): {
  isRefreshing: boolean;
  refreshConnections: () => void;
} {
  const loadConnections = useConnectionsStore(state => state.loadConnections);
  const { isPending, mutate } = useMutation({ mutationFn: loadConnections });
  return { isRefreshing: isPending, refreshConnections: mutate };
}
