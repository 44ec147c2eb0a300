import { memo, useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { PlotData, Series } from '../../charts/plot-data';
import type { PlotLayout } from '../../charts/plot-layout';
import { buildBarPath, buildLinePaths } from '../../charts/plot-paths';
import { getSeriesColor } from './series-color';

const DENSE_POINT_COUNT = 100;

interface LineProps {
  layout: PlotLayout;
  series: Series;
  color: string;
  isFilled: boolean;
}

function LineSeries({ layout, series, color, isFilled }: LineProps): ReactNode {
  const gradientId = useId();
  const { linePath, areaPath, dotPath } = buildLinePaths(layout, series.values);
  const { top, bottom } = layout.area;
  const zeroOffset = (layout.getValueOffset(0) - top) / (bottom - top);
  return (
    <>
      {isFilled && (
        <>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={top}
              y2={bottom}
            >
              <Stop
                offset={0}
                stopColor={color}
                stopOpacity={0.32 * zeroOffset}
              />
              <Stop offset={zeroOffset} stopColor={color} stopOpacity={0.02} />
              <Stop
                offset={1}
                stopColor={color}
                stopOpacity={0.32 * (1 - zeroOffset)}
              />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={series.values.length > DENSE_POINT_COUNT ? 1.25 : 2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={dotPath} fill={color} />
    </>
  );
}

interface Props {
  data: PlotData;
  layout: PlotLayout;
}

export const PlotSeries = memo(
  ({ data, layout }: Props): ReactNode =>
    data.series.map((series, index) =>
      data.type === 'bar' ? (
        <Path
          key={series.name}
          d={buildBarPath(layout, series.values, index, data.series.length)}
          fill={getSeriesColor(index)}
        />
      ) : (
        <LineSeries
          key={series.name}
          layout={layout}
          series={series}
          color={getSeriesColor(index)}
          isFilled={data.series.length === 1}
        />
      ),
    ),
);
