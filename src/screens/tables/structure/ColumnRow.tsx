import { compact } from 'es-toolkit';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import type { Column, Table } from '../../../database/schema';
import { t } from '../../../i18n';
import { findForeignKey } from '../../../tables/relationships';
import { useLayout } from '../../../theme/use-layout';

interface Props {
  table: Table;
  column: Column;
}

function listAttributes(column: Column): string[] {
  return compact([
    t(
      column.nullable
        ? 'tables.structure.nullable'
        : 'tables.structure.notNull',
    ),
    column.default !== null &&
      t('tables.structure.default', { value: column.default }),
    column.autoIncrement && t('tables.structure.autoIncrement'),
    column.isGenerated && t('tables.structure.generated'),
    column.isInvisible && t('tables.structure.invisible'),
  ]);
}

export function ColumnRow({ table, column }: Props): ReactNode {
  const { isWide } = useLayout();
  const isUnique = table.indexes.some(
    index =>
      index.isUnique &&
      index.columns.length === 1 &&
      index.columns[0] === column.name,
  );
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-4 py-2.5">
      <View
        className={`flex-1 ${
          isWide ? 'flex-row items-center gap-4' : 'gap-0.5'
        }`}
      >
        <Text
          selectable
          className={`font-semibold ${isWide ? 'flex-[2]' : ''}`}
        >
          {column.name}
        </Text>
        <Text
          variant="code"
          tone="keyword"
          selectable
          className={isWide ? 'flex-[3]' : ''}
        >
          {column.type.replaceAll("','", "', '")}
        </Text>
        <Text
          variant="footnote"
          tone="muted"
          className={isWide ? 'flex-[3]' : ''}
        >
          {listAttributes(column).join(' · ')}
        </Text>
      </View>
      <View
        className={`items-end gap-1 ${isWide ? 'min-w-28' : 'max-w-[45%]'}`}
      >
        {column.isPk && (
          <Badge
            tone="warning"
            icon={KeyRound}
            label={t('tables.structure.primaryKey')}
          />
        )}
        {findForeignKey(table, column.name) && (
          <Badge
            tone="link"
            icon={Link}
            label={t('tables.structure.foreignKey')}
          />
        )}
        {isUnique && !column.isPk && (
          <Badge label={t('tables.structure.unique')} />
        )}
      </View>
    </View>
  );
}
