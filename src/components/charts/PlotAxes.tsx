import { memo, type ReactNode } from 'react';
import { Line, Text as SvgText } from 'react-native-svg';
import type { PlotLayout } from '../../charts/plot-layout';
import { usePalette } from '../../theme/ThemeProvider';

/** From the centre of a line of text to its baseline, as a multiple of the font size. */
const BASELINE_OFFSET = 0.35;

interface Props {
  layout: PlotLayout;
  fontSize: number;
}

export const PlotAxes = memo(({ layout, fontSize }: Props): ReactNode => {
  const palette = usePalette();
  const { left, top, right, bottom } = layout.area;
  return (
    <>
      {layout.valueTicks.map(tick => {
        const offset = layout.getValueOffset(tick);
        const ends = layout.isHorizontal
          ? { x1: offset, x2: offset, y1: top, y2: bottom }
          : { x1: left, x2: right, y1: offset, y2: offset };
        return (
          <Line
            key={tick}
            {...ends}
            stroke={palette.muted}
            strokeOpacity={tick === 0 ? 0.45 : 0.14}
          />
        );
      })}
      {layout.labels.map(({ text, x, y, anchor, isRotated }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y + fontSize * BASELINE_OFFSET}
          transform={isRotated ? `rotate(-45 ${x} ${y})` : undefined}
          textAnchor={anchor}
          fontSize={fontSize}
          fill={palette.muted}
        >
          {text}
        </SvgText>
      ))}
    </>
  );
});
