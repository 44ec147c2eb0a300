import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { fixSmartPunctuation } from '../../sql/fix-smart-punctuation';
import type { RefusalReason } from '../../sql/statement-kind';
import { Banner } from '../Banner';

interface Props {
  /** Why `checkStatement` refused `sql`. */
  reason: RefusalReason;
  sql: string;
  sqlMode?: string;
  /** Receives `sql` with its smart punctuation and invisible characters corrected. */
  onFix: (fixedSql: string) => void;
}

export function RefusalBanner({
  reason,
  sql,
  sqlMode,
  onFix,
}: Props): ReactNode {
  const isFixable =
    reason === 'smartPunctuation' || reason === 'invisibleCharacter';
  const fixAction = {
    label: t('ask.sql.correct'),
    onPress: () => onFix(fixSmartPunctuation(sql, { sqlMode })),
  };
  return (
    <Banner
      icon={ShieldAlert}
      tone="warning"
      title={t(`ask.refusals.${reason}.title`)}
      message={t(`ask.refusals.${reason}.message`)}
      action={isFixable ? fixAction : undefined}
    />
  );
}
