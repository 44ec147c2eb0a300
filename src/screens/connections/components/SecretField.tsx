import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { t } from '../../../i18n';

/** A masked input and its reveal button, for a row. */
export function SecretField(props: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const { label } = props;
  return (
    <>
      <TextField secureTextEntry={!isRevealed} {...props} />
      <Button
        variant="mutedText"
        icon={isRevealed ? EyeOff : Eye}
        isIconOnly
        label={
          isRevealed
            ? t('connections.editor.hideSecret', { label })
            : t('connections.editor.showSecret', { label })
        }
        onPress={() => setIsRevealed(!isRevealed)}
        className="-mr-3"
      />
    </>
  );
}
