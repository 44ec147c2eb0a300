import { defineSheet } from '../../../components/sheets/define-sheet';
import { normalizeCertificates } from '../../../database/normalize-certificates';
import { t } from '../../../i18n';
import { ImportSheetLayout, type ImportSheetProps } from './ImportSheetLayout';

export const CertificateSheet = defineSheet(
  (props: ImportSheetProps<string>) => (
    <ImportSheetLayout
      title={t('connections.ca.title')}
      hint={t('connections.ca.hint')}
      placeholder={t('connections.ca.placeholder')}
      acceptsFile
      parseText={normalizeCertificates}
      {...props}
    />
  ),
);
