import { zip } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetTitleBar } from '../../../components/sheets/SheetTitleBar';
import { Text } from '../../../components/Text';
import type { ForeignKey } from '../../../database/schema';
import { t } from '../../../i18n';
import { describeRow } from '../../../tables/describe-row';
import type { Page } from '../../../tables/load-page';
import { lookUpRows } from '../../../tables/look-up-rows';
import { getStoredValue, type TableRow } from '../../../tables/table-row';
import { ReadStatus } from '../components/ReadStatus';
import { useTableLoader } from '../hooks/use-schema';
import { TYPING_PAUSE_MS, useTableRead } from '../hooks/use-table-read';
import type { SetField } from './use-row-editor';

interface Props {
  foreignKey: ForeignKey;
  /** Called for each column of `foreignKey`. */
  onChange: SetField;
  onClose: () => void;
}

/** Chooses the row that a foreign key references. */
export const LookupSheet = defineSheet(
  ({ foreignKey, onChange, onClose }: Props) => {
    const { refDatabase, refTable } = foreignKey;
    const loadTable = useTableLoader();
    const [searchText, setSearchText] = useState('');
    const [search] = useDebounce(searchText.trim(), TYPING_PAUSE_MS);
    const read = useTableRead(
      [search],
      async (session, signal) => {
        const table = await loadTable(refDatabase, refTable);
        return lookUpRows(session, { table, foreignKey, search }, signal);
      },
      { keepsPreviousData: true },
    );

    function chooseRow({ request }: Page, row: TableRow): void {
      for (const [name, refName] of zip(
        foreignKey.columns,
        foreignKey.refColumns,
      )) {
        const value = getStoredValue(request.table, row, refName);
        onChange(
          name,
          value ? { type: 'text', text: value.text } : { type: 'null' },
        );
      }
      onClose();
    }

    function renderRows(page: Page): ReactNode {
      const { table, criteria } = page.request;
      if (page.rows.length === 0) {
        return criteria.search ? (
          <NoMatches
            query={criteria.search}
            onClear={() => setSearchText('')}
          />
        ) : (
          <Text tone="muted" className="py-8 text-center">
            {t('tables.rows.emptyMessage', { table: refTable })}
          </Text>
        );
      }
      return (
        <ListSection
          footer={
            page.next
              ? t('tables.editor.firstRows', { count: page.rows.length })
              : undefined
          }
        >
          {page.rows.map((row, index) => (
            <ListRow
              key={index}
              {...describeRow(table, row)}
              onPress={() => chooseRow(page, row)}
            />
          ))}
        </ListSection>
      );
    }

    return (
      <Sheet
        label={refTable}
        header={<SheetTitleBar title={refTable} onClose={onClose} />}
        onClose={onClose}
      >
        <SearchField
          label={t('tables.editor.searchTable', { table: refTable })}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ReadStatus read={read} />
        {read.data && renderRows(read.data)}
      </Sheet>
    );
  },
);
