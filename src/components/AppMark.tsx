import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { ConnectionColor } from '../connections/connection';
import { MARK_COLORS } from '../theme/colors';

interface Props {
  size: number;
  color?: ConnectionColor;
}

export function AppMark({ size, color = 'blue' }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={MARK_COLORS[color]} />
        <Rect x={15} y={16} width={34} height={7} rx={3.5} fill="#FFFFFF66" />
        <Rect x={10} y={27.5} width={44} height={9} rx={4.5} fill="#FFFFFF" />
        <Circle cx={15} cy={32} r={2.3} fill="#FFA726" />
        <Rect x={15} y={41} width={34} height={7} rx={3.5} fill="#FFFFFF66" />
      </Svg>
    </View>
  );
}
