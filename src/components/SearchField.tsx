import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { Button } from './Button';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ className = '', ...props }: Props): ReactNode {
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control bg-muted/10 pl-3 ${className}`}
    >
      <Icon icon={Search} tone="muted" size={17} />
      <TextField
        role="searchbox"
        placeholder={props.label}
        returnKeyType="search"
        hitSlop={2}
        className="min-h-10 flex-1"
        {...props}
      />
      {props.value !== '' && (
        <Button
          variant="mutedText"
          size="small"
          icon={CircleX}
          isIconOnly
          label={t('common.clearText')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
