import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MaxFontScaleContext } from './Text';

/** As in the system's own bars, larger text would leave no room for the title and its actions. */
export const MAX_BAR_FONT_SCALE = 1.3;

interface Props {
  className: string;
  children: ReactNode;
}

/** One line with a title and actions, at the top of a screen or sheet. */
export function Bar({ className, children }: Props): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View className={`flex-row items-center ${className}`}>{children}</View>
    </MaxFontScaleContext>
  );
}
