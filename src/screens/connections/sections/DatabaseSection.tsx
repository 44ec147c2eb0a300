import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/FieldRow';
import { ListSection } from '../../../components/ListSection';
import { Select } from '../../../components/Select';
import { ENGINES } from '../../../connections/connection';
import { toUrlValues } from '../../../connections/connection-form';
import type { ConnectionUrlFields } from '../../../connections/parse-connection-url';
import { t } from '../../../i18n';
import { TextRow } from '../components/TextRow';
import { useConnectionForm } from '../hooks/use-connection-form';
import { UrlSheet } from '../sheets/UrlSheet';

const ENGINE_OPTIONS = ENGINES.map(value => ({
  value,
  label: t(`common.engines.${value}`),
}));

interface Props {
  startsWithUrl: boolean;
}

export function DatabaseSection({ startsWithUrl }: Props): ReactNode {
  const form = useConnectionForm();
  const engine = useController({ control: form.control, name: 'engine' }).field;
  const [isUrlSheetOpen, setIsUrlSheetOpen] = useState(startsWithUrl);

  function applyUrl(fields: ConnectionUrlFields): void {
    form.setValues(toUrlValues(fields, form.getValues()));
    form.clearErrors(['name', 'host', 'port']);
    setIsUrlSheetOpen(false);
  }

  return (
    <View>
      <ListSection label={t('connections.editor.databaseSection')}>
        <TextRow
          name="name"
          nextName="host"
          label={t('connections.editor.name')}
          placeholder={t('connections.editor.required')}
          autoCapitalize="words"
        />
        <FieldRow label={t('connections.editor.engine')}>
          <Select
            label={t('connections.editor.engine')}
            options={ENGINE_OPTIONS}
            value={engine.value}
            onChange={engine.onChange}
          />
        </FieldRow>
        <TextRow
          name="host"
          nextName="port"
          label={t('connections.editor.host')}
          placeholder={t('connections.editor.hostPlaceholder')}
          inputMode="url"
        />
        <TextRow
          name="port"
          nextName="username"
          label={t('connections.editor.port')}
          inputMode="numeric"
        />
        <TextRow
          name="username"
          nextName="password"
          label={t('connections.editor.user')}
        />
        <TextRow
          name="password"
          nextName="database"
          label={t('connections.editor.password')}
          isSecret
        />
        <TextRow
          name="database"
          label={t('connections.editor.database')}
          placeholder={t('connections.editor.optional')}
        />
      </ListSection>
      <Button
        variant="text"
        icon={ClipboardPaste}
        label={t('connections.url.open')}
        onPress={() => setIsUrlSheetOpen(true)}
        className="-mb-2 self-start"
      />
      {isUrlSheetOpen && (
        <UrlSheet
          onImport={applyUrl}
          onClose={() => setIsUrlSheetOpen(false)}
        />
      )}
    </View>
  );
}
