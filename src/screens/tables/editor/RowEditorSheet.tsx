import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListSection } from '../../../components/ListSection';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { DatabaseSession } from '../../../database/database-session';
import type { QueryResult } from '../../../database/query';
import { t } from '../../../i18n';
import { useTrackEvent } from '../../../stores/usage-store';
import { formatKey } from '../../../tables/describe-row';
import type { RowDraft } from '../../../tables/row-draft';
import {
  getPrimaryKey,
  type RowKey,
  type TableRow,
} from '../../../tables/table-row';
import {
  deleteRow,
  getInsertedKey,
  insertRow,
  RowChangedError,
  updateRow,
} from '../../../tables/write-row';
import { SlowQueryCard } from '../components/SlowQueryCard';
import { TableErrorBanner } from '../components/TableErrorBanner';
import { CascadeList } from './CascadeList';
import { FieldList } from './FieldList';
import { useRowEditor, type EditorTarget } from './use-row-editor';
import { useRowWrite } from './use-row-write';

interface Props {
  target: EditorTarget;
  onInserted: (key: RowKey) => void;
  onClose: () => void;
}

export const RowEditorSheet = defineSheet(
  ({ target, onInserted, onClose }: Props) => {
    const { schema } = target;
    const { table } = target.page.request;
    const trackEvent = useTrackEvent();
    const editor = useRowEditor(target);
    const write = useRowWrite(onClose);
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const { row, draft, errors } = editor;
    // Only an indexed column can be referenced by a foreign key.
    const canCascade = table.indexes.some(index =>
      index.columns.some(name => draft.has(name)),
    );

    async function writeChanges(
      session: DatabaseSession,
      changes: RowDraft,
      signal: AbortSignal,
    ): Promise<QueryResult> {
      if (row) {
        return updateRow(session, { table, row, changes }, signal).catch(
          error => {
            if (error instanceof RowChangedError) {
              editor.rebaseDraft(error.currentRow);
            }
            throw error;
          },
        );
      }
      const result = await insertRow(session, { table, changes }, signal);
      const key = getInsertedKey(table, changes, result);
      if (key) {
        onInserted(key);
      }
      return result;
    }

    function saveRow(): void {
      Keyboard.dismiss();
      write.clearError();
      const changes = editor.validateDraft();
      if (changes) {
        write.start(async (session, signal) => {
          const result = await writeChanges(session, changes, signal);
          trackEvent('row_saved');
          return result;
        });
      }
    }

    function confirmDelete(storedRow: TableRow): void {
      setIsConfirmingDelete(false);
      write.start((session, signal) =>
        deleteRow(session, { table, row: storedRow }, signal),
      );
    }

    function renderNotice(): ReactNode {
      if (write.isPending) {
        return <SlowQueryCard onCancel={write.cancel} />;
      }
      if (write.error) {
        return <TableErrorBanner error={write.error} />;
      }
      const columns = [...errors.keys()].join(', ');
      return (
        errors.size > 0 && (
          <Banner
            icon={CircleAlert}
            tone="danger"
            title={t('tables.editor.invalid', { columns })}
          />
        )
      );
    }

    return (
      <FormSheet
        kind="editor"
        title={t(row ? 'tables.editor.editTitle' : 'tables.editor.addTitle')}
        action={{
          label: t('common.save'),
          isBusy: write.isPending,
          isDisabled: row !== null && draft.size === 0,
          onPress: saveRow,
        }}
        notice={renderNotice()}
        hasUnsavedChanges={draft.size > 0}
        onClose={() => {
          write.cancel();
          onClose();
        }}
      >
        <FieldList target={target} editor={editor} />
        {row && canCascade && (
          <CascadeList
            schema={schema}
            change={{
              type: 'update',
              tableName: table.name,
              columnNames: [...draft.keys()],
            }}
          />
        )}
        {row && (
          <ListSection>
            <Button
              variant="dangerText"
              icon={Trash}
              label={t('tables.delete.action')}
              isDisabled={write.isPending}
              onPress={() => setIsConfirmingDelete(true)}
            />
          </ListSection>
        )}
        {row && isConfirmingDelete && (
          <ConfirmSheet
            icon={Trash}
            tone="danger"
            title={t('tables.delete.title')}
            message={t('tables.delete.message', {
              key: formatKey(getPrimaryKey(table, row)),
              table: table.name,
            })}
            action={{
              label: t('common.delete'),
              variant: 'destructive',
              onPress: () => confirmDelete(row),
            }}
            onCancel={() => setIsConfirmingDelete(false)}
          >
            <CascadeList
              schema={schema}
              change={{ type: 'delete', tableName: table.name }}
            />
          </ConfirmSheet>
        )}
      </FormSheet>
    );
  },
);
