import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import type { DatabaseSchema } from '../../../database/schema';
import { t } from '../../../i18n';
import { formatKey } from '../../../tables/describe-row';
import type { Page } from '../../../tables/load-page';
import { getPrimaryKey, type TableRow } from '../../../tables/table-row';
import { useLayout } from '../../../theme/use-layout';
import type { OpenTable } from '../routes';
import { ChildRows } from './ChildRows';
import { ParentRows } from './ParentRows';
import { RowValues } from './RowValues';

interface Props {
  schema: DatabaseSchema;
  page: Page;
  row: TableRow;
  /** Omitted if the row is read-only. */
  onEdit?: () => void;
  onOpenTable: OpenTable;
  onClose: () => void;
}

function Header({ page, row, onEdit, onClose }: Props): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center pl-6 pr-3">
      <Text
        role="heading"
        variant="headline"
        numberOfLines={2}
        className="flex-1"
      >
        {formatKey(getPrimaryKey(page.request.table, row)) ||
          t('tables.details.label')}
      </Text>
      {onEdit && (
        <Button
          variant="text"
          size="small"
          icon={Pencil}
          label={t('common.edit')}
          onPress={onEdit}
        />
      )}
      <Button
        variant="mutedText"
        size="small"
        icon={X}
        isIconOnly
        label={t('tables.details.close')}
        onPress={onClose}
      />
    </View>
  );
}

function Relationships({ schema, page, row, onOpenTable }: Props): ReactNode {
  const { table } = page.request;
  return (
    <>
      <ParentRows table={table} row={row} onOpenTable={onOpenTable} />
      <ChildRows
        schema={schema}
        table={table}
        row={row}
        onOpenTable={onOpenTable}
      />
    </>
  );
}

/** The sheet covers the grid, so the values come first. It closes before anything else opens. */
const RowDetailsSheet = defineSheet((props: Props) => {
  const { page, row, onEdit, onOpenTable, onClose } = props;
  const editRow = (): void => {
    onClose();
    onEdit?.();
  };
  const openTable: OpenTable = params => {
    onClose();
    onOpenTable(params);
  };
  return (
    <Sheet
      label={t('tables.details.label')}
      kind="editor"
      header={<Header {...props} onEdit={onEdit && editRow} />}
      onClose={onClose}
    >
      <View className="gap-5">
        <RowValues page={page} row={row} />
        <Relationships {...props} onOpenTable={openTable} />
      </View>
    </Sheet>
  );
});

/** The selected row's values and relationships: a side panel where one fits, otherwise a sheet. */
export function RowDetails(props: Props): ReactNode {
  if (!useLayout().isWide) {
    return <RowDetailsSheet {...props} />;
  }
  return (
    <View
      role="complementary"
      aria-label={t('tables.details.label')}
      className="w-[280px] border-l border-border"
    >
      <Header {...props} />
      <ScrollView contentContainerClassName="gap-5 px-3 pb-4 pt-1">
        <Relationships {...props} />
        <RowValues page={props.page} row={props.row} />
      </ScrollView>
    </View>
  );
}
