import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../theme/use-layout';
import { BackButton } from './BackButton';

interface Props {
  icon: LucideIcon;
  title: string;
  message: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  const { isTablet } = useLayout();
  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View
          className={`w-full max-w-[440px] grow gap-5 self-center px-6 pt-6 ${
            isTablet ? 'justify-center pb-32' : 'pb-6'
          }`}
        >
          <View className="gap-3">
            <IconTile icon={icon} />
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
