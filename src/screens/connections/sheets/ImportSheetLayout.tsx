import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import {
  describeImportError,
  MAX_IMPORT_BYTE_COUNT,
} from '../../../connections/describe-import-error';
import { t } from '../../../i18n';
import { useServices } from '../../../stores/services-context';
import { useToastStore } from '../../../stores/toast-store';

export interface ImportSheetProps<Value> {
  onImport: (value: Value) => void;
  onClose: () => void;
}

interface Props<Value> extends ImportSheetProps<Value> {
  title: string;
  hint: string;
  placeholder: string;
  acceptsFile: boolean;
  /** A thrown error is shown beneath the text. */
  parseText: (text: string) => Value | Promise<Value>;
}

/** Takes text that is typed, pasted or picked as a file. */
export function ImportSheetLayout<Value>({
  title,
  hint,
  placeholder,
  acceptsFile,
  parseText,
  onImport,
  onClose,
}: Props<Value>): ReactNode {
  const { clipboard, files } = useServices();
  const showToast = useToastStore(state => state.showToast);
  const [text, setText] = useState('');

  const parsing = useMutation({
    async mutationFn(readText: () => Promise<string | null>) {
      const input = await readText();
      return input === null ? null : parseText(input);
    },
  });

  /** `readText` resolves to null if there is nothing to import. */
  function importText(readText: () => Promise<string | null>): void {
    // A callback passed here is dropped if the sheet has been closed.
    parsing.mutate(readText, {
      onSuccess: value => value !== null && onImport(value),
    });
  }

  async function readClipboard(): Promise<string | null> {
    const pastedText = await clipboard.getText();
    if (pastedText.trim() === '') {
      showToast(t('connections.import.emptyClipboard'), 'danger');
      return null;
    }
    if (pastedText.length > MAX_IMPORT_BYTE_COUNT) {
      throw new RangeError(
        `Clipboard length=${pastedText.length} exceeds ${MAX_IMPORT_BYTE_COUNT}`,
      );
    }
    setText(pastedText);
    return pastedText;
  }

  return (
    <FormSheet
      title={title}
      action={{
        label: t('connections.import.submit'),
        isDisabled: text.trim() === '',
        isBusy: parsing.isPending,
        onPress: () => importText(async () => text),
      }}
      hasUnsavedChanges={text.trim() !== '' && !parsing.isError}
      onClose={onClose}
    >
      <Text variant="footnote" tone="muted" className="px-1">
        {hint}
      </Text>
      <View className="rounded-card bg-card p-3">
        <TextField
          label={title}
          placeholder={placeholder}
          value={text}
          onChangeText={typedText => {
            setText(typedText);
            parsing.reset();
          }}
          isMonospace
          multiline
          autoComplete="off"
          keyboardType="ascii-capable"
          className={acceptsFile ? 'h-32' : 'h-16'}
        />
      </View>
      {parsing.isError && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={describeImportError(parsing.error)}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('connections.import.paste')}
          onPress={() => importText(readClipboard)}
          className="flex-1"
        />
        {acceptsFile && (
          <Button
            variant="secondary"
            icon={FileInput}
            label={t('connections.import.chooseFile')}
            onPress={() =>
              importText(() => files.pickTextFile(MAX_IMPORT_BYTE_COUNT))
            }
            className="flex-1"
          />
        )}
      </View>
    </FormSheet>
  );
}
