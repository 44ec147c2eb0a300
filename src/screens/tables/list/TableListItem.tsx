import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SidebarItem } from '../../../components/SidebarItem';
import { Text } from '../../../components/Text';
import type { Table } from '../../../database/schema';
import { t } from '../../../i18n';
import { TAB_ICONS } from '../../workspace/tab-icons';
import { formatEstimate } from '../components/format-estimate';

interface Props {
  table: Table;
  onPress: () => void;
}

function isKeyless(table: Table): boolean {
  return !table.isView && table.primaryKey.length === 0;
}

export function TableSidebarItem({
  table,
  isSelected,
  onPress,
}: Props & { isSelected: boolean }): ReactNode {
  return (
    <SidebarItem
      label={table.name}
      ellipsizeMode="middle"
      icon={table.isView ? Eye : TAB_ICONS.Tables}
      isSelected={isSelected}
      onPress={onPress}
      accessory={
        <>
          {isKeyless(table) && <Icon icon={Lock} tone="muted" size={13} />}
          <Text variant="footnote" tone="muted" className="tabular-nums">
            {table.isView && t('tables.list.view')}
            {table.rowEstimate !== null && formatEstimate(table.rowEstimate)}
          </Text>
        </>
      }
    />
  );
}

export function TableCard({
  table,
  className,
  onPress,
}: Props & { className: string }): ReactNode {
  const { rowEstimate } = table;
  const facts = [
    table.isView && t('tables.list.view'),
    rowEstimate !== null &&
      t('tables.list.estimate', {
        count: rowEstimate,
        estimate: formatEstimate(rowEstimate),
      }),
    t('tables.list.columns', { count: table.columns.length }),
  ];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-row items-center gap-3 bg-card px-3 py-2.5 active:bg-fill ${className}`}
    >
      <IconTile
        icon={table.isView ? Eye : TAB_ICONS.Tables}
        tone={table.isView ? 'keyword' : 'link'}
        size={36}
      />
      <View className="flex-1">
        <Text
          numberOfLines={1}
          ellipsizeMode="middle"
          className="font-semibold"
        >
          {table.name}
        </Text>
        <Text variant="footnote" tone="muted" numberOfLines={1}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {isKeyless(table) && <Icon icon={Lock} tone="muted" size={14} />}
      <Icon icon={ChevronRight} tone="muted" />
    </Pressable>
  );
}
