import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../theme/use-layout';
import { ConnectionBanner } from './components/ConnectionBanner';
import { ConnectionHeader } from './components/ConnectionHeader';
import { ConnectionSummary } from './components/ConnectionSummary';
import { TitleBar } from './components/TitleBar';

interface Props {
  /** On a phone, omit it to leave out the title bar. */
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Small controls after the title. Make them icon-only unless `useLayout().isWide`. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen in a workspace tab: status, Disconnect, title and connection banner. */
export function WorkspaceScreen({ children, ...titleProps }: Props): ReactNode {
  const { isTablet, isShort } = useLayout();
  const barClass = isShort ? 'flex-1' : '';
  return (
    <Screen
      edges={isTablet ? ['top', 'right', 'bottom'] : ['top', 'left', 'right']}
    >
      <View className={isShort ? 'flex-row' : ''}>
        {!isTablet && (
          <View className={barClass}>
            <ConnectionHeader />
          </View>
        )}
        {(isTablet || titleProps.title !== undefined) && (
          <View className={barClass}>
            <TitleBar
              {...titleProps}
              trailing={isTablet && <ConnectionSummary />}
            />
          </View>
        )}
      </View>
      <ConnectionBanner />
      <View className="flex-1">{children}</View>
    </Screen>
  );
}
