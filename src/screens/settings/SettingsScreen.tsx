import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { THEMES } from '../../settings/settings-record';
import { useServices } from '../../stores/services-context';
import { useSettingsStore } from '../../stores/settings-store';
import { ScrollColumn } from '../account/components/ScrollColumn';
import { AppLockSection } from './components/AppLockSection';
import { ToggleSection } from './components/ToggleSection';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const { settings, loadError, updateSettings, replaceStoredSettings } =
    useSettingsStore(state => state);
  return (
    <Screen>
      <ScreenHeader
        title={t('settings.title')}
        trailing={
          <Button
            variant="text"
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        }
      />
      <ScrollColumn>
        {loadError !== null && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            title={t('settings.unreadable.title')}
            message={t('settings.unreadable.message')}
            action={{
              label: t('settings.unreadable.replace'),
              onPress: replaceStoredSettings,
            }}
          />
        )}
        <ListSection label={t('settings.theme.label')}>
          <SegmentedControl
            label={t('settings.theme.label')}
            options={THEMES.map(value => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={settings.theme}
            onChange={theme => updateSettings({ theme })}
            className="m-3"
          />
        </ListSection>
        <AppLockSection />
        <ToggleSection
          sectionLabel={t('settings.ai.label')}
          icon={Sparkles}
          label={t('settings.ai.title')}
          footer={t('settings.ai.footer')}
          value={settings.isAiAllowed}
          onChange={isAiAllowed => updateSettings({ isAiAllowed })}
        />
        <ToggleSection
          icon={ChartColumn}
          label={t('settings.usage.title')}
          footer={t('settings.usage.footer')}
          value={settings.isUsageShared}
          onChange={isUsageShared => updateSettings({ isUsageShared })}
        />
        <ListSection label={t('settings.about.label')}>
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={Info}
            title={t('settings.about.version')}
            accessory={
              <Text tone="muted" selectable>
                {appVersion}
              </Text>
            }
          />
        </ListSection>
      </ScrollColumn>
    </Screen>
  );
}
