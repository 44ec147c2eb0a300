import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppMark } from '../../../components/AppMark';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { PrivacyNote } from './PrivacyNote';

export function FirstConnectionPrompt(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow px-7">
      <View className="w-full max-w-[360px] grow justify-center gap-2 self-center py-6">
        <View className="items-center pb-4">
          <AppMark size={88} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t('connections.empty.title')}
        </Text>
        <Text tone="muted" className="pb-4 text-center">
          {t('connections.empty.message')}
        </Text>
        <Button
          icon={Plus}
          label={t('connections.add')}
          onPress={() => navigation.navigate('ConnectionEditor', {})}
        />
        <Button
          variant="text"
          label={t('connections.url.open')}
          onPress={() =>
            navigation.navigate('ConnectionEditor', { startsWithUrl: true })
          }
        />
      </View>
      <PrivacyNote />
    </ScrollView>
  );
}
