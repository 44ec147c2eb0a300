import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import type { DatabaseSession } from '../../../database/database-session';
import { t } from '../../../i18n';
import type { StatementCheck } from '../../../sql/check-statement';
import { planWritePreview } from '../../../sql/plan-write-preview';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { ConfirmDdlSheet } from '../sheets/ConfirmDdlSheet';
import { ConfirmWriteSheet } from '../sheets/ConfirmWriteSheet';

const PREVIEW_ROW_COUNT = 3;

interface Confirmation {
  sql: string;
  session: DatabaseSession;
}

interface Props {
  check: StatementCheck;
  isPrimary: boolean;
  isDisabled: boolean;
  /** Called at once for a read, and after confirmation for anything else. */
  onRun: () => void;
}

export function RunButton({
  check,
  isPrimary,
  isDisabled,
  onRun,
}: Props): ReactNode {
  const { sql } = check;
  const session = useWorkspaceStore(state => state.session);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  // A confirmation ends if the statement or the session changes while it is open.
  const isConfirming =
    confirmation?.sql === sql && confirmation.session === session;
  const writePlan =
    isConfirming &&
    planWritePreview(sql, {
      sqlMode: session?.server.sqlMode,
      maxRowCount: PREVIEW_ROW_COUNT,
    });

  function handlePress(): void {
    if (check.kind === 'read') {
      onRun();
    } else if (session) {
      setConfirmation({ sql, session });
    }
  }

  const sheetActions = {
    onConfirm(): void {
      setConfirmation(null);
      onRun();
    },
    onCancel: (): void => setConfirmation(null),
  };
  return (
    <>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        size="small"
        icon={Play}
        label={t('ask.sql.run')}
        isDisabled={!session || isDisabled}
        onPress={handlePress}
      />
      {isConfirming && writePlan && (
        <ConfirmWriteSheet
          plan={writePlan}
          {...confirmation}
          {...sheetActions}
        />
      )}
      {isConfirming && check.kind === 'ddl' && (
        <ConfirmDdlSheet
          verb={check.verb}
          {...confirmation}
          {...sheetActions}
        />
      )}
    </>
  );
}
