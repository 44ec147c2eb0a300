import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { DashboardChange } from '../../../dashboards/dashboard-changes';
import { t } from '../../../i18n';
import { useSaveChange } from '../hooks/use-dashboards';

interface Props {
  /** The dashboard's name or the widget's title. */
  name: string;
  change: DashboardChange & { type: 'deleteDashboard' | 'deleteWidget' };
  onClose: () => void;
}

export function DeleteSheet({ name, change, onClose }: Props): ReactNode {
  const save = useSaveChange('toast');
  return (
    <ConfirmSheet
      icon={Trash2}
      tone="danger"
      title={t('dashboards.confirm.title', { name })}
      message={t(`dashboards.confirm.${change.type}`)}
      action={{
        label: t('common.delete'),
        variant: 'destructive',
        isBusy: save.isPending,
        onPress: () => save.mutate(change, { onSuccess: onClose }),
      }}
      onCancel={onClose}
    />
  );
}
