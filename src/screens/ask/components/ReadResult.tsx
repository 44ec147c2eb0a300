import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { AskEntry } from '../../../ask/ask-entry';
import { describeRows } from '../../../ask/describe-result';
import { Button } from '../../../components/Button';
import { ResultChart } from '../../../components/charts/ResultChart';
import { ResultGrid } from '../../../components/grid/ResultGrid';
import { useShareCsv } from '../../../components/grid/use-share-csv';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import type { QueryResult } from '../../../database/query';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useLayout } from '../../../theme/use-layout';
import { SaveAsChartSheet } from '../../dashboards/SaveAsChartSheet';
import { Note } from './Note';

/** Gives the grid, whose rows are 44 points high, a little under half of the window. */
const WINDOW_HEIGHT_PER_ROW = 96;

function ResultTable({ result }: { result: QueryResult }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const timeZone = useWorkspaceStore(state => state.session?.server.timeZone);
  const hasTimestamps = result.columns.some(({ kind }) => kind === 'timestamp');
  const fullRowCount = Math.floor(height / fontScale / WINDOW_HEIGHT_PER_ROW);
  return (
    <>
      <ResultGrid result={result} maxVisibleRowCount={fullRowCount + 0.5} />
      {result.rows.length === 0 && (
        <Text tone="muted" className="p-6 text-center">
          {t('ask.result.noRows')}
        </Text>
      )}
      {hasTimestamps && timeZone !== undefined && (
        <Note
          text={t('ask.result.timeZone', { timeZone })}
          className="border-t border-border px-4 py-3"
        />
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

interface Props {
  entry: AskEntry;
  result: QueryResult;
}

export function ReadResult({ entry, result }: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const shareCsv = useShareCsv();
  const [view, setView] = useState<'table' | 'chart'>('table');
  const [isSavingChart, setIsSavingChart] = useState(false);
  const title = entry.question || t('ask.result.untitled');
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2.5 py-2.5 pl-4 pr-2">
        <SegmentedControl
          label={t('ask.result.view')}
          options={[
            { value: 'table', label: t('ask.result.table') },
            { value: 'chart', label: t('ask.result.chart') },
          ]}
          value={view}
          onChange={setView}
        />
        <Text
          aria-live="polite"
          variant="footnote"
          tone="muted"
          className="grow basis-24 tabular-nums"
        >
          {describeRows(result)}
        </Text>
        <View className="flex-row gap-2">
          <Button
            variant="text"
            size="small"
            icon={Share}
            isIconOnly={!isWide}
            label={t('ask.result.share')}
            onPress={() => shareCsv(result, title)}
          />
          <Button
            variant="text"
            size="small"
            icon={ChartColumn}
            isIconOnly={!isTablet}
            label={t('ask.result.saveAsChart')}
            onPress={() => setIsSavingChart(true)}
          />
        </View>
      </View>
      {view === 'table' ? (
        <ResultTable result={result} />
      ) : (
        <ResultChart result={result} />
      )}
      {isSavingChart && (
        <SaveAsChartSheet
          title={title}
          sql={entry.sql}
          result={result}
          onClose={() => setIsSavingChart(false)}
        />
      )}
    </>
  );
}
