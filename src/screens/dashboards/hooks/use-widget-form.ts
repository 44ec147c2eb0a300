import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { buildChartData } from '../../../charts/chart-data';
import type { ChartSettings } from '../../../charts/chart-settings';
import { adaptSettings, suggestChart } from '../../../charts/suggest-chart';
import type { Dashboard } from '../../../dashboards/dashboard';
import {
  buildWidgetFormSchema,
  type WidgetForm,
} from '../../../dashboards/dashboard-forms';
import type { QueryResult } from '../../../database/query';
import { t } from '../../../i18n';
import {
  checkStatement,
  type StatementCheck,
} from '../../../sql/check-statement';
import { useToastStore } from '../../../stores/toast-store';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useWidgetPreview, type WidgetPreview } from './use-widget-preview';

interface Options {
  defaultValues: WidgetForm;
  /** The result of `defaultValues.sql`, if it has run. */
  result: QueryResult | undefined;
  dashboards: Dashboard[];
  /** Called only with valid fields, a read, and settings that suit any previewed result. */
  onSubmit: (form: WidgetForm) => void;
}

interface WidgetFormState {
  control: Control<WidgetForm>;
  isDirty: boolean;
  settings: ChartSettings;
  preview: WidgetPreview;
  /** Set from a refused preview or save until the SQL changes. */
  refusal: StatementCheck | null;
  sqlMode: string | undefined;
  changeSettings(changes: Partial<ChartSettings>): void;
  runPreview(): void;
  submitForm(): void;
}

export function useWidgetForm({
  defaultValues,
  result,
  dashboards,
  onSubmit,
}: Options): WidgetFormState {
  const sqlMode = useWorkspaceStore(state => state.session?.server.sqlMode);
  const showToast = useToastStore(state => state.showToast);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(buildWidgetFormSchema(dashboards)),
  });
  const sql = useWatch({ control, name: 'sql' }).trim();
  const settings = useWatch({ control, name: 'settings' });
  const [refusedSql, setRefusedSql] = useState<string | null>(null);
  // A new widget's type follows its preview until the user changes a setting.
  const [isTypeAutomatic, setIsTypeAutomatic] = useState(
    defaultValues.sql === '',
  );

  function setSettings(value: ChartSettings): void {
    setValue('settings', value, { shouldDirty: true });
  }

  const preview = useWidgetPreview({
    sql,
    initialResult: sql === defaultValues.sql.trim() ? result : undefined,
    onResult: newResult =>
      setSettings(
        isTypeAutomatic
          ? suggestChart(newResult)
          : adaptSettings(newResult, settings),
      ),
  });

  function validateSql(): boolean {
    const isRead = checkStatement(sql, { sqlMode }).kind === 'read';
    setRefusedSql(isRead ? null : sql);
    return isRead;
  }

  function validateSettings(): boolean {
    const data = preview.result && buildChartData(preview.result, settings);
    if (data?.type === 'invalid') {
      // The preview gives the full message, but can be scrolled out of view.
      showToast(t(`charts.invalid.${data.reason}.title`), 'danger');
    }
    return data?.type !== 'invalid';
  }

  return {
    control,
    isDirty: formState.isDirty,
    settings,
    preview,
    refusal: sql === refusedSql ? checkStatement(sql, { sqlMode }) : null,
    sqlMode,
    changeSettings(changes) {
      setIsTypeAutomatic(false);
      setSettings({ ...settings, ...changes });
    },
    runPreview() {
      Keyboard.dismiss();
      if (validateSql()) {
        preview.runQuery();
      }
    },
    submitForm: handleSubmit(form => {
      if (validateSql() && validateSettings()) {
        onSubmit(form);
      }
    }),
  };
}
