import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CODE_LENGTH } from '../../../account/sign-in-input';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';

interface Props {
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One input over six boxes, so that typing, paste and autofill work as in any text field. */
export function CodeField({ code, hasError, onChangeText }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = hasError
    ? 'border border-danger'
    : 'border border-border';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {range(CODE_LENGTH).map(index => (
          <View
            key={index}
            className={`min-h-[60px] flex-1 basis-0 items-center justify-center rounded-card bg-card ${
              isFocused && index === code.length
                ? 'border-2 border-primary'
                : borderClass
            }`}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      {/* iOS sends no touches to a view with an opacity of 0.01 or less. */}
      <TextField
        label={t('account.code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        className="absolute inset-0"
        style={{ color: 'transparent', opacity: 0.02 }}
      />
    </View>
  );
}
