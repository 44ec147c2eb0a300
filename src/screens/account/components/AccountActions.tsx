import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Account } from '../../../account/session-records';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { t } from '../../../i18n';
import { useAccountStore } from '../../../stores/account-store';
import { useToastStore } from '../../../stores/toast-store';
import { DeleteAccountSheet } from './DeleteAccountSheet';

interface Props {
  account: Account;
}

export function AccountActions({ account }: Props): ReactNode {
  const showToast = useToastStore(state => state.showToast);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const signOut = useMutation({
    mutationFn: useAccountStore(state => state.signOut),
    onError: () => showToast(t('account.keystore.signOutFailed'), 'danger'),
  });
  return (
    <>
      <ListSection>
        <ListRow
          icon={LogOut}
          tone="link"
          title={t('account.signOut')}
          onPress={signOut.mutate}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('account.deletion.action')}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListSection>
      {isDeleteSheetOpen && (
        <DeleteAccountSheet
          account={account}
          onCancel={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
