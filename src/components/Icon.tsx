import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import type { Tone } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** A decorative icon. The surrounding control carries the label. */
export function Icon({
  icon: Glyph,
  tone = 'foreground',
  size = 18,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph color={palette[tone]} size={size} />
    </View>
  );
}
