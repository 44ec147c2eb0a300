import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getSeriesColor } from './series-color';

interface Props {
  index: number;
}

export function SeriesDot({ index }: Props): ReactNode {
  return (
    <View
      className="h-2 w-2 rounded-full"
      style={{ backgroundColor: getSeriesColor(index) }}
    />
  );
}
