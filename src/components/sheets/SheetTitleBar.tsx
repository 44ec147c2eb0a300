import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Text } from '../Text';

interface Props {
  title: string;
  onClose: () => void;
}

/** The `header` of a sheet that has nothing to submit. */
export function SheetTitleBar({ title, onClose }: Props): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-2 pl-5 pr-2">
      <Text
        role="heading"
        variant="headline"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}
