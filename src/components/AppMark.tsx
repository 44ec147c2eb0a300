import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

interface Props {
  size: number;
}

export function AppMark({ size }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill="#0A6FE0" />
        <Rect x={15} y={16} width={34} height={7} rx={3.5} fill="#FFFFFF66" />
        <Rect x={10} y={27.5} width={44} height={9} rx={4.5} fill="#FFFFFF" />
        <Circle cx={15} cy={32} r={2.3} fill="#FFA726" />
        <Rect x={15} y={41} width={34} height={7} rx={3.5} fill="#FFFFFF66" />
      </Svg>
    </View>
  );
}
