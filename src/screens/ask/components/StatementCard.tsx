import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isHandWritten, type AskEntry } from '../../../ask/ask-entry';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { SqlText } from '../../../components/sql/SqlText';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useToastStore } from '../../../stores/toast-store';
import { useAskStore } from '../hooks/use-ask-store';
import {
  useSqlMode,
  useStatementReview,
  useVerification,
} from '../hooks/use-statement-review';
import { useStatementRun } from '../hooks/use-statement-run';
import { SqlEditorSheet } from '../sheets/SqlEditorSheet';
import { Explanation } from './Explanation';
import { FixButton } from './FixButton';
import { Note } from './Note';
import { RunButton } from './RunButton';
import { RunView } from './RunView';
import { StatementBadges } from './StatementBadges';
import { StatementProblem } from './StatementProblem';

interface Props {
  entry: AskEntry;
}

/** The model's explanation describes its own SQL, so it is not shown with any other. */
function StatementCaption({ entry }: Props): ReactNode {
  if (entry.sql === entry.modelSql) {
    return <Explanation markdown={entry.explanation} />;
  }
  return (
    <Text variant="footnote" tone="muted" className="font-semibold">
      {isHandWritten(entry) ? t('ask.sql.handWritten') : t('ask.sql.edited')}
    </Text>
  );
}

/** A statement with its checks, its actions and the outcome of its latest run. */
export function StatementCard({ entry }: Props): ReactNode {
  const sqlMode = useSqlMode();
  const editSql = useAskStore(state => state.editSql);
  const copyText = useToastStore(state => state.copyText);
  const review = useStatementReview(entry.sql, entry.modelSql);
  const verification = useVerification(review);
  const { run, startRun, cancelRun } = useStatementRun(entry.id, review);
  const [isEditing, setIsEditing] = useState(false);
  const saveSql = (sql: string): void => editSql(entry.id, sql);
  const isRead = review.kind === 'read';
  const isPastChange = entry.status === 'ran' && !isRead;
  // A read can change nothing, so it may also run after a failed verification.
  const canRun = isRead ? !verification.isLoading : verification.isSuccess;
  const isProblemShown = !run || (!isRead && run.status === 'failed');

  return (
    <>
      <View className="gap-3 p-4">
        <StatementCaption entry={entry} />
        {entry.partialSchema && (
          <Note text={t('ask.answer.partialSchema', entry.partialSchema)} />
        )}
        <View className="rounded-control bg-code px-3.5 py-2.5">
          <SqlText sql={review.sql} sqlMode={sqlMode} />
        </View>
        {isProblemShown && (
          <StatementProblem
            review={review}
            verification={verification}
            onFix={saveSql}
          />
        )}
        {!run && <FixButton entry={entry} error={verification.error} />}
        <View className="flex-row flex-wrap items-center gap-3">
          <StatementBadges check={review} verification={verification}>
            {isPastChange && !run && (
              <Badge label={t('ask.badges.alreadyRun')} />
            )}
          </StatementBadges>
          {run?.status !== 'running' && (
            <View className="ml-auto shrink flex-row flex-wrap justify-end gap-2">
              <Button
                variant="mutedText"
                size="small"
                icon={Copy}
                isIconOnly
                label={t('ask.sql.copy')}
                onPress={() => copyText(review.sql)}
              />
              <Button
                variant="secondary"
                size="small"
                icon={Pencil}
                label={t('common.edit')}
                onPress={() => setIsEditing(true)}
              />
              {review.isRunnable && (
                <RunButton
                  check={review}
                  isPrimary={!verification.isError && !isPastChange}
                  isDisabled={!canRun}
                  onRun={startRun}
                />
              )}
            </View>
          )}
        </View>
      </View>
      {run && (
        <View className="border-t border-border">
          <RunView
            entry={entry}
            run={run}
            onCancel={cancelRun}
            onEdit={() => setIsEditing(true)}
          />
        </View>
      )}
      {isEditing && (
        <SqlEditorSheet
          initialSql={entry.sql}
          modelSql={entry.modelSql}
          onSave={saveSql}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
