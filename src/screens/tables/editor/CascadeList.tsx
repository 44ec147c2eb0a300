import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Text } from '../../../components/Text';
import type { DatabaseSchema } from '../../../database/schema';
import { t } from '../../../i18n';
import { listCascades, type RowChange } from '../../../tables/list-cascades';
import { TAB_ICONS } from '../../workspace/tab-icons';
import { useReferencingSchemas } from '../hooks/use-schema';

interface Props {
  schema: DatabaseSchema;
  change: RowChange;
}

/** Names the tables that `change` reaches through foreign keys. */
export function CascadeList({ schema, change }: Props): ReactNode {
  const { data: otherSchemas, status } = useReferencingSchemas(schema.database);
  const cascades = listCascades(schema, change, otherSchemas);
  return (
    <>
      {cascades.length > 0 && (
        <ListSection label={t('tables.cascades.label')} className="pt-2">
          {cascades.map(({ tableName, effect }) => (
            <ListRow
              key={`${effect} ${tableName}`}
              icon={TAB_ICONS.Tables}
              title={tableName}
              subtitle={t(`tables.cascades.${effect}`)}
            />
          ))}
        </ListSection>
      )}
      {status !== 'success' && (
        <Text variant="footnote" tone="muted">
          {t(`tables.cascades.otherDatabases.${status}`)}
        </Text>
      )}
    </>
  );
}
