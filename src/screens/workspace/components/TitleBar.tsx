import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from '../../../components/Bar';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';

interface Props {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  trailing: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  onBack,
  actions,
  trailing,
}: Props): ReactNode {
  const { isTablet, isWide, isShort } = useLayout();
  return (
    <Bar
      className={`gap-2 border-b border-border ${
        isTablet || isShort ? 'min-h-[60px] px-5' : 'min-h-12 px-4'
      }`}
    >
      {onBack && (
        <Button
          variant="text"
          size="small"
          icon={ChevronLeft}
          isIconOnly
          label={t('common.back')}
          onPress={onBack}
          className="-ml-3 -mr-1"
        />
      )}
      <View
        className={`shrink pr-1 ${
          isWide ? 'flex-row items-baseline gap-3' : ''
        } ${isTablet ? '' : 'grow'}`}
      >
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          className="shrink"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={isWide ? 'footnote' : 'caption'}
            tone="muted"
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {trailing}
    </Bar>
  );
}
