import { defineSheet } from '../../../components/sheets/define-sheet';
import {
  parseConnectionUrl,
  type ConnectionUrlFields,
} from '../../../connections/parse-connection-url';
import { t } from '../../../i18n';
import { ImportSheetLayout, type ImportSheetProps } from './ImportSheetLayout';

export const UrlSheet = defineSheet(
  (props: ImportSheetProps<ConnectionUrlFields>) => (
    <ImportSheetLayout
      title={t('connections.url.title')}
      hint={t('connections.url.hint')}
      placeholder={t('connections.url.placeholder')}
      acceptsFile={false}
      parseText={parseConnectionUrl}
      {...props}
    />
  ),
);
