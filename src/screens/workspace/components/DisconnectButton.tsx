import { StackActions, useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';

export function DisconnectButton(): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  return (
    <Button
      variant="secondary"
      size="small"
      icon={isWide ? undefined : Unplug}
      isIconOnly={!isWide}
      label={t('workspace.disconnect')}
      onPress={() => navigation.dispatch(StackActions.popTo('Connections'))}
    />
  );
}
