import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { t } from '../../../i18n';
import { formatKey } from '../../../tables/describe-row';
import {
  formatTableName,
  type QualifiedTable,
} from '../../../tables/qualified-table';
import { getParentLink, type RowLink } from '../../../tables/relationships';
import type { TableRow } from '../../../tables/table-row';
import { useParentLabel } from '../hooks/use-linked-rows';
import type { OpenTable } from '../routes';

interface ParentRowProps {
  link: RowLink;
  tableName: string;
  onPress: () => void;
}

function ParentRow({ link, tableName, onPress }: ParentRowProps): ReactNode {
  const label = useParentLabel(link);
  const key = formatKey(link.rowKey);
  return (
    <ListRow
      title={label ?? key}
      subtitle={label ? `${tableName} · ${key}` : tableName}
      hasChevron
      onPress={onPress}
    />
  );
}

interface Props {
  table: QualifiedTable;
  row: TableRow;
  onOpenTable: OpenTable;
}

/** The rows that `row` references. */
export function ParentRows({ table, row, onOpenTable }: Props): ReactNode {
  const links = table.foreignKeys.flatMap(
    key => getParentLink(table, row, key) ?? [],
  );
  return (
    links.length > 0 && (
      <ListSection label={t('tables.details.references')}>
        {links.map((link, index) => (
          <ParentRow
            key={index}
            link={link}
            tableName={formatTableName(
              { database: link.database, name: link.tableName },
              table.database,
            )}
            onPress={() => onOpenTable(link)}
          />
        ))}
      </ListSection>
    )
  );
}
