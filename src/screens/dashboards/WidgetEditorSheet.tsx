import { maxBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FieldRow } from '../../components/FieldRow';
import { ListSection } from '../../components/ListSection';
import { Select } from '../../components/Select';
import { defineSheet } from '../../components/sheets/define-sheet';
import { FormSheet } from '../../components/sheets/FormSheet';
import type { Dashboard, Widget } from '../../dashboards/dashboard';
import type { WidgetForm } from '../../dashboards/dashboard-forms';
import type { QueryResult } from '../../database/query';
import { t } from '../../i18n';
import { useServices } from '../../stores/services-context';
import { useToastStore } from '../../stores/toast-store';
import { useTrackEvent } from '../../stores/usage-store';
import { ChartSettingsFields } from './components/ChartSettingsFields';
import { FormTextRow } from './components/FormTextRow';
import { PreviewCard } from './components/PreviewCard';
import { SaveFailedBanner } from './components/SaveFailedBanner';
import { WidgetSqlField } from './components/WidgetSqlField';
import { useSaveChange } from './hooks/use-dashboards';
import { useWidgetForm } from './hooks/use-widget-form';

interface Props {
  heading: string;
  /** Without `id`, saving adds a widget. */
  draft: Omit<Widget, 'id'> & { id?: string };
  /** The result of `draft.sql`, if it has run. */
  result?: QueryResult;
  /** Where the widget can be saved. The last one updated is preselected. */
  dashboards: Dashboard[];
  /** Lets the user pick one of `dashboards` or create another. */
  hasDashboardPicker?: boolean;
  onClose: () => void;
}

function WidgetEditor({
  heading,
  draft,
  result,
  dashboards,
  hasDashboardPicker = false,
  onClose,
}: Props): ReactNode {
  const { createId } = useServices();
  const [newWidgetId] = useState(createId);
  const [newDashboardId] = useState(createId);
  const save = useSaveChange('inline');
  const trackEvent = useTrackEvent();
  const showToast = useToastStore(state => state.showToast);

  const { id = newWidgetId, title, sql, ...settings } = draft;
  const lastUpdatedId = maxBy(dashboards, item =>
    Date.parse(item.updatedAt),
  )?.id;
  const form = useWidgetForm({
    defaultValues: {
      title,
      sql,
      settings,
      dashboardId: lastUpdatedId ?? newDashboardId,
      dashboardName: lastUpdatedId
        ? ''
        : t('dashboards.editor.defaultDashboardName'),
    },
    result,
    dashboards,
    onSubmit: saveWidget,
  });
  const { control } = form;
  const dashboardField = useController({ control, name: 'dashboardId' }).field;

  function saveWidget(values: WidgetForm): void {
    const widget = {
      id,
      title: values.title,
      sql: values.sql,
      ...values.settings,
    };
    const target = dashboards.find(item => item.id === values.dashboardId);
    const name = target?.name ?? values.dashboardName;
    save.mutate(
      target
        ? { type: 'saveWidget', dashboardId: target.id, widget }
        : {
            type: 'createDashboard',
            dashboardId: newDashboardId,
            name,
            widgets: [widget],
          },
      {
        onSuccess() {
          trackEvent('widget_saved');
          showToast(t('dashboards.editor.savedTo', { name }));
          onClose();
        },
      },
    );
  }

  return (
    <FormSheet
      title={heading}
      kind="editor"
      action={{
        label: t('common.save'),
        isBusy: save.isPending,
        onPress: form.submitForm,
      }}
      notice={save.isError && <SaveFailedBanner />}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <ListSection>
        <FormTextRow
          control={control}
          name="title"
          label={t('dashboards.editor.title')}
          placeholder={t('dashboards.editor.titlePlaceholder')}
        />
        {hasDashboardPicker && (
          <FieldRow label={t('dashboards.editor.dashboard')}>
            <Select
              label={t('dashboards.editor.dashboard')}
              options={[
                ...dashboards.map(item => ({
                  value: item.id,
                  label: item.name,
                })),
                { value: newDashboardId, label: t('dashboards.newDashboard') },
              ]}
              value={dashboardField.value}
              onChange={dashboardField.onChange}
            />
          </FieldRow>
        )}
        {dashboardField.value === newDashboardId && (
          <FormTextRow
            control={control}
            name="dashboardName"
            label={t('dashboards.name.label')}
            placeholder={t('dashboards.name.placeholder')}
          />
        )}
      </ListSection>
      <WidgetSqlField
        control={control}
        refusal={form.refusal}
        sqlMode={form.sqlMode}
      />
      <ChartSettingsFields
        result={form.preview.result}
        settings={form.settings}
        onChange={form.changeSettings}
      />
      <PreviewCard
        preview={form.preview}
        settings={form.settings}
        onRun={form.runPreview}
      />
    </FormSheet>
  );
}

export const WidgetEditorSheet = defineSheet(WidgetEditor);
