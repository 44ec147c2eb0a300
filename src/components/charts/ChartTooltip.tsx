import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatExactValue } from '../../charts/describe-chart';
import { Text } from '../Text';
import { SeriesDot } from './SeriesDot';
import { useMeasuredSize } from './use-measured-size';

const ANCHOR_GAP = 8;

interface Props {
  title: string;
  /** One per series. Names appear only if there are several. */
  values: { name: string; text: string | null }[];
  anchor: { x: number; y: number };
  chartWidth: number;
}

/** Exact values, above and beside `anchor` and inside the chart's width. */
export function ChartTooltip({
  title,
  values,
  anchor,
  chartWidth,
}: Props): ReactNode {
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const left =
    anchor.x > chartWidth / 2
      ? anchor.x - ANCHOR_GAP - width
      : anchor.x + ANCHOR_GAP;
  // Unlike `left`, a transform does not narrow the room in which the text wraps.
  const transform = [
    { translateX: clamp(left, 0, chartWidth - width) },
    { translateY: Math.max(anchor.y - ANCHOR_GAP - height, 0) },
  ];
  return (
    <View
      role="tooltip"
      onLayout={handleLayout}
      className="pointer-events-none absolute left-0 top-0 gap-0.5 rounded-control border border-border bg-background px-2.5 py-1.5"
      style={{
        maxWidth: Math.min(chartWidth, 280),
        opacity: width > 0 ? 1 : 0,
        transform,
      }}
    >
      <Text variant="caption" tone="muted" numberOfLines={4}>
        {title}
      </Text>
      {values.map(({ name, text }, index) => (
        <View key={name} className="flex-row items-center gap-1.5">
          {values.length > 1 && (
            <>
              <SeriesDot index={index} />
              <Text
                variant="footnote"
                numberOfLines={1}
                className="shrink grow pr-2"
              >
                {name}
              </Text>
            </>
          )}
          <Text
            variant="footnote"
            tone={text === null ? 'muted' : 'foreground'}
            className={`max-w-full tabular-nums ${
              text === null ? 'italic' : 'font-semibold'
            }`}
          >
            {formatExactValue(text)}
          </Text>
        </View>
      ))}
    </View>
  );
}
