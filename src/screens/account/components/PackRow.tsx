import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PricedPack } from '../../../account/packs';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

interface Props {
  pack: PricedPack;
  isFeatured: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PackRow({
  pack,
  isFeatured,
  isBusy,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const credits = t('common.credits', { count: pack.creditCount });
  const tone = isFeatured ? 'white' : 'foreground';
  const backgroundClass = isFeatured ? 'bg-primary' : 'bg-fill';
  const opacityClass = isDisabled && !isBusy ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={t('account.packs.buy', { credits, price: pack.displayPrice })}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <Text className="flex-1 font-semibold">{credits}</Text>
      <View
        className={`min-h-9 min-w-20 items-center justify-center rounded-control px-3 ${backgroundClass} ${opacityClass}`}
      >
        {isBusy ? (
          <Spinner tone={tone} />
        ) : (
          <Text tone={tone} className="font-semibold">
            {pack.displayPrice}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
