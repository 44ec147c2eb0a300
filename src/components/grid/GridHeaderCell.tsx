import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { t } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { GridColumn, GridSort } from './grid-column';

const SORT_ICONS = { ascending: ArrowUp, descending: ArrowDown };

interface Props {
  column: GridColumn;
  width: number;
  sortDirection?: GridSort['direction'];
  onPress?: () => void;
}

function renderIcon({ column, sortDirection }: Props): ReactNode {
  if (sortDirection) {
    return <Icon icon={SORT_ICONS[sortDirection]} tone="link" size={13} />;
  }
  if (column.isPrimaryKey) {
    return <Icon icon={KeyRound} tone="warning" size={13} />;
  }
  return column.isForeignKey && <Icon icon={Link} tone="link" size={12} />;
}

export function GridHeaderCell(props: Props): ReactNode {
  const { column, width, sortDirection, onPress } = props;
  const style = { width, flexGrow: width };
  const layoutClass = `justify-center px-3 py-1 ${
    column.isNumeric ? 'items-end' : 'items-start'
  }`;

  if (!onPress) {
    return (
      <View
        role="columnheader"
        style={style}
        className={`min-h-8 ${layoutClass}`}
      >
        <Text
          variant="footnote"
          tone="muted"
          numberOfLines={1}
          className="max-w-full font-semibold"
        >
          {column.name}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t('grid.sortBy', { column: column.name })}
      aria-valuetext={sortDirection && t(`grid.sorted.${sortDirection}`)}
      onPress={onPress}
      style={style}
      className={`min-h-11 active:opacity-50 ${layoutClass}`}
    >
      <View className="max-w-full flex-row items-center gap-1">
        {renderIcon(props)}
        <Text
          variant="footnote"
          tone={sortDirection ? 'link' : 'foreground'}
          numberOfLines={1}
          className="shrink font-semibold"
        >
          {column.name}
        </Text>
      </View>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {column.caption}
      </Text>
    </Pressable>
  );
}
