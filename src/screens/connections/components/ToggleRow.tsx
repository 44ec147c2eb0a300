import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { useConnectionForm } from '../hooks/use-connection-form';

interface Props {
  name: 'sshEnabled' | 'useTls' | 'isReadOnly';
  label: string;
  hint?: string;
}

export function ToggleRow({ name, label, hint }: Props): ReactNode {
  const { control } = useConnectionForm();
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      accessory={
        <Toggle label={label} value={field.value} onChange={field.onChange} />
      }
    />
  );
}
