import { bisectCenter, max } from 'd3-array';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { describeChart } from '../../charts/describe-chart';
import { layOutPlot } from '../../charts/lay-out-plot';
import type { PlotData } from '../../charts/plot-data';
import type { PlotLayout } from '../../charts/plot-layout';
import { Text } from '../Text';
import { ChartTooltip } from './ChartTooltip';
import { ChartTouchArea } from './ChartTouchArea';
import { PlotAxes } from './PlotAxes';
import { PlotSelection } from './PlotSelection';
import { PlotSeries } from './PlotSeries';
import { SeriesDot } from './SeriesDot';
import { useMeasuredSize } from './use-measured-size';

const FONT_SIZE = 11;
const MIN_HEIGHT = 216;
/** Larger axis labels would leave no room for the plot. */
const MAX_FONT_SCALE = 1.5;

/** Returns the position of the point's highest value. */
function getTooltipAnchor(
  data: PlotData,
  layout: PlotLayout,
  pointIndex: number,
): { x: number; y: number } {
  const pointOffset = layout.pointOffsets[pointIndex] ?? 0;
  const valueOffset = layout.getValueOffset(
    max(data.series, series => series.values[pointIndex]) ?? 0,
  );
  return layout.isHorizontal
    ? { x: valueOffset, y: pointOffset }
    : { x: pointOffset, y: valueOffset };
}

interface Props {
  data: PlotData;
}

/** A bar or line chart. */
export function PlotChart({ data }: Props): ReactNode {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const [pointIndex, setPointIndex] = useState<number | null>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = FONT_SIZE * fontScale;
  const summary = useMemo(() => describeChart(data), [data]);
  const layout = useMemo(
    () => (width > 0 ? layOutPlot(data, { width, height, fontSize }) : null),
    [data, width, height, fontSize],
  );
  const findPointIndex = useCallback(
    (x: number, y: number) =>
      bisectCenter(layout?.pointOffsets ?? [], layout?.isHorizontal ? y : x),
    [layout],
  );
  // A refresh can remove the selected point.
  const hasSelection = pointIndex !== null && pointIndex < data.labels.length;

  return (
    <View className="grow gap-1">
      {data.series.length > 1 && (
        <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
          {data.series.map(({ name }, index) => (
            <View
              key={name}
              className="max-w-full flex-row items-center gap-1.5"
            >
              <SeriesDot index={index} />
              <Text variant="footnote" numberOfLines={1} className="shrink">
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View
        onLayout={handleLayout}
        className="grow"
        style={{ minHeight: MIN_HEIGHT * fontScale }}
      >
        <ChartTouchArea
          label={summary}
          findIndex={findPointIndex}
          onSelect={setPointIndex}
        >
          {layout && (
            <Svg width={width} height={height}>
              <PlotAxes layout={layout} fontSize={fontSize} />
              <PlotSeries data={data} layout={layout} />
              {hasSelection && (
                <PlotSelection
                  data={data}
                  layout={layout}
                  pointIndex={pointIndex}
                />
              )}
            </Svg>
          )}
        </ChartTouchArea>
        {layout && hasSelection && (
          <ChartTooltip
            title={data.labels[pointIndex] ?? ''}
            values={data.series.map(({ name, texts }) => ({
              name,
              text: texts[pointIndex] ?? null,
            }))}
            anchor={getTooltipAnchor(data, layout, pointIndex)}
            chartWidth={width}
          />
        )}
      </View>
    </View>
  );
}
