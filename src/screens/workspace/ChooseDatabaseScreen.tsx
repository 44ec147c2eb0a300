import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { ConnectionBanner } from './components/ConnectionBanner';
import { ConnectionHeader } from './components/ConnectionHeader';
import { DatabaseList } from './components/DatabaseList';

export function ChooseDatabaseScreen(): ReactNode {
  return (
    <Screen>
      <ConnectionHeader />
      <ConnectionBanner />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="w-full max-w-[560px] gap-3 self-center px-4 py-6">
          <Text role="heading" variant="display">
            {t('workspace.databases.title')}
          </Text>
          <Text tone="muted" className="pb-2">
            {t('workspace.databases.explanation')}
          </Text>
          <DatabaseList />
        </View>
      </ScrollView>
    </Screen>
  );
}
