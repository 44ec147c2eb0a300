import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { formatAmount } from '../../../account/money';
import type { ApiSchemas } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Skeleton } from '../../../components/Skeleton';
import type { Tint } from '../../../components/tints';
import { t } from '../../../i18n';

type Order = ApiSchemas['OrderResponse'];

const TONE_BY_STATUS: Record<Order['status'], Tint> = {
  created: 'muted',
  paid: 'success',
  failed: 'danger',
  refunded: 'warning',
};

function describeOrder({ createdAt, amountMinor, currency }: Order): string {
  const date = format(createdAt, 'd MMM yyyy');
  return `${date} · ${formatAmount(amountMinor, currency)}`;
}

interface Props {
  /** Undefined while loading. */
  orders: Order[] | undefined;
}

export function OrderList({ orders }: Props): ReactNode {
  return (
    <ListSection label={t('account.orders.label')}>
      {!orders && <Skeleton lineCount={2} className="p-4" />}
      {orders?.length === 0 && (
        <ListRow title={t('account.orders.empty')} tone="muted" />
      )}
      {orders?.map(order => (
        <ListRow
          key={order.id}
          title={t('common.credits', { count: order.creditCount })}
          subtitle={describeOrder(order)}
          accessory={
            <Badge
              label={t(`account.orders.statuses.${order.status}`)}
              tone={TONE_BY_STATUS[order.status]}
            />
          }
        />
      ))}
    </ListSection>
  );
}
