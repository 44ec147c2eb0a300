import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Database from 'lucide-react-native/icons/database';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { BackButton } from '../account/components/BackButton';
import { ScrollColumn } from '../account/components/ScrollColumn';

/** The "success" tone marks data that never reaches our server. */
const TOPICS = [
  { name: 'credentials', icon: KeyRound, tone: 'success' },
  { name: 'rows', icon: Database, tone: 'success' },
  { name: 'localData', icon: LayoutDashboard, tone: 'success' },
  { name: 'questions', icon: Sparkles, tone: 'link' },
  { name: 'account', icon: CircleUserRound, tone: 'link' },
  { name: 'usage', icon: ChartColumn, tone: 'link' },
] as const;

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader
        title={t('settings.privacy.title')}
        leading={<BackButton />}
      />
      <ScrollColumn>
        <View className="gap-2 px-1 pt-2">
          <Text role="heading" variant="display">
            {t('settings.privacy.heading')}
          </Text>
          <Text tone="muted">{t('settings.privacy.summary')}</Text>
        </View>
        <View className="gap-3">
          {TOPICS.map(({ name, icon, tone }) => (
            <View key={name} className="gap-3 rounded-card bg-card p-4">
              <View className="flex-row items-center gap-3">
                <IconTile icon={icon} tone={tone} size={40} />
                <View className="flex-1">
                  <Text role="heading" className="font-semibold">
                    {t(`settings.privacy.${name}.title`)}
                  </Text>
                  <Text variant="footnote" tone={tone}>
                    {t(`settings.privacy.${name}.destination`)}
                  </Text>
                </View>
              </View>
              <Text tone="muted">{t(`settings.privacy.${name}.message`)}</Text>
            </View>
          ))}
        </View>
      </ScrollColumn>
    </Screen>
  );
}
