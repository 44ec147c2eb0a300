import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppMark } from '../../../components/AppMark';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';
import { useRefreshConnections } from '../hooks/use-refresh-connections';

export function HomeHeader(): ReactNode {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { isRefreshing, refreshConnections } = useRefreshConnections();
  return (
    <View
      className={`flex-row items-center ${
        isTablet ? 'min-h-[72px] px-12' : 'min-h-14 pl-4 pr-1'
      }`}
    >
      <AppMark size={isTablet ? 32 : 28} />
      <Text variant="headline" numberOfLines={1} className="flex-1 pl-2.5">
        {t('common.appName')}
      </Text>
      <Button
        variant="text"
        icon={RefreshCw}
        isIconOnly
        isBusy={isRefreshing}
        label={t('connections.refresh')}
        onPress={refreshConnections}
      />
      <Button
        variant="text"
        icon={Settings}
        isIconOnly
        label={t('connections.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      <Button
        variant={isTablet ? 'secondary' : 'text'}
        size={isTablet ? 'small' : 'regular'}
        icon={CircleUserRound}
        isIconOnly={!isTablet}
        label={t('common.account')}
        onPress={() => navigation.navigate('Account')}
        className={isTablet ? 'ml-2' : ''}
      />
    </View>
  );
}
