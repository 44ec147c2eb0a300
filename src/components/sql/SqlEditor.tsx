import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from '../TextField';

interface Props
  extends Pick<TextFieldProps, 'autoFocus' | 'onBlur' | 'placeholder' | 'ref'> {
  value: string;
  onChangeText: (sql: string) => void;
  /** Background and border classes. */
  className?: string;
}

/** A multi-line SQL input, labelled "SQL", that grows with its text and then scrolls. */
export function SqlEditor({ className = '', ...props }: Props): ReactNode {
  return (
    <View className={`max-h-72 min-h-32 overflow-hidden ${className}`}>
      {/* This invisible copy gives the input its height. */}
      <Text
        aria-hidden
        variant="code"
        className="px-4 py-3 leading-5 opacity-0"
      >
        {`${props.value}\n.`}
      </Text>
      <TextField
        label={t('ask.sql.label')}
        isMonospace
        multiline
        autoComplete="off"
        // iOS substitutes curly quotes and long dashes on its other text keyboards.
        keyboardType="ascii-capable"
        smartInsertDelete={false}
        className="absolute inset-0 px-4 py-3 leading-5"
        {...props}
      />
    </View>
  );
}
