import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { t } from '../../../i18n';
import { useServices } from '../../../stores/services-context';

const STYLE_BY_NOTICE = {
  pricesUnavailable: { icon: CircleAlert, tone: 'danger' },
  failed: { icon: CircleAlert, tone: 'danger' },
  rejected: { icon: CircleAlert, tone: 'danger' },
  cancelled: { icon: Info, tone: 'muted' },
  pending: { icon: Clock, tone: 'warning' },
  unconfirmed: { icon: Clock, tone: 'warning' },
  otherAccount: { icon: Info, tone: 'link' },
  signedOut: { icon: Info, tone: 'link' },
} as const;

interface Props {
  notice: keyof typeof STYLE_BY_NOTICE;
  onRetry?: () => void;
}

export function PurchaseBanner({ notice, onRetry }: Props): ReactNode {
  const { billing } = useServices();
  const store = t(`account.stores.${billing.store}`);
  return (
    <Banner
      {...STYLE_BY_NOTICE[notice]}
      title={t(`account.notices.${notice}.title`)}
      message={t(`account.notices.${notice}.message`, { store })}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
