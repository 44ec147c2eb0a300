import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { t } from '../../../i18n';

interface Props {
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

export function AccountHeader({ isRefreshing, onRefresh }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t('common.account')}
      leading={
        <>
          <Button
            variant="text"
            icon={Settings}
            isIconOnly
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          {onRefresh && (
            <Button
              variant="text"
              icon={RefreshCw}
              isIconOnly
              label={t('common.refresh')}
              isBusy={isRefreshing}
              onPress={onRefresh}
            />
          )}
        </>
      }
      trailing={
        <Button
          variant="text"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      }
    />
  );
}
