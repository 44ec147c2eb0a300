import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      size="small"
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
