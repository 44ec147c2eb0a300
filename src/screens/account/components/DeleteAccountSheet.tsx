import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Account } from '../../../account/session-records';
import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ConfirmSheetLayout } from '../../../components/sheets/ConfirmSheet';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { t } from '../../../i18n';
import { useAccountStore } from '../../../stores/account-store';
import { usePurchaseStore } from '../../../stores/purchase-store';
import { useToastStore } from '../../../stores/toast-store';

interface Props {
  account: Account;
  onCancel: () => void;
}

export const DeleteAccountSheet = defineSheet(
  ({ account, onCancel }: Props) => {
    const deleteAccount = useAccountStore(state => state.deleteAccount);
    const resumePurchases = usePurchaseStore(state => state.resumePurchases);
    const showToast = useToastStore(state => state.showToast);
    const deletion = useMutation({
      // A purchase cannot be finished once its order is deleted.
      mutationFn: () => resumePurchases().then(deleteAccount),
      onSuccess: () => showToast(t('account.deletion.done')),
    });
    return (
      <ConfirmSheetLayout
        icon={Trash}
        tone="danger"
        title={t('account.deletion.title')}
        message={t('account.deletion.message', { email: account.email })}
        action={{
          label: t('account.deletion.action'),
          variant: 'destructive',
          isBusy: deletion.isPending,
          onPress: deletion.mutate,
        }}
        onCancel={onCancel}
      >
        {account.creditBalance > 0 && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            title={t('account.deletion.creditsLost', {
              count: account.creditBalance,
            })}
          />
        )}
        {deletion.isError && <ErrorBanner error={deletion.error} />}
      </ConfirmSheetLayout>
    );
  },
);
