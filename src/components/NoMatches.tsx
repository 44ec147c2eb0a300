import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  query: string;
  onClear: () => void;
}

export function NoMatches({ query, onClear }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <Icon icon={SearchX} tone="muted" size={28} />
      <Text tone="muted" numberOfLines={3} className="text-center">
        {t('common.noMatches', { query: query.trim() })}
      </Text>
      <Button
        variant="text"
        label={t('common.clearSearch')}
        onPress={onClear}
      />
    </View>
  );
}
