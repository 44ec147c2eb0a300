import { useEffect, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { loadWholeCell } from '../../../tables/load-whole-values';
import { describeTableError } from '../../../tables/table-error';
import { useTableRead } from '../hooks/use-table-read';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { ValuePreview } from './ValuePreview';

/** A value of which the page holds only part. Editing that part would cut off the rest, so it is loaded first. */
export function PartialField({
  target: { page, row },
  column,
  cell = null,
  onLoad,
}: FieldProps): ReactNode {
  const columnName = column.name;
  const read = useTableRead(
    [],
    async (session, signal) =>
      row && loadWholeCell(session, { page, row, columnName }, signal),
    { isEnabled: false },
  );
  useEffect(() => {
    if (read.data !== undefined) {
      onLoad(columnName, read.data);
    }
  }, [columnName, onLoad, read.data]);

  const isConnected = useWorkspaceStore(state => state.session !== null);
  const error = read.error && describeTableError(read.error);
  return (
    <FieldFrame
      column={column}
      error={
        error ? `${error.title}. ${error.detail ?? error.message}` : undefined
      }
      accessory={
        <Button
          variant="text"
          size="small"
          label={t('tables.editor.load')}
          isBusy={read.isFetching}
          isDisabled={!isConnected}
          onPress={read.reload}
          className="-mr-3"
        />
      }
    >
      <ValuePreview cell={cell} />
    </FieldFrame>
  );
}
