import { isNotNil } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Circle, Line } from 'react-native-svg';
import type { PlotData } from '../../charts/plot-data';
import type { PlotLayout } from '../../charts/plot-layout';
import { usePalette } from '../../theme/ThemeProvider';
import { getSeriesColor } from './series-color';

interface Props {
  data: PlotData;
  layout: PlotLayout;
  pointIndex: number;
}

/** Marks the touched point: a band over bars, or a dashed rule and a dot on each line. */
export function PlotSelection({ data, layout, pointIndex }: Props): ReactNode {
  const palette = usePalette();
  const { left, top, right, bottom } = layout.area;
  const offset = layout.pointOffsets[pointIndex];
  const ends = layout.isHorizontal
    ? { x1: left, x2: right, y1: offset, y2: offset }
    : { x1: offset, x2: offset, y1: top, y2: bottom };

  if (data.type === 'bar') {
    return (
      <Line
        {...ends}
        stroke={palette.muted}
        strokeOpacity={0.16}
        strokeWidth={Math.max(layout.bandSize, 3)}
      />
    );
  }
  return (
    <>
      <Line {...ends} stroke={palette.muted} strokeDasharray="3 3" />
      {data.series.map((series, index) => {
        const value = series.values[pointIndex];
        return (
          isNotNil(value) && (
            <Circle
              key={series.name}
              cx={offset}
              cy={layout.getValueOffset(value)}
              r={5}
              fill={getSeriesColor(index)}
              stroke={palette.card}
              strokeWidth={2}
            />
          )
        );
      })}
    </>
  );
}
