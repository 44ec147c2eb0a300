import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useAccountStore } from '../../stores/account-store';
import { SignedInAccount } from './components/SignedInAccount';
import { SignedOutAccount } from './components/SignedOutAccount';

export function AccountScreen(): ReactNode {
  const account = useAccountStore(state => state.account);
  return (
    <Screen>
      {account ? <SignedInAccount account={account} /> : <SignedOutAccount />}
    </Screen>
  );
}
