import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AskEntry } from '../../../ask/ask-entry';
import { describeChange, formatDuration } from '../../../ask/describe-result';
import { Badge } from '../../../components/Badge';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ResultGrid } from '../../../components/grid/ResultGrid';
import { QueryProgress } from '../../../components/QueryProgress';
import { describeError } from '../../../connections/describe-error';
import { hasErrorCode } from '../../../database/session-errors';
import { t } from '../../../i18n';
import type { StatementRun } from '../../../stores/ask-run-store';
import { FixButton } from './FixButton';
import { ReadResult } from './ReadResult';
import { StatusSummary } from './StatusSummary';

interface Props {
  entry: AskEntry;
  run: StatementRun;
  onCancel: () => void;
  onEdit: () => void;
}

/** The progress, result or error of a run. */
export function RunView({ entry, run, onCancel, onEdit }: Props): ReactNode {
  const isRead = run.check.kind === 'read';
  if (run.status === 'running') {
    const editAction = {
      label: t('ask.sql.edit'),
      icon: Pencil,
      onPress: onEdit,
    };
    return (
      <View className="px-4 py-3">
        <QueryProgress
          startedAt={run.startedAt}
          onCancel={onCancel}
          timeoutAction={isRead ? editAction : undefined}
        />
      </View>
    );
  }
  if (run.status === 'failed') {
    const { title, message } = describeError(run.error);
    return (
      <View className="gap-3 p-4">
        {hasErrorCode(run.error, 'queryCancelled') ? (
          <StatusSummary
            icon={CircleStop}
            tone="muted"
            title={title}
            message={message}
          />
        ) : (
          <ErrorBanner error={run.error} />
        )}
        <FixButton entry={entry} error={run.error} />
      </View>
    );
  }
  const { check, result } = run;
  if (isRead) {
    return <ReadResult entry={entry} result={result} />;
  }
  return (
    <>
      <View className="p-4">
        <StatusSummary
          icon={CircleCheck}
          tone="success"
          title={describeChange(check, result)}
          message={formatDuration(result.durationMs)}
        >
          {result.warningCount > 0 && (
            <Badge
              tone="warning"
              label={t('ask.result.warnings', { count: result.warningCount })}
            />
          )}
        </StatusSummary>
      </View>
      {result.rows.length > 0 && <ResultGrid result={result} />}
    </>
  );
}
