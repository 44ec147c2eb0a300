import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { RefusalBanner } from '../../../components/sql/RefusalBanner';
import { SqlEditor } from '../../../components/sql/SqlEditor';
import { Text } from '../../../components/Text';
import type { WidgetForm } from '../../../dashboards/dashboard-forms';
import { t } from '../../../i18n';
import type { StatementCheck } from '../../../sql/check-statement';

interface Props {
  control: Control<WidgetForm>;
  /** The check of the current SQL, if it was refused. */
  refusal: StatementCheck | null;
  sqlMode: string | undefined;
}

export function WidgetSqlField({
  control,
  refusal,
  sqlMode,
}: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'sql' });
  const error = fieldState.error?.message;
  return (
    <>
      <View className="rounded-card bg-card">
        <Text tone={error ? 'danger' : 'muted'} className="-mb-1.5 px-4 pt-3">
          {t('ask.sql.label')}
        </Text>
        <SqlEditor
          ref={field.ref}
          value={field.value}
          sqlMode={sqlMode}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          placeholder={t('dashboards.editor.sqlPlaceholder')}
        />
        {error ? (
          <Text
            role="alert"
            variant="footnote"
            tone="danger"
            className="px-4 pb-2.5"
          >
            {error}
          </Text>
        ) : null}
      </View>
      {refusal?.kind === 'unsupported' && (
        <RefusalBanner
          reason={refusal.reason}
          sql={field.value}
          sqlMode={sqlMode}
          onFix={field.onChange}
        />
      )}
      {refusal && refusal.kind !== 'unsupported' && (
        <Banner
          icon={ShieldAlert}
          tone="warning"
          title={t('dashboards.notRead.title')}
          message={t('dashboards.notRead.message')}
        />
      )}
    </>
  );
}
