import { useState } from 'react';
import { FieldRow } from '../../../components/FieldRow';
import { ListSection } from '../../../components/ListSection';
import { Select } from '../../../components/Select';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { TextField } from '../../../components/TextField';
import type { Table } from '../../../database/schema';
import { t } from '../../../i18n';
import { parseColumnType } from '../../../tables/column-type';
import { formatCell } from '../../../tables/format-cell';
import { describeInvalidValue } from '../../../tables/invalid-value-error';
import {
  isValueRequired,
  listOperators,
  parseFilter,
  type RowFilter,
} from '../../../tables/row-filter';
import { getFormatHint, getKeyboardType } from '../components/input-props';

const BLANK_FILTER: RowFilter = { columnName: '', operator: 'equal', text: '' };

interface Props {
  table: Table;
  /** Omitted for a new filter. */
  filter?: RowFilter;
  onApply: (filter: RowFilter) => void;
  onClose: () => void;
}

/** A choice that another column does not offer falls back to that column's first option. */
function chooseOption<Option>(options: Option[], preferred: Option): Option {
  return options.includes(preferred) ? preferred : options[0] ?? preferred;
}

export const FilterSheet = defineSheet(
  ({ table, filter, onApply, onClose }: Props) => {
    const [draft, setDraft] = useState(filter ?? BLANK_FILTER);
    const [error, setError] = useState<string>();
    const column =
      table.columns.find(({ name }) => name === draft.columnName) ??
      table.columns[0];
    if (!column) {
      return null;
    }
    const { kind, members } = parseColumnType(column.type);
    const operators = listOperators(column);
    const operator = chooseOption(operators, draft.operator);
    const text = chooseOption(members, draft.text);
    const hasValue = isValueRequired(operator);

    const updateDraft = (changes: Partial<RowFilter>): void => {
      setDraft({ ...draft, ...changes });
      setError(undefined);
    };
    const applyFilter = (): void => {
      try {
        onApply(parseFilter(column, operator, text));
      } catch (cause) {
        setError(describeInvalidValue(cause));
      }
    };

    return (
      <FormSheet
        title={t(filter ? 'tables.filter.editTitle' : 'tables.filter.addTitle')}
        action={{ label: t('tables.filter.apply'), onPress: applyFilter }}
        hasUnsavedChanges={
          members.length === 0 && draft.text !== (filter?.text ?? '')
        }
        onClose={onClose}
      >
        <ListSection
          footer={
            hasValue && (kind === 'datetime' || kind === 'timestamp')
              ? t('tables.filter.wholeDay')
              : undefined
          }
        >
          <FieldRow label={t('tables.filter.column')}>
            <Select
              label={t('tables.filter.column')}
              options={table.columns.map(({ name }) => ({
                value: name,
                label: name,
              }))}
              value={column.name}
              onChange={columnName => updateDraft({ columnName })}
            />
          </FieldRow>
          <FieldRow label={t('tables.filter.operator')}>
            <Select
              label={t('tables.filter.operator')}
              options={operators.map(value => ({
                value,
                label: t(`tables.filter.operators.${value}`),
              }))}
              value={operator}
              onChange={value => updateDraft({ operator: value })}
            />
          </FieldRow>
          {hasValue && (
            <FieldRow label={t('tables.filter.value')} error={error}>
              {members.length > 0 ? (
                <Select
                  label={t('tables.filter.value')}
                  options={members.map(value => ({
                    value,
                    label: formatCell(value),
                  }))}
                  value={text}
                  onChange={value => updateDraft({ text: value })}
                />
              ) : (
                <TextField
                  label={t('tables.filter.value')}
                  value={text}
                  placeholder={getFormatHint(column) ?? column.type}
                  keyboardType={getKeyboardType(column)}
                  returnKeyType="done"
                  onChangeText={value => updateDraft({ text: value })}
                  onSubmitEditing={applyFilter}
                  className="min-h-11 flex-1"
                />
              )}
            </FieldRow>
          )}
        </ListSection>
      </FormSheet>
    );
  },
);
