import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TINT_CLASSES, type Tint } from './tints';

interface Props {
  icon: LucideIcon;
  tone?: Tint;
  size?: number;
}

export function IconTile({ icon, tone = 'link', size = 44 }: Props): ReactNode {
  return (
    <View
      className={`items-center justify-center ${TINT_CLASSES[tone]}`}
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
