import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { NumberData } from '../../charts/chart-data';
import { formatExactValue } from '../../charts/describe-chart';
import { estimateTextWidth } from '../../charts/text-width';
import { Text } from '../Text';
import { useMeasuredSize } from './use-measured-size';

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 32;

interface Props {
  data: NumberData;
}

/** Shows every digit: a long number shrinks, and then wraps. */
export function NumberChart({ data }: Props): ReactNode {
  const [{ width }, handleLayout] = useMeasuredSize();
  const { fontScale } = useWindowDimensions();
  const text = formatExactValue(data.text);
  const fittingSize = Math.floor(width / estimateTextWidth(text, fontScale));
  const fontSize =
    width > 0
      ? clamp(fittingSize, MIN_FONT_SIZE, MAX_FONT_SIZE)
      : MAX_FONT_SIZE;
  return (
    <View onLayout={handleLayout} className="grow pt-1">
      <Text
        variant="display"
        tone={data.text === null ? 'muted' : 'foreground'}
        selectable
        className={data.text === null ? 'italic' : ''}
        style={{ fontSize }}
      >
        {text}
      </Text>
      {data.caption !== null && (
        <Text variant="footnote" tone="muted" numberOfLines={2}>
          {data.caption}
        </Text>
      )}
    </View>
  );
}
