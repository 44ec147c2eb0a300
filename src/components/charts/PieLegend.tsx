import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatShare, type Slice } from '../../charts/pie-data';
import { estimateMaxWidth } from '../../charts/text-width';
import { Text } from '../Text';
import { SeriesDot } from './SeriesDot';

/** One point below the labels' size, because the estimate errs on the wide side. */
const FONT_SIZE = 12;
const COLUMN_GAP = 12;
/** The dot, the percentage and the gaps around the label. */
const ITEM_DECORATION_WIDTH = 46;
/** Beside the pie, this many slices fit in one column. */
const MAX_SINGLE_COLUMN_COUNT = 8;

interface Props {
  slices: Slice[];
  width: number;
  isBesidePie: boolean;
}

/** Hidden from screen readers, which get the same facts from the chart's summary. */
export function PieLegend({ slices, width, isBesidePie }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const halfWidth = Math.floor((width - COLUMN_GAP) / 2);
  const maxLabelWidth = halfWidth / fontScale - ITEM_DECORATION_WIDTH;
  const labels = slices.map(slice => slice.label);
  const hasTwoColumns =
    slices.length > (isBesidePie ? MAX_SINGLE_COLUMN_COUNT : 1) &&
    estimateMaxWidth(labels, FONT_SIZE) <= maxLabelWidth;
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap justify-between gap-y-1"
      style={{ width }}
    >
      {slices.map(({ label, share }, index) => (
        <View
          key={index}
          className="flex-row items-center gap-1.5 overflow-hidden"
          style={{ width: hasTwoColumns ? halfWidth : width }}
        >
          <SeriesDot index={index} />
          <Text variant="footnote" numberOfLines={1} className="flex-1">
            {label}
          </Text>
          <Text variant="footnote" tone="muted" className="tabular-nums">
            {formatShare(share)}
          </Text>
        </View>
      ))}
    </View>
  );
}
