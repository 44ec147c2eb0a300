import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { ConfirmSheetLayout } from '../../../components/sheets/ConfirmSheet';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { SqlText } from '../../../components/sql/SqlText';
import { Toggle } from '../../../components/Toggle';
import type { DatabaseSession } from '../../../database/database-session';
import { t } from '../../../i18n';
import type { DdlVerb } from '../../../sql/statement-kind';
import { useWorkspaceStore } from '../../../stores/workspace-store';

interface Props {
  sql: string;
  verb: DdlVerb;
  session: DatabaseSession;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks twice. The second step needs a switch turned on, so a double tap cannot pass both. */
export const ConfirmDdlSheet = defineSheet(
  ({ sql, verb, session, onConfirm, onCancel }: Props) => {
    const connection = useWorkspaceStore(state => state.connection?.name ?? '');
    const [isSecondStep, setIsSecondStep] = useState(false);
    const [isAcknowledged, setIsAcknowledged] = useState(false);
    const firstStep = {
      tone: 'warning',
      title: t('ask.ddl.title'),
      message: t('ask.ddl.message', {
        verb,
        connection,
        database: session.database ?? '',
      }),
      action: {
        label: t('ask.ddl.continue'),
        onPress: () => setIsSecondStep(true),
      },
    } as const;
    const secondStep = {
      tone: 'danger',
      title: t('ask.ddl.finalTitle'),
      message: t('ask.ddl.finalMessage'),
      action: {
        label: t('ask.ddl.run', { verb }),
        variant: 'destructive',
        isDisabled: !isAcknowledged,
        onPress: onConfirm,
      },
    } as const;
    return (
      <ConfirmSheetLayout
        icon={TriangleAlert}
        onCancel={onCancel}
        {...(isSecondStep ? secondStep : firstStep)}
      >
        <View className="rounded-card bg-card px-3.5 py-2.5">
          <SqlText sql={sql} sqlMode={session.server.sqlMode} />
        </View>
        {isSecondStep && (
          <ListSection>
            <ListRow
              title={t('ask.ddl.acknowledge')}
              accessory={
                <Toggle
                  label={t('ask.ddl.acknowledge')}
                  value={isAcknowledged}
                  onChange={setIsAcknowledged}
                />
              }
            />
          </ListSection>
        )}
      </ConfirmSheetLayout>
    );
  },
);
