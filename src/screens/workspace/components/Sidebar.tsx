import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { SIDEBAR_WIDTH } from '../../../theme/use-layout';
import { AskSidebar } from '../../ask/AskSidebar';
import { DashboardsSidebar } from '../../dashboards/DashboardsSidebar';
import { ErdSidebar } from '../../erd/ErdSidebar';
import { TablesSidebar } from '../../tables/TablesSidebar';
import { TAB_ICONS, type TabName } from '../tab-icons';
import { useDatabaseScope, useOpenConnection } from '../use-open-workspace';
import { AccountButton } from './AccountButton';
import { DatabaseSwitcher } from './DatabaseSwitcher';

const TAB_LISTS = {
  Tables: TablesSidebar,
  Ask: AskSidebar,
  Dashboards: DashboardsSidebar,
  Erd: ErdSidebar,
};

function DatabaseCaption(): ReactNode {
  const connection = useOpenConnection();
  const { database } = useDatabaseScope();
  const server = useWorkspaceStore(state => state.session?.server);
  const engine = t(`common.engines.${server?.engine ?? connection.engine}`);
  const minorVersion = server?.version.split('.', 2).join('.');
  return (
    <Text variant="footnote" tone="muted" numberOfLines={1}>
      {database} · {engine} {minorVersion}
    </Text>
  );
}

export function Sidebar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { database } = useDatabaseScope();
  const tabNames = state.routeNames as TabName[];
  const TabList = TAB_LISTS[tabNames[state.index] as TabName];
  return (
    <View
      className="border-r border-border bg-sidebar"
      style={{
        width: SIDEBAR_WIDTH + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top + 8,
        paddingBottom: Math.max(insets.bottom, 12),
      }}
    >
      <DatabaseSwitcher className="px-5">
        <DatabaseCaption />
      </DatabaseSwitcher>
      <View role="tablist" className="p-3">
        {tabNames.map((name, index) => {
          const isSelected = index === state.index;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className={`min-h-11 flex-row items-center gap-3 rounded-control px-3 active:opacity-60 ${
                isSelected ? 'bg-primary' : 'bg-primary/0'
              }`}
            >
              <Icon
                icon={TAB_ICONS[name]}
                tone={isSelected ? 'white' : 'link'}
                size={20}
              />
              <Text
                tone={isSelected ? 'white' : 'foreground'}
                className={isSelected ? 'font-semibold' : ''}
              >
                {t(`workspace.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <View className="flex-1 px-3">
        <TabList key={database} />
      </View>
      <AccountButton />
    </View>
  );
}
