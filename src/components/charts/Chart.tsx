import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { buildChartData } from '../../charts/chart-data';
import type { ChartSettings } from '../../charts/chart-settings';
import { listChartNotes } from '../../charts/describe-chart';
import type { QueryResult } from '../../database/query';
import { t } from '../../i18n';
import type { ButtonProps } from '../Button';
import { ResultGrid } from '../grid/ResultGrid';
import { Text } from '../Text';
import { ChartMessage } from './ChartMessage';
import { NumberChart } from './NumberChart';
import { PieChart } from './PieChart';
import { PlotChart } from './PlotChart';

interface Props {
  result: QueryResult;
  settings: ChartSettings;
  /** Offered if `settings` do not suit `result`. */
  fixAction?: ButtonProps;
}

/** Draws a result on a card, with its own side and bottom padding. It grows to fill its parent. */
export function Chart({ result, settings, fixAction }: Props): ReactNode {
  const { chartType, xColumn, yColumns } = settings;
  const data = useMemo(
    () => buildChartData(result, { chartType, xColumn, yColumns }),
    [result, chartType, xColumn, yColumns],
  );
  const notes = listChartNotes(data, result);
  const isTable = data.type === 'table';

  function renderContent(): ReactNode {
    switch (data.type) {
      case 'bar':
      case 'line':
        return <PlotChart data={data} />;
      case 'pie':
        return <PieChart data={data} />;
      case 'number':
        return <NumberChart data={data} />;
      case 'table':
        return <ResultGrid result={result} maxVisibleRowCount={4.5} />;
      case 'empty':
        return (
          <ChartMessage
            icon={Inbox}
            title={t(`charts.empty.${data.reason}.title`)}
            message={t(`charts.empty.${data.reason}.message`)}
          />
        );
      case 'invalid':
        return (
          <ChartMessage
            icon={TriangleAlert}
            tone="warning"
            title={t(`charts.invalid.${data.reason}.title`)}
            message={t(`charts.invalid.${data.reason}.message`, {
              column: data.columnName ?? '',
            })}
            action={fixAction}
          />
        );
    }
  }

  return (
    <View className={isTable ? 'grow' : 'grow px-4 pb-4'}>
      {renderContent()}
      {notes.length > 0 && (
        <Text
          variant="caption"
          tone={result.isCapped ? 'warning' : 'muted'}
          className={isTable ? 'border-t border-border px-4 py-2' : 'pt-2'}
        >
          {notes.join(' ')}
        </Text>
      )}
    </View>
  );
}
