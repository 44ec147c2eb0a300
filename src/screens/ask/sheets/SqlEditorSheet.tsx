import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { MAX_SQL_LENGTH } from '../../../ask/ask-entry';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { SqlEditor } from '../../../components/sql/SqlEditor';
import { t } from '../../../i18n';
import { Note } from '../components/Note';
import { StatementBadges } from '../components/StatementBadges';
import { StatementProblem } from '../components/StatementProblem';
import {
  useSqlMode,
  useStatementReview,
  useVerification,
} from '../hooks/use-statement-review';

const TYPING_DELAY_MS = 500;

interface Props {
  /** Empty for a new statement. */
  initialSql: string;
  modelSql?: string;
  /** Called only if the text changed. */
  onSave: (sql: string) => void;
  onClose: () => void;
}

export const SqlEditorSheet = defineSheet(
  ({ initialSql, modelSql, onSave, onClose }: Props) => {
    const sqlMode = useSqlMode();
    const [sql, setSql] = useState(initialSql);
    const [settledSql] = useDebounce(sql, TYPING_DELAY_MS);
    const isTooLong = sql.length > MAX_SQL_LENGTH;
    const isEmpty = sql.trim() === '';
    const review = useStatementReview(isTooLong ? '' : sql, modelSql);
    const verification = useVerification(review, TYPING_DELAY_MS);

    function saveSql(): void {
      onClose();
      if (sql !== initialSql) {
        onSave(sql);
      }
    }

    return (
      <FormSheet
        title={initialSql === '' ? t('ask.writeSql') : t('ask.sql.edit')}
        action={{
          label: t('common.done'),
          isDisabled: isEmpty || isTooLong,
          onPress: saveSql,
        }}
        hasUnsavedChanges={sql !== initialSql}
        onClose={onClose}
      >
        <SqlEditor
          value={sql}
          onChangeText={setSql}
          sqlMode={sqlMode}
          placeholder={t('ask.sql.placeholder')}
          autoFocus
          className="rounded-card bg-card"
        />
        {/* The minimum height keeps the editor still while messages come and go. */}
        <View className="min-h-28 gap-3">
          {isEmpty && <Note text={t('ask.sql.hint')} className="px-1" />}
          {isTooLong && (
            <Banner
              icon={CircleAlert}
              tone="danger"
              title={t('ask.sql.tooLong')}
              message={t('ask.sql.maxLength', { maxLength: MAX_SQL_LENGTH })}
            />
          )}
          {review.kind !== 'unsupported' && (
            <StatementBadges check={review} verification={verification} />
          )}
          {!isEmpty && !isTooLong && sql === settledSql && (
            <StatementProblem
              review={review}
              verification={verification}
              onFix={setSql}
            />
          )}
          {modelSql !== undefined && sql !== modelSql && (
            <Button
              variant="text"
              label={t('ask.sql.revert')}
              onPress={() => setSql(modelSql)}
              className="mt-auto"
            />
          )}
        </View>
      </FormSheet>
    );
  },
);
