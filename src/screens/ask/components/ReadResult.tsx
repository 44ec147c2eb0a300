import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeRows } from '../../../ask/describe-result';
import { Button } from '../../../components/Button';
import { ResultGrid } from '../../../components/grid/ResultGrid';
import { useShareCsv } from '../../../components/grid/use-share-csv';
import { Text } from '../../../components/Text';
import type { QueryResult } from '../../../database/query';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';
import { Note } from './Note';

interface Props {
  /** The question, or an empty string for hand-written SQL. */
  title: string;
  sql: string;
  result: QueryResult;
}

export function ReadResult({ title, result }: Props): ReactNode {
  const { isWide } = useLayout();
  const shareCsv = useShareCsv();
  return (
    <>
      <View className="flex-row items-center gap-2 py-2.5 pl-4 pr-2">
        <Text
          aria-live="polite"
          variant="footnote"
          tone="muted"
          className="flex-1 tabular-nums"
        >
          {describeRows(result)}
        </Text>
        <Button
          variant="text"
          size="small"
          icon={Share}
          isIconOnly={!isWide}
          label={t('ask.result.share')}
          onPress={() => shareCsv(result, title || t('ask.result.fileName'))}
        />
      </View>
      <ResultGrid result={result} />
      {result.rows.length === 0 && (
        <Text tone="muted" className="p-6 text-center">
          {t('ask.result.noRows')}
        </Text>
      )}
      {result.isCapped && (
        <Note
          text={t('ask.result.cappedNotice')}
          className="border-t border-border px-4 py-3"
        />
      )}
    </>
  );
}
