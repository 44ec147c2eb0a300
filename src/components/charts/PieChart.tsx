import { arc, pie, type PieArcDatum } from 'd3-shape';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { describeChart } from '../../charts/describe-chart';
import {
  findSliceIndex,
  type PieData,
  type Slice,
} from '../../charts/pie-data';
import { usePalette } from '../../theme/ThemeProvider';
import { ChartTooltip } from './ChartTooltip';
import { ChartTouchArea } from './ChartTouchArea';
import { PieLegend } from './PieLegend';
import { getSeriesColor } from './series-color';
import { useMeasuredSize } from './use-measured-size';

/** From this width the legend is beside the pie instead of beneath it. */
const MIN_WIDE_WIDTH = 440;
const MAX_LEGEND_WIDTH = 320;
const HOLE_RATIO = 0.61;
/** A separator would cover a smaller slice. */
const MIN_SEPARATED_SHARE = 0.01;

const layOutSlices = pie<Slice>()
  .value(slice => slice.share)
  .sort(null);

interface Props {
  data: PieData;
}

export function PieChart({ data }: Props): ReactNode {
  const palette = usePalette();
  const [{ width }, handleLayout] = useMeasuredSize();
  const [sliceIndex, setSliceIndex] = useState<number | null>(null);

  const isWide = width >= MIN_WIDE_WIDTH;
  const legendWidth = isWide ? Math.min(width * 0.56, MAX_LEGEND_WIDTH) : width;
  const pieWidth = isWide ? Math.min(width - legendWidth, 280) : width;
  const radius = isWide ? 84 : 68;
  const centerX = pieWidth / 2;

  const arcs = layOutSlices(data.slices);
  const buildArc = arc<PieArcDatum<Slice>>()
    .innerRadius(radius * HOLE_RATIO)
    .outerRadius(radius);
  const selectedArc = sliceIndex === null ? undefined : arcs[sliceIndex];
  // The tooltip covers the half of the pie that the selected slice is not in.
  const isUpperSlice = selectedArc && buildArc.centroid(selectedArc)[1] < 0;
  const findIndex = useCallback(
    (x: number, y: number) =>
      findSliceIndex(data.slices, x - centerX, y - radius),
    [data, centerX, radius],
  );

  return (
    <View
      onLayout={handleLayout}
      className={`grow justify-center ${
        isWide ? 'flex-row items-center py-2' : 'gap-3'
      }`}
    >
      <View className="z-10" style={{ width: pieWidth, height: radius * 2 }}>
        <ChartTouchArea
          label={describeChart(data)}
          findIndex={findIndex}
          onSelect={setSliceIndex}
        >
          <Svg width={pieWidth} height={radius * 2}>
            <G transform={`translate(${centerX} ${radius})`}>
              {arcs.map((sliceArc, index) => (
                <Path
                  key={index}
                  d={buildArc(sliceArc) ?? ''}
                  fill={getSeriesColor(index)}
                  fillOpacity={selectedArc && index !== sliceIndex ? 0.35 : 1}
                  stroke={palette.card}
                  strokeWidth={sliceArc.value < MIN_SEPARATED_SHARE ? 0 : 2}
                />
              ))}
            </G>
          </Svg>
        </ChartTouchArea>
        {selectedArc && (
          <ChartTooltip
            title={selectedArc.data.label}
            values={[
              { name: selectedArc.data.label, text: selectedArc.data.text },
            ]}
            anchor={{ x: centerX, y: isUpperSlice ? radius * 2 : 0 }}
            chartWidth={pieWidth}
          />
        )}
      </View>
      <PieLegend
        slices={data.slices}
        width={legendWidth}
        isBesidePie={isWide}
      />
    </View>
  );
}
