import type { UseQueryResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Verification } from '../../../ask/verify-statement';
import { Badge } from '../../../components/Badge';
import { t } from '../../../i18n';
import type { StatementCheck } from '../../../sql/check-statement';

const KIND_BADGES = {
  read: { tone: 'success', icon: ShieldCheck },
  write: { tone: 'warning', icon: TriangleAlert },
  ddl: { tone: 'danger', icon: TriangleAlert },
} as const;

interface Props {
  check: StatementCheck;
  verification: UseQueryResult<Verification>;
  /** Further badges. */
  children?: ReactNode;
}

export function StatementBadges({
  check,
  verification,
  children,
}: Props): ReactNode {
  return (
    <View className="shrink flex-row flex-wrap items-center gap-2">
      {check.kind !== 'unsupported' && (
        <Badge
          label={t(`ask.badges.${check.kind}`)}
          {...KIND_BADGES[check.kind]}
        />
      )}
      {verification.isLoading && <Badge label={t('ask.badges.checking')} />}
      {verification.isSuccess && verification.data !== 'none' && (
        <Badge
          tone="success"
          icon={Check}
          label={t(`ask.badges.${verification.data}`)}
        />
      )}
      {check.isLimitAdded && <Badge label={t('ask.badges.limitAdded')} />}
      {children}
    </View>
  );
}
