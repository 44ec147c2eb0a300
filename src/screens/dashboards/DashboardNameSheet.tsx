import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ListSection } from '../../components/ListSection';
import { defineSheet } from '../../components/sheets/define-sheet';
import { FormSheet } from '../../components/sheets/FormSheet';
import type { Dashboard } from '../../dashboards/dashboard';
import { buildNameSchema } from '../../dashboards/dashboard-forms';
import { t } from '../../i18n';
import { useServices } from '../../stores/services-context';
import { FormTextRow } from './components/FormTextRow';
import { SaveFailedBanner } from './components/SaveFailedBanner';
import { useDashboards, useSaveChange } from './hooks/use-dashboards';

interface Props {
  /** The dashboard to rename. If omitted, saving creates one. */
  dashboard?: Dashboard;
  onClose: () => void;
  /** Called after `onClose`. */
  onSaved?: (dashboardId: string) => void;
}

export const DashboardNameSheet = defineSheet(
  ({ dashboard, onClose, onSaved }: Props) => {
    const { createId } = useServices();
    const [dashboardId] = useState(dashboard?.id ?? createId);
    const { data: dashboards = [] } = useDashboards();
    const save = useSaveChange('inline');
    const otherDashboards = dashboards.filter(({ id }) => id !== dashboardId);
    const { control, formState, handleSubmit } = useForm({
      defaultValues: { name: dashboard?.name ?? '' },
      resolver: zodResolver(
        z.object({ name: buildNameSchema(otherDashboards) }),
      ),
    });

    const submitForm = handleSubmit(({ name }) =>
      save.mutate(
        dashboard
          ? { type: 'renameDashboard', dashboardId, name }
          : { type: 'createDashboard', dashboardId, name, widgets: [] },
        {
          onSuccess() {
            onClose();
            onSaved?.(dashboardId);
          },
        },
      ),
    );

    return (
      <FormSheet
        title={t(
          dashboard ? 'dashboards.menu.rename' : 'dashboards.newDashboard',
        )}
        action={{
          label: t(dashboard ? 'common.save' : 'dashboards.name.create'),
          isBusy: save.isPending,
          onPress: submitForm,
        }}
        notice={save.isError && <SaveFailedBanner />}
        hasUnsavedChanges={formState.isDirty}
        onClose={onClose}
      >
        <ListSection>
          <FormTextRow
            control={control}
            name="name"
            label={t('dashboards.name.label')}
            placeholder={t('dashboards.name.placeholder')}
            autoFocus
            onSubmitEditing={() => submitForm()}
          />
        </ListSection>
      </FormSheet>
    );
  },
);
