import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '../../i18n';
import { straightenKeystroke } from '../../sql/straighten-keystroke';
import { TextField, type TextFieldProps } from '../TextField';
import { HighlightedSql, MAX_HIGHLIGHTED_LENGTH } from './HighlightedSql';

/** Android reads 'transparent' as "no colour set", and would draw the default colour. */
const INVISIBLE_COLOR = '#ffffff00';

interface Props
  extends Pick<TextFieldProps, 'autoFocus' | 'onBlur' | 'placeholder' | 'ref'> {
  value: string;
  onChangeText: (sql: string) => void;
  sqlMode?: string;
  /** Background and border classes. */
  className?: string;
}

/**
 * A multi-line SQL input, labelled "SQL", that grows with its text and then scrolls.
 *
 * A highlighted copy is drawn over the input and sets its height. The input keeps plain text, because
 * restyling it would interrupt a keyboard that is composing a word. Very long SQL has no copy.
 */
export function SqlEditor({
  value,
  onChangeText,
  sqlMode,
  className = '',
  ...inputProps
}: Props): ReactNode {
  const isHighlighted = value.length <= MAX_HIGHLIGHTED_LENGTH;
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      className={`max-h-72 grow-0 ${className}`}
    >
      <View className={isHighlighted ? 'min-h-32' : 'min-h-72'}>
        <TextField
          label={t('ask.sql.label')}
          value={value}
          onChangeText={sql => onChangeText(straightenKeystroke(value, sql))}
          isMonospace
          multiline
          scrollEnabled={!isHighlighted}
          textBreakStrategy="simple"
          autoComplete="off"
          smartInsertDelete={false}
          disableFullscreenUI
          className="absolute inset-0 px-4 py-3 leading-5 caret-link"
          style={isHighlighted ? { color: INVISIBLE_COLOR } : undefined}
          {...inputProps}
        />
        {isHighlighted && (
          // The bottom padding has room for a new line, which the input gets before the copy does.
          <View
            aria-hidden
            className="px-4 pb-8 pt-3"
            style={{ pointerEvents: 'none' }}
          >
            {/* The space gives an empty last line its height. */}
            <HighlightedSql sql={`${value} `} sqlMode={sqlMode} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}
