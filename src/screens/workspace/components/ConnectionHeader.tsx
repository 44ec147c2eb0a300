import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccountButton } from './AccountButton';
import { ConnectionStatus } from './ConnectionStatus';
import { DatabaseSwitcher } from './DatabaseSwitcher';
import { DisconnectButton } from './DisconnectButton';

/** The header where there is no sidebar. */
export function ConnectionHeader(): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center border-b border-border px-4">
      <DatabaseSwitcher className="shrink">
        <ConnectionStatus />
      </DatabaseSwitcher>
      <View className="ml-auto flex-row items-center gap-2 pl-2">
        <AccountButton isCompact />
        <DisconnectButton />
      </View>
    </View>
  );
}
