import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListSection } from '../../../components/ListSection';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { t } from '../../../i18n';
import { matchesSearch } from '../../../i18n/matches-search';
import { Field } from './Field';
import { createFocusChain } from './focus-chain';
import type { EditorTarget, RowEditor } from './use-row-editor';

/** About a tablet's screenful. A longer form mounts the rest in the background, and can be searched. */
const INITIAL_FIELD_COUNT = 18;

interface Props {
  target: EditorTarget;
  editor: RowEditor;
}

function describeDraft({ row, draft }: RowEditor): string {
  if (!row) {
    return t('tables.editor.addFooter');
  }
  return draft.size === 0
    ? t('tables.editor.unchanged')
    : t('tables.editor.changes', { count: draft.size });
}

export function FieldList({ target, editor }: Props): ReactNode {
  const { columns } = target.page.request.table;
  const [search, setSearch] = useState('');
  const [getFocusProps] = useState(createFocusChain);
  const deferredSearch = useDeferredValue(search);
  const mountedCount = useDeferredValue(columns.length, INITIAL_FIELD_COUNT);
  const matches = useMemo(
    () =>
      [...columns.entries()].filter(([, column]) =>
        matchesSearch(column.name, deferredSearch),
      ),
    [columns, deferredSearch],
  );
  return (
    <>
      {columns.length > INITIAL_FIELD_COUNT && (
        <SearchField
          label={t('tables.editor.searchColumns')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matches.length === 0 && (
        <NoMatches query={search} onClear={() => setSearch('')} />
      )}
      <ListSection footer={describeDraft(editor)}>
        {/* Fields draw their own top borders: the section's separators would all render on each keystroke. */}
        <View className="-mt-px">
          {matches.slice(0, mountedCount).map(([index, column]) => (
            <Field
              key={column.name}
              target={target}
              column={column}
              cell={editor.row?.cells[index]}
              change={editor.draft.get(column.name)}
              error={editor.errors.get(column.name)}
              focusProps={getFocusProps(index)}
              onChange={editor.setField}
              onLoad={editor.setWholeCell}
            />
          ))}
        </View>{' '}
      </ListSection>
    </>
  );
}
