import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from '../../../components/Bar';
import { AccountButton } from './AccountButton';
import { ConnectionStatus } from './ConnectionStatus';
import { DatabaseSwitcher } from './DatabaseSwitcher';
import { DisconnectButton } from './DisconnectButton';

/** The header where there is no sidebar. */
export function ConnectionHeader(): ReactNode {
  return (
    <Bar className="min-h-[60px] border-b border-border px-4">
      <DatabaseSwitcher className="shrink">
        <ConnectionStatus />
      </DatabaseSwitcher>
      <View className="ml-auto flex-row items-center gap-2 pl-2">
        <AccountButton isCompact />
        <DisconnectButton />
      </View>
    </Bar>
  );
}
