import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Column } from '../../../database/schema';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { parseColumnType } from '../../../tables/column-type';
import { appendTimeZone } from '../components/append-time-zone';

interface Props {
  column: Column;
  error?: string;
  /** Controls at the trailing edge. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Omits ENUM and SET members, and an integer's display width, which limits nothing. */
function abbreviateType(declaration: string): string {
  const { name, members } = parseColumnType(declaration);
  return members.length > 0
    ? name
    : declaration.replace(/int\((?!1\))\d+\)/, 'int');
}

/** A column's name and type above its value. */
export function FieldFrame({
  column,
  error,
  accessory,
  children,
}: Props): ReactNode {
  const timeZone = useWorkspaceStore(state => state.session?.server.timeZone);

  const typeText = appendTimeZone(
    abbreviateType(column.type),
    column,
    timeZone,
  );
  const hasPickerIcon = parseColumnType(column.type).members.length > 0;
  return (
    <View className="border-t border-border px-4 pt-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="footnote" tone="muted">
            <Text
              variant="footnote"
              tone={error ? 'danger' : 'foreground'}
              className="font-semibold"
            >
              {column.name}
            </Text>
            {`  ${typeText}`}
            {column.isPk && ` · ${t('tables.editor.primaryKey')}`}
          </Text>
          <View
            className={`flex-row flex-wrap items-center gap-x-2 ${
              hasPickerIcon ? 'pr-5' : ''
            }`}
          >
            {children}
          </View>
        </View>
        <View className="flex-row items-center gap-2 pb-2">{accessory}</View>
      </View>
      {error ? (
        <Text role="alert" variant="footnote" tone="danger" className="pb-2.5">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
