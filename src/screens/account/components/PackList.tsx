import type { ReactNode } from 'react';
import type { PricedPack } from '../../../account/packs';
import { ListSection } from '../../../components/ListSection';
import { Skeleton } from '../../../components/Skeleton';
import { t } from '../../../i18n';
import { PackRow } from './PackRow';

interface Props {
  /** Undefined while loading. */
  packs: PricedPack[] | undefined;
  busyPackId: string | null;
  isDisabled: boolean;
  onBuy: (pack: PricedPack) => void;
}

export function PackList({
  packs,
  busyPackId,
  isDisabled,
  onBuy,
}: Props): ReactNode {
  return (
    <ListSection
      label={t('account.packs.label')}
      footer={t('account.packs.footer')}
    >
      {packs?.map((pack, index) => (
        <PackRow
          key={pack.id}
          pack={pack}
          isFeatured={index === Math.floor(packs.length / 2)}
          isBusy={pack.id === busyPackId}
          isDisabled={isDisabled}
          onPress={() => onBuy(pack)}
        />
      )) ?? <Skeleton lineCount={4} className="px-4 py-7" />}
    </ListSection>
  );
}
