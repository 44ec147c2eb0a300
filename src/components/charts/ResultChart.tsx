import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { suggestChart } from '../../charts/suggest-chart';
import type { QueryResult } from '../../database/query';
import { t } from '../../i18n';
import { Chart } from './Chart';
import { ChartMessage } from './ChartMessage';

interface Props {
  result: QueryResult;
}

/** Draws `result` with a type and columns chosen from its column kinds. Has its own padding and height. */
export function ResultChart({ result }: Props): ReactNode {
  const settings = useMemo(() => suggestChart(result), [result]);
  if (settings.chartType !== 'table') {
    return <Chart result={result} settings={settings} />;
  }
  return (
    <View className="p-6">
      <ChartMessage
        icon={ChartColumn}
        title={t('charts.nothingToChart.title')}
        message={t('charts.nothingToChart.message')}
      />
    </View>
  );
}
