import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesSheet({ onDiscard, onCancel }: Props): ReactNode {
  return (
    <ConfirmSheet
      icon={TriangleAlert}
      tone="warning"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      action={{
        label: t('common.discard.confirm'),
        variant: 'destructive',
        onPress: onDiscard,
      }}
      cancelLabel={t('common.discard.cancel')}
      onCancel={onCancel}
    />
  );
}
