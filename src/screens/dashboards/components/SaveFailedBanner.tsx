import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { t } from '../../../i18n';

export function SaveFailedBanner(): ReactNode {
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={t('dashboards.saveFailed.title')}
      message={t('dashboards.saveFailed.message')}
    />
  );
}
