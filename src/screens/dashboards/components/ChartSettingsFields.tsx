import { intersection } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { listChartColumns } from '../../../charts/chart-columns';
import {
  CHART_TYPES,
  hasAxes,
  type ChartSettings,
} from '../../../charts/chart-settings';
import { completeSettings } from '../../../charts/suggest-chart';
import { FieldRow } from '../../../components/FieldRow';
import { ListSection } from '../../../components/ListSection';
import { Select } from '../../../components/Select';
import type { QueryResult } from '../../../database/query';
import { t } from '../../../i18n';
import { ColumnChips } from './ColumnChips';

const TYPE_OPTIONS = CHART_TYPES.map(value => ({
  value,
  label: t(`charts.types.${value}`),
}));

interface Props {
  /** Without a result there are no columns to choose from. */
  result: QueryResult | undefined;
  settings: ChartSettings;
  onChange: (changes: Partial<ChartSettings>) => void;
}

export function ChartSettingsFields({
  result,
  settings,
  onChange,
}: Props): ReactNode {
  const columns = useMemo(
    () => (result ? listChartColumns(result) : []),
    [result],
  );
  const { chartType, xColumn, yColumns } = completeSettings(columns, settings);
  const names = columns.map(column => column.name);
  const hasColumns = names.length > 0 && chartType !== 'table';

  function renderColumnSelect(
    label: string,
    value: string | null,
    onSelect: (name: string) => void,
  ): ReactNode {
    return (
      <FieldRow label={label}>
        <Select
          label={label}
          options={names.map(name => ({ value: name, label: name }))}
          value={value}
          placeholder={t('dashboards.editor.chooseColumn')}
          onChange={onSelect}
        />
      </FieldRow>
    );
  }

  return (
    <ListSection>
      <FieldRow label={t('dashboards.editor.chartType')}>
        <Select
          label={t('dashboards.editor.chartType')}
          options={TYPE_OPTIONS}
          value={chartType}
          onChange={value => onChange({ chartType: value })}
        />
      </FieldRow>
      {hasColumns &&
        chartType !== 'number' &&
        renderColumnSelect(t('dashboards.editor.xColumn'), xColumn, name =>
          onChange({ xColumn: name }),
        )}
      {hasColumns &&
        !hasAxes(chartType) &&
        renderColumnSelect(
          t('dashboards.editor.yColumn'),
          yColumns[0] ?? null,
          name => onChange({ yColumns: [name] }),
        )}
      {hasColumns && hasAxes(chartType) && (
        <FieldRow label={t('dashboards.editor.yColumns')}>
          <ColumnChips
            label={t('dashboards.editor.yColumns')}
            names={names.filter(
              name => name !== xColumn || yColumns.includes(name),
            )}
            selectedNames={intersection(yColumns, names)}
            onChange={selectedNames => onChange({ yColumns: selectedNames })}
          />
        </FieldRow>
      )}
    </ListSection>
  );
}
