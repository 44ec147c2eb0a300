import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { SectionLabel } from '../../../components/SectionLabel';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import type { DatabaseSchema } from '../../../database/schema';
import { t } from '../../../i18n';
import { describeRow } from '../../../tables/describe-row';
import type { Page } from '../../../tables/load-page';
import {
  formatTableName,
  type QualifiedTable,
} from '../../../tables/qualified-table';
import {
  getChildLink,
  listReferencingKeys,
  type RowLink,
} from '../../../tables/relationships';
import { getPrimaryKey, type TableRow } from '../../../tables/table-row';
import { useLinkedRows } from '../hooks/use-linked-rows';
import { useReferencingSchemas } from '../hooks/use-schema';
import type { OpenTable } from '../routes';

const PREVIEW_ROW_COUNT = 3;
/** Each child table costs a statement, so a much-referenced table loads them in batches. */
const TABLE_BATCH_SIZE = 6;

function formatRowCount(page: Page | undefined): string {
  if (!page) {
    return t('tables.details.unavailable');
  }
  const count = page.rows.length;
  if (count === 0) {
    return t('tables.details.noRows');
  }
  return page.next
    ? t('tables.details.moreRows', { count })
    : t('common.rows', { count });
}

interface ChildTableProps {
  link: RowLink;
  title: string;
  onOpenTable: OpenTable;
}

function ChildTable({ link, title, onOpenTable }: ChildTableProps): ReactNode {
  const { data: page, isFetching } = useLinkedRows(link);
  const keyNames = link.rowKey.map(value => value.columnName);
  return (
    <ListSection>
      <Pressable
        role="button"
        onPress={() => onOpenTable(link)}
        className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2 active:bg-fill"
      >
        <Text className="max-w-full font-semibold">{title}</Text>
        {!page && isFetching ? (
          <Spinner />
        ) : (
          <Text variant="footnote" tone={page?.rows.length ? 'link' : 'muted'}>
            {formatRowCount(page)}
          </Text>
        )}
      </Pressable>
      {page?.rows.slice(0, PREVIEW_ROW_COUNT).map((row, index) => {
        const rowKey = getPrimaryKey(page.request.table, row);
        return (
          <ListRow
            key={index}
            {...describeRow(page.request.table, row, keyNames)}
            hasChevron
            onPress={() =>
              onOpenTable(rowKey.length > 0 ? { ...link, rowKey } : link)
            }
          />
        );
      })}
    </ListSection>
  );
}

interface Props {
  schema: DatabaseSchema;
  table: QualifiedTable;
  row: TableRow;
  onOpenTable: OpenTable;
}

/** Names the key's columns too if the child table has several keys to the same parent. */
function formatTitle(
  link: RowLink,
  links: RowLink[],
  database: string,
): string {
  const name = formatTableName(
    { database: link.database, name: link.tableName },
    database,
  );
  const isAmbiguous = links.some(
    other => other !== link && other.tableName === link.tableName,
  );
  return isAmbiguous
    ? `${name} (${link.rowKey.map(value => value.columnName).join(', ')})`
    : name;
}

/** The rows that reference `row`, by table. */
export function ChildRows({
  schema,
  table,
  row,
  onOpenTable,
}: Props): ReactNode {
  const [visibleCount, setVisibleCount] = useState(TABLE_BATCH_SIZE);
  const { data: otherSchemas } = useReferencingSchemas(table.database);
  const links = useMemo(
    () =>
      listReferencingKeys([schema, ...(otherSchemas ?? [])], table).flatMap(
        key => getChildLink(table, row, key) ?? [],
      ),
    [otherSchemas, row, schema, table],
  );
  if (links.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel label={t('tables.details.referencedBy')} />
      <View className="gap-2.5">
        {links.slice(0, visibleCount).map((link, index) => (
          <ChildTable
            key={index}
            link={link}
            title={formatTitle(link, links, table.database)}
            onOpenTable={onOpenTable}
          />
        ))}
        {links.length > visibleCount && (
          <Button
            variant="text"
            label={t('tables.details.showMore', {
              count: links.length - visibleCount,
            })}
            onPress={() => setVisibleCount(visibleCount + TABLE_BATCH_SIZE)}
          />
        )}
      </View>
    </View>
  );
}
