import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../../components/Bar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';
import { TAB_ICONS, type TabName } from '../tab-icons';

export function BottomTabs({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const tabClass = useLayout().isShort
    ? 'min-h-11 flex-row gap-2'
    : 'min-h-[52px] gap-1';
  const tabNames = state.routeNames as TabName[];
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-sidebar"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {tabNames.map((name, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'link' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className={`flex-1 items-center justify-center active:opacity-60 ${tabClass}`}
          >
            <Icon icon={TAB_ICONS[name]} tone={tone} size={22} />
            <Text
              variant="caption"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="font-semibold"
            >
              {t(`workspace.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
