import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

interface Props {
  title: string;
  isRefreshing: boolean;
  dragGesture: PanGesture;
  onOpenMenu: () => void;
  children: ReactNode;
}

/** The frame of a widget. Its title is the drag handle. */
export function WidgetCard({
  title,
  isRefreshing,
  dragGesture,
  onOpenMenu,
  children,
}: Props): ReactNode {
  return (
    <View
      role="region"
      aria-label={title}
      className="min-h-28 grow overflow-hidden rounded-card bg-card"
    >
      <View className="flex-row items-center pr-1">
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View
            collapsable={false}
            className="min-h-11 flex-1 justify-center py-2 pl-4"
          >
            <Text role="heading" numberOfLines={2} className="font-semibold">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <View className="w-5">{isRefreshing && <Spinner />}</View>
        <Button
          variant="mutedText"
          icon={Ellipsis}
          isIconOnly
          label={t('dashboards.widget.options', { title })}
          onPress={onOpenMenu}
          className="self-start"
        />
      </View>
      {children}
    </View>
  );
}
